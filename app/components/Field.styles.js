import { FONTS, RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  field: { gap: 6 },
  line: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  input: {
    fontSize: FONTS.body.fontSize,
    flexGrow: 1,
    flexBasis: 140,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
  },
  invalid: { borderColor: colors.bad },
}));

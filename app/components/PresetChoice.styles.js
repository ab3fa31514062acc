import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    padding: 14,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: "transparent",
    backgroundColor: colors.row,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  radio: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 11,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  radioOn: { borderColor: colors.accent, backgroundColor: colors.action },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.onAction },
}));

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
}));

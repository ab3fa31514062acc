import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 14,
    borderRadius: RADIUS,
    backgroundColor: colors.row,
  },
  label: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: 10, borderWidth: 1, borderColor: colors.outline },
  trackOn: {
    alignItems: "flex-end",
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  thumb: { width: 20, height: 20, borderRadius: 7, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.accent },
}));

import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  card: { padding: 0 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, padding: 14 },
  content: { gap: 6, padding: 14, paddingTop: 0 },
  label: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: 10, borderWidth: 1, borderColor: colors.outline },
  trackOn: {
    alignItems: "flex-end",
    borderColor: colors.accent,
    backgroundColor: colors.action,
  },
  thumb: { width: 20, height: 20, borderRadius: 7, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAction },
}));

import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    minHeight: 50,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 999,
    flexGrow: 1,
  },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.row, borderWidth: 1, borderColor: colors.hairline },
  danger: { backgroundColor: colors.badWash, borderWidth: 1, borderColor: colors.bad },
  quiet: { minHeight: 44, flexGrow: 0, paddingHorizontal: 8 },
  label: { flexShrink: 1, textAlign: "center" },
}));

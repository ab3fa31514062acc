import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  table: { paddingVertical: 2 },
  row: { paddingVertical: 8 },
  columns: { flexDirection: "row", gap: 6 },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  label: { flex: 1 },
  value: { flex: 1.25 },
}));

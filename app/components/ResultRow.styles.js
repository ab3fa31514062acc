import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  row: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: "transparent",
    backgroundColor: colors.row,
  },
  open: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  body: { flexDirection: "row", gap: 12, padding: 8 },
  stackedBody: { flexDirection: "column" },
  words: { flex: 1 },
  besideCheckbox: { marginRight: 32 },
  state: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginVertical: 3,
  },
  checkbox: { position: "absolute", top: 0, right: 0 },
}));

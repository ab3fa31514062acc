import { COLUMN, GUTTER, themedStyles } from "../theme";

export default themedStyles(() => ({
  content: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
  selection: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginBottom: -6,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, marginHorizontal: -8 },
  count: { flexGrow: 1, marginRight: 16 },
}));

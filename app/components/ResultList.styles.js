import { COLUMN, GUTTER, themedStyles } from "../theme";

export default themedStyles(() => ({
  content: { ...COLUMN, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 4 },
  selection: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginRight: -8,
    marginBottom: -6,
  },
  count: { flexGrow: 1 },
}));

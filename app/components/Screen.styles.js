import { COLUMN, GUTTER, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: COLUMN,
  bar: { flexDirection: "row", alignItems: "center", minHeight: 56, paddingHorizontal: 6 },
  title: { flex: 1 },
  firstInBar: { paddingLeft: GUTTER - 6 },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
}));

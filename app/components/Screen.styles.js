import { COLUMN, GUTTER, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  column: COLUMN,
  bar: { flexDirection: "row", alignItems: "center", minHeight: 56, paddingHorizontal: 6 },
  title: { flex: 1 },
  firstInBar: { paddingLeft: GUTTER - 6 },
  // Scrolls only when large text and a long message would push the buttons off the screen.
  footerFrame: { flexGrow: 0, flexShrink: 0, maxHeight: "70%" },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
}));

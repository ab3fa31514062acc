import { COLUMN, GUTTER, themedStyles } from "../theme";

export default themedStyles(() => ({
  content: { ...COLUMN, flexGrow: 1, gap: 20, padding: GUTTER, paddingTop: 4 },
  rows: { gap: 8 },
  header: { gap: 20 },
  footer: { marginTop: 12 },
  centered: { justifyContent: "center" },
}));

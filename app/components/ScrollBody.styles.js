import { COLUMN, GUTTER, themedStyles } from "../theme";

export default themedStyles(() => ({
  content: { ...COLUMN, flexGrow: 1, gap: 20, padding: GUTTER, paddingTop: 4 },
  centered: { justifyContent: "center" },
}));

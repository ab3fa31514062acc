import { FONTS, themedStyles } from "../theme";

export default themedStyles(() => ({
  line: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  icon: { fontSize: FONTS.body.fontSize },
  text: { flex: 1 },
}));

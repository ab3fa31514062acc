import { FONTS, themedStyles } from "../theme";

export default themedStyles(() => ({
  line: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  icon: { fontSize: FONTS.body.fontSize, lineHeight: FONTS.detail.lineHeight },
  text: { flex: 1 },
}));

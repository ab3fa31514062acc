import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  card: { gap: 18, padding: 24, borderRadius: RADIUS, backgroundColor: colors.row },
  position: { textAlign: "center", fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
}));

import { themedStyles } from "../theme";

export default themedStyles(() => ({
  card: { gap: 18, padding: 24 },
  position: { textAlign: "center", fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
}));

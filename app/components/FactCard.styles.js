import { themedStyles } from "../theme";

export default themedStyles(() => ({
  card: { gap: 12 },
  fact: { flexDirection: "row", alignItems: "center", gap: 12 },
  words: { flex: 1 },
}));

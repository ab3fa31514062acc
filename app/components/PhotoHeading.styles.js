import { themedStyles } from "../theme";

export default themedStyles(() => ({
  heading: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  // Drops below the preview on a narrow screen.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 170, gap: 3 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 3 },
}));

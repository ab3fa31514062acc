import { themedStyles } from "../theme";

export default themedStyles(() => ({
  name: { marginTop: 6 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
}));

import { themedStyles } from "../theme";

export default themedStyles(() => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
}));

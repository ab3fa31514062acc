import { themedStyles } from "../theme";

export default themedStyles(() => ({
  line: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  icon: { marginTop: 2 },
  text: { flex: 1 },
}));

import { themedStyles } from "../theme";

export default themedStyles(() => ({
  box: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 8, padding: 24 },
  text: { maxWidth: "100%", textAlign: "center" },
}));

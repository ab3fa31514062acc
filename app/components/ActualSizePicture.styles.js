import { themedStyles } from "../theme";

export default themedStyles(() => ({
  content: { flexGrow: 1 },
  centered: { alignItems: "center", justifyContent: "center" },
}));

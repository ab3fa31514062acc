import { themedStyles } from "../theme";

export default themedStyles(() => ({
  button: { alignItems: "center", justifyContent: "center" },
}));

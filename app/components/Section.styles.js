import { themedStyles } from "../theme";

export default themedStyles(() => ({
  stack: { gap: 8 },
}));

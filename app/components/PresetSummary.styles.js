import { themedStyles } from "../theme";

export default themedStyles(() => ({
  summary: { flex: 1, gap: 2 },
}));

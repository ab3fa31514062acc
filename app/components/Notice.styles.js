import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  notice: { padding: 12, borderRadius: RADIUS, backgroundColor: colors.row },
  error: { backgroundColor: colors.badWash },
}));

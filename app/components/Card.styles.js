import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  card: { padding: 12, borderRadius: RADIUS, backgroundColor: colors.row },
}));

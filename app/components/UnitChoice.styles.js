import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  group: { flexDirection: "row", borderRadius: RADIUS, backgroundColor: colors.row },
  unit: { justifyContent: "center", paddingHorizontal: 18, borderRadius: RADIUS },
  selected: { backgroundColor: colors.action },
}));

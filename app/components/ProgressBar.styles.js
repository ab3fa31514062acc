import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: colors.hairline },
  fill: { height: "100%", borderRadius: 4, backgroundColor: colors.action },
}));

import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  track: {
    height: 12,
    overflow: "hidden",
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentWash,
  },
  fill: { flex: 1, transformOrigin: "left", backgroundColor: colors.action },
}));

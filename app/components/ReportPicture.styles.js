import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  frame: { overflow: "hidden", borderRadius: 18, backgroundColor: colors.row },
  picture: { position: "absolute", width: "100%", height: "100%" },
  hint: {
    position: "absolute",
    right: 10,
    bottom: 10,
    padding: 8,
    borderRadius: 999,
    backgroundColor: colors.scrim,
  },
}));

import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 8,
    backgroundColor: colors.row,
  },
  picture: { width: "100%", height: "100%" },
}));

import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  frame: {
    width: 96,
    minHeight: 64,
    maxHeight: 260,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 8,
    backgroundColor: colors.row,
  },
  filled: { minHeight: 128 },
  picture: { position: "absolute", height: "100%" },
}));

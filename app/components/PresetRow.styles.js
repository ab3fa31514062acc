import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 12,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.row,
  },
}));

import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  row: {
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: "transparent",
    backgroundColor: colors.row,
  },
  open: { borderColor: colors.accent },
  body: { gap: 4, padding: 12, paddingRight: 30 },
  heading: { marginRight: 14, marginBottom: 6 },
  chevron: { position: "absolute", right: 10, bottom: 12 },
  checkbox: { position: "absolute", top: 0, right: 0 },
}));

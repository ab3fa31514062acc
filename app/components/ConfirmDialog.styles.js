import { GUTTER, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: GUTTER },
  dialog: {
    width: "100%",
    maxWidth: 400,
    gap: 14,
    padding: 20,
    borderRadius: 19,
    backgroundColor: colors.raised,
  },
}));

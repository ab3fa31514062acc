import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  target: { width: 46, height: 46, alignItems: "center", justifyContent: "center" },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.action },
}));

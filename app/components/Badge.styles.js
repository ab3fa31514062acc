import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  text: { flexShrink: 1 },
}));

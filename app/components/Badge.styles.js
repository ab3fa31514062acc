import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  text: { flexShrink: 1 },
}));

import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  block: { gap: 4, paddingVertical: 3 },
  flagged: {
    marginVertical: 3,
    marginHorizontal: -6,
    paddingVertical: 6,
    paddingHorizontal: 6,
    borderRadius: 8,
    backgroundColor: colors.badWash,
  },
  total: { marginTop: 8, paddingTop: 10, borderTopWidth: 1, borderColor: colors.hairline },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  name: { flexShrink: 1 },
  length: { flexShrink: 1, marginLeft: "auto", fontVariant: ["tabular-nums"] },
}));

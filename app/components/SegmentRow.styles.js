import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  row: {
    gap: 4,
    marginBottom: -4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: colors.row,
  },
  flagged: { backgroundColor: colors.badWash },
  line: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: 12 },
  name: { flexShrink: 1 },
  length: { fontVariant: ["tabular-nums"] },
}));

import { RADIUS, themedStyles } from "../theme";

export default themedStyles((colors) => ({
  table: { paddingHorizontal: 12, borderRadius: RADIUS, backgroundColor: colors.row },
  // On a narrow screen the two values drop below their label.
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, paddingVertical: 9 },
  divided: { borderTopWidth: 1, borderColor: colors.hairline },
  label: { flexGrow: 1, flexBasis: 84 },
  values: { flexDirection: "row", flexGrow: 3, flexBasis: 220, gap: 6 },
  value: { flex: 1 },
}));

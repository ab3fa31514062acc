import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  overlay: {
    position: "absolute",
    width: "100%",
    height: "100%",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  hidden: { display: "none" },
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: 8,
    padding: 12,
    pointerEvents: "box-none",
  },
  centered: { justifyContent: "center" },
  capsule: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    paddingHorizontal: 6,
    borderRadius: 999,
    backgroundColor: colors.raised,
  },
  position: { paddingHorizontal: 10, fontVariant: ["tabular-nums"] },
  zoom: { flexShrink: 1 },
}));

import { themedStyles } from "../theme";

export default themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: "row", borderBottomWidth: 1, borderColor: colors.hairline },
  pane: { flex: 1 },
  reportPane: { borderLeftWidth: 1, borderColor: colors.hairline },
}));

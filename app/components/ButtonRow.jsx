import { View } from "react-native";
import useStyles from "./ButtonRow.styles";

/** Buttons side by side, or stacked when their text needs the room. */
export default function ButtonRow({ children }) {
  return <View style={useStyles().row}>{children}</View>;
}

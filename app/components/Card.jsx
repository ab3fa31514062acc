import { View } from "react-native";
import useStyles from "./Card.styles";

export default function Card({ style, ...props }) {
  return <View {...props} style={[useStyles().card, style]} />;
}

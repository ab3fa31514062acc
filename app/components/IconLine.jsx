import { View } from "react-native";
import Icon from "./Icon";
import useStyles from "./IconLine.styles";
import Label from "./Label";

export default function IconLine({ icon, text, tone = "muted", iconTone = tone }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} tone={iconTone} style={styles.icon} />
      <Label font="detail" tone={tone} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

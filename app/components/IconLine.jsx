import { View } from "react-native";
import Icon from "./Icon";
import useStyles from "./IconLine.styles";
import Label from "./Label";

export default function IconLine({ icon, text, tone = "muted", iconTone = tone }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon allowFontScaling name={icon} tone={iconTone} style={styles.icon} />
      <Label font="detail" tone={tone} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

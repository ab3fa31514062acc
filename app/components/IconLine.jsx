import { View } from "react-native";
import { FONTS } from "../theme";
import Icon from "./Icon";
import useStyles from "./IconLine.styles";
import Label from "./Label";

export default function IconLine({ icon, text, font = "detail", tone = "muted", iconTone = tone }) {
  const styles = useStyles();
  const { lineHeight } = FONTS[font];
  return (
    <View style={styles.line}>
      <Icon allowFontScaling name={icon} tone={iconTone} style={[styles.icon, { lineHeight }]} />
      <Label font={font} tone={tone} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

import { View } from "react-native";
import { useColors } from "../theme";
import useStyles from "./Badge.styles";
import Icon from "./Icon";
import Label from "./Label";

export default function Badge({ text, icon, tone }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.badge, tone && { borderColor: colors[tone] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Label font="caption" tone={tone ?? "muted"} style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

import { View } from "react-native";
import useStyles from "./EmptyState.styles";
import Icon from "./Icon";
import Label from "./Label";

export default function EmptyState({ icon, title, text }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <Icon name={icon} size={40} />
      <Label font="heading" level={2} style={styles.text}>
        {title}
      </Label>
      <Label font="detail" tone="muted" style={styles.text}>
        {text}
      </Label>
    </View>
  );
}

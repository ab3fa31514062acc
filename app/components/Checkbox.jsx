import { View } from "react-native";
import useStyles from "./Checkbox.styles";
import Icon from "./Icon";
import Tappable from "./Tappable";

export default function Checkbox({ label, checked, ...props }) {
  const styles = useStyles();
  return (
    <Tappable {...props} role="checkbox" aria-label={label} checked={checked} style={styles.target}>
      <View style={[styles.box, checked && styles.ticked]}>
        {checked && <Icon name="checkmark" size={18} tone="onAction" />}
      </View>
    </Tappable>
  );
}

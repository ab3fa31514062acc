import { View } from "react-native";
import Label from "./Label";
import Tappable from "./Tappable";
import useStyles from "./Toggle.styles";

export default function Toggle({ label, isOn, onChange }) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Label font="heading" style={styles.label}>
        {label}
      </Label>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

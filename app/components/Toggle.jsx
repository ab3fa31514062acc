import { View } from "react-native";
import Card from "./Card";
import Label from "./Label";
import Tappable from "./Tappable";
import useStyles from "./Toggle.styles";

/** A switch in a card, which holds its `children` while it is on. */
export default function Toggle({ label, isOn, onChange, children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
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
      {isOn && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

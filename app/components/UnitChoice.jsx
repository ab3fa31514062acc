import { View } from "react-native";
import { UNIT_BYTES } from "../utils/presets/limits";
import Label from "./Label";
import Tappable from "./Tappable";
import useStyles from "./UnitChoice.styles";

export default function UnitChoice({ value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Unit" style={styles.group}>
      {Object.keys(UNIT_BYTES).map((unit) => (
        <Tappable
          key={unit}
          role="radio"
          checked={unit === value}
          onPress={() => onChange(unit)}
          style={[styles.unit, unit === value && styles.selected]}
        >
          <Label font="heading" tone={unit === value ? "onAction" : "muted"}>
            {unit}
          </Label>
        </Tappable>
      ))}
    </View>
  );
}

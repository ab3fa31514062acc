import { View } from "react-native";
import Icon from "./Icon";
import useStyles from "./PresetChoice.styles";
import PresetSummary from "./PresetSummary";
import Tappable from "./Tappable";

const ICONS = new Map([
  ["job-application", "briefcase-outline"],
  ["online-form", "document-text-outline"],
  ["classified-ad", "pricetag-outline"],
  ["email", "mail-outline"],
]);

export default function PresetChoice({ preset, isSelected, ...props }) {
  const styles = useStyles();
  return (
    <Tappable
      {...props}
      role="radio"
      checked={isSelected}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon name={ICONS.get(preset.builtInKey) ?? "options-outline"} size={22} />
      <PresetSummary preset={preset} />
      <View style={[styles.radio, isSelected && styles.radioOn]}>
        {isSelected && <View style={styles.dot} />}
      </View>
    </Tappable>
  );
}

import { View } from "react-native";
import IconButton from "./IconButton";
import useStyles from "./PresetRow.styles";
import PresetSummary from "./PresetSummary";

export default function PresetRow({ preset, onEdit, onDelete }) {
  return (
    <View style={useStyles().row}>
      <PresetSummary preset={preset} />
      <IconButton
        icon="create-outline"
        tone="accent"
        label={`Edit ${preset.name}`}
        onPress={onEdit}
      />
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={`Delete ${preset.name}`}
        onPress={onDelete}
      />
    </View>
  );
}

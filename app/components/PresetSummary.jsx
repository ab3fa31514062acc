import { View } from "react-native";
import { describeLimits } from "../utils/presets/limits";
import Label from "./Label";
import useStyles from "./PresetSummary.styles";

export default function PresetSummary({ preset }) {
  return (
    <View style={useStyles().summary}>
      <Label font="heading">{preset.name}</Label>
      <Label font="detail" tone="muted">
        {describeLimits(preset)}
      </Label>
    </View>
  );
}

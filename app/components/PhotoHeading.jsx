import { View } from "react-native";
import { isChecked, isDone } from "../utils/conversion/jobItem";
import { sizeLine } from "../wording/resultText";
import Badge from "./Badge";
import Label from "./Label";
import useStyles from "./PhotoHeading.styles";
import Preview from "./Preview";

const BADGES = {
  checked: { text: "Checked", icon: "shield-checkmark", tone: "good" },
  done: { text: "Not checked", icon: "warning", tone: "bad" },
  failed: { text: "Failed", icon: "close-circle", tone: "bad" },
  cancelled: { text: "Cancelled", icon: "stop-circle-outline", tone: "muted" },
};

/** A photo's preview, name, size and state. */
export default function PhotoHeading({ item, name, previewSize, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.heading, style]}>
      <Preview uri={item.previewUri} size={previewSize} />
      <View style={styles.words}>
        <Label font="label">{name}</Label>
        {isDone(item) && (
          <Label font="detail" tone="muted">
            {sizeLine(item)}
          </Label>
        )}
        <View style={styles.badges}>
          <Badge {...BADGES[isChecked(item) ? "checked" : item.state]} />
          {isDone(item) && <Badge text={`Quality ${item.finalQuality}`} />}
        </View>
      </View>
    </View>
  );
}

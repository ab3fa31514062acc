import { memo } from "react";
import { View } from "react-native";
import { displayName, isDone } from "../utils/conversion/jobItem";
import { resultLines } from "../wording/resultText";
import Checkbox from "./Checkbox";
import Icon from "./Icon";
import IconLine from "./IconLine";
import PhotoHeading from "./PhotoHeading";
import useStyles from "./ResultRow.styles";
import Tappable from "./Tappable";

const ICONS = {
  location: "location-outline",
  camera: "camera-outline",
  profile: "color-palette-outline",
  note: "information-circle-outline",
  reduced: "contract-outline",
  missed: "warning",
  tip: "bulb-outline",
};

function ResultRow({ item, isOpen, onOpen, onToggle }) {
  const styles = useStyles();
  const name = displayName(item);
  const heading = <PhotoHeading item={item} name={name} previewSize={72} style={styles.heading} />;

  return (
    <View testID="result-row" style={[styles.row, isOpen && styles.open]}>
      {isDone(item) ? (
        <Tappable
          accessibilityHint="Opens the check report"
          onPress={() => onOpen(item.id)}
          style={styles.body}
        >
          {heading}
          {resultLines(item).map(({ topic, tone, text }) => (
            <IconLine
              key={topic}
              icon={ICONS[topic]}
              text={text}
              iconTone={tone}
              tone={tone === "good" ? "text" : tone}
            />
          ))}
          <Icon name="chevron-forward" size={18} tone="outline" style={styles.chevron} />
        </Tappable>
      ) : (
        <View accessible style={styles.body}>
          {heading}
          {item.error && <IconLine icon="alert-circle-outline" tone="bad" text={item.error} />}
        </View>
      )}
      <View style={styles.checkbox}>
        <Checkbox
          label={`Select ${name}`}
          checked={item.selected}
          disabled={!isDone(item)}
          onPress={() => onToggle(item.id)}
        />
      </View>
    </View>
  );
}

export default memo(ResultRow);

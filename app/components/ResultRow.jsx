import { memo } from "react";
import { Text, View } from "react-native";
import { displayName, isDone } from "../utils/conversion/jobItem";
import { dimensionsOf, resultLines, savingLine } from "../wording/resultText";
import Checkbox from "./Checkbox";
import Icon from "./Icon";
import IconLine from "./IconLine";
import Label from "./Label";
import useStyles from "./ResultRow.styles";
import StateBadge from "./StateBadge";
import Tappable from "./Tappable";
import Thumbnail from "./Thumbnail";
import { TOPIC_ICONS } from "./topicIcons";

function ResultRow({ item, isOpen, isStacked, onOpen, onToggle }) {
  const styles = useStyles();
  const isFinished = isDone(item);
  const name = isFinished ? item.outputName : displayName(item);
  const bodyStyle = [styles.body, isStacked && styles.stackedBody];

  const content = (
    <>
      <Thumbnail item={item} />
      <View style={!isStacked && styles.words}>
        <View style={!isStacked && styles.besideCheckbox}>
          <Label font="label">{name}</Label>
          {isFinished && <Label font="detail">{savingLine(item)}</Label>}
        </View>
        {isFinished && (
          <Label font="small" tone="muted">
            {`${dimensionsOf(item)} · `}
            <Text>{item.check.profileName ?? "No color profile"}</Text>
          </Label>
        )}
        <View style={styles.state}>
          <StateBadge item={item} />
          {isFinished && <Icon name="chevron-forward" size={18} tone="outline" />}
        </View>
        {isFinished &&
          resultLines(item).map(({ topic, tone, text }) => (
            <IconLine
              key={text}
              font="small"
              icon={TOPIC_ICONS[topic]}
              text={text}
              iconTone={tone}
              tone={tone === "bad" ? "bad" : "muted"}
            />
          ))}
        {item.error && (
          <Label font="small" tone="bad">
            {item.error}
          </Label>
        )}
      </View>
    </>
  );

  return (
    <View testID="result-row" style={[styles.row, isOpen && styles.open]}>
      {isFinished ? (
        <Tappable
          accessibilityHint="Opens the check report"
          onPress={() => onOpen(item.id)}
          style={bodyStyle}
        >
          {content}
        </Tappable>
      ) : (
        <View accessible style={bodyStyle}>
          {content}
        </View>
      )}
      <View style={styles.checkbox}>
        <Checkbox
          label={`Select ${name}`}
          checked={item.selected}
          disabled={!isFinished}
          onPress={() => onToggle(item.id)}
        />
      </View>
    </View>
  );
}

export default memo(ResultRow);

import { View } from "react-native";
import { countOf } from "../utils/units";
import Card from "./Card";
import IconLine from "./IconLine";
import Label from "./Label";
import Section from "./Section";
import useStyles from "./SegmentCard.styles";

export default function SegmentCard({ segments }) {
  const styles = useStyles();
  const totalBytes = segments.reduce((sum, { lengthBytes }) => sum + lengthBytes, 0);
  const line = (name, bytes, font, tone) => (
    <View style={styles.line}>
      <Label font={font} style={styles.name}>
        {name}
      </Label>
      <Label font={font} tone={tone} style={styles.length}>
        {countOf(bytes, "byte")}
      </Label>
    </View>
  );

  return (
    <Section title="Every block in the finished file">
      <Card>
        <View role="list">
          {segments.map(({ offset, marker, label, lengthBytes, allowed, problem }) => (
            <View
              key={offset}
              accessible
              role="listitem"
              style={[styles.block, !allowed && styles.flagged]}
            >
              {line(`${marker} · ${label}`, lengthBytes, "small", "muted")}
              {!allowed && <IconLine icon="warning" tone="bad" text={`Unexpected. ${problem}`} />}
            </View>
          ))}
        </View>
        <View accessible style={styles.total}>
          {line("Total", totalBytes, "label", "text")}
        </View>
      </Card>
    </Section>
  );
}

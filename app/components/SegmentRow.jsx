import { View } from "react-native";
import { countOf } from "../utils/units";
import IconLine from "./IconLine";
import Label from "./Label";
import useStyles from "./SegmentRow.styles";

export default function SegmentRow({ segment }) {
  const styles = useStyles();
  const { marker, label, lengthBytes, allowed, problem } = segment;
  return (
    <View accessible role="listitem" style={[styles.row, !allowed && styles.flagged]}>
      <View style={styles.line}>
        <Label font="detail" style={styles.name}>{`${marker} · ${label}`}</Label>
        <Label font="detail" tone="muted" style={styles.length}>
          {countOf(lengthBytes, "byte")}
        </Label>
      </View>
      {!allowed && <IconLine icon="warning" tone="bad" text={`Unexpected. ${problem}`} />}
    </View>
  );
}

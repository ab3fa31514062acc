import { View } from "react-native";
import { pickerHidesLocation } from "../device/photoPicker";
import { isChecked } from "../utils/conversion/jobItem";
import { removedSection } from "../wording/removedText";
import { comparisonRows, limitFacts } from "../wording/reportText";
import { hasPicture } from "../wording/resultText";
import Badge from "./Badge";
import useStyles from "./CheckReport.styles";
import ComparisonTable from "./ComparisonTable";
import FactCard from "./FactCard";
import IconLine from "./IconLine";
import Label from "./Label";
import ReportPicture from "./ReportPicture";
import ScrollBody from "./ScrollBody";
import Section from "./Section";
import SegmentCard from "./SegmentCard";
import StateBadge from "./StateBadge";

const PASSED =
  "The finished file was read back. It holds only the picture and its color information.";
const NOT_PASSED =
  "The finished file did not pass when it was read back. Do not rely on it being free of private data.";
const LIMIT_OF_CHECK =
  "The check covers the file, not the picture. Visible content such as faces or plates is not examined.";

export default function CheckReport({ item, preset, onViewPicture }) {
  const styles = useStyles();
  const { segments, problems } = item.check;
  return (
    <ScrollBody key={item.id} testID="check-report">
      <Section>
        {hasPicture(item) && <ReportPicture item={item} onPress={onViewPicture} />}
        <Label font="heading" style={styles.name}>
          {item.outputName}
        </Label>
        <View style={styles.badges}>
          <StateBadge item={item} />
          {!item.targetMet && <Badge icon="warning" tone="bad" text="Over the size limit" />}
          <Badge text={`Quality ${item.finalQuality}`} />
        </View>
        {isChecked(item) ? (
          <Label font="detail" tone="muted">
            {PASSED}
          </Label>
        ) : (
          [NOT_PASSED, ...problems].map((text) => (
            <IconLine key={text} icon="warning" tone="bad" text={text} />
          ))
        )}
      </Section>
      <FactCard title="Limits" facts={limitFacts(item, preset)} />
      <Section title="What changed">
        <ComparisonTable rows={comparisonRows(item, { pickerHidesLocation })} />
      </Section>
      <FactCard {...removedSection(item, { pickerHidesLocation })} />
      {segments.length > 0 && <SegmentCard segments={segments} />}
      <IconLine icon="eye-outline" iconTone="accent" text={LIMIT_OF_CHECK} />
    </ScrollBody>
  );
}

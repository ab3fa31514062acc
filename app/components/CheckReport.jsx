import { pickerHidesLocation } from "../device/photoPicker";
import { isChecked } from "../utils/conversion/jobItem";
import { comparisonRows } from "../wording/resultText";
import ComparisonTable from "./ComparisonTable";
import IconLine from "./IconLine";
import PhotoHeading from "./PhotoHeading";
import ScrollBody from "./ScrollBody";
import Section from "./Section";
import SegmentRow from "./SegmentRow";

const PASSED =
  "The finished file was read back. It holds only the picture and its color information.";
const NOT_PASSED =
  "The finished file did not pass when it was read back. Do not rely on it being free of private data.";
const LIMIT_OF_CHECK =
  "The check covers the file, not the picture. Visible content such as faces or plates is not examined.";

export default function CheckReport({ item }) {
  const { segments, problems } = item.check;
  return (
    <ScrollBody testID="check-report">
      <Section>
        <PhotoHeading item={item} name={item.outputName} previewSize={104} />
        {isChecked(item) ? (
          <IconLine icon="checkmark-circle" iconTone="good" text={PASSED} />
        ) : (
          [NOT_PASSED, ...problems].map((text) => (
            <IconLine key={text} icon="warning" tone="bad" text={text} />
          ))
        )}
      </Section>
      <ComparisonTable rows={comparisonRows(item, { pickerHidesLocation })} />
      {segments.length > 0 && (
        <Section title="Every block in the finished file" role="list">
          {segments.map((segment) => (
            <SegmentRow key={segment.offset} segment={segment} />
          ))}
        </Section>
      )}
      <IconLine icon="eye-outline" iconTone="accent" text={LIMIT_OF_CHECK} />
    </ScrollBody>
  );
}

import { View } from "react-native";
import { textScale } from "../device/textScale";
import useIsCramped from "../hooks/useIsCramped";
import Card from "./Card";
import useStyles from "./ComparisonTable.styles";
import Label from "./Label";

const THREE_COLUMNS_WIDTH = 280;
const LONGEST_LABEL_WIDTH = 84;

/** Three columns, or where they do not fit, stacked values that each carry their heading. */
export default function ComparisonTable({ rows }) {
  const styles = useStyles();
  const { isCramped, onLayout } = useIsCramped(THREE_COLUMNS_WIDTH);
  const labelStyle = !isCramped && [styles.label, { minWidth: LONGEST_LABEL_WIDTH * textScale() }];

  const value = (heading, text, tone) => (
    <Label role="cell" font="detail" tone={tone} style={!isCramped && styles.value}>
      {isCramped ? `${heading}: ${text}` : text}
    </Label>
  );

  return (
    <Card role="table" aria-label="Before and after" onLayout={onLayout} style={styles.table}>
      {!isCramped && (
        <View role="row" style={[styles.row, styles.columns]}>
          {["Property", "Before", "After"].map((heading, column) => (
            <Label
              key={heading}
              role="columnheader"
              font="label"
              style={column === 0 ? labelStyle : styles.value}
            >
              {heading}
            </Label>
          ))}
        </View>
      )}
      {rows.map(([label, before, after], index) => (
        <View
          key={label}
          accessible
          role="row"
          aria-label={`${label}: before, ${before}; after, ${after}`}
          style={[
            styles.row,
            !isCramped && styles.columns,
            (!isCramped || index > 0) && styles.divided,
          ]}
        >
          <Label role="rowheader" font={isCramped ? "label" : "detail"} style={labelStyle}>
            {label}
          </Label>
          {value("Before", before, "muted")}
          {value("After", after, "text")}
        </View>
      ))}
    </Card>
  );
}

import { View } from "react-native";
import useStyles from "./ComparisonTable.styles";
import Label from "./Label";

export default function ComparisonTable({ rows }) {
  const styles = useStyles();
  const cells = (role, font, [label, before, after]) => (
    <>
      <Label role={role ?? "rowheader"} font={font} tone="muted" style={styles.label}>
        {label}
      </Label>
      <View style={styles.values}>
        <Label role={role ?? "cell"} font={font} tone="muted" style={styles.value}>
          {before}
        </Label>
        <Label role={role ?? "cell"} font={font} style={styles.value}>
          {after}
        </Label>
      </View>
    </>
  );

  return (
    <View role="table" aria-label="Before and after" style={styles.table}>
      <View role="row" style={styles.row}>
        {cells("columnheader", "label", ["Property", "Before", "After"])}
      </View>
      {rows.map(([label, before, after]) => (
        <View
          key={label}
          accessible
          role="row"
          aria-label={`${label}: before, ${before}; after, ${after}`}
          style={[styles.row, styles.divided]}
        >
          {cells(null, "detail", [label, before, after])}
        </View>
      ))}
    </View>
  );
}

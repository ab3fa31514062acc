import { useCallback } from "react";
import { FlatList, View } from "react-native";
import useAnnouncement from "../hooks/useAnnouncement";
import useIsCramped from "../hooks/useIsCramped";
import { useJobStore } from "../stores/jobStore";
import { isChecked } from "../utils/conversion/jobItem";
import { exceptionsLine, readyLine, summaryLine } from "../wording/resultText";
import { nameWithLimits } from "../utils/presets/limits";
import Button from "./Button";
import Label from "./Label";
import useStyles from "./ResultList.styles";
import ResultRow from "./ResultRow";

const ROWS_AT_ONCE = 10;
const ROW_WIDTH = 240;
// In screens of rows, each of which holds a bitmap.
const WINDOW_SIZE = 7;

export default function ResultList({ job, openId, onOpen }) {
  const styles = useStyles();
  const toggle = useCallback((itemId) => useJobStore.getState().toggle(job.id, itemId), [job.id]);
  const selectWhere = useJobStore((state) => state.selectWhere);
  const { items, presetSnapshot } = job;
  const exceptions = exceptionsLine(items);
  const announced = useAnnouncement(summaryLine(items));
  const { isCramped, onLayout } = useIsCramped(ROW_WIDTH);

  const header = (
    <View onLayout={onLayout}>
      <View {...announced}>
        <Label font="heading">{readyLine(items)}</Label>
        {exceptions !== "" && <Label font="label">{exceptions}</Label>}
      </View>
      <Label font="detail" tone="muted">
        {nameWithLimits(presetSnapshot)}
      </Label>
      <View style={styles.selection}>
        <Label font="detail" tone="muted" style={styles.count}>
          {`${items.filter((item) => item.selected).length} selected`}
        </Label>
        <View style={styles.buttons}>
          <Button
            kind="quiet"
            label="Select all"
            // A file that is not checked is only ever selected by a tap on its own checkbox.
            onPress={() => selectWhere(job.id, (item) => item.selected || isChecked(item))}
          />
          <Button
            kind="quiet"
            label="Select none"
            onPress={() => selectWhere(job.id, () => false)}
          />
        </View>
      </View>
    </View>
  );

  return (
    <FlatList
      data={items}
      initialNumToRender={ROWS_AT_ONCE}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ResultRow
          item={item}
          isOpen={item.id === openId}
          isStacked={isCramped}
          onOpen={onOpen}
          onToggle={toggle}
        />
      )}
    />
  );
}

import { useCallback } from "react";
import { FlatList, View } from "react-native";
import useAnnouncement from "../hooks/useAnnouncement";
import { useJobStore } from "../stores/jobStore";
import { isChecked } from "../utils/conversion/jobItem";
import { summaryLine } from "../wording/resultText";
import { nameWithLimits } from "../utils/presets/limits";
import Button from "./Button";
import Label from "./Label";
import useStyles from "./ResultList.styles";
import ResultRow from "./ResultRow";

const ROWS_AT_ONCE = 10;

export default function ResultList({ job, openId, onOpen }) {
  const styles = useStyles();
  const toggle = useCallback((itemId) => useJobStore.getState().toggle(job.id, itemId), [job.id]);
  const selectWhere = useJobStore((state) => state.selectWhere);
  const { items, presetSnapshot } = job;
  const summary = summaryLine(items);
  const announced = useAnnouncement(summary);

  const header = (
    <View>
      <Label {...announced} font="heading">
        {summary}
      </Label>
      <Label font="detail" tone="muted">
        {nameWithLimits(presetSnapshot)}
      </Label>
      <View style={styles.selection}>
        <Label font="detail" tone="muted" style={styles.count}>
          {`${items.filter((item) => item.selected).length} selected`}
        </Label>
        <Button
          kind="quiet"
          label="Select all"
          // A file that is not checked is only ever selected by a tap on its own checkbox.
          onPress={() => selectWhere(job.id, (item) => item.selected || isChecked(item))}
        />
        <Button kind="quiet" label="Select none" onPress={() => selectWhere(job.id, () => false)} />
      </View>
    </View>
  );

  return (
    <FlatList
      data={items}
      extraData={openId}
      initialNumToRender={ROWS_AT_ONCE}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ResultRow item={item} isOpen={item.id === openId} onOpen={onOpen} onToggle={toggle} />
      )}
    />
  );
}

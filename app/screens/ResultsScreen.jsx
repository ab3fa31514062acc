import { useCallback, useState } from "react";
import { View } from "react-native";
import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import CheckReport from "../components/CheckReport";
import EmptyState from "../components/EmptyState";
import Notice from "../components/Notice";
import ResultList from "../components/ResultList";
import Screen from "../components/Screen";
import useExport from "../hooks/useExport";
import useIsWide from "../hooks/useIsWide";
import { jobWithId, useJobStore } from "../stores/jobStore";
import { isDone } from "../utils/conversion/jobItem";
import useStyles from "./ResultsScreen.styles";

export default function ResultsScreen({ navigation, route }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { jobId } = route.params;
  const job = useJobStore(jobWithId(jobId));
  const { shareSelected, saveSelected, isBusy, notice } = useExport(jobId);
  const [openId, setOpenId] = useState(null);
  const openItem = job.items.find((item) => item.id === openId && isDone(item));
  const canExport = !isBusy && job.items.some((item) => item.selected);

  const open = useCallback(
    (itemId) => {
      setOpenId(itemId);
      if (!isWide) navigation.navigate("CheckReport", { jobId, itemId });
    },
    [isWide, jobId, navigation],
  );

  const footer = (
    <>
      <Notice {...notice} />
      <ButtonRow>
        <Button label="Save to Files" disabled={!canExport} onPress={saveSelected} />
        <Button
          kind="primary"
          icon="share-outline"
          label="Share selected"
          disabled={!canExport}
          onPress={shareSelected}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title="Results"
      testID="results-screen"
      isFullWidth={isWide}
      onBack={navigation.goBack}
      footer={footer}
    >
      <View style={styles.panes}>
        <View style={styles.pane}>
          <ResultList job={job} openId={isWide ? openId : null} onOpen={open} />
        </View>
        {isWide && (
          <View style={[styles.pane, styles.reportPane]}>
            {openItem ? (
              <CheckReport key={openId} item={openItem} />
            ) : (
              <EmptyState
                icon="shield-checkmark-outline"
                title="Check report"
                text="Tap a photo to see what its finished file holds."
              />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { View } from "react-native";
import Button from "../components/Button";
import ButtonRow from "../components/ButtonRow";
import CheckReport from "../components/CheckReport";
import EmptyState from "../components/EmptyState";
import NextSheet from "../components/NextSheet";
import Notice from "../components/Notice";
import ResultList from "../components/ResultList";
import Screen from "../components/Screen";
import useExport from "../hooks/useExport";
import useIsWide from "../hooks/useIsWide";
import useOpenPhoto from "../hooks/useOpenPhoto";
import { isDone } from "../utils/conversion/jobItem";
import useStyles from "./ResultsScreen.styles";

export default function ResultsScreen({ navigation, route }) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { jobId } = route.params;
  const { job, item: openItem, open } = useOpenPhoto(jobId);
  const { shareSelected, saveSelected, nextSheet, isBusy, notice } = useExport(jobId);
  const besideItem = isWide && openItem && isDone(openItem) ? openItem : null;
  const canExport = !isBusy && job.items.some((item) => item.selected);

  const openReport = useCallback(
    (itemId) => {
      open(itemId);
      if (!isWide) navigation.navigate("CheckReport", { jobId });
    },
    [isWide, jobId, navigation, open],
  );

  // A report that was beside the list stays open when the window gets too narrow for both.
  const wasBeside = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasBeside.current && !isWide) navigation.navigate("CheckReport", { jobId });
      wasBeside.current = Boolean(besideItem);
    }, [besideItem, isWide, jobId, navigation]),
  );

  const footer = (
    <>
      <Notice {...notice} />
      {nextSheet ? (
        <NextSheet {...nextSheet} />
      ) : (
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
      )}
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
          <ResultList job={job} openId={besideItem?.id} onOpen={openReport} />
        </View>
        {isWide && (
          <View style={[styles.pane, styles.reportPane]}>
            {besideItem ? (
              <CheckReport
                item={besideItem}
                preset={job.presetSnapshot}
                onViewPicture={() => navigation.navigate("Viewer", { jobId })}
              />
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

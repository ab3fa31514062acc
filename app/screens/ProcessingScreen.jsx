import { usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import Button from "../components/Button";
import Card from "../components/Card";
import Label from "../components/Label";
import ProgressBar from "../components/ProgressBar";
import Screen from "../components/Screen";
import ScrollBody from "../components/ScrollBody";
import { keepScreenAwake } from "../device/keepAwake";
import useAnnouncement from "../hooks/useAnnouncement";
import { isRunning, useJobStore } from "../stores/jobStore";
import { displayName } from "../utils/conversion/jobItem";
import { nameWithLimits } from "../utils/presets/limits";
import useStyles from "./ProcessingScreen.styles";

export default function ProcessingScreen({ navigation }) {
  const styles = useStyles();
  const { jobs, currentIndex, photoProgress, isCancelling, cancel } = useJobStore();
  const [job] = jobs;
  const isConverting = isRunning({ jobs });
  const position = `${currentIndex + 1} of ${job.items.length}`;
  const announced = useAnnouncement(`Photo ${position}`);

  // Back acts as Cancel, so the finished photos are not left behind.
  usePreventRemove(isConverting, cancel);

  useEffect(() => keepScreenAwake(), []);

  useEffect(() => {
    if (!isConverting) navigation.replace("Results", { jobId: job.id });
  }, [isConverting, job.id, navigation]);

  const footer = (
    <Button
      label={isCancelling ? "Stopping after this photo…" : "Cancel"}
      isWorking={isCancelling}
      onPress={cancel}
    />
  );

  return (
    <Screen title="Processing" footer={footer}>
      <ScrollBody isCentered>
        <Card style={styles.card}>
          <Label {...announced} font="display" style={styles.position}>
            {position}
          </Label>
          <ProgressBar key={currentIndex} label="Current photo" fraction={photoProgress} />
          <Label font="label" style={styles.centered}>
            {displayName(job.items[currentIndex])}
          </Label>
        </Card>
        <Label font="detail" tone="muted" style={styles.centered}>
          {`${nameWithLimits(job.presetSnapshot)}\nKeep the app open until it finishes.`}
        </Label>
      </ScrollBody>
    </Screen>
  );
}

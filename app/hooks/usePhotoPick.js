import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { interruptedPick, pickPhotos } from "../device/photoPicker";
import { onQuickAction } from "../device/quickAction";
import { isRunning, useJobStore } from "../stores/jobStore";
import { usePresetStore } from "../stores/presetStore";
import { presetInUse } from "../utils/presets/presetList";
import useAction from "./useAction";

const PICK_FAILED =
  "The photos could not be loaded. One of them may be damaged, or only in the cloud. Try again with fewer.";

const isJobRunning = () => isRunning(useJobStore.getState());

/** Every way a job starts: the button, the quick action, and a pick that Android interrupted. */
export default function usePhotoPick() {
  const navigation = useNavigation();
  const quickActionAt = useRoute().params?.quickActionAt;
  const { run, isBusy, notice } = useAction();

  const convert = useCallback(
    (getPicks) =>
      run(async () => {
        const preset = presetInUse(usePresetStore.getState());
        const picks = preset && !isJobRunning() ? await getPicks() : [];
        if (picks.length > 0) useJobStore.getState().start(picks, preset);
        if (isJobRunning()) navigation.navigate("Processing");
      }, PICK_FAILED),
    [navigation, run],
  );

  useEffect(() => {
    const listening = convert(interruptedPick).then(() =>
      onQuickAction(() => {
        // By way of a route parameter, so that an editor with unsaved text can ask first.
        if (!isJobRunning()) navigation.popTo("Home", { quickActionAt: Date.now() });
      }),
    );
    return () => listening.then((stopListening) => stopListening());
  }, [convert, navigation]);

  useEffect(() => {
    if (quickActionAt) convert(pickPhotos);
  }, [convert, quickActionAt]);

  return { choosePhotos: () => convert(pickPhotos), isPreparing: isBusy, notice };
}

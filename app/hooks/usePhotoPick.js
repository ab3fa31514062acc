import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { pickPhotos } from "../device/photoPicker";
import { onQuickAction } from "../device/quickAction";
import { isRunning, useJobStore } from "../stores/jobStore";
import { usePresetStore } from "../stores/presetStore";
import { presetInUse } from "../utils/presets/presetList";
import useAction from "./useAction";

const PICK_FAILED =
  "The photos could not be loaded. One of them may be damaged, or only in the cloud. Try again with fewer.";

const isJobRunning = () => isRunning(useJobStore.getState());

async function pickAndConvert() {
  const presetStore = usePresetStore.getState();
  const preset = presetInUse(presetStore);
  const picks = preset && !isJobRunning() ? await pickPhotos() : [];
  if (picks.length === 0) return;
  useJobStore.getState().start(picks, preset);
  presetStore.markUsed(preset.id);
}

/** Both ways a job starts: the button and the quick action. */
export default function usePhotoPick() {
  const navigation = useNavigation();
  const opensPicker = useRoute().params?.opensPicker;
  const { run, isBusy } = useAction();
  const choosePhotos = useCallback(() => run(pickAndConvert, PICK_FAILED), [run]);

  // Follows the store, since Android can rebuild the screens while photos load or a job runs.
  useEffect(() => {
    const showJob = () => navigation.navigate("Processing");
    if (isJobRunning()) showJob();
    return useJobStore.subscribe((now, before) => {
      if (isRunning(now) && !isRunning(before)) showJob();
    });
  }, [navigation]);

  useEffect(
    () =>
      onQuickAction(() => {
        if (navigation.isFocused()) choosePhotos();
        // By way of a route parameter, so that an editor with unsaved text can ask first.
        else if (!isJobRunning()) navigation.popTo("Home", { opensPicker: true });
      }),
    [choosePhotos, navigation],
  );

  // Any sooner, iOS would present the picker on a dialog that is about to go, and lose the pick.
  useEffect(() => {
    if (!opensPicker) return;
    return navigation.addListener("transitionEnd", () => {
      navigation.setParams({ opensPicker: false });
      choosePhotos();
    });
  }, [choosePhotos, navigation, opensPicker]);

  return { choosePhotos, isPreparing: isBusy };
}

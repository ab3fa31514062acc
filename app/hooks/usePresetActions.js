import { useNavigation } from "@react-navigation/native";
import { exportBackupFile, importBackupFile } from "../device/backupFile";
import { usePresetStore } from "../stores/presetStore";
import { reasonFor } from "../utils/failures";
import { BACKUP_FILE_NAME, readBackup, writeBackup } from "../utils/presets/backup";
import useAction from "./useAction";

const store = () => usePresetStore.getState();

/** What can be done with presets outside the editor. */
export default function usePresetActions() {
  const navigation = useNavigation();
  const { run, report, notice } = useAction();
  // Apart from the rest, which need not wait for a share sheet or a download to end.
  const exporting = useAction();

  async function restoreBuiltIns() {
    await store().restoreBuiltIns();
    return "Built-in presets restored.";
  }

  async function importBackup() {
    try {
      const incoming = await importBackupFile(readBackup);
      if (incoming) navigation.navigate("ImportResult", { counts: await store().merge(incoming) });
    } catch (error) {
      navigation.navigate("ImportResult", {
        error: reasonFor(error, "This file could not be opened. Choose it again."),
      });
    }
  }

  const exportBackup = async () =>
    exportBackupFile(BACKUP_FILE_NAME, writeBackup(await store().presetsToExport(), Date.now()));

  return {
    // Not one at a time: a second tap on another preset must count.
    selectPreset: (id) => report(() => store().select(id)),
    createPreset: () => navigation.navigate("PresetEditor"),
    removePreset: (id) =>
      run(() =>
        store()
          .remove(id)
          .then(() => "Preset deleted."),
      ),
    restoreBuiltIns: () => run(restoreBuiltIns),
    exportBackup: () => exporting.run(exportBackup, "The backup could not be exported."),
    importBackup: () => run(importBackup),
    notice,
  };
}

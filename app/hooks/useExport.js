import { chooseSaveTarget } from "../device/saving";
import { shareOutputs } from "../device/sharing";
import { useJobStore } from "../stores/jobStore";
import { Failure, failingAs, reasonFor, REASONS } from "../utils/failures";
import { countOf } from "../utils/units";
import useAction from "./useAction";

async function selectedPaths() {
  const missing = await useJobStore.getState().dropMissingOutputs();
  if (missing > 0) {
    throw new Failure(
      `The system removed ${countOf(missing, "finished file")} to free space, so nothing was sent. ` +
        "Convert again, or go on with the rest.",
    );
  }
  const { items } = useJobStore.getState().job;
  return items.filter((item) => item.selected).map((item) => item.outputPath);
}

async function share() {
  if (!(await shareOutputs(await selectedPaths()))) {
    throw new Failure("Sharing is not available on this device. You can still save the files.");
  }
}

async function save() {
  const paths = await selectedPaths();
  const saveOne = await failingAs("That folder cannot be used. Choose another.", chooseSaveTarget);
  if (!saveOne) return null;
  for (const [saved, path] of paths.entries()) {
    await saveOne(path).catch((error) => {
      const reason = reasonFor(error, REASONS.notWritten);
      throw new Failure(`Saved ${saved} of ${countOf(paths.length, "file")}. ${reason}.`);
    });
  }
  return `Saved ${countOf(paths.length, "file")}.`;
}

/** Gets the selected files out of the app. */
export default function useExport() {
  const { run, isBusy, notice } = useAction();
  return {
    shareSelected: () =>
      run(share, "The share sheet could not be opened. You can still save the files."),
    saveSelected: () => run(save, REASONS.notWritten),
    isBusy,
    notice,
  };
}

import { files } from "../device/files";
import { chooseSaveTarget } from "../device/saving";
import { shareOutputs } from "../device/sharing";
import { jobWithId, useJobStore } from "../stores/jobStore";
import { Failure, failingAs, reasonFor, REASONS } from "../utils/failures";
import { countOf } from "../utils/units";
import useAction from "./useAction";

async function selectedPaths(jobId) {
  const store = useJobStore.getState();
  const selected = jobWithId(jobId)(store).items.filter((item) => item.selected);
  const exists = await Promise.all(selected.map((item) => files.hasOutput(item.outputPath)));
  const missing = selected.filter((_, index) => !exists[index]).map(({ id }) => id);
  if (missing.length > 0) {
    store.failItems(jobId, missing, REASONS.outputGone);
    throw new Failure(
      `The system removed ${countOf(missing.length, "finished file")} to free space, so nothing was sent. ` +
        "Convert again, or go on with the rest.",
    );
  }
  return selected.map((item) => item.outputPath);
}

async function share(jobId) {
  if (!(await shareOutputs(await selectedPaths(jobId)))) {
    throw new Failure("Sharing is not available on this device. You can still save the files.");
  }
}

async function save(jobId) {
  const paths = await selectedPaths(jobId);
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
export default function useExport(jobId) {
  const { run, isBusy, notice } = useAction();
  return {
    shareSelected: () =>
      run(() => share(jobId), "The share sheet could not be opened. You can still save the files."),
    saveSelected: () => run(() => save(jobId), REASONS.notWritten),
    isBusy,
    notice,
  };
}

import { useState } from "react";
import { files } from "../device/files";
import { chooseSaveTarget } from "../device/saving";
import { filesPerSheet, shareable, shareOutputs } from "../device/sharing";
import { jobWithId, useJobStore } from "../stores/jobStore";
import { Failure, failingAs, reasonFor, REASONS } from "../utils/failures";
import { countOf } from "../utils/units";
import useAction from "./useAction";

const NOT_OPENED = "The share sheet could not be opened. You can still save the files.";
const OUTPUT_CHANGED = "The stored file is not the one that was checked. Convert the photo again";

const lostText = (count) => `${countOf(count, "finished file")} had been removed or changed`;

/** The item's stored bytes, if they are the ones that were checked. Otherwise its row fails. */
async function checkedBytes(jobId, item) {
  const bytes = await files.readOutput(item.outputPath).catch(() => null);
  if (bytes && (await files.fingerprint(bytes)) === item.outputFingerprint) return bytes;
  useJobStore.getState().failItems(jobId, [item.id], bytes ? OUTPUT_CHANGED : REASONS.outputGone);
  return null;
}

async function share(jobId, items) {
  const outgoing = [];
  for (const item of items) {
    const bytes = await checkedBytes(jobId, item);
    if (bytes) outgoing.push(shareable(item, bytes));
  }
  if (outgoing.length < items.length) {
    const lost = lostText(items.length - outgoing.length);
    throw new Failure(`Nothing was shared: ${lost}. Convert again, or go on with the rest.`);
  }
  if (!(await shareOutputs(outgoing))) {
    throw new Failure("Sharing is not available on this device. You can still save the files.");
  }
}

async function save(jobId, items) {
  const saveOne = await failingAs("That folder cannot be used. Choose another.", chooseSaveTarget);
  if (!saveOne) return null;

  let saved = 0;
  const fallingShort = (reason) =>
    new Failure(`Saved ${saved} of ${countOf(items.length, "file")}. ${reason}.`);
  for (const item of items) {
    const bytes = await checkedBytes(jobId, item);
    if (!bytes) continue;
    await saveOne(item.outputName, bytes).catch((error) => {
      throw fallingShort(reasonFor(error, REASONS.notWritten));
    });
    saved += 1;
  }
  if (saved < items.length) throw fallingShort(lostText(items.length - saved));
  return `Saved ${countOf(saved, "file")}.`;
}

/**
 * Gets the selected files out of the app. Where a sheet takes only one, `nextSheet` holds the props
 * of a NextSheet while others wait.
 */
export default function useExport(jobId) {
  const { run, isBusy, notice } = useAction();
  const job = useJobStore(jobWithId(jobId));
  const selected = job.items.filter((item) => item.selected);
  // The files that wait belong to one selection, and are forgotten with it.
  const [queue, setQueue] = useState(null);
  const waiting = queue?.job === job ? queue.items : [];

  const shareFrom = (items) =>
    run(async () => {
      await share(jobId, items.slice(0, filesPerSheet()));
      setQueue({ job, items: items.slice(filesPerSheet()) });
    }, NOT_OPENED);

  const nextSheet = {
    count: waiting.length,
    disabled: isBusy,
    onShare: () => shareFrom(waiting),
    onStop: () => setQueue(null),
  };

  return {
    shareSelected: () => shareFrom(selected),
    saveSelected: () => run(() => save(jobId, selected), REASONS.notWritten),
    nextSheet: waiting.length > 0 ? nextSheet : null,
    isBusy,
    notice,
  };
}

import { create } from "zustand";
import { files } from "../device/files";
import { newId } from "../device/ids";
import { imageCodec } from "../device/imageCodec";
import { isDone, pendingItem } from "../utils/conversion/jobItem";
import { runJob } from "../utils/conversion/runJob";
import { REASONS } from "../utils/failures";

export const isRunning = ({ jobs }) => jobs[0]?.state === "running";
export const jobWithId =
  (jobId) =>
  ({ jobs }) =>
    jobs.find(({ id }) => id === jobId);

const failedUnlessEnded = (item) =>
  ["pending", "processing"].includes(item.state)
    ? { ...item, state: "failed", error: REASONS.jobBroke }
    : item;

export const useJobStore = create((set) => {
  let cancellation = null;

  const setJob = (jobId, fieldsFor) =>
    set(({ jobs }) => ({
      jobs: jobs.map((job) => (job.id === jobId ? { ...job, ...fieldsFor(job) } : job)),
    }));
  const setItems = (jobId, update) => setJob(jobId, ({ items }) => ({ items: items.map(update) }));

  return {
    /** Every job since launch, newest first. Only the first can be running. */
    jobs: [],
    currentIndex: 0,
    photoProgress: 0,
    isCancelling: false,

    async start(picks, preset) {
      const id = newId();
      const items = picks.map((pick) => pendingItem(newId(), pick));
      const createdAt = new Date().toISOString();
      set(({ jobs }) => ({
        jobs: [{ id, presetSnapshot: preset, createdAt, state: "running", items }, ...jobs],
        currentIndex: 0,
        photoProgress: 0,
        isCancelling: false,
      }));
      cancellation = new AbortController();
      const { signal } = cancellation;
      await runJob({
        items,
        preset,
        codec: imageCodec,
        files,
        signal,
        onProgress: (currentIndex, photoProgress) => set({ currentIndex, photoProgress }),
        onItem: (changed, fields) =>
          setItems(id, (item, index) => (index === changed ? { ...item, ...fields } : item)),
      }).catch(() => setItems(id, failedUnlessEnded));
      setJob(id, () => ({ state: signal.aborted ? "cancelled" : "done" }));
    },

    cancel() {
      set({ isCancelling: true });
      cancellation.abort();
    },

    toggle: (jobId, itemId) =>
      setItems(jobId, (item) =>
        item.id === itemId ? { ...item, selected: !item.selected } : item,
      ),
    selectWhere: (jobId, isSelected) =>
      setItems(jobId, (item) => ({ ...item, selected: isDone(item) && isSelected(item) })),

    /** Fails finished rows afterwards, as when their files are gone. */
    failItems: (jobId, itemIds, error) =>
      setItems(jobId, (item) =>
        itemIds.includes(item.id) ? { ...item, state: "failed", error, selected: false } : item,
      ),
  };
});

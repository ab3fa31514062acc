import { create } from "zustand";
import { files } from "../device/files";
import { newId } from "../device/ids";
import { imageCodec } from "../device/imageCodec";
import { isDone, pendingItem } from "../utils/conversion/jobItem";
import { runJob } from "../utils/conversion/runJob";
import { REASONS } from "../utils/failures";

export const isRunning = ({ job }) => job?.state === "running";

export const useJobStore = create((set, get) => {
  const setItems = (update) =>
    set(({ job }) => ({ job: { ...job, items: job.items.map(update) } }));

  return {
    job: null,
    currentIndex: 0,
    photoProgress: 0,
    isCancelling: false,

    async start(picks, preset) {
      const items = picks.map((pick) => pendingItem(newId(), pick));
      const createdAt = new Date().toISOString();
      set({
        job: { id: newId(), presetSnapshot: preset, createdAt, state: "running", items },
        currentIndex: 0,
        photoProgress: 0,
        isCancelling: false,
      });
      await runJob({
        items,
        preset,
        codec: imageCodec,
        files,
        isCancelled: () => get().isCancelling,
        onProgress: (currentIndex, photoProgress) => set({ currentIndex, photoProgress }),
        onItem: (changed, fields) =>
          setItems((item, index) => (index === changed ? { ...item, ...fields } : item)),
      });
      set(({ job, isCancelling }) => ({
        job: { ...job, state: isCancelling ? "cancelled" : "done" },
      }));
    },

    cancel: () => set({ isCancelling: true }),

    toggle: (id) =>
      setItems((item) => (item.id === id ? { ...item, selected: !item.selected } : item)),
    selectWhere: (isSelected) =>
      setItems((item) => ({ ...item, selected: isDone(item) && isSelected(item) })),

    /** Fails the selected rows whose files the system has cleared, and returns how many. */
    async dropMissingOutputs() {
      const selected = get().job.items.filter((item) => item.selected);
      const exists = await Promise.all(selected.map((item) => files.hasOutput(item.outputPath)));
      const missing = selected.filter((_, index) => !exists[index]).map(({ id }) => id);
      const gone = { state: "failed", error: REASONS.outputGone, selected: false };
      if (missing.length > 0) {
        setItems((item) => (missing.includes(item.id) ? { ...item, ...gone } : item));
      }
      return missing.length;
    },
  };
});

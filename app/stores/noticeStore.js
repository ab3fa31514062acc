import { create } from "zustand";
import { useJobStore } from "./jobStore";
import { usePresetStore } from "./presetStore";

/** The outcome of the latest action. There is only one, so an old one cannot hide a new one. */
export const useNoticeStore = create(() => ({ notice: null }));

export const showNotice = (notice) => useNoticeStore.setState({ notice });
export const clearNotice = () => showNotice(null);

// A notice is about the jobs or the presets as they were.
useJobStore.subscribe(clearNotice);
usePresetStore.subscribe(clearNotice);

import { create } from "zustand";

/** The photo being looked at, which the list, the report and the viewer all follow. */
export const useReportStore = create((set) => ({
  itemId: null,
  open: (itemId) => set({ itemId }),
}));

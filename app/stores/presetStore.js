import { create } from "zustand";
import { newId } from "../device/ids";
import { storedPresets, storedSettings } from "../device/storage";
import { Failure } from "../utils/failures";
import { mergePresets } from "../utils/presets/backup";
import { BUILT_IN_PRESETS } from "../utils/presets/builtIns";
import { inDisplayOrder, withBuiltInsRestored, withSaved } from "../utils/presets/presetList";
import { readStoredList, writeStoredList } from "../utils/presets/storedList";

const NOT_SAVED = "The change could not be saved. Check that the device has free storage.";
const NOT_READ = "This has to wait until your saved presets can be read.";
const NOTHING_TO_EXPORT = "Nothing was exported: a backup would hold only the built-in presets.";

const settingsText = (lastPresetId) => JSON.stringify({ lastPresetId });

export const usePresetStore = create((set, get) => {
  let lastWrite = Promise.resolve();

  function inTurn(write) {
    const done = lastWrite.then(write);
    lastWrite = done.catch(() => {});
    return done.catch((cause) => {
      throw cause instanceof Failure ? cause : new Failure(NOT_SAVED, { cause });
    });
  }

  // After a failed read, iOS reports the presets as absent until the next launch, and any write in
  // between makes that final.
  const hasReadFailed = () => get().fault === "notRead";

  async function read() {
    const text = await storedPresets.read().catch(() => undefined);
    if (text === undefined || (text === null && hasReadFailed())) {
      set({ fault: "notRead" });
      throw new Failure(NOT_READ);
    }
    return { text, ...readStoredList(text) };
  }

  // Starts from what is stored, not from what is shown, which may be a stand-in or out of date.
  const change = (apply) =>
    inTurn(async () => {
      const stored = await read();
      const { presets, ...outcome } = apply(stored.presets);
      const text = writeStoredList(presets, stored.text);
      if (stored.fault) await storedPresets.setAside(stored.text);
      await storedPresets.replace(stored.text, text);
      set({ presets: inDisplayOrder(presets), fault: null });
      return outcome;
    });

  async function refresh() {
    const { presets, fault } = await read();
    set({ presets, fault });
  }

  return {
    presets: BUILT_IN_PRESETS,
    lastPresetId: null,
    /** Why the list is not all that is stored: null, "notRead", "allInvalid" or "someInvalid". */
    fault: null,

    load: () =>
      Promise.allSettled([
        refresh(),
        storedSettings
          .read()
          .then((text) => set({ lastPresetId: JSON.parse(text)?.lastPresetId ?? null })),
      ]),

    async select(id) {
      const previous = get().lastPresetId;
      // Shown at once, so that a quick tap on "Choose photos" uses it.
      set({ lastPresetId: id });
      if (hasReadFailed()) return;
      try {
        await inTurn(() => storedSettings.replace(settingsText(previous), settingsText(id)));
      } catch (error) {
        if (get().lastPresetId === id) set({ lastPresetId: previous });
        throw error;
      }
    },

    /** For a job's preset. The job goes on whether or not this is stored. */
    markUsed: (id) =>
      get()
        .select(id)
        .catch(() => {}),

    /** The user's presets, and never the built-ins that stand in for them. */
    async presetsToExport() {
      if (hasReadFailed()) await refresh();
      if (get().fault === "allInvalid") throw new Failure(NOTHING_TO_EXPORT);
      return get().presets;
    },

    save: (id, values) =>
      change((presets) => ({ presets: withSaved(presets, id ?? newId(), values, Date.now()) })),
    remove: (id) =>
      change((presets) => ({ presets: presets.filter((preset) => preset.id !== id) })),
    restoreBuiltIns: () =>
      change((presets) => ({ presets: withBuiltInsRestored(presets, Date.now()) })),
    merge: (incoming) => change((presets) => mergePresets(presets, incoming)),
  };
});

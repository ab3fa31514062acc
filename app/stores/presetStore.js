import { create } from "zustand";
import { newId } from "../device/ids";
import { MALFORMED, storedPresets, storedSettings } from "../device/storage";
import { Failure } from "../utils/failures";
import { mergePresets } from "../utils/presets/backup";
import { BUILT_IN_PRESETS } from "../utils/presets/builtIns";
import { inDisplayOrder, withBuiltInsRestored, withSaved } from "../utils/presets/presetList";

const NOT_SAVED = "The change could not be saved. Check that the device has free storage.";

const listOf = (stored) => (Array.isArray(stored) ? inDisplayOrder(stored) : BUILT_IN_PRESETS);

export const usePresetStore = create((set, get) => {
  let lastWrite = Promise.resolve();

  function inTurn(write) {
    const done = lastWrite.then(write);
    lastWrite = done.catch(() => {});
    return done.catch((cause) => {
      throw new Failure(NOT_SAVED, { cause });
    });
  }

  // Starts from what is stored, not from what is shown: after a failed read the screen shows the
  // built-ins, and writing those would erase the user's presets.
  const change = (apply) =>
    inTurn(async () => {
      const { presets, ...outcome } = apply(listOf(await storedPresets.read()));
      await storedPresets.write(presets);
      set({ presets: inDisplayOrder(presets), isUnreadable: false });
      return outcome;
    });

  return {
    presets: BUILT_IN_PRESETS,
    lastPresetId: null,
    isUnreadable: false,

    async load() {
      const [presets, settings] = await Promise.all(
        [storedPresets, storedSettings].map((value) => value.read().catch(() => MALFORMED)),
      );
      set({
        presets: listOf(presets),
        lastPresetId: settings?.lastPresetId ?? null,
        isUnreadable: presets === MALFORMED,
      });
    },

    async select(id) {
      const previous = get().lastPresetId;
      // Shown at once, so that a quick tap on "Choose photos" uses it.
      set({ lastPresetId: id });
      try {
        await inTurn(() => storedSettings.write({ lastPresetId: id }));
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

    save: (id, values) =>
      change((presets) => ({ presets: withSaved(presets, id ?? newId(), values, Date.now()) })),
    remove: (id) =>
      change((presets) => ({ presets: presets.filter((preset) => preset.id !== id) })),
    restoreBuiltIns: () => change((presets) => ({ presets: withBuiltInsRestored(presets) })),
    merge: (incoming) => change((presets) => mergePresets(presets, incoming)),
  };
});

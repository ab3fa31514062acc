import * as v from "valibot";
import { Failure } from "../failures.js";
import { BUILT_IN_PRESETS } from "./builtIns.js";
import { inDisplayOrder } from "./presetList.js";
import { storedPresetSchema } from "./schema.js";

// Android stores a longer text but can never read it again: a row must fit a 2 MB cursor window.
// It holds everywhere, so that one device's presets fit on another.
export const MAX_STORED_BYTES = 2000000;

const listSchema = v.pipe(v.string(), v.parseJson(), v.array(v.fallback(storedPresetSchema, null)));

/** The `presets` in stored text, and its `fault`: null, "someInvalid" or "allInvalid". */
export function readStoredList(text) {
  if (text === null) return { presets: BUILT_IN_PRESETS, fault: null };
  const { success, output } = v.safeParse(listSchema, text);
  const presets = success ? inDisplayOrder(output.filter(Boolean)) : [];
  if (success && presets.length === output.length) return { presets, fault: null };
  return presets.length > 0
    ? { presets, fault: "someInvalid" }
    : { presets: BUILT_IN_PRESETS, fault: "allInvalid" };
}

/** The text to store in place of `previousText`. Throws if it could not be read again. */
export function writeStoredList(presets, previousText) {
  const text = JSON.stringify(v.parse(v.array(storedPresetSchema), presets));
  const bytesIn = (string) => new TextEncoder().encode(string ?? "").length;
  // The first release stored longer lists, and deleting from one must work.
  if (bytesIn(text) > Math.max(MAX_STORED_BYTES, bytesIn(previousText))) {
    throw new Failure("The app has no room for so many presets. Delete some first.");
  }
  return text;
}

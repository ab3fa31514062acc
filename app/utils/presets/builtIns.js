import { KB, MB } from "../units.js";

// Older than any edit, so an untouched built-in never wins a merge.
const NEVER_EDITED = "1970-01-01T00:00:00.000Z";

export const BUILT_IN_PRESETS = [
  ["job-application", "Job application", 2000, 1 * MB],
  ["online-form", "Online form", null, 500 * KB],
  ["classified-ad", "Classified ad", 1600, null],
  ["email", "Email", 1280, 300 * KB],
].map(([builtInKey, name, maxLongEdgePx, maxBytes], sortOrder) => ({
  id: `5d1c7a52-3e0b-4c6f-9a48-00000000000${sortOrder + 1}`,
  name,
  maxLongEdgePx,
  maxBytes,
  builtInKey,
  sortOrder,
  updatedAt: NEVER_EDITED,
}));

export const builtInWithKey = (key) =>
  BUILT_IN_PRESETS.find(({ builtInKey }) => builtInKey === key);

import { BUILT_IN_PRESETS, builtInWithKey } from "./builtIns.js";
import { LATEST_DATE } from "./schema.js";

const isOwn = (preset) => Number(preset.builtInKey === null);

const valuesOf = ({ name, maxLongEdgePx, maxBytes }) => ({ name, maxLongEdgePx, maxBytes });
const hasValues = (preset, values) =>
  Object.keys(values).every((key) => preset[key] === values[key]);

export const inDisplayOrder = (presets) =>
  [...presets].sort((a, b) => isOwn(a) - isOwn(b) || a.sortOrder - b.sortOrder);

export const nextSortOrder = (presets) =>
  presets.reduce((next, other) => Math.max(next, other.sortOrder + 1), BUILT_IN_PRESETS.length);

/** Only a real change is dated, or it would beat another device's edit in a merge. */
function edited(preset, values, now) {
  if (hasValues(preset, values)) return preset;
  // Newer than what it replaces, even if another device's clock ran ahead.
  const time = Math.min(Math.max(now, Date.parse(preset.updatedAt) + 1), Date.parse(LATEST_DATE));
  return { ...preset, ...values, updatedAt: new Date(time).toISOString() };
}

/** Saves the editor's `values` under `id`, as a new preset if there is none. */
export function withSaved(presets, id, values, now) {
  const old = presets.find((preset) => preset.id === id);
  if (old) return presets.map((preset) => (preset === old ? edited(old, values, now) : preset));
  const updatedAt = new Date(now).toISOString();
  const sortOrder = nextSortOrder(presets);
  return [...presets, { id, ...values, builtInKey: null, updatedAt, sortOrder }];
}

const originalValuesOf = (preset) => valuesOf(builtInWithKey(preset.builtInKey) ?? preset);

export const editedBuiltIns = (presets) =>
  presets.filter((preset) => !hasValues(preset, originalValuesOf(preset)));

export const withBuiltInsRestored = (presets, now) => [
  ...BUILT_IN_PRESETS.filter(
    ({ builtInKey }) => !presets.some((preset) => preset.builtInKey === builtInKey),
  ),
  ...presets.map((preset) => edited(preset, originalValuesOf(preset), now)),
];

/** The last-used preset, else the first, else undefined. */
export const presetInUse = ({ presets, lastPresetId }) =>
  presets.find(({ id }) => id === lastPresetId) ?? presets[0];

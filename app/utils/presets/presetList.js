import { BUILT_IN_PRESETS, builtInWithKey } from "./builtIns.js";

const isOwn = (preset) => Number(preset.builtInKey === null);

export const inDisplayOrder = (presets) =>
  [...presets].sort((a, b) => isOwn(a) - isOwn(b) || a.sortOrder - b.sortOrder);

export function withAdded(presets, preset) {
  const sortOrder =
    builtInWithKey(preset.builtInKey)?.sortOrder ??
    presets.reduce((next, other) => Math.max(next, other.sortOrder + 1), BUILT_IN_PRESETS.length);
  return [...presets, { ...preset, sortOrder }];
}

export const withReplaced = (presets, old, fields) =>
  presets.map((preset) => (preset === old ? { ...old, ...fields } : preset));

/** Saves the editor's `values` under `id`, as a new preset if there is none. */
export function withSaved(presets, id, values, now) {
  const old = presets.find((preset) => preset.id === id);
  // An edit must be newer than what it replaces, even if another device's clock ran ahead.
  const updatedAt = new Date(Math.max(now, old ? Date.parse(old.updatedAt) + 1 : 0)).toISOString();
  return old
    ? withReplaced(presets, old, { ...values, updatedAt })
    : withAdded(presets, { id, ...values, builtInKey: null, updatedAt });
}

export const withBuiltInsRestored = (presets) => [
  ...BUILT_IN_PRESETS.map((builtIn) => {
    // The settings may point at the id that this built-in has here.
    const current = presets.find(({ builtInKey }) => builtInKey === builtIn.builtInKey);
    return { ...builtIn, id: current?.id ?? builtIn.id };
  }),
  ...presets.filter(({ builtInKey }) => !builtInWithKey(builtInKey)),
];

/** The last-used preset, else the first, else undefined. */
export const presetInUse = ({ presets, lastPresetId }) =>
  presets.find(({ id }) => id === lastPresetId) ?? presets[0];

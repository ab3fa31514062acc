import * as v from "valibot";
import { MIN_LONG_EDGE } from "../conversion/sizing.js";
import { KB, MB } from "../units.js";

// A preset's rules, stated once for the editor, the stored list and backups.

export const MESSAGES = {
  nameMissing: "A name is required.",
  nameTooLong: "The name can have at most 40 characters.",
  longEdge: "The long edge must be a whole number from 320 to 8000 px.",
  size: "The file size must be from 20 KB to 20 MB.",
  noLimit: "Set at least one limit.",
  id: "The id must be a text that is not empty.",
  builtInKey: "builtInKey must be a text or null.",
  updatedAt: "updatedAt must be an ISO date and time with a time zone, like 2027-01-31T09:30:00Z.",
};

const wholeNumberFrom = (min, max, message) =>
  v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));

const filledText = (message) => v.pipe(v.string(message), v.trim(), v.nonEmpty(message));

const EDITABLE = {
  name: v.pipe(filledText(MESSAGES.nameMissing), v.maxCodePoints(40, MESSAGES.nameTooLong)),
  maxLongEdgePx: v.nullish(wholeNumberFrom(MIN_LONG_EDGE, 8000, MESSAGES.longEdge), null),
  maxBytes: v.nullish(wholeNumberFrom(20 * KB, 20 * MB, MESSAGES.size), null),
};

const IDENTITY = {
  builtInKey: v.nullish(filledText(MESSAGES.builtInKey), null),
  updatedAt: v.pipe(
    v.string(MESSAGES.updatedAt),
    v.transform((text) => text.replace(" ", "T")),
    v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/, MESSAGES.updatedAt),
    v.check((text) => !Number.isNaN(Date.parse(text)), MESSAGES.updatedAt),
  ),
};

const describeShape = ({ path }) => (path ? `${path[0].key} is missing.` : "It is not an object.");

const presetOf = (fields) =>
  v.pipe(
    v.object(fields, describeShape),
    v.check(
      (preset) => preset.maxLongEdgePx !== null || preset.maxBytes !== null,
      MESSAGES.noLimit,
    ),
  );

const PORTABLE = { id: filledText(MESSAGES.id), ...EDITABLE, ...IDENTITY };

export const editedPresetSchema = presetOf(EDITABLE);
export const backupPresetSchema = presetOf(PORTABLE);
export const storedPresetsSchema = v.array(presetOf({ ...PORTABLE, sortOrder: v.number() }));
export const storedSettingsSchema = v.object({ lastPresetId: v.nullable(v.string()) });

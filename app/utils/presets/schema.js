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
  id: "It has no ID.",
  builtInKey: "It does not say which built-in preset it is.",
  updatedAt: "It needs a date and time with a time zone, like 2027-01-31T09:30:00Z.",
};

export const LATEST_DATE = "9999-12-31T23:59:59.999Z";

// Not a space, a control, a zero-width or filler character, or the blank of Braille.
const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]/u;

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
    // The first release could date an edit just after the latest date.
    v.transform((text) => (text.startsWith("+010000-") ? LATEST_DATE : text.replace(" ", "T"))),
    v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:?\d\d)$/, MESSAGES.updatedAt),
    v.check((text) => !Number.isNaN(Date.parse(text)), MESSAGES.updatedAt),
  ),
};

// The limits and builtInKey may be left out, so a missing key is one of the other three.
const describeShape = ({ path }) =>
  path ? (MESSAGES[path[0].key] ?? MESSAGES.nameMissing) : "It has no name and no limits.";

const presetOf = (fields) =>
  v.pipe(
    v.object(fields, describeShape),
    v.check(
      (preset) => preset.maxLongEdgePx !== null || preset.maxBytes !== null,
      MESSAGES.noLimit,
    ),
  );

const PORTABLE = { id: filledText(MESSAGES.id), ...EDITABLE, ...IDENTITY };

// A preset that was already saved with an invisible name must still open.
export const editedPresetSchema = presetOf({
  ...EDITABLE,
  name: v.pipe(EDITABLE.name, v.regex(VISIBLE, MESSAGES.nameMissing)),
});
export const backupPresetSchema = presetOf(PORTABLE);
export const storedPresetSchema = presetOf({ ...PORTABLE, sortOrder: v.number() });

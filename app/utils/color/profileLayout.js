// Where the parts of an ICC profile lie, and whether they leave room for anything else.

import { textAt, viewOf } from "../bytes.js";
import { PARAMETER_COUNTS } from "./colorSpaces.js";

export const PROFILE_HEADER_BYTES = 128;
export const TAG_ENTRY_BYTES = 12;
export const PRIMARY_TAGS = ["rXYZ", "gXYZ", "bXYZ"];
export const CURVE_TAGS = ["rTRC", "gTRC", "bTRC"];

const TAG_TABLE_AT = PROFILE_HEADER_BYTES + 4;
const RESERVED_HEADER_AT = 100;
const MAX_TAGS = 256;
const SHORTEST_TAG = 12;

// The tag types whose length is fixed, or follows from a count in their first field.
const TYPE_LENGTHS = new Map([
  ["XYZ ", () => 20],
  ["sf32", () => 44],
  ["sig ", () => 12],
  ["cicp", () => 12],
  ["dtim", () => 20],
  ["meas", () => 36],
  ["view", () => 36],
  ["chrm", (view) => 12 + 8 * view.getUint16(8)],
  ["curv", (view) => 12 + 2 * view.getUint32(8)],
  ["para", (view) => 12 + 4 * (PARAMETER_COUNTS[view.getUint16(8)] ?? 0)],
]);

/** Each tag as `{ signature, start, end }`, or null unless all of them lie inside the profile. */
export function readTagTable(bytes) {
  if (bytes.length < TAG_TABLE_AT) return null;
  const view = viewOf(bytes);
  const count = view.getUint32(PROFILE_HEADER_BYTES);
  const tableEnd = TAG_TABLE_AT + count * TAG_ENTRY_BYTES;
  if (count === 0 || count > MAX_TAGS || tableEnd > bytes.length) return null;

  const entries = Array.from({ length: count }, (_, index) => {
    const at = TAG_TABLE_AT + index * TAG_ENTRY_BYTES;
    const start = view.getUint32(at + 4);
    return { signature: textAt(bytes, at, 4), start, end: start + view.getUint32(at + 8) };
  });
  return entries.every(({ start, end }) => start >= tableEnd && end <= bytes.length)
    ? entries
    : null;
}

const isBlank = (bytes) => bytes.every((byte) => byte === 0);

// Some writers count the zeros that pad a tag to a multiple of four bytes.
function endsWithItsType(tag) {
  const length = tag.length >= SHORTEST_TAG && TYPE_LENGTHS.get(textAt(tag, 0, 4))?.(viewOf(tag));
  return !length || (tag.length < length + 4 && isBlank(tag.subarray(length)));
}

/** Whether no byte lies outside the header and the tags, or in a tag that is too long for its type. */
export function accountsForEveryByte(bytes, entries) {
  let covered = TAG_TABLE_AT + entries.length * TAG_ENTRY_BYTES;
  for (const { start, end } of [...entries].sort((a, b) => a.start - b.start)) {
    if (!isBlank(bytes.subarray(covered, start))) return false;
    if (!endsWithItsType(bytes.subarray(start, end))) return false;
    covered = Math.max(covered, end);
  }
  return (
    viewOf(bytes).getUint32(0) === bytes.length &&
    new Set(entries.map(({ signature }) => signature)).size === entries.length &&
    isBlank(bytes.subarray(RESERVED_HEADER_AT, PROFILE_HEADER_BYTES)) &&
    isBlank(bytes.subarray(covered))
  );
}

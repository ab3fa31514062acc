import { hasTextAt, textAt, viewOf } from "../bytes.js";
import {
  asStandardSpace,
  hdrOfCodes,
  PARAMETER_COUNTS,
  parametricCurve,
  STANDARD_SPACES,
} from "./colorSpaces.js";

export const PROFILE_HEADER_BYTES = 128;
export const TAG_ENTRY_BYTES = 12;
export const PRIMARY_TAGS = ["rXYZ", "gXYZ", "bXYZ"];
export const CURVE_TAGS = ["rTRC", "gTRC", "bTRC"];

const TAG_TABLE_AT = PROFILE_HEADER_BYTES + 4;
const RESERVED_HEADER_AT = 100;
const MAX_TAGS = 256;
const MAX_NAME_LENGTH = 100;

function readTagTable(bytes) {
  const view = viewOf(bytes);
  const count = view.getUint32(PROFILE_HEADER_BYTES);
  const tableEnd = TAG_TABLE_AT + count * TAG_ENTRY_BYTES;
  if (count === 0 || count > MAX_TAGS || tableEnd > bytes.length) return null;

  const entries = Array.from({ length: count }, (_, index) => {
    const at = TAG_TABLE_AT + index * TAG_ENTRY_BYTES;
    const start = view.getUint32(at + 4);
    return { signature: textAt(bytes, at, 4), start, end: start + view.getUint32(at + 8) };
  });
  const areInside = entries.every(({ start, end }) => start >= tableEnd && end <= bytes.length);
  return areInside ? { entries, tableEnd } : null;
}

function accountsForEveryByte(bytes, { entries, tableEnd }) {
  const isBlank = (start, end) => bytes.subarray(start, end).every((byte) => byte === 0);
  let covered = tableEnd;
  for (const { start, end } of [...entries].sort((a, b) => a.start - b.start)) {
    if (!isBlank(covered, start)) return false;
    covered = Math.max(covered, end);
  }
  return (
    viewOf(bytes).getUint32(0) === bytes.length &&
    new Set(entries.map(({ signature }) => signature)).size === entries.length &&
    isBlank(RESERVED_HEADER_AT, PROFILE_HEADER_BYTES) &&
    isBlank(covered, bytes.length)
  );
}

function readFixedNumbers(tag, offset, count) {
  if (!(tag?.length >= offset + 4 * count)) return null;
  return Array.from({ length: count }, (_, i) => viewOf(tag).getInt32(offset + 4 * i) / 0x10000);
}

function readCurve(tag) {
  if (!(tag?.length >= 12)) return null;
  const view = viewOf(tag);
  if (hasTextAt(tag, 0, "para")) {
    const parameters = readFixedNumbers(tag, 12, PARAMETER_COUNTS[view.getUint16(8)]);
    return parameters && parametricCurve(parameters);
  }
  const points = view.getUint32(8);
  if (!hasTextAt(tag, 0, "curv") || tag.length < 12 + 2 * points) return null;
  if (points <= 1) return parametricCurve([points ? view.getUint16(12) / 0x100 : 1]);

  const point = (index) => view.getUint16(12 + 2 * index) / 0xffff;
  return (signal) => {
    const position = signal * (points - 1);
    const below = Math.min(Math.floor(position), points - 2);
    return point(below) + (point(below + 1) - point(below)) * (position - below);
  };
}

function readSpace(tags) {
  const primaries = PRIMARY_TAGS.map((name) => readFixedNumbers(tags.get(name), 8, 3));
  const curves = CURVE_TAGS.map((name) => readCurve(tags.get(name)));
  if (![...primaries, ...curves].every(Boolean)) return null;
  return asStandardSpace({ primaries: primaries.flat(), curves });
}

function readText(tag) {
  if (!(tag?.length >= 12)) return "";
  const view = viewOf(tag);
  if (hasTextAt(tag, 0, "desc")) return textAt(tag, 12, Math.min(view.getUint32(8), 256));
  if (!hasTextAt(tag, 0, "mluc") || tag.length < 28) return "";

  const start = view.getUint32(24);
  const utf16 = tag.subarray(start, start + Math.min(view.getUint32(20), 512));
  const units = Array.from({ length: utf16.length >> 1 }, (_, i) => viewOf(utf16).getUint16(2 * i));
  return String.fromCharCode(...units);
}

// Profiles from before ICC's cicp tag only say so in their description.
const HDR_IN_DESCRIPTION = { pq: /\bPQ\b|(\bST|SMPTE)[ .-]?2084\b/, hlg: /\bHLG\b/ };

function readHdr(cicp, description) {
  if (cicp) return hdrOfCodes({ primariesCode: cicp[8], transferCode: cicp[9] });
  const transfer = ["pq", "hlg"].find((name) => HDR_IN_DESCRIPTION[name].test(description));
  return transfer ? { transfer } : null;
}

/**
 * Reads an ICC profile, or returns null for bytes that are not one.
 *
 * `space` is null unless primaries and curves describe it as SDR RGB. `hdr` is null unless it is PQ
 * or HLG. `isTight` says that no byte lies outside the header and the tags.
 */
export function readProfile(bytes) {
  if (bytes.length < TAG_TABLE_AT || !hasTextAt(bytes, 36, "acsp")) return null;
  const table = readTagTable(bytes);
  if (!table) return null;

  const tags = new Map(
    table.entries.map(({ signature, start, end }) => [signature, bytes.subarray(start, end)]),
  );
  const description = readText(tags.get("desc")).split("\0")[0].trim();
  const hdr = readHdr(tags.get("cicp"), description);
  const space = hasTextAt(bytes, 16, "RGB ") && !hdr ? readSpace(tags) : null;
  const name = STANDARD_SPACES.includes(space) ? space.name : description;
  return {
    bytes,
    tagNames: [...tags.keys()],
    description,
    name: name.slice(0, MAX_NAME_LENGTH) || "Unnamed profile",
    space,
    hdr,
    isTight: accountsForEveryByte(bytes, table),
  };
}

import { hasTextAt, textAt, viewOf } from "../bytes.js";
import {
  asStandardSpace,
  hdrOfCodes,
  PARAMETER_COUNTS,
  parametricCurve,
  STANDARD_SPACES,
} from "./colorSpaces.js";
import { accountsForEveryByte, CURVE_TAGS, PRIMARY_TAGS, readTagTable } from "./profileLayout.js";

const MAX_NAME_LENGTH = 100;
// No primary or curve comes near this. Text that stands in their place is far beyond it.
const MAX_NUMBER = 16;

function readFixedNumbers(tag, offset, count) {
  if (!(tag?.length >= offset + 4 * count)) return null;
  const view = viewOf(tag);
  const numbers = Array.from({ length: count }, (_, i) => view.getInt32(offset + 4 * i) / 0x10000);
  return numbers.every((number) => Math.abs(number) < MAX_NUMBER) ? numbers : null;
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
 * or HLG. `isTight` says that it has no room for bytes that are not part of it.
 */
export function readProfile(bytes) {
  const entries = hasTextAt(bytes, 36, "acsp") && readTagTable(bytes);
  if (!entries) return null;

  const tags = new Map(
    entries.map(({ signature, start, end }) => [signature, bytes.subarray(start, end)]),
  );
  const description = readText(tags.get("desc")).split("\0")[0].trim();
  const hdr = readHdr(tags.get("cicp"), description);
  const space = hasTextAt(bytes, 16, "RGB ") && !hdr ? readSpace(tags) : null;
  const name = STANDARD_SPACES.includes(space) ? space.name : description;
  return {
    bytes,
    name: name.slice(0, MAX_NAME_LENGTH) || "Unnamed profile",
    space,
    hdr,
    isTight: accountsForEveryByte(bytes, entries),
  };
}

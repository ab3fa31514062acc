import { bytesOf, concatBytes, uint16, uint32 } from "../bytes.js";
import { PARAMETER_COUNTS } from "./colorSpaces.js";
import {
  CURVE_TAGS,
  PRIMARY_TAGS,
  PROFILE_HEADER_BYTES,
  TAG_ENTRY_BYTES,
} from "./profileLayout.js";

const D50 = [0.9642, 1, 0.8249];
const CURVE_POINTS = 256;
// A table's values are rounded to quarters of an 8-bit level. The eye loses nothing, and the bytes of
// the original's table are not carried over.
const CURVE_LEVELS = 4 * 255;
const EYE_GAMMA = 2.2;

const fixedNumbers = (values) => values.flatMap((value) => uint32(Math.round(value * 0x10000)));
const tagOfType = (type, ...fields) => concatBytes([bytesOf(type), uint32(0), ...fields]);
const xyzTag = (xyz) => tagOfType("XYZ ", fixedNumbers(xyz));

function textTag(text) {
  const utf16 = [...text].flatMap((character) => uint16(character.charCodeAt(0)));
  const record = [bytesOf("enUS"), uint32(utf16.length), uint32(28)];
  return tagOfType("mluc", uint32(1), uint32(12), ...record, utf16);
}

function roundedLight(light) {
  const level = Math.round(light ** (1 / EYE_GAMMA) * CURVE_LEVELS);
  return Math.round((level / CURVE_LEVELS) ** EYE_GAMMA * 0xffff);
}

function curveTag(curve) {
  if (curve.parameters) {
    const type = PARAMETER_COUNTS.indexOf(curve.parameters.length);
    return tagOfType("para", uint16(type), uint16(0), fixedNumbers(curve.parameters));
  }
  const points = Array.from({ length: CURVE_POINTS }, (_, index) =>
    uint16(roundedLight(curve(index / (CURVE_POINTS - 1)))),
  );
  return tagOfType("curv", uint32(CURVE_POINTS), points.flat());
}

/** Lays out `[signature, bytes]` pairs as an ICC 4.3 RGB display profile. */
function assembleProfile(tags) {
  const table = [];
  const data = [];
  const offsets = new Map();
  let length = PROFILE_HEADER_BYTES + 4 + tags.length * TAG_ENTRY_BYTES;
  for (const [signature, tag] of tags) {
    // Equal tags, usually the three curves, share their bytes.
    const key = tag.join();
    if (!offsets.has(key)) {
      const padding = new Uint8Array(-tag.length & 3);
      offsets.set(key, length);
      data.push(tag, padding);
      length += tag.length + padding.length;
    }
    table.push(bytesOf(signature), uint32(offsets.get(key)), uint32(tag.length));
  }

  const header = new Uint8Array(PROFILE_HEADER_BYTES);
  header.set(uint32(length), 0);
  header.set([4, 0x30], 8);
  header.set(bytesOf("mntrRGB XYZ "), 12);
  header.set(bytesOf("acsp"), 36);
  header.set(fixedNumbers(D50), 68);
  return concatBytes([header, uint32(tags.length), ...table, ...data]);
}

/** A profile of about 450 bytes that describes a color space and holds no date and no text of the original. */
export const buildProfile = ({ name = "Custom RGB", primaries, curves }) =>
  assembleProfile([
    ["desc", textTag(name)],
    ["cprt", textTag("CC0")],
    ["wtpt", xyzTag(D50)],
    ...PRIMARY_TAGS.map((tag, index) => [tag, xyzTag(primaries.slice(3 * index, 3 * index + 3))]),
    ...CURVE_TAGS.map((tag, index) => [tag, curveTag(curves[index])]),
  ]);

// Edits the HEIF files that sharp writes, without the app's code. AVIF and HEIC share their boxes.
import { join } from "./fileParts.js";

function uint32s(...values) {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

const box = (type, ...parts) => join(uint32s(8 + join(...parts).length), type, ...parts);

const startOf = (file, type) => file.indexOf(type) - 4;
const endOf = (file, type) => startOf(file, type) + file.readUInt32BE(startOf(file, type));

/** Inserts `bytes` at `offset`, inside the meta box and the `parents` within it. */
function grown(file, parents, offset, bytes) {
  const copy = Buffer.from(file);
  const iloc = startOf(file, "iloc");
  const itemOffsets = Array.from({ length: file[iloc + 15] }, (_, item) => iloc + 20 + 18 * item);
  const lengths = ["meta", ...parents].map((type) => startOf(file, type));
  for (const at of [...lengths, ...itemOffsets]) {
    copy.writeUInt32BE(copy.readUInt32BE(at) + bytes.length, at);
  }
  return join(copy.subarray(0, offset), bytes, copy.subarray(offset));
}

/** Gives the main picture one more property. */
export function withProperty(file, property) {
  let index = 1;
  for (let at = startOf(file, "ipco") + 8; at < endOf(file, "ipco"); at += file.readUInt32BE(at)) {
    index += 1;
  }
  const countAt = startOf(file, "ipma") + 18;
  const listed = grown(file, ["iprp", "ipma"], countAt + 1 + file[countAt], [0x80 | index]);
  listed[countAt] += 1;
  return grown(listed, ["iprp", "ipco"], endOf(listed, "ipco"), property);
}

export const turnLeft = (quarterTurns) => box("irot", [quarterTurns]);
export const mirror = (mode) => box("imir", [mode]);
export const centerCrop = (width, height) => box("clap", uint32s(width, 1, height, 1, 0, 1, 0, 1));

/** Declares that the main picture's colors are stored multiplied by their alpha. */
export const asPremultiplied = (file) =>
  grown(file, ["iref"], endOf(file, "iref"), box("prem", [0, 1, 0, 1, 0, 2]));

export const withMajorBrand = (file, brand) => join(file.subarray(0, 8), brand, file.subarray(12));

/** An AVIF under another brand, by which Android chooses its decoder. */
export const brandedAs = (brand, file) =>
  join(
    file.toString("latin1", 0, endOf(file, "ftyp")).replaceAll("avif", brand),
    file.subarray(endOf(file, "ftyp")),
  );

export const withColorCodes = (file, { primaries, transfer }) =>
  withProperty(file, box("colr", "nclx", [0, primaries, 0, transfer, 0, 6, 0x80]));

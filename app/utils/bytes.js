import { strFromU8, strToU8 } from "fflate";

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** One character per byte, for signatures and identifiers. */
export const textAt = (bytes, offset, length) =>
  strFromU8(bytes.subarray(offset, offset + length), true);

export const hasTextAt = (bytes, offset, text) => textAt(bytes, offset, text.length) === text;

export const bytesOf = (text) => strToU8(text, true);

export const uint16 = (value) => [(value >>> 8) & 0xff, value & 0xff];

export const uint32 = (value) => [...uint16(value >>> 16), ...uint16(value)];

/** Joins byte arrays and plain arrays of byte values. */
export function concatBytes(parts) {
  const joined = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

export function indexOfText(bytes, text, from = 0) {
  const [first, second] = bytesOf(text);
  for (let at = bytes.indexOf(first, from); at !== -1; at = bytes.indexOf(first, at + 1)) {
    if (bytes[at + 1] === second && hasTextAt(bytes, at, text)) return at;
  }
  return -1;
}

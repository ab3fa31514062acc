// Writes Exif by hand, for the tags and faults that libvips will not write.
import { join } from "./fileParts.js";

const POINTERS = { exif: 0x8769, gps: 0x8825, interop: 0xa005 };
const HEADER = "MM\0*\0\0\0\x08";

const number = (value, length) => Buffer.from(value.toString(16).padStart(2 * length, "0"), "hex");

export const ascii = (text) => ({ type: 2, count: text.length + 1, data: join(text, [0]) });
export const short = (value) => ({ type: 3, count: 1, data: number(value, 2) });
export const opaque = (...parts) => ({
  type: 7,
  count: join(...parts).length,
  data: join(...parts),
});
export const wholeFractions = (...values) => ({
  type: 5,
  count: values.length,
  data: join(...values.flatMap((value) => [number(value, 4), number(1, 4)])),
});

function directory(tags, start) {
  const entries = [];
  let overflow = join();
  for (const [key, value] of Object.entries(tags)) {
    const at = start + 6 + 12 * Object.keys(tags).length + overflow.length;
    const { type, count, data } = POINTERS[key]
      ? { type: 4, count: 1, data: directory(value, at) }
      : value;
    const fits = data.length <= 4;
    const field = fits ? join(data, Buffer.alloc(4 - data.length)) : number(at, 4);
    entries.push(number(POINTERS[key] ?? Number(key), 2), number(type, 2), number(count, 4), field);
    if (!fits) overflow = join(overflow, data);
  }
  return join(number(Object.keys(tags).length, 2), ...entries, number(0, 4), overflow);
}

/** Exif from `{ tag number: value }`, where `exif`, `gps` and `interop` hold further directories. */
export const exifBlock = (tags) => join(HEADER, directory(tags, HEADER.length));

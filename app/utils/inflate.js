import { Unzlib } from "fflate";
import { concatBytes } from "./bytes.js";

const SLICE_BYTES = 4096;

/** Inflates zlib data a slice at a time, so that the caller can stop or pause between slices. */
export function* inflateInSlices(compressedParts) {
  const ready = [];
  const inflater = new Unzlib((bytes) => ready.push(bytes));
  for (const part of compressedParts) {
    for (let offset = 0; offset < part.length; offset += SLICE_BYTES) {
      inflater.push(part.subarray(offset, offset + SLICE_BYTES));
      yield* ready.splice(0);
    }
  }
}

export function inflateUpTo(compressed, maxBytes) {
  const slices = [];
  let total = 0;
  for (const slice of inflateInSlices([compressed])) {
    total += slice.length;
    if (total > maxBytes) throw new RangeError(`Inflates to more than ${maxBytes} bytes`);
    slices.push(slice);
  }
  return concatBytes(slices);
}

// The rows of the PNGs that a phone's own encoder saves: gray or RGB, with or without alpha, 8 or
// 16 bits, not interlaced. PNG libraries undo every filter, which takes seconds without a JIT.

import { unzlibSync } from "fflate";
import { concatBytes } from "../bytes.js";
import { pngChunks, readPngHeader } from "./pngChunks.js";

export const NO_FILTER = 0;

// PNG's filters 1 to 4. Each restores the bytes at `first`, `first + step`, … from their left and
// upper neighbors, so every channel, and each byte of a 16-bit one, stands alone.
const UNFILTERS = {
  1: (row, above, first, step, end) => {
    for (let i = first + step; i < end; i += step) row[i] += row[i - step];
  },
  2: (row, above, first, step, end) => {
    for (let i = first; i < end; i += step) row[i] += above[i];
  },
  3: (row, above, first, step, end) => {
    let left = 0;
    for (let i = first; i < end; i += step)
      left = row[i] = (row[i] + ((left + above[i]) >> 1)) & 0xff;
  },
  4: (row, above, first, step, end) => {
    let left = 0;
    let corner = 0;
    for (let i = first; i < end; i += step) {
      const up = above[i];
      let nearest = left;
      if (up !== corner) {
        // Squares order as the distances do, and a call to Math.abs is slow without a JIT.
        const upStep = up - corner;
        const leftStep = left - corner;
        const toLeft = upStep * upStep;
        const toUp = leftStep * leftStep;
        const toCorner = (upStep + leftStep) * (upStep + leftStep);
        if (toLeft > toUp || toLeft > toCorner) nearest = toUp <= toCorner ? up : corner;
      }
      left = row[i] = (row[i] + nearest) & 0xff;
      corner = up;
    }
  },
};

/** Where the high byte of each sample lies in a pixel. Gray stands for all three colors. */
export function pixelLayout({ bitDepth, hasColor, hasAlpha }) {
  const sampleBytes = bitDepth / 8;
  const colors = [0, 1, 2].map((channel) => (hasColor ? channel * sampleBytes : 0));
  const colorBytes = colors[2] + sampleBytes;
  return {
    colors,
    alpha: hasAlpha ? colorBytes : null,
    sampleBytes,
    pixelBytes: colorBytes + (hasAlpha ? sampleBytes : 0),
  };
}

/** Undoes the rows' filters in place, for the bytes at `offsets` in each pixel. */
export function unfilter(rows, { pixelBytes }, offsets = Array(pixelBytes).keys()) {
  const distinctOffsets = new Set(offsets);
  let above = new Uint8Array(rows[0].bytes.length);
  for (const row of rows) {
    for (const offset of distinctOffsets) {
      UNFILTERS[row.filter]?.(row.bytes, above, offset, pixelBytes, above.length);
    }
    row.filter = NO_FILTER;
    above = row.bytes;
  }
}

/**
 * The `layout` and the `rows`, each `{ filter, bytes }`. Only the first row is unfiltered, so that
 * the rows can follow those of any other picture.
 */
export function readPngRows(png) {
  const header = readPngHeader(png);
  const layout = pixelLayout(header);
  const compressed = pngChunks(png).filter(({ type }) => type === "IDAT");
  const data = unzlibSync(concatBytes(compressed.map((chunk) => chunk.data)));
  const stride = 1 + header.width * layout.pixelBytes;
  if (data.length !== stride * header.height) {
    throw new RangeError("The PNG's rows do not match its header");
  }
  const rows = Array.from({ length: header.height }, (_, y) => ({
    filter: data[y * stride],
    bytes: data.subarray(y * stride + 1, (y + 1) * stride),
  }));
  unfilter(rows.slice(0, 1), layout);
  return { layout, rows };
}

// Row-by-row reading of the PNGs that a phone's own encoder saves: gray or RGB with alpha, 8 or
// 16 bits, not interlaced. PNG libraries decode in one call, which would freeze the screen for
// seconds without a JIT, and cannot skip channels.

import { inflateInSlices } from "../inflate.js";
import { pngChunks } from "./pngChunks.js";

// PNG's filters 1 to 4. Each restores the bytes at `first`, `first + step`, … from their left
// and upper neighbors; rows carry one blank pixel in front, so the first pixel is no special case.
const UNFILTERS = {
  1: (row, above, first, step, end) => {
    for (let i = first; i < end; i += step) row[i] += row[i - step];
  },
  2: (row, above, first, step, end) => {
    for (let i = first; i < end; i += step) row[i] += above[i];
  },
  3: (row, above, first, step, end) => {
    for (let i = first; i < end; i += step) row[i] += (row[i - step] + above[i]) >> 1;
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

/** Where the samples of a pixel lie. Of a 16-bit sample only the high byte is used. */
export function pixelLayout({ bitDepth, hasColor }) {
  const sampleBytes = bitDepth / 8;
  const colors = (hasColor ? [0, 1, 2] : [0]).map((channel) => channel * sampleBytes);
  const alpha = colors.length * sampleBytes;
  return { colors, alpha, pixelBytes: alpha + sampleBytes };
}

/** Yields each row, valid until the next, with only the bytes at `offsets` in a pixel restored. */
export function* pngRows(png, header, offsets) {
  const { pixelBytes } = pixelLayout(header);
  const rowEnd = (header.width + 1) * pixelBytes;
  const filterAt = pixelBytes - 1;
  let [row, above] = [new Uint8Array(rowEnd), new Uint8Array(rowEnd)];
  let filled = filterAt;
  let rowsLeft = header.height;

  const compressed = pngChunks(png).filter(({ type }) => type === "IDAT");
  for (const slice of inflateInSlices(compressed.map(({ data }) => data))) {
    for (let used = 0; used < slice.length;) {
      const part = slice.subarray(used, used + rowEnd - filled);
      row.set(part, filled);
      used += part.length;
      filled += part.length;
      if (filled < rowEnd) continue;

      const unfilter = UNFILTERS[row[filterAt]];
      row[filterAt] = 0;
      for (const offset of offsets) unfilter?.(row, above, pixelBytes + offset, pixelBytes, rowEnd);
      yield row.subarray(pixelBytes);
      [row, above, filled] = [above, row, filterAt];
      rowsLeft -= 1;
    }
  }
  if (rowsLeft !== 0) throw new RangeError("The PNG's rows do not match its header");
}

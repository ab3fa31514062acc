// Guesses a JPEG's size from samples, which are `{ pixels, fineness, bytes }`. A bad guess costs
// time, never correctness.
//
//   density = level + slope × log(fineness) + PIXEL_SLOPE × log(pixels)
//
// The density is the logarithm of the bits per pixel, bent a little: finer tables add a smaller
// share to a detailed picture than to a smooth one. The numbers are fitted to camera photos.

import { fineness } from "./qualityScale.js";
import { pixelsOf } from "./sizing.js";

const BEND = 0.14;
const PIXEL_SLOPE = -0.14;
const TYPICAL_SLOPE = 0.62;
const MIN_SLOPE = 0.2;
const TYPICAL_PHOTO = { pixels: 2e6, fineness: 5, bytes: 350e3 };

// The mean of the steps that `coding.step` reads, in the standard table.
const STANDARD_STEP = 17.3;
// An original also holds sensor noise, which any lower quality drops.
const SHARE_WITHOUT_NOISE = 0.9;
// Phones' HEICs are about as long as a JPEG of this fineness.
const HEIC_FINENESS = 2.2;

export const sampleOf = (size, quality, bytes) => ({
  pixels: pixelsOf(size),
  fineness: fineness(quality),
  bytes,
});

/** The original as the first sample, where its length says something about its detail. */
export function sampleOfOriginal({ format, size, coding, ...source }) {
  const pixels = pixelsOf(source);
  if (format === "heic") return { pixels, fineness: HEIC_FINENESS, bytes: size };
  if (!coding) return TYPICAL_PHOTO;
  const bytes = coding.scanBytes * SHARE_WITHOUT_NOISE;
  return { pixels, fineness: STANDARD_STEP / coding.step, bytes };
}

const densityOf = ({ bytes, pixels }) => ((8 * bytes) / pixels) ** BEND / BEND;
const bytesAt = (density, pixels) => (pixels * Math.max(0, density * BEND) ** (1 / BEND)) / 8;

function slopeBetween(a, b) {
  const measured = (densityOf(a) - densityOf(b)) / Math.log(a.fineness / b.fineness);
  return Math.max(MIN_SLOPE, measured);
}

/** A function from a size and a quality to bytes, which is most exact near `limit`. */
export function predictorFrom(samples, limit) {
  const miss = ({ bytes }) => Math.abs(Math.log(bytes / limit));
  const nearestFirst = [...samples].sort((a, b) => miss(a) - miss(b));

  return (size, quality) => {
    const pixels = pixelsOf(size);
    const base = nearestFirst.find((sample) => sample.pixels === pixels) ?? nearestFirst[0];
    // Two files of equal length, from an encoder with coarse steps, say nothing about the slope.
    const other = nearestFirst.find(
      (sample) => sample.pixels === base.pixels && sample.bytes !== base.bytes,
    );
    const slope = other ? slopeBetween(base, other) : TYPICAL_SLOPE;
    const density =
      densityOf(base) +
      slope * Math.log(fineness(quality) / base.fineness) +
      PIXEL_SLOPE * Math.log(pixels / base.pixels);
    return bytesAt(density, pixels);
  };
}

// Guesses a JPEG's size, so that the search tries likely candidates first. A bad guess costs
// encodes, never correctness.
//
//   log(bytes) = level + slope × fineness(quality) + PIXEL_EXPONENT × log(pixels)

const PIXEL_EXPONENT = 0.85;
const TYPICAL_SLOPE = 0.7;
const MIN_SLOPE = 0.2;
const TYPICAL_PHOTO = { pixels: 2e6, quality: 90, bytes: 350e3 };

// Encoders scale their quantization tables by about this much; size follows its logarithm.
const fineness = (quality) => -Math.log(quality < 50 ? 50 / quality : 2 - quality / 50);

function slopeBetween(a, b) {
  const measured = Math.log(a.bytes / b.bytes) / (fineness(a.quality) - fineness(b.quality));
  return Math.max(MIN_SLOPE, measured);
}

/** From `{ pixels, quality, bytes }` measurements, a function that predicts bytes near `limit`. */
export function predictorFrom(measurements, limit) {
  const miss = ({ bytes }) => Math.abs(Math.log(bytes / limit));
  const [nearest = TYPICAL_PHOTO, ...others] = [...measurements].sort((a, b) => miss(a) - miss(b));
  // Two files of equal length, from an encoder with coarse steps, say nothing about the slope.
  const sameSize = others.find(
    ({ pixels, bytes }) => pixels === nearest.pixels && bytes !== nearest.bytes,
  );
  const slope = sameSize ? slopeBetween(nearest, sameSize) : TYPICAL_SLOPE;

  return (pixels, quality) =>
    nearest.bytes *
    Math.exp(slope * (fineness(quality) - fineness(nearest.quality))) *
    (pixels / nearest.pixels) ** PIXEL_EXPONENT;
}

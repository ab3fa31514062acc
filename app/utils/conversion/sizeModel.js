// Guesses a JPEG's size, so that the search tries likely candidates first. A bad guess costs
// encodes, never correctness.
//
//   log(bytes) = level + slope × fineness(quality) + PIXEL_EXPONENT × log(pixels)

const PIXEL_EXPONENT = 0.85;
const TYPICAL_SLOPE = 0.6;
const TYPICAL_PHOTO = { pixels: 2e6, quality: 90, bytes: 350e3 };

// Encoders scale their quantization tables by about this much; size follows its logarithm.
const fineness = (quality) => -Math.log(quality < 50 ? 50 / quality : 2 - quality / 50);

function slopeBetween(a, b) {
  const measured = Math.log(a.bytes / b.bytes) / (fineness(a.quality) - fineness(b.quality));
  return Math.max(0.05, measured);
}

/** From `{ pixels, quality, bytes }` measurements, a function that predicts bytes near `limit`. */
export function predictorFrom(measurements, limit) {
  const miss = ({ bytes }) => Math.abs(Math.log(bytes / limit));
  const [nearest = TYPICAL_PHOTO, ...others] = [...measurements].sort((a, b) => miss(a) - miss(b));
  const sameSize = others.find(({ pixels }) => pixels === nearest.pixels);
  const slope = sameSize ? slopeBetween(nearest, sameSize) : TYPICAL_SLOPE;

  return (pixels, quality) =>
    nearest.bytes *
    Math.exp(slope * (fineness(quality) - fineness(nearest.quality))) *
    (pixels / nearest.pixels) ** PIXEL_EXPONENT;
}

// JPEG has no standard quality scale. At libjpeg's own 10, flat color is rounded so coarsely that
// white paper turns green and pink, so the app's 10 to 90 stand for these settings instead.

export const MIN_QUALITY = 10;
export const MAX_QUALITY = 90;

const LIBJPEG = { min: 30, max: 90 };
// Apple's 0.69 gives the picture, and about the size, of libjpeg's 90.
const APPLE = { min: 0.1, max: 0.69 };

const between = (min, max, share) => min + (max - min) * share;
const shareOf = (min, max, value) => (value - min) / (max - min);

/** The whole number for libjpeg, which is the encoder of Android and of browsers. */
export const libjpegSetting = (quality) =>
  Math.round(between(LIBJPEG.min, LIBJPEG.max, shareOf(MIN_QUALITY, MAX_QUALITY, quality)));

/** What a quality divides the standard quantization tables by. */
export function fineness(quality) {
  const setting = libjpegSetting(quality);
  return setting < 50 ? setting / 50 : 50 / (100 - setting);
}

/** The fraction for Apple's encoder, whose tables get finer with the cube of it. */
export function appleSetting(quality) {
  const share = shareOf(fineness(MIN_QUALITY), fineness(MAX_QUALITY), fineness(quality));
  return Math.cbrt(between(APPLE.min ** 3, APPLE.max ** 3, share));
}

/** The qualities worth trying, rising: of those that share a setting, only the highest. */
export const QUALITIES = Array.from(
  { length: MAX_QUALITY - MIN_QUALITY + 1 },
  (_, index) => MIN_QUALITY + index,
).filter((quality) => libjpegSetting(quality) !== libjpegSetting(quality + 1));

// HDR to SDR by the transfer functions of ITU-R BT.2100. Light is measured in units of
// diffuse white, which BT.2408 puts at 203 cd/m².

const DIFFUSE_WHITE_NITS = 203;
// Light up to here is kept as it is; everything brighter is eased into the room that is left.
const KNEE = 0.5;
const SRGB_STEPS = 4095;

const BT2020_TO_SRGB = [
  1.6605, -0.5876, -0.0728, -0.1246, 1.1329, -0.0083, -0.0182, -0.1006, 1.1187,
];
const P3_TO_SRGB = [1.2249, -0.2249, 0, -0.0421, 1.0421, 0, -0.0196, -0.0786, 1.0983];
const UNCHANGED = [1, 0, 0, 0, 1, 0, 0, 0, 1];
const MATRIX_BY_PRIMARIES_CODE = { 1: UNCHANGED, 12: P3_TO_SRGB };

const NITS_OF_SIGNAL = {
  pq(signal) {
    const root = signal ** (1 / 78.84375);
    const ratio = Math.max(0, root - 0.8359375) / (18.8515625 - 18.6875 * root);
    return 10000 * ratio ** (1 / 0.1593017578125);
  },
  hlg(signal) {
    const scene =
      signal <= 0.5
        ? signal ** 2 / 3
        : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
    return 1000 * scene ** 1.2;
  },
};

const srgbSignal = (light) =>
  light <= 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055;

const easeHighlight = (light) => KNEE + ((1 - KNEE) * (light - KNEE)) / (light + 1 - 2 * KNEE);

/** Turns RGBA samples of `bitDepth` bits in PQ or HLG into 8-bit sRGB RGBA. */
export function toneMapToSrgb(samples, { bitDepth, transfer, primariesCode }) {
  const maxSample = 2 ** bitDepth - 1;
  const lightOf = Float32Array.from(
    { length: maxSample + 1 },
    (_, sample) => NITS_OF_SIGNAL[transfer](sample / maxSample) / DIFFUSE_WHITE_NITS,
  );
  const byteOf = Uint8ClampedArray.from(
    { length: SRGB_STEPS + 1 },
    (_, step) => 255 * srgbSignal(step / SRGB_STEPS),
  );
  const [rr, rg, rb, gr, gg, gb, br, bg, bb] =
    MATRIX_BY_PRIMARIES_CODE[primariesCode] ?? BT2020_TO_SRGB;

  const pixels = new Uint8ClampedArray(samples.length);
  // No calls to Math in here: they are slow without a JIT.
  for (let i = 0, end = samples.length; i < end; i += 4) {
    const r = lightOf[samples[i]];
    const g = lightOf[samples[i + 1]];
    const b = lightOf[samples[i + 2]];
    const red = rr * r + rg * g + rb * b;
    const green = gr * r + gg * g + gb * b;
    const blue = br * r + bg * g + bb * b;
    // One factor for all three channels keeps the hue.
    let peak = red > green ? red : green;
    if (blue > peak) peak = blue;
    const scale = peak > KNEE ? (SRGB_STEPS * easeHighlight(peak)) / peak : SRGB_STEPS;
    if (red > 0) pixels[i] = byteOf[(red * scale + 0.5) | 0];
    if (green > 0) pixels[i + 1] = byteOf[(green * scale + 0.5) | 0];
    if (blue > 0) pixels[i + 2] = byteOf[(blue * scale + 0.5) | 0];
    pixels[i + 3] = (255 * samples[i + 3]) / maxSample;
  }
  return pixels;
}

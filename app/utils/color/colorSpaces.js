// A color space is `{ primaries, curves }`: the XYZ (D50) of red, green and blue as nine numbers,
// and a tone curve for each. A curve is a function from signal to linear light, both 0 to 1, and
// carries its `parameters` when ICC can state it as a formula.

/** ICC parametric curve types 0 to 4, told apart by their number of parameters. */
export const PARAMETER_COUNTS = [1, 3, 4, 5, 7];

export function parametricCurve(parameters) {
  const [gamma, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = parameters;
  const power = (signal) => Math.max(0, a * signal + b) ** gamma;
  const curve =
    parameters.length <= 4
      ? (signal) => power(signal) + c
      : (signal) => (signal >= d ? power(signal) + e : c * signal + f);
  return Object.assign(curve, { parameters });
}

function namedSpace(name, primaries, parameters) {
  const curve = parametricCurve(parameters);
  return { name, primaries, curves: [curve, curve, curve] };
}

const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];

export const SRGB = namedSpace(
  "sRGB",
  [0.43607, 0.22249, 0.01392, 0.38515, 0.71687, 0.09708, 0.14298, 0.06064, 0.7139],
  SRGB_CURVE,
);
export const DISPLAY_P3 = namedSpace(
  "Display P3",
  [0.51512, 0.2412, -0.00105, 0.29198, 0.69225, 0.04189, 0.1571, 0.06657, 0.78407],
  SRGB_CURVE,
);
export const ADOBE_RGB = namedSpace(
  "Adobe RGB (1998)",
  [0.60974, 0.31111, 0.01947, 0.20528, 0.62567, 0.06087, 0.14919, 0.06322, 0.74457],
  [563 / 256],
);
export const PROPHOTO = namedSpace(
  "ProPhoto RGB",
  [0.79767, 0.28804, 0, 0.13519, 0.71188, 0, 0.03134, 0.00009, 0.82491],
  [1.8],
);
const BT2020 = namedSpace(
  "BT.2020",
  [0.67348, 0.27904, -0.00193, 0.16566, 0.67534, 0.02998, 0.12506, 0.04562, 0.79686],
  SRGB_CURVE,
);

export const STANDARD_SPACES = [SRGB, DISPLAY_P3, ADOBE_RGB, PROPHOTO];

// Wide enough for the rounding in real profiles, narrow enough to tell sRGB from gamma 2.2.
const TOLERANCE = 0.003;
const SAMPLED_SIGNALS = Array.from({ length: 17 }, (_, index) => index / 16);

const isNear = (a, b) => Math.abs(a - b) <= TOLERANCE;

const isSameSpace = (a, b) =>
  a.primaries.every((value, index) => isNear(value, b.primaries[index])) &&
  a.curves.every((curve, channel) =>
    SAMPLED_SIGNALS.every((signal) => isNear(curve(signal), b.curves[channel](signal))),
  );

/** The standard space with these primaries and curves, or the space itself. */
export const asStandardSpace = (space) =>
  STANDARD_SPACES.find((standard) => isSameSpace(space, standard)) ?? space;

// Code points of ITU-T H.273, as HEIF's nclx box, PNG's cICP chunk and ICC's cicp tag use them.
const HDR_TRANSFERS = { 16: "pq", 18: "hlg" };

export const hdrOfCodes = ({ primariesCode, transferCode } = {}) =>
  transferCode in HDR_TRANSFERS ? { transfer: HDR_TRANSFERS[transferCode], primariesCode } : null;

// The video standards close to sRGB are shown as sRGB by photo viewers, and so here.
const SPACE_OF_PRIMARIES_CODE = { 9: BT2020, 12: DISPLAY_P3 };

/** The space of an original's stored values, for a decoder that converts nothing. */
export const storedColorSpace = ({ profile, primariesCode }) =>
  profile?.space ?? SPACE_OF_PRIMARIES_CODE[primariesCode] ?? SRGB;

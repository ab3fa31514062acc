// Pictures that the tests draw for themselves.
import sharp from "sharp";
import { insertAt, join, segment } from "./fileParts.js";

export const RED = [220, 30, 30];
const GREEN = [30, 170, 60];
export const BLUE = [30, 60, 210];
const YELLOW = [240, 220, 40];
export const WHITE = [255, 255, 255];
/** Top left, top right, bottom left, bottom right. */
const QUARTERS = [RED, GREEN, BLUE, YELLOW];

export function seededRandom(seed) {
  let state = seed >>> 0;
  return () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** A sharp image whose pixels are `colorAt(x, y)`, as [r, g, b] or [r, g, b, alpha]. */
export function drawn(width, height, colorAt) {
  const channels = colorAt(0, 0).length;
  const pixels = Buffer.alloc(width * height * channels);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) pixels.set(colorAt(x, y), (y * width + x) * channels);
  }
  return sharp(pixels, { raw: { width, height, channels } });
}

export const quarters = (width = 640, height = 480) =>
  drawn(2, 2, (x, y) => QUARTERS[2 * y + x]).resize(width, height, {
    fit: "fill",
    kernel: "nearest",
  });

/** Colored grain about `grain` pixels wide, which is as hard to compress as foliage. */
export function detailed(width, height, { grain = 4, seed = 1 } = {}) {
  const random = seededRandom(seed);
  const noise = () => [random() * 255, random() * 255, random() * 255];
  return drawn(Math.ceil(width / grain), Math.ceil(height / grain), noise).resize(width, height, {
    fit: "fill",
  });
}

/** A 12 MP JPEG of off-white paper with small print, lit unevenly, with a sensor's noise. */
export async function photographedPaper() {
  const [width, height] = [3024, 4032];
  const random = seededRandom(2);
  const strokes = [];
  for (let y = 400; y < height - 400; y += 64) {
    for (let x = 300; x < width - 300; x += random() < 0.2 ? 50 : 20) {
      strokes.push(`M${x} ${y}v${-14 - 14 * random()}l${12 * random()} ${20 * random()}`);
    }
  }
  const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="light" r=".8"><stop stop-color="#f0e9dc"/><stop offset="1" stop-color="#c3c4c0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <path d="${strokes.join("")}" fill="none" stroke="#333" stroke-width="3"/></svg>`;
  const noise = await detailed(504, 504, { grain: 2 }).ensureAlpha(0.03).png().toBuffer();
  return sharp(Buffer.from(sheet))
    .composite([{ input: noise, tile: true }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Red in the middle, and transparent black around it. */
export const cutOut = (width, height) =>
  drawn(width, height, (x, y) =>
    Math.abs(x / width - 0.5) < 0.25 && Math.abs(y / height - 0.5) < 0.25
      ? [...RED, 255]
      : [0, 0, 0, 0],
  );

// How a camera stores an upright picture under each Exif orientation: [mirror, then turn clockwise].
const STORED_AS = {
  1: [false, 0],
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 270],
  7: [true, 90],
  8: [false, 90],
};

/** `quarters`, stored so that it is upright only once `orientation` is applied. */
export async function sideways(orientation, format, width, height) {
  const [isMirrored, angle] = STORED_AS[orientation];
  const mirrored = await quarters(width, height).flop(isMirrored).png().toBuffer();
  return sharp(mirrored).rotate(angle).withMetadata({ orientation }).toFormat(format).toBuffer();
}

export const CAMERA_EXIF = {
  IFD0: { Make: "Testmaker", Model: "Model One" },
  IFD2: { DateTimeOriginal: "2026:03:31 14:22:33" },
};
export const GPS_EXIF = {
  IFD3: {
    GPSLatitudeRef: "N",
    GPSLatitude: "51/1 28/1 40/1",
    GPSLongitudeRef: "W",
    GPSLongitude: "0/1 0/1 5/1",
  },
};

/** A JPEG as a phone's camera writes it: with its maker, the time and the place. */
export const cameraJpeg = (picture = quarters()) =>
  picture
    .withExif({ ...CAMERA_EXIF, ...GPS_EXIF })
    .jpeg({ quality: 92 })
    .toBuffer();

/** The sRGB colors at points given as fractions of the width and height. Exif is not applied. */
export async function colorsAt(file, points) {
  const { data, info } = await sharp(Buffer.from(file))
    .toColorspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true });
  return points.map(([x, y]) => {
    const at =
      (Math.round(y * (info.height - 1)) * info.width + Math.round(x * (info.width - 1))) *
      info.channels;
    return [...data.subarray(at, at + 3)];
  });
}

export const QUARTER_CENTERS = [
  [0.25, 0.25],
  [0.75, 0.25],
  [0.25, 0.75],
  [0.75, 0.75],
];

/** The largest difference in any channel between `expected` and the file's colors at `points`. */
export async function colorError(file, expected = QUARTERS, points = QUARTER_CENTERS) {
  const found = (await colorsAt(file, points)).flat();
  return Math.max(...expected.flat().map((value, index) => Math.abs(value - found[index])));
}

/** A JPEG from a camera that is set to Adobe RGB: it has no profile, and only Exif says so. */
export function adobeRgbByExif(jpeg) {
  // A directory of entries, each as [tag, type, count, four bytes of value].
  const directory = (...entries) =>
    join(
      [0, entries.length],
      ...entries.map(([tag, type, count, value]) =>
        join([tag >> 8, tag & 0xff, 0, type, 0, 0, 0, count], value),
      ),
      [0, 0, 0, 0],
    );
  const exif = join(
    "Exif\0\0MM\0*\0\0\0\x08",
    directory([0x8769, 4, 1, [0, 0, 0, 26]]),
    directory([0xa001, 3, 1, [0xff, 0xff, 0, 0]], [0xa005, 4, 1, [0, 0, 0, 56]]),
    directory([0x0001, 2, 4, "R03\0"]),
  );
  return insertAt(jpeg, 2, segment(0xe1, exif));
}

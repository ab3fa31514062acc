import sharp from "sharp";
import { drawn, seededRandom } from "../../../testing/pictures.js";
import { flattener, hasTransparentPixels } from "./flatten.js";

const asPng = (image, space) =>
  image.toColorspace(space).png({ adaptiveFiltering: true }).toBuffer();
const SPACES = ["srgb", "rgb16", "b-w", "grey16"];

// Bands of gradients and noise, so that the encoder uses every filter.
function varied() {
  const random = seededRandom(4);
  const bands = [
    (x) => x,
    (_, y) => y * 7,
    (x, y) => x + y + random() * 6,
    (x, y) => (x * y) / 9,
    () => random() * 255,
  ];
  return drawn(300, 250, (x, y) =>
    [1, 2, 3, 5].map((factor) => (bands[Math.floor(y / 50)](x, y) * factor) & 0xff),
  );
}

const SIZE = { width: 300, height: 250 };
const rgbOf = (file) => sharp(Buffer.from(file)).toColorspace("srgb").raw().toBuffer();

async function flatten(strips, hdr) {
  const flat = flattener(SIZE, hdr);
  for (const png of await Promise.all(strips)) flat.add(png);
  return rgbOf(flat.finish());
}

test.each(SPACES)(
  "strips of %s, with or without alpha, join as libvips flattens them",
  async (space) => {
    const whole = await varied().png().toBuffer();
    const strips = [];
    for (let top = 0; top < SIZE.height; top += 10) {
      const strip = sharp(whole).extract({ left: 0, top, width: SIZE.width, height: 10 });
      const opaque = sharp(await strip.clone().removeAlpha().toBuffer());
      strips.push(
        await asPng([strip, opaque, opaque.clone().ensureAlpha()][(top / 10) % 3], space),
      );
    }
    const onWhite = async (png) =>
      sharp(await sharp(png).toColorspace("srgb").png().toBuffer())
        .flatten({ background: "white" })
        .raw()
        .toBuffer();
    const expected = Buffer.concat(await Promise.all(strips.map(onWhite)));
    const flattened = await flatten(strips);
    expect(flattened.length).toBe(expected.length);
    expect(expected.every((value, index) => Math.abs(value - flattened[index]) <= 2)).toBe(true);
  },
);

test.each(["srgb", "rgb16"])(
  "PQ in %s is tone-mapped first and put on white then",
  async (space) => {
    const pixels = [
      [10, 10, 10, 255],
      [97, 97, 97, 255],
      [10, 10, 10, 0],
    ];
    const png = asPng(
      drawn(SIZE.width, SIZE.height, (x) => pixels[x % 3]),
      space,
    );
    const [black, , , gray, , , white] = await flatten([png], { transfer: "pq", primariesCode: 9 });
    expect([black < 3, gray > 95 && gray < 120, white]).toEqual([true, true, 255]);
  },
);

test.each(SPACES)(
  "one faint pixel in %s counts as transparency, and an unused channel does not",
  async (space) => {
    const withLastAlpha = (alpha) =>
      asPng(
        drawn(40, 30, (x, y) => [x * 6, y * 8, 0, x === 39 && y === 29 ? alpha : 255]),
        space,
      );
    expect(hasTransparentPixels(await withLastAlpha(254))).toBe(true);
    expect(hasTransparentPixels(await withLastAlpha(255))).toBe(false);
  },
);

test("a PNG that was cut short is an error, not an opaque picture", async () => {
  const png = await asPng(varied(), "srgb");
  expect(() => hasTransparentPixels(png.subarray(0, png.length >> 1))).toThrow();
});

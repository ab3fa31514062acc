import sharp from "sharp";
import { drawn, seededRandom } from "../../../testing/pictures.js";
import { flattenOnWhite, hasTransparentPixels } from "./transparency.js";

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

test.each(SPACES)("flattening %s gives what libvips gives", async (space) => {
  const png = await asPng(varied(), space);
  const eightBits = await sharp(png).toColorspace("srgb").png().toBuffer();
  const expected = await sharp(eightBits).flatten({ background: "white" }).raw().toBuffer();
  const flattened = await sharp(Buffer.from(await flattenOnWhite(png)))
    .toColorspace("srgb")
    .raw()
    .toBuffer();
  expect(flattened.length).toBe(expected.length);
  expect(expected.every((value, index) => Math.abs(value - flattened[index]) <= 2)).toBe(true);
});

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
  await expect(flattenOnWhite(png.subarray(0, png.length >> 1))).rejects.toThrow("rows");
});

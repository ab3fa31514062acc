import sharp from "sharp";
import { phone } from "../../../testing/fakes/phone";
import { asSamsungPanorama, insertAt, profileChunk } from "../../../testing/fileParts";
import { asPremultiplied, brandedAs, withColorCodes } from "../../../testing/heifBoxes";
import { convertOnPhone, expectNothingLeftBut, outputOf } from "../../../testing/phoneJob";
import {
  adobeRgbByExif,
  colorError,
  colorsAt,
  drawn,
  QUARTER_CENTERS,
  quarters,
  RED,
  sideways,
  WHITE,
} from "../../../testing/pictures";
import { buildProfile } from "../../utils/color/buildProfile";
import { ADOBE_RGB } from "../../utils/color/colorSpaces";
import { BUILT_IN_PRESETS } from "../../utils/presets/builtIns";

const [, , CLASSIFIED_AD] = BUILT_IN_PRESETS;

async function convertOne(bytes) {
  const items = await convertOnPhone(CLASSIFIED_AD, [{ name: "photo.jpg", bytes }]);
  expectNothingLeftBut(items);
  return items[0];
}

test("a sound original is decoded where it lies", async () => {
  const item = await convertOne(await quarters().jpeg().toBuffer());
  expect(phone.decodes.map(({ uri }) => uri)).toEqual([item.sourceUri]);
});

test.each([
  ["a JPEG without its end marker", "jpeg", (file) => file.subarray(0, -2)],
  ["a PNG without its end chunk", "png", (file) => file.subarray(0, -12)],
  ["a Samsung panorama with a video", "jpeg", asSamsungPanorama],
])("%s is decoded from a repaired copy", async (_, format, change) => {
  const item = await convertOne(change(await quarters().toFormat(format).toBuffer()));
  expect(phone.decodes[0].uri).not.toBe(item.sourceUri);
  expect(await colorError(outputOf(item))).toBeLessThan(8);
});

test("Adobe RGB that only Exif declares keeps its colors", async () => {
  const values = await sharp(await quarters().linear(0.6, 50).png().toBuffer())
    .jpeg({ quality: 100 })
    .toBuffer();
  const tagged = insertAt(values, 2, profileChunk(buildProfile(ADOBE_RGB)));
  const item = await convertOne(adobeRgbByExif(values));
  expect(item.sourceProfile).toBe("Adobe RGB (1998)");
  expect(await colorError(outputOf(item), await colorsAt(tagged, QUARTER_CENTERS))).toBeLessThan(5);
});

test.each(["png", "gif", "avif"])("thin lines in a large %s all stay visible", async (format) => {
  const lines = drawn(7200, 64, (x) => (x % 31 === 15 ? [0, 0, 0] : WHITE));
  const item = await convertOne(await lines.toFormat(format, { effort: 1 }).toBuffer());
  const row = await sharp(outputOf(item)).greyscale().raw().toBuffer();
  const lineStarts = [...row.subarray(0, 1600)].filter(
    (gray, x) => gray < 240 && row[x - 1] >= 240,
  );
  expect(lineStarts).toHaveLength(232);
});

describe("an AVIF", () => {
  test.each([2, 3, 4, 5, 6, 7, 8])("stored in orientation %i comes out upright", async (turn) => {
    const item = await convertOne(await sideways(turn, "avif", 2000, 120));
    expect([item.outputWidth, item.outputHeight]).toEqual([1600, 96]);
    expect(await colorError(outputOf(item))).toBeLessThan(8);
  });

  test("in Display P3 keeps its colors", async () => {
    const item = await convertOne(await quarters().withIccProfile("p3").avif().toBuffer());
    expect(item.check.profileName).toBe("Display P3");
    expect(await colorError(outputOf(item))).toBeLessThan(8);
  });

  test("in PQ gets a bright white", async () => {
    const diffuseWhite = await drawn(64, 64, () => [148, 148, 148])
      .avif()
      .toBuffer();
    const item = await convertOne(withColorCodes(diffuseWhite, { primaries: 9, transfer: 16 }));
    const [[shown]] = await colorsAt(outputOf(item), [[0.5, 0.5]]);
    expect(item.check.profileName).toBe("sRGB");
    expect(shown).toBeGreaterThan(215);
  });
});

describe.each(["heic", "avif"])("transparency in %s turns white", (brand) => {
  const OPACITIES = [255, 128, 64, 0];
  const heifOf = (colorOf) =>
    drawn(1800, 160, (x, y) => {
      const opacity = OPACITIES[(y < 80 ? 0 : 2) + (x < 900 ? 0 : 1)];
      return [...colorOf(opacity / 255), opacity];
    })
      .avif({ effort: 0, quality: 90 })
      .toBuffer();
  const onWhite = OPACITIES.map((opacity) =>
    RED.map((value, channel) => WHITE[channel] + ((value - WHITE[channel]) * opacity) / 255),
  );

  test.each([
    ["straight", () => heifOf(() => RED)],
    [
      "premultiplied",
      async () => asPremultiplied(await heifOf((share) => RED.map((value) => value * share))),
    ],
  ])("with %s colors", async (_, draw) => {
    const item = await convertOne(brandedAs(brand, await draw()));
    expect(await colorError(outputOf(item), onWhite)).toBeLessThan(6);
  });
});

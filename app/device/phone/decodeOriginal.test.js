import sharp from "sharp";
import { phone } from "../../../testing/fakes/phone";
import { asSamsungPanorama, insertAt, profileChunk } from "../../../testing/fileParts";
import { convertOnPhone, expectNothingLeftBut, outputOf } from "../../../testing/phoneJob";
import {
  adobeRgbByExif,
  colorError,
  colorsAt,
  QUARTER_CENTERS,
  quarters,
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

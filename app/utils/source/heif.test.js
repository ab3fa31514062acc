import sharp from "sharp";
import { join } from "../../../testing/fileParts.js";
import {
  asPremultiplied,
  centerCrop,
  mirror,
  turnLeft,
  withMajorBrand,
  withProperty,
} from "../../../testing/heifBoxes.js";
import { colorError, cutOut, GPS_EXIF, quarters, sideways } from "../../../testing/pictures.js";
import { describeSource } from "./describeSource.js";
import { sniffFormat } from "./sniffFormat.js";

const describeBytes = (bytes) => describeSource(bytes, sniffFormat(bytes));
const heifOf = (image) => image.avif({ effort: 0, quality: 90 }).toBuffer();

test.each([
  [2, [mirror(1)]],
  [3, [turnLeft(2)]],
  [4, [mirror(0)]],
  [5, [turnLeft(1), mirror(0)]],
  [6, [turnLeft(3)]],
  [7, [turnLeft(1), mirror(1)]],
  [8, [turnLeft(1)]],
])("turns that libheif shows as orientation %i are reported so", async (orientation, turns) => {
  const untagged = await sharp(await sideways(orientation, "png", 96, 64)).toBuffer();
  const file = turns.reduce(withProperty, await heifOf(sharp(untagged)));
  expect(await colorError(file)).toBeLessThan(8);
  expect(await describeBytes(file)).toMatchObject({ width: 96, height: 64, orientation, turn: 1 });
});

test("a rotation that only Exif states is neither applied nor reported", async () => {
  const file = await heifOf(sharp(await sideways(6, "png", 96, 64)).keepExif());
  // libvips repeats Exif's rotation as a property; here that property turns by nothing.
  file[file.indexOf("irot") + 4] = 0;
  expect(file.includes(join([0x12, 0x01, 3, 0, 1, 0, 0, 0, 6]))).toBe(true);
  expect(await describeBytes(file)).toMatchObject({ width: 64, height: 96, orientation: 1 });
});

test("the size is the crop's, turned", async () => {
  const file = [centerCrop(80, 50), turnLeft(1)].reduce(
    withProperty,
    await heifOf(quarters(96, 64)),
  );
  const { info } = await sharp(file).raw().toBuffer({ resolveWithObject: true });
  expect([info.width, info.height]).toEqual([50, 80]);
  expect(await describeBytes(file)).toMatchObject({ width: 50, height: 80 });
});

test("a burst is described by its main picture", async () => {
  const still = await heifOf(quarters(96, 64).withExif(GPS_EXIF));
  still.write("heic", still.indexOf("avif", 12));
  expect(await describeBytes(withMajorBrand(still, "msf1"))).toMatchObject({
    format: "heic",
    width: 96,
    hasLocation: true,
  });
});

test("premultiplied colors are told from straight ones", async () => {
  const file = await heifOf(cutOut(64, 64));
  expect((await describeBytes(file)).isPremultiplied).toBe(false);
  expect((await describeBytes(asPremultiplied(file))).isPremultiplied).toBe(true);
});

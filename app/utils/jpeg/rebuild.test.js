import * as fc from "fast-check";
import sharp from "sharp";
import {
  headerSegments,
  insertAt,
  join,
  segment,
  withSegments,
} from "../../../testing/fileParts.js";
import { detailed } from "../../../testing/pictures.js";
import { REASONS } from "../failures.js";
import { buildProfile } from "../color/buildProfile.js";
import { checkJpeg } from "./checker.js";
import { SRGB } from "../color/colorSpaces.js";
import { rebuildJpeg } from "./rebuild.js";

const SIZE = { width: 48, height: 32 };
const SECRET = "planted secret";
const picture = () => detailed(SIZE.width, SIZE.height);
const rebuild = (bytes) => Buffer.from(rebuildJpeg(bytes, buildProfile(SRGB)));
const pixelsOf = (jpeg) => sharp(jpeg, { ignoreIcc: true }).raw().toBuffer();

const plantedBlock = fc
  .tuple(
    fc.oneof(fc.integer({ min: 0xe0, max: 0xef }), fc.constantFrom(0xe0, 0xe2, 0xee, 0xfe)),
    fc.constantFrom(
      "",
      "JFIF\0",
      "Exif\0\0",
      "ICC_PROFILE\0\x01\x01",
      "Adobe",
      "MPF\0",
      "\xff\xd9\xff\xd8\xff\xda",
    ),
    fc.uint8Array({ maxLength: 30 }),
    fc.constantFrom("", SECRET),
  )
  .map(([code, identifier, noise, stray]) => join(segment(code, identifier, SECRET, noise), stray));

test("whatever is planted in an encoder's output, the rebuilt file is checked, clean and the same picture", async () => {
  const encodes = [
    await picture().jpeg().toBuffer(),
    await picture().jpeg({ progressive: true }).toBuffer(),
  ];
  const plants = fc.array(fc.tuple(fc.nat(), plantedBlock), { minLength: 1, maxLength: 5 });

  const property = fc.asyncProperty(
    fc.constantFrom(...encodes),
    plants,
    async (encoded, blocks) => {
      const places = [
        ...headerSegments(encoded).map(({ start }) => start),
        encoded.length - 2,
        encoded.length,
      ];
      const planted = blocks
        .map(([place, block]) => [places[place % places.length], block])
        .sort(([a], [b]) => b - a)
        .reduce((file, [offset, block]) => insertAt(file, offset, block), encoded);
      const rebuilt = rebuild(planted);

      expect(checkJpeg(rebuilt, SIZE).status).toBe("checked");
      expect(rebuilt.includes("planted")).toBe(false);
      expect((await pixelsOf(rebuilt)).equals(await pixelsOf(encoded))).toBe(true);
    },
  );
  await fc.assert(property, { seed: 2, numRuns: 200 });
});

test("an Adobe segment keeps its color transform and nothing else", async () => {
  const rebuilt = rebuild(
    withSegments(await picture().jpeg().toBuffer(), segment(0xee, "Adobe", "secret", [1], SECRET)),
  );
  expect(rebuilt.includes(segment(0xee, "Adobe", [0, 100, 0, 0, 0, 0, 1]))).toBe(true);
  expect(rebuilt.includes("secret")).toBe(false);
});

test("a gray picture gets no RGB profile", async () => {
  const rebuilt = rebuild(await picture().toColorspace("b-w").jpeg().toBuffer());
  expect(checkJpeg(rebuilt, SIZE)).toMatchObject({ status: "checked", profileName: null });
});

test("an encode that is empty or cut short is refused", async () => {
  const encoded = await picture().jpeg().toBuffer();
  for (const length of [0, 100, encoded.length - 1]) {
    expect(() => rebuild(encoded.subarray(0, length))).toThrow(REASONS.notEncoded);
  }
});

import * as fc from "fast-check";
import sharp from "sharp";
import { insertAt, join, profileChunk } from "../../../testing/fileParts.js";
import { colorError, drawn, quarters } from "../../../testing/pictures.js";
import {
  curveTags,
  descriptionTag,
  hdrProfile,
  vipsProfile,
  withTags,
} from "../../../testing/profiles.js";
import { REASONS } from "../failures.js";
import { KB } from "../units.js";
import { buildProfile } from "./buildProfile.js";
import { chooseProfile } from "./chooseProfile.js";
import { encodedColorSpace } from "../jpeg/encodedColorSpace.js";
import { DISPLAY_P3, SRGB, STANDARD_SPACES } from "./colorSpaces.js";
import { readProfile } from "./readProfile.js";

const srgbCurve = (x) => (x <= 0.04045 ? x / 12.92 : ((x + 0.055) / 1.055) ** 2.4);
const describedAs = (text) => ({ desc: descriptionTag(text) });

let p3, srgb;
beforeAll(async () => {
  [p3, srgb] = [await vipsProfile("p3"), await vipsProfile("srgb")];
});

test("a published profile is copied while it takes at most 2% of the size limit", () => {
  const source = readProfile(p3);
  for (const maxBytes of [null, 500 * KB, 50 * p3.length]) {
    expect(chooseProfile(DISPLAY_P3, source, maxBytes)).toBe(p3);
  }
  expect(chooseProfile(DISPLAY_P3, source, 50 * p3.length - 1)).toEqual(buildProfile(DISPLAY_P3));
});

test.each(["Display P3", "DCI-P3 D65 Gamut with sRGB Transfer", "Jane's monitor"])(
  "a P3 profile described as %j is named Display P3",
  (text) => expect(readProfile(withTags(p3, describedAs(text))).name).toBe("Display P3"),
);

test("a table of the sRGB curve is that curve", () => {
  expect(readProfile(withTags(srgb, curveTags(1024, srgbCurve))).space).toBe(SRGB);
});

const DATE_AT = 24;
const overwritten = (profile, at, bytes) =>
  join(profile.subarray(0, at), bytes, profile.subarray(at + bytes.length));

test.each([
  ["has a standard name but is not published", () => withTags(p3, describedAs("Display P3"))],
  ["names its owner", () => withTags(p3, { cprt: join("text\0\0\0\x0012 Main Street") })],
  ["differs from a published one only in its date", () => overwritten(p3, DATE_AT + 11, [33])],
  ["has bytes after its end", () => join(p3, "12 Main Street")],
  ["is another space than the pixels'", () => srgb],
  ["is CMYK", () => vipsProfile("cmyk")],
  ["is HDR", () => hdrProfile()],
])("a profile that %s is replaced by the app's own", async (_, build) => {
  const source = readProfile(await build());
  expect(source).not.toBeNull();
  expect(chooseProfile(DISPLAY_P3, source, null)).toEqual(buildProfile(DISPLAY_P3));
});

test("bytes planted anywhere in a profile never reach the finished one", () => {
  const profiles = [
    srgb,
    p3,
    Buffer.from(buildProfile(SRGB)),
    withTags(p3, { rXYZ: join("XYZ ", Buffer.alloc(4), [0, 0, 99, 0, 0, 0, 60, 0, 0, 0, 0, 0]) }),
    withTags(
      p3,
      curveTags(256, (x) => x ** 1.6),
    ),
  ];
  const secrets = fc
    .uniqueArray(fc.integer({ min: 1, max: 254 }), { minLength: 8, maxLength: 24 })
    .map((bytes) => Buffer.from(bytes));
  const plant = (profile, position, secret) => {
    const at = position % (profile.length - secret.length + 1);
    const source = readProfile(overwritten(profile, at, secret));
    // The worst case: the decoder keeps the pixels in whatever space the profile now describes.
    const finished = Buffer.from(chooseProfile(source?.space ?? SRGB, source, null));
    expect(finished.includes(secret)).toBe(false);
  };
  fc.assert(fc.property(fc.constantFrom(...profiles), fc.nat(), secrets, plant), {
    seed: 9,
    numRuns: 3000,
    unbiased: true,
  });
});

test.each(STANDARD_SPACES)(
  "the app's own $name profile is compact, has no date and reads back as that space",
  (space) => {
    const profile = readProfile(buildProfile(space));
    expect(profile.space).toBe(space);
    expect(profile.isTight).toBe(true);
    expect([...profile.bytes.subarray(DATE_AT, DATE_AT + 12)]).toEqual(Array(12).fill(0));
    expect(profile.bytes.length).toBeLessThan(500);
  },
);

test.each([
  ["srgb", SRGB],
  ["p3", DISPLAY_P3],
])("another color engine reads the app's %s profile as the same colors", async (name, space) => {
  const tagged = await quarters().withIccProfile(name).png().toBuffer();
  const values = await sharp(tagged, { ignoreIcc: true }).jpeg({ quality: 100 }).toBuffer();
  expect(await colorError(insertAt(values, 2, profileChunk(buildProfile(space))))).toBeLessThan(4);
});

test("gamma 2.2 is not sRGB, and keeps its own curve", () => {
  const { space, name } = readProfile(
    withTags(srgb, { ...describedAs("Monitor"), ...curveTags(1024, (x) => x ** 2.2) }),
  );
  const rebuilt = readProfile(buildProfile(space));
  expect([name, rebuilt.name]).toEqual(["Monitor", "Custom RGB"]);
  expect(rebuilt.space.curves[0](0.25)).toBeCloseTo(0.25 ** 2.2, 3);
});

test.each([
  ["a long table", () => curveTags(4096, (x) => x ** 1.8)],
  ["a short table", () => curveTags(5, (x) => x ** 2.6)],
  ["a table with a raised black", () => curveTags(256, (x) => 0.02 + 0.98 * x ** 2.2)],
  ["a curve of its own for green", () => ({ gTRC: curveTags(1024, (x) => x ** 1.5).gTRC })],
])("another color engine sees the same colors in a profile built from %s", async (_, tags) => {
  const source = withTags(srgb, tags());
  const ramps = await drawn(256, 8, (x) => [x, x, x])
    .jpeg({ quality: 100 })
    .toBuffer();
  const [before, after] = await Promise.all(
    [source, chooseProfile(readProfile(source).space, null, null)].map((profile) =>
      sharp(insertAt(ramps, 2, profileChunk(profile)))
        .raw()
        .toBuffer(),
    ),
  );
  expect(Math.max(...before.map((value, at) => Math.abs(value - after[at])))).toBeLessThan(2);
});

test("an encoder's pixels are in its profile's space, or sRGB without one", async () => {
  const plain = await quarters().jpeg().toBuffer();
  const tagged = (profile) => insertAt(plain, 2, profileChunk(profile));
  expect(encodedColorSpace(plain)).toBe(SRGB);
  expect(encodedColorSpace(tagged(p3))).toBe(DISPLAY_P3);
  expect(() =>
    encodedColorSpace(tagged(withTags(p3, describedAs("Rec. ITU-R BT.2100 PQ")))),
  ).toThrow(REASONS.hdr);
  expect(() => encodedColorSpace(tagged(withTags(p3, { rXYZ: join("none") })))).toThrow(
    REASONS.unknownColors,
  );
});

test.each([
  ["SMPTE ST 2084", "pq"],
  ["BT.2100 PQ", "pq"],
  ["BT.2100 HLG", "hlg"],
])("a profile described only as %j is HDR", (text, transfer) => {
  expect(readProfile(withTags(p3, describedAs(text)))).toMatchObject({
    space: null,
    hdr: { transfer },
  });
});

test.each(["DELL U2084", "Calibrated 2084", "Studio-2084 v2", "HP 20845", "EPQ HLGX"])(
  "a profile described as %j is not HDR",
  (text) => {
    expect(readProfile(withTags(p3, describedAs(text)))).toMatchObject({
      space: DISPLAY_P3,
      hdr: null,
    });
  },
);

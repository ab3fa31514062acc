import sharp from "sharp";
import { insertAt, join, profileChunk } from "../../../testing/fileParts.js";
import { colorError, quarters } from "../../../testing/pictures.js";
import {
  curveTags,
  descriptionTag,
  hdrProfile,
  vipsProfile,
  withTags,
} from "../../../testing/profiles.js";
import { REASONS } from "../failures.js";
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

test.each(["Display P3", "DCI-P3 D65 Gamut with sRGB Transfer", "sP3C"])(
  "a P3 profile described as %j is copied, and named Display P3",
  (text) => {
    const source = readProfile(withTags(p3, describedAs(text)));
    expect(source.name).toBe("Display P3");
    expect(chooseProfile(DISPLAY_P3, source)).toBe(source.bytes);
  },
);

test("the classic sRGB profile, with its table curves, is copied", () => {
  const source = readProfile(
    withTags(srgb, { ...describedAs("sRGB IEC61966-2.1"), rTRC: curveTags(1024, srgbCurve).rTRC }),
  );
  expect(chooseProfile(SRGB, source)).toBe(source.bytes);
});

test.each([
  ["names a monitor", () => withTags(p3, describedAs("DELL U2515H"))],
  ["adds a person's name to the space's", () => withTags(p3, describedAs("Jane's Display P3"))],
  ["is described as another space", () => withTags(p3, describedAs("sRGB"))],
  ["has a make-and-model tag", () => withTags(p3, { mmod: join("mmod", Buffer.alloc(36, 7)) })],
  ["has a private tag", () => withTags(p3, { note: join("text\0\0\0\x0012 Main Street") })],
  ["has bytes after its end", () => join(p3, "12 Main Street")],
  ["is over 4 KB", () => withTags(p3, curveTags(4096, srgbCurve))],
  ["is another space than the pixels'", () => srgb],
  ["is CMYK", () => vipsProfile("cmyk")],
  ["is HDR", () => hdrProfile()],
])("a profile that %s is replaced by the app's own", async (_, build) => {
  const source = readProfile(await build());
  expect(source).not.toBeNull();
  expect(chooseProfile(DISPLAY_P3, source)).toEqual(buildProfile(DISPLAY_P3));
});

test.each(STANDARD_SPACES)(
  "the app's own $name profile is compact and reads back as that space",
  (space) => {
    const profile = readProfile(buildProfile(space));
    expect(profile.space).toBe(space);
    expect(profile).toMatchObject({ description: space.name, isTight: true });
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

import * as fc from "fast-check";
import { jpegOfSize } from "../../../testing/fakes/fixedCodec.js";
import {
  copyOf,
  insertAt,
  iptc,
  IPTC_CITY,
  join,
  pngChunk,
  PNG_HEADER_END,
  xmpPacket,
} from "../../../testing/fileParts.js";
import {
  CAMERA_EXIF,
  cameraJpeg,
  cutOut,
  detailed,
  GPS_EXIF,
  quarters,
  sideways,
} from "../../../testing/pictures.js";
import { deflateSync } from "node:zlib";
import { Failure, REASONS } from "../failures.js";
import { admitFile, describeSource } from "./describeSource.js";

const FORMATS = ["jpeg", "png", "webp", "avif", "gif"];
const TAGGED_FORMATS = FORMATS.slice(0, 4);

const describeBytes = async (bytes) =>
  describeSource(bytes, admitFile({ size: bytes.length, head: bytes.subarray(0, 64) }));
const box = (major, ...brands) =>
  join([0, 0, 0, 16 + 4 * brands.length], "ftyp", major, [0, 0, 0, 0], ...brands, "....mif1");

beforeAll(() => {
  // Hermes lacks it.
  delete globalThis.DecompressionStream;
});

test.each(FORMATS)("%s: a bare picture has a size and no findings", async (format) => {
  expect(await describeBytes(await quarters(90, 60).toFormat(format).toBuffer())).toMatchObject({
    format,
    width: 90,
    height: 60,
    hasLocation: false,
    hasCameraOrTime: false,
    profile: null,
  });
});

test.each(TAGGED_FORMATS)("%s: location, camera and profile are found", async (format) => {
  const bytes = await quarters(90, 60)
    .withExif({ ...CAMERA_EXIF, ...GPS_EXIF })
    .withIccProfile("p3")
    .toFormat(format)
    .toBuffer();
  expect(await describeBytes(bytes)).toMatchObject({
    hasLocation: true,
    hasCameraOrTime: true,
    profile: { name: "Display P3" },
  });
});

test.each(TAGGED_FORMATS)("%s: a place that only XMP names is found", async (format) => {
  const bytes = await quarters(90, 60)
    .withXmp(xmpPacket("<photoshop:City>Oslo</photoshop:City>"))
    .toFormat(format)
    .toBuffer();
  expect((await describeBytes(bytes)).hasLocation).toBe(true);
});

test.each(TAGGED_FORMATS)("%s: the size is as displayed", async (format) => {
  expect(await describeBytes(await sideways(6, format, 90, 60))).toMatchObject({
    width: 90,
    height: 60,
  });
});

test.each(FORMATS.slice(1))("%s: transparency is expected", async (format) => {
  expect((await describeBytes(await cutOut(32, 32).toFormat(format).toBuffer())).mayHaveAlpha).toBe(
    true,
  );
});

const rawProfile = (bytes) =>
  `\nprofile\n${bytes.length}\n${bytes.toString("hex").replace(/.{72}/g, "$&\n")}\n`;

test.each([
  [
    "Raw profile type xmp",
    () => rawProfile(join(xmpPacket("<photoshop:City>Oslo</photoshop:City>"))),
  ],
  ["Raw profile type iptc", () => rawProfile(iptc(IPTC_CITY, "Oslo").subarray(18))],
  ["Raw profile type 8bim", () => rawProfile(iptc(IPTC_CITY, "Oslo").subarray(18))],
  ["Raw profile type APP1", async () => rawProfile(copyOf(await cameraJpeg(), 0xe1).subarray(4))],
  ["exif:GPSLatitude", () => "51/1, 28/1, 40/1"],
])("a location in the PNG text %j is found", async (keyword, text) => {
  const chunk = pngChunk("zTXt", join(keyword, [0, 0], deflateSync(await text())));
  const png = insertAt(await quarters(90, 60).png().toBuffer(), PNG_HEADER_END, chunk);
  expect((await describeBytes(png)).hasLocation).toBe(true);
});

test("a lossless WebP has its size", async () => {
  expect(
    await describeBytes(await quarters(90, 60).webp({ lossless: true }).toBuffer()),
  ).toMatchObject({ width: 90, height: 60 });
});

test.each(FORMATS)("%s: a file cut short is refused as incomplete", async (format) => {
  const bytes = await detailed(200, 200).toFormat(format).toBuffer();
  for (const length of [30, bytes.length >> 1, bytes.length - 20]) {
    await expect(describeBytes(bytes.subarray(0, length))).rejects.toThrow(REASONS.truncated);
  }
});

test.each(FORMATS)("%s: data after the picture does no harm", async (format) => {
  const bytes = await quarters(90, 60).toFormat(format).toBuffer();
  expect(await describeBytes(join(bytes, "a motion photo's video"))).toMatchObject({
    width: 90,
    height: 60,
  });
});

test("a PNG whose compressed metadata is a bomb, or garbage, is still described", async () => {
  const png = await quarters(90, 60).png().toBuffer();
  for (const data of [deflateSync(Buffer.alloc(50e6)), Buffer.from("garbage")]) {
    const chunks = ["iCCP", "zTXt"].map((type) => pngChunk(type, join("name\0\0", data)));
    expect(await describeBytes(insertAt(png, PNG_HEADER_END, ...chunks))).toMatchObject({
      width: 90,
      profile: null,
    });
  }
});

test.each([
  ["TIFF and the RAW formats built on it", join("II*\0", Buffer.alloc(60))],
  ["Canon's CR3", box("crx ", "crx ", "isom")],
  ["MP4", box("mp42", "isom", "mp42")],
  ["QuickTime", box("qt  ", "qt  ")],
  ["text that starts like a BMP", join("BMW service history, 2019 to 2026")],
])("%s is not supported, whatever its size", (_, head) => {
  expect(() => admitFile({ size: 5e9, head })).toThrow(REASONS.unsupported);
});

test("HEIC is told by any of its brands", () => {
  expect(admitFile({ size: 1, head: box("mif1", "miaf", "heix") })).toBe("heic");
});

test("the limits are 200 MB and 250 megapixels", async () => {
  const head = jpegOfSize(1, 1);
  expect(admitFile({ size: 200 * 1024 ** 2, head })).toBe("jpeg");
  expect(() => admitFile({ size: 200 * 1024 ** 2 + 1, head })).toThrow(/too large.*200 MB/);
  expect((await describeBytes(jpegOfSize(20000, 12500))).width).toBe(20000);
  await expect(describeBytes(jpegOfSize(20000, 12501))).rejects.toThrow(
    /too large.*250 megapixels/,
  );
});

test("a damaged file of any format is described or refused in words", async () => {
  const samples = await Promise.all(
    FORMATS.map((format) =>
      cutOut(16, 16).withExif(GPS_EXIF).withIccProfile("p3").toFormat(format).toBuffer(),
    ),
  );
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 6 });
  const property = fc.asyncProperty(
    fc.constantFrom(...samples),
    damage,
    async (sample, changes) => {
      const bytes = Buffer.from(sample);
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      const outcome = await describeBytes(bytes).catch((error) => error);
      expect(outcome instanceof Failure || outcome.width * outcome.height > 0).toBe(true);
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 1000 });
});

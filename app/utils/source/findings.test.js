import * as fc from "fast-check";
import { deflateSync } from "node:zlib";
import {
  bloatedXmp,
  extendedXmp,
  jpegWithBloatedXmp,
  pngOfMillionChunks,
  pngWithBloatedXmp,
} from "../../../testing/bloatedFiles.js";
import { ascii, exifBlock, opaque, short, wholeFractions } from "../../../testing/exifBlock.js";
import {
  comment,
  insertAt,
  iptc,
  IPTC_CAPTION,
  IPTC_CITY,
  IPTC_DATE,
  join,
  pngChunk,
  PNG_HEADER_END,
  segment,
  withSegments,
  xmp,
  xmpPacket,
} from "../../../testing/fileParts.js";
import { CAMERA_EXIF, GPS_EXIF, quarters } from "../../../testing/pictures.js";
import { checkJpeg } from "../jpeg/checker.js";
import { readJpegFindings } from "../jpeg/findings.js";
import { readSegments } from "../jpeg/segments.js";
import { readContainerFindings } from "./containerFindings.js";
import { describeSource } from "./describeSource.js";

const CITY = "<photoshop:City>Oslo</photoshop:City>";
const SYDNEY = {
  gps: {
    1: ascii("S"),
    2: wholeFractions(33, 51, 36),
    3: ascii("E"),
    4: wholeFractions(151, 12, 0),
  },
};
const IN_SYDNEY = { latitude: expect.closeTo(-33.86, 6), longitude: expect.closeTo(151.2, 6) };
const NOTHING = { coordinates: null, place: null, camera: null, captureTime: null, otherKinds: [] };
const [MAKE, MODEL, ORIENTATION, HOST_COMPUTER] = [0x10f, 0x110, 0x112, 0x13c];
const [GPS_TIME, GPS_AREA, GPS_DATE] = [7, 0x1c, 0x1d];

let jpeg, png;
beforeAll(async () => {
  jpeg = await quarters(16, 16).jpeg().toBuffer();
  png = await quarters(16, 16).png().toBuffer();
});

const exif = (tags) => segment(0xe1, "Exif\0\0", exifBlock(tags));
const app13 = (bytes) => segment(0xed, "Photoshop 3.0\0", bytes);
const resourcesOf = (dataset, text) => iptc(dataset, text).subarray(18);
const foreign = (name, text) => `<w:${name} xmlns:w="urn:example:workflow">${text}</w:${name}>`;
const list = (name, ...items) =>
  `<${name}><rdf:Alt>${items.map((item) => `<rdf:li>${item}</rdf:li>`).join("")}</rdf:Alt></${name}>`;

const inFile = (file) => readJpegFindings(file, readSegments(file));
const inJpeg = (...segments) => inFile(withSegments(jpeg, ...segments));
const inPng = (...chunks) => describeSource(insertAt(png, PNG_HEADER_END, ...chunks), "png");

describe("the details", () => {
  test.each(["jpeg", "png", "webp", "avif"])("of a %s are its real values", async (format) => {
    const picture = () => quarters(16, 16).toFormat(format);
    const tagged = picture()
      .withExif({ ...CAMERA_EXIF, ...GPS_EXIF })
      .withXmp(xmpPacket(`${CITY}<photoshop:Country>Norge</photoshop:Country>`));
    expect((await describeSource(await picture().toBuffer(), format)).details).toEqual(NOTHING);
    expect((await describeSource(await tagged.toBuffer(), format)).details).toEqual({
      coordinates: {
        latitude: expect.closeTo(51.47778, 5),
        longitude: expect.closeTo(-0.00139, 5),
      },
      place: "Oslo, Norge",
      camera: "Testmaker Model One",
      captureTime: "2026-03-31 14:22:33",
      otherKinds: [],
    });
  });

  test.each([
    ["southern coordinates", exif(SYDNEY), { coordinates: IN_SYDNEY }],
    [
      "XMP's coordinates",
      xmp(
        "<exif:GPSLatitude>33,51.6S</exif:GPSLatitude><exif:GPSLongitude>151,12E</exif:GPSLongitude>",
      ),
      { coordinates: IN_SYDNEY },
    ],
    [
      "a model that names its maker",
      exif({ [MAKE]: ascii("NIKON CORPORATION"), [MODEL]: ascii("NIKON D90") }),
      { camera: "NIKON D90" },
    ],
    [
      "the GPS clock",
      exif({ gps: { [GPS_TIME]: wholeFractions(4, 2, 3), [GPS_DATE]: ascii("2026:03:31") } }),
      { captureTime: "2026-03-31 04:02:03 UTC" },
    ],
    ["a date alone", iptc(IPTC_DATE, "20260331"), { captureTime: "2026-03-31" }],
    ["the time of an edit", xmp("<xmp:ModifyDate>2026-03-31T14:22</xmp:ModifyDate>"), {}],
    [
      "a place in two languages",
      xmp(list("ext:LocationName", " ", "Wien", "Vienna")),
      { place: "Wien" },
    ],
    [
      "hidden characters",
      xmp("<photoshop:City>O\u202eslo\n\tby</photoshop:City>"),
      { place: "Oslo by" },
    ],
    ["a long text", exif({ [MODEL]: ascii("x".repeat(5000)) }), { camera: `${"x".repeat(79)}…` }],
  ])("for %s", (_, block, details) => {
    expect(inJpeg(block).details).toEqual({ ...NOTHING, ...details });
  });

  test("never guess a hemisphere", () => {
    const { 1: side, ...gps } = SYDNEY.gps;
    expect(inJpeg(exif({ gps }))).toMatchObject({ hasLocation: true, details: NOTHING });
  });

  test.each([
    ["description", iptc(IPTC_CAPTION, "A cat")],
    ["keywords", xmp(list("dc:subject", "cat"))],
    ["author", exif({ 0x13b: ascii("A. Person") })],
    ["comment", comment("Hello")],
    ["comment", exif({ exif: { 0x9286: opaque("ASCII\0\0\0Hello") } })],
    ["thumbnail", segment(0xe0, "JFXX\0\x10")],
    ["makerBlock", exif({ exif: { 0x927c: opaque("Maker data") } })],
    ["contentCredentials", segment(0xeb, "JP\0\x01\0\0\0\x01\0\0\0\0jumb\0\0\0\0jumdc2pa")],
  ])("name the kind %s", (kind, block) => {
    expect(inJpeg(block).details.otherKinds).toEqual([kind]);
  });

  test("name a gain map or video only if it is attached", () => {
    const announcement = xmp(
      '<g:Version xmlns:g="http://ns.adobe.com/hdr-gain-map/1.0/">1</g:Version>',
    );
    const video = join([0, 0, 0, 24], "ftypmp42", comment("noise"));
    const kindsIn = (...parts) => inFile(join(...parts)).details.otherKinds;
    expect(kindsIn(withSegments(jpeg, announcement))).toEqual([]);
    expect(kindsIn(jpeg, jpeg, [0, 0], withSegments(jpeg, announcement))).toEqual(["gainMap"]);
    expect(kindsIn(jpeg, video, "SEFH....SEFT")).toEqual(["makerBlock", "motionVideo"]);
    expect(kindsIn(jpeg, video)).toEqual(["motionVideo"]);
    expect(kindsIn(jpeg.subarray(0, -2), [0xff, 0xd8], video)).toEqual(["motionVideo"]);
  });
});

describe("the checker and the original's description agree on", () => {
  const inParts = (bytes, write) => join(write(bytes.subarray(0, 19)), write(bytes.subarray(19)));
  const area = (...parts) => exif({ gps: { [GPS_AREA]: opaque(...parts) } });
  const inResource = (id, data) => app13(join("8BIM", id, [0, 0, 0, 0, 0, data.length], data));

  test.each([
    ["a city in a split APP13", inParts(resourcesOf(IPTC_CITY, "Oslo"), app13), true, false],
    [
      "a city in a second, padded APP13",
      join(app13(join(resourcesOf(IPTC_CAPTION, "Cat"), [0, 0, 0])), iptc(IPTC_CITY, "Oslo")),
      true,
      false,
    ],
    ["Exif among Photoshop's resources", inResource([4, 0x22], exifBlock(SYDNEY)), true, false],
    [
      "split Exif",
      inParts(exifBlock(SYDNEY), (part) => segment(0xe1, "Exif\0\0", part)),
      true,
      false,
    ],
    ["extended XMP out of order", join(...extendedXmp(xmpPacket(CITY), 70).reverse()), true, false],
    ["a GPS area", area("ASCII\0\0\0Oslo"), true, false],
    ["a GPS area in Unicode", area("UNICODE\0", [0x67, 0x71, 0x4e, 0xac]), true, false],
    ["an unset GPS area", area("ASCII\0\0\0", Buffer.alloc(20)), false, false],
    ["a lone GPS time", exif({ gps: { [GPS_TIME]: wholeFractions(14, 22, 33) } }), false, true],
    ["a zeroed GPS time", exif({ gps: { [GPS_TIME]: wholeFractions(0, 0, 0) } }), false, false],
    ["a lone host computer", exif({ [HOST_COMPUTER]: ascii("iPhone 15") }), false, true],
    [
      "foreign namesakes",
      xmp(foreign("State", "Approved") + foreign("Model", "Ann")),
      false,
      false,
    ],
    ["a city before a blank namesake", xmp(CITY + foreign("City", "")), true, false],
    ["a city after a blank namesake", xmp(foreign("City", "") + CITY), true, false],
    [
      "a usual prefix for a foreign namespace",
      xmp('<photoshop:State xmlns:photoshop="urn:example:workflow">Draft</photoshop:State>'),
      false,
      false,
    ],
    [
      "an unusual prefix for a usual namespace",
      xmp('<rdf:Description xmlns:p="http://ns.adobe.com/photoshop/1.0/" p:City="Oslo"/>'),
      true,
      false,
    ],
    ["a city before broken XML", xmp(`${CITY}<a:b><c></a:b>`), true, false],
    [
      "a city after attributes with the names of RDF's elements",
      xmp(`<a:b rdf:RDF="" rdf:Description=""/>${CITY}`),
      true,
      false,
    ],
    [
      "the one named place in a long list",
      xmp(
        list(
          "ext:LocationShown",
          ...Array.from(
            { length: 200 },
            (_, index) => `<ext:City>${index === 150 ? "Oslo" : ""}</ext:City>`,
          ),
        ),
      ),
      true,
      false,
    ],
  ])("%s", async (_, block, hasLocation, hasCameraOrTime) => {
    const file = withSegments(jpeg, block);
    expect(await describeSource(file, "jpeg")).toMatchObject({ hasLocation, hasCameraOrTime });
    expect(checkJpeg(file)).toMatchObject({
      locationFound: hasLocation,
      cameraOrTimeFound: hasCameraOrTime,
    });
  });
});

test.each([
  ["R03", 0xffff, true],
  ["R03", 1, false],
  ["R98", 0xffff, false],
])("the Exif index %s with color space %i declares Adobe RGB: %s", (index, space, expected) => {
  const tags = { exif: { 0xa001: short(space), interop: { 1: ascii(index) } } };
  expect(inJpeg(exif(tags)).declaresAdobeRgb).toBe(expected);
});

test("an attached picture does not turn the first", () => {
  const turned = withSegments(jpeg, exif({ [ORIENTATION]: short(6) }));
  expect([inFile(turned).orientation, inFile(join(jpeg, turned)).orientation]).toEqual([6, null]);
});

describe("a PNG's location is found", () => {
  const zipped = (keyword, text) => pngChunk("zTXt", join(keyword, [0, 0], deflateSync(text)));
  const rawProfile = (bytes) =>
    `\nexif\n    ${bytes.length}\n${bytes.toString("hex").replace(/.{72}/g, "$&\n")}\n`;

  test.each(["", "Exif\0\0"])("in Exif with the prefix %j", async (prefix) => {
    const block = join(prefix, exifBlock(SYDNEY));
    for (const chunk of [
      pngChunk("eXIf", block),
      zipped("Raw profile type exif", rawProfile(block)),
    ]) {
      expect((await inPng(chunk)).details.coordinates).toEqual(IN_SYDNEY);
    }
  });

  test("in either of two XMP chunks", async () => {
    const chunks = [CITY, ""].map((fields) => zipped("XML:com.adobe.xmp", xmpPacket(fields)));
    expect((await inPng(...chunks)).hasLocation).toBe(true);
    expect((await inPng(...chunks.reverse())).hasLocation).toBe(true);
  });

  test("in bloated XMP that was rewritten as hexadecimal", async () => {
    const chunk = zipped("Raw profile type xmp", rawProfile(Buffer.from(bloatedXmp())));
    expect((await inPng(chunk)).details.place).toBe("Oslo");
  });

  test("beside comments that inflate to gigabytes", async () => {
    const bombs = Array(100).fill(zipped("Comment", Buffer.alloc(50e6)));
    expect((await inPng(...bombs, pngChunk("eXIf", exifBlock(SYDNEY)))).hasLocation).toBe(true);
  });
});

test.each([
  ["a JPEG's bloated XMP", "jpeg", jpegWithBloatedXmp],
  ["a PNG's bloated XMP", "png", pngWithBloatedXmp],
  ["a million comments", "png", pngOfMillionChunks],
  ["a million private chunks", "png", () => pngOfMillionChunks("prVt", "")],
])("a place at the end of %s is found", async (_, format, build) => {
  expect((await describeSource(await build(), format)).details.place).toBe("Oslo");
});

test("a HEIF's metadata is found under a burst's brand, and in a second XMP item", async () => {
  const file = await quarters(16, 16).withExif(GPS_EXIF).withXmp(xmpPacket(CITY)).avif().toBuffer();
  file.write("msf1", 8);
  expect(readContainerFindings(file, "heic").findings.details).toMatchObject({
    coordinates: { latitude: expect.closeTo(51.47778, 5) },
    place: "Oslo",
  });

  const box = (type, ...parts) => {
    const bytes = join([0, 0, 0, 0], type, ...parts);
    bytes.writeUInt32BE(bytes.length);
    return bytes;
  };
  const packets = ["", CITY].map((fields) => xmpPacket(fields).padEnd(512));
  const info = (id) => box("infe", [2, 0, 0, 0, 0, id, 0, 0], "mime\0application/rdf+xml\0");
  const placeInIdat = (id) => [0, id, 0, 1, 0, 0, 0, 1, 0, 0, 2 * (id - 1), 0, 0, 0, 2, 0];
  const meta = box(
    "meta",
    [0, 0, 0, 0],
    box("iinf", [0, 0, 0, 0, 0, 2], info(1), info(2)),
    box("iloc", [1, 0, 0, 0, 0x44, 0, 0, 2], placeInIdat(1), placeInIdat(2)),
    box("idat", ...packets),
  );
  expect(readContainerFindings(meta, "heic").findings.details.place).toBe("Oslo");
});

test("a GIF's XMP is read", async () => {
  const gif = await quarters(16, 16).gif().toBuffer();
  const ramp = Array.from({ length: 256 }, (_, index) => 255 - index);
  const block = join("!\xff\x0bXMP DataXMP", xmpPacket(CITY), [1], ramp, [0]);
  expect((await describeSource(insertAt(gif, gif.length - 1, block), "gif")).details.place).toBe(
    "Oslo",
  );
});

test("damaged metadata never stops the checker", () => {
  const blocks = [
    exif({
      [MODEL]: ascii("Model One"),
      exif: { 0x9286: opaque("UNICODE\0\0H\0i"), interop: { 1: ascii("R03") } },
      gps: {
        ...SYDNEY.gps,
        [GPS_TIME]: wholeFractions(1, 2, 3),
        [GPS_AREA]: opaque("ASCII\0\0\0Oslo"),
      },
    }),
    xmp(CITY + list("dc:subject", "cat")),
    iptc(IPTC_CITY, "Oslo"),
  ];
  const byte = fc.oneof(fc.nat(13), fc.nat(255));
  const damage = fc.array(fc.tuple(fc.nat(), byte), { minLength: 1, maxLength: 4 });
  const property = fc.property(fc.constantFrom(...blocks), damage, (block, changes) => {
    const damaged = Buffer.from(block);
    for (const [at, value] of changes) damaged[4 + (at % (block.length - 4))] = value;
    expect(checkJpeg(withSegments(jpeg, damaged)).status).toBe("notChecked");
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});

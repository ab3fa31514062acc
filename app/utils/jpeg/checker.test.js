import * as fc from "fast-check";
import {
  ADOBE,
  comment,
  copyOf,
  insertAt,
  iptc,
  IPTC_CAPTION,
  IPTC_CITY,
  IPTC_DATE,
  JFIF,
  join,
  placeOf,
  profileChunk,
  segment,
  withPayload,
  withSegments,
  xmp,
} from "../../../testing/fileParts.js";
import { jpegProperties } from "../../../testing/jpegProperties.js";
import { CAMERA_EXIF, cameraJpeg, detailed, GPS_EXIF } from "../../../testing/pictures.js";
import { curveTags, vipsProfile, withTags } from "../../../testing/profiles.js";
import { checkJpeg } from "./checker.js";
import { PROBLEMS } from "./segmentRules.js";

const SIZE = { width: 64, height: 48 };
const SECRET = "12 Main Street";
const picture = () => detailed(SIZE.width, SIZE.height);

let bare, clean, profile;
beforeAll(async () => {
  bare = await picture().jpeg().toBuffer();
  clean = insertAt(bare, 2, JFIF);
  profile = await vipsProfile("p3");
});

const beforeEnd = (jpeg, ...parts) => insertAt(jpeg, jpeg.length - 2, ...parts);
const lengthened = (jpeg, code) => withPayload(jpeg, code, (payload) => join(payload, SECRET));
const withProfile = (bytes) => withSegments(clean, profileChunk(bytes));

function edited(bytes, change) {
  const copy = Buffer.from(bytes);
  change(copy);
  return copy;
}

describe("a clean file is checked", () => {
  test("and every byte is listed", () => {
    const file = withSegments(clean, profileChunk(profile), ADOBE);
    const result = checkJpeg(file, SIZE);
    expect(result).toMatchObject({
      status: "checked",
      locationFound: false,
      cameraOrTimeFound: false,
      profileName: "Display P3",
      readWidth: 64,
      readHeight: 48,
    });
    expect(result.segments.map(({ marker }) => marker).join(" ")).toBe(
      "SOI APP0 APP2 APP14 DQT DQT SOF0 DHT DHT DHT DHT SOS EOI",
    );
    expect(result.segments[1]).toMatchObject({ offset: 2, lengthBytes: 18, allowed: true });
    expect(result.segments.reduce((sum, { lengthBytes }) => sum + lengthBytes, 0)).toBe(
      file.length,
    );
  });

  test.each([
    ["no JFIF and no profile", () => bare],
    ["progressive scans", () => picture().jpeg({ progressive: true }).toBuffer()],
    ["mozjpeg's scans", () => picture().jpeg({ mozjpeg: true }).toBuffer()],
    ["one channel", () => picture().toColorspace("b-w").jpeg().toBuffer()],
    ["four channels", () => picture().toColorspace("cmyk").jpeg().toBuffer()],
    [
      "restart markers",
      () =>
        beforeEnd(withSegments(clean, segment(0xdd, [0, 4])), [0xff, 0xd0, 1, 0xff, 0xff, 0xd1, 2]),
    ],
    [
      "a spare table beside a used one",
      () => withPayload(clean, 0xdb, (table) => join(table, [2], table.subarray(1))),
    ],
    [
      "a profile tag whose length counts its padding",
      () => withProfile(withTags(profile, { rTRC: join(curveTags(3, Math.sqrt).rTRC, [0, 0]) })),
    ],
    [
      "a profile in two chunks",
      () =>
        withSegments(
          clean,
          profileChunk(profile.subarray(99), 2, 2),
          profileChunk(profile.subarray(0, 99), 1, 2),
        ),
    ],
  ])("with %s", async (_, build) => {
    expect(checkJpeg(await build(), SIZE).status).toBe("checked");
  });
});

describe("one fault makes it not checked, and only its place is flagged", () => {
  const spareTable = (slot) => segment(0xdb, [slot], SECRET.padEnd(64));
  const { foreign, wrongLength, repeated, brokenProfile, paddedProfile, idleTable } = PROBLEMS;

  test.each([
    ["a comment", () => withSegments(clean, comment(SECRET)), "COM", foreign],
    ["a comment after the scan", () => beforeEnd(clean, comment(SECRET)), "COM", foreign],
    ["XMP", () => withSegments(clean, xmp("")), "APP1", foreign],
    ["IPTC", () => withSegments(clean, iptc(IPTC_CAPTION, SECRET)), "APP13", foreign],
    ["another APP0", () => withSegments(clean, segment(0xe0, "JFXX\0", SECRET)), "APP0", foreign],
    ["another APP2", () => withSegments(clean, segment(0xe2, "MPF\0", SECRET)), "APP2", foreign],
    [
      "a profile's name without its end",
      () => withSegments(clean, segment(0xe2, "ICC_PROFILEX")),
      "APP2",
      foreign,
    ],
    [
      "another APP14",
      () => withSegments(clean, segment(0xee, "Other", Buffer.alloc(7))),
      "APP14",
      foreign,
    ],
    [
      "a profile under APP3",
      () => withSegments(clean, segment(0xe3, "ICC_PROFILE\0\x01\x01", profile)),
      "APP3",
      foreign,
    ],
    ["a reserved marker", () => withSegments(clean, segment(0xc8, SECRET)), "JPG", foreign],
    ["an extension marker", () => withSegments(clean, segment(0xf3, SECRET)), "JPG3", foreign],
    ["a line count", () => beforeEnd(clean, segment(0xdc, [0, 48])), "DNL", foreign],
    ["bytes after EOI", () => join(clean, [0]), "Trailer", foreign],
    ["a second picture after EOI", () => join(clean, clean), "Trailer", foreign],
    ["bytes between segments", () => withSegments(clean, SECRET), "Stray bytes", foreign],
    [
      "fill bytes between segments",
      () => withSegments(clean, [0xff, 0xff]),
      "Stray bytes",
      foreign,
    ],
    [
      "a restart marker outside a scan",
      () => withSegments(clean, [0xff, 0xd3]),
      "RST3",
      PROBLEMS.misplaced,
    ],
    [
      "a JFIF thumbnail",
      () => withPayload(clean, 0xe0, (jfif) => join(jfif.fill(1, 12), "rgb")),
      "APP0",
      PROBLEMS.thumbnail,
    ],
    ["a second SOI", () => withSegments(clean, [0xff, 0xd8]), "SOI", repeated],
    ["a second JFIF", () => withSegments(clean, JFIF), "APP0", repeated],
    ["a second Adobe segment", () => withSegments(clean, ADOBE, ADOBE), "APP14", repeated],
    ["a second frame", () => withSegments(clean, copyOf(clean, 0xc0)), "SOF0", repeated],
    ["a long JFIF", () => lengthened(clean, 0xe0), "APP0", wrongLength],
    [
      "a long Adobe segment",
      () => lengthened(withSegments(clean, ADOBE), 0xee),
      "APP14",
      wrongLength,
    ],
    ["a long DQT", () => lengthened(clean, 0xdb), "DQT", wrongLength],
    ["a long DHT", () => lengthened(clean, 0xc4), "DHT", wrongLength],
    ["a long DRI", () => withSegments(clean, segment(0xdd, [0, 0], SECRET)), "DRI", wrongLength],
    ["a long frame", () => lengthened(clean, 0xc0), "SOF0", wrongLength],
    ["a long scan header", () => lengthened(clean, 0xda), "SOS", wrongLength],
    ["a table that is replaced unused", () => withSegments(clean, spareTable(0)), "DQT", idleTable],
    ["a table that nothing refers to", () => withSegments(clean, spareTable(3)), "DQT", idleTable],
    ["a table after the last scan", () => beforeEnd(clean, spareTable(0)), "DQT", idleTable],
    [
      "a second scan of the same colors",
      () => beforeEnd(clean, copyOf(clean, 0xda), SECRET),
      "SOS",
      PROBLEMS.extraScan,
    ],
    [
      "an empty scan",
      () => join(clean.subarray(0, placeOf(clean, 0xda).end), [0xff, 0xd9]),
      "SOS",
      PROBLEMS.emptyScan,
    ],
    ["a file cut inside the scan", () => clean.subarray(0, -20), "SOS", PROBLEMS.cutOff],
    ["a file cut inside a table", () => clean.subarray(0, 40), "DQT", PROBLEMS.cutOff],
    ["text posing as a profile", () => withProfile(SECRET.repeat(20)), "APP2", brokenProfile],
    [
      "a missing profile chunk",
      () => withSegments(clean, profileChunk(profile, 1, 2)),
      "APP2",
      brokenProfile,
    ],
    ["a profile cut short", () => withProfile(profile.subarray(0, -8)), "APP2", brokenProfile],
    ["bytes after the profile", () => withProfile(join(profile, SECRET)), "APP2", paddedProfile],
    [
      "bytes in the profile outside its tags",
      () => withProfile(edited(join(profile, SECRET), (p) => p.writeUInt32BE(p.length))),
      "APP2",
      paddedProfile,
    ],
    [
      "bytes in the profile's reserved header",
      () => withProfile(edited(profile, (p) => p.write(SECRET, 100))),
      "APP2",
      paddedProfile,
    ],
    ...Object.entries({
      wtpt: join("XYZ ", Buffer.alloc(16)),
      chad: join("sf32", Buffer.alloc(40)),
      tech: join("sig ", Buffer.alloc(8)),
      rTRC: curveTags(4, Math.sqrt).rTRC,
      gTRC: join("para", Buffer.alloc(8), [0, 2, 0, 0]),
    }).map(([name, tag]) => [
      `bytes after the numbers of the profile's ${name} tag`,
      () => withProfile(withTags(profile, { [name]: join(tag, SECRET) })),
      "APP2",
      paddedProfile,
    ]),
  ])("%s", (_, build, marker, problem) => {
    const { status, segments } = checkJpeg(build(), SIZE);
    expect(status).toBe("notChecked");
    expect(segments.filter(({ allowed }) => !allowed)).toEqual([
      expect.objectContaining({ marker, problem }),
    ]);
  });

  test("a second profile", () => {
    const { status, segments } = checkJpeg(
      withSegments(clean, profileChunk(profile), profileChunk(profile)),
      SIZE,
    );
    expect(status).toBe("notChecked");
    expect(segments.filter(({ problem }) => problem === brokenProfile)).toHaveLength(2);
  });

  test("another pixel size than expected", () => {
    const { status, segments } = checkJpeg(clean, { width: 48, height: 64 });
    expect(status).toBe("notChecked");
    expect(segments.find(({ allowed }) => !allowed).problem).toBe(
      "Says 64 × 48 px, but 48 × 64 px was expected.",
    );
  });

  test.each([
    [
      "no scan",
      () => join(clean.subarray(0, placeOf(clean, 0xda).start), [0xff, 0xd9]),
      /no picture data/,
    ],
    ["no frame", () => withPayload(clean, 0xc0, () => null), /picture size/],
    ["no EOI", () => clean.subarray(0, -2), /no end marker/],
    ["no SOI", () => clean.subarray(2), /start as a JPEG/],
  ])("%s", (_, build, words) => {
    expect(checkJpeg(build(), SIZE)).toMatchObject({
      status: "notChecked",
      problems: [expect.stringMatching(words)],
    });
  });

  test("millions of markers give a short list", () => {
    const { status, segments } = checkJpeg(
      withSegments(clean, Buffer.alloc(4e6, "ffd0", "hex")),
      SIZE,
    );
    expect([status, segments.length, segments.at(-1).marker]).toEqual([
      "notChecked",
      10001,
      "Unread",
    ]);
  });
});

describe("the findings are true to the file", () => {
  const exif = async (tags) => copyOf(await picture().withExif(tags).jpeg().toBuffer(), 0xe1);
  const zeroedGps = {
    IFD3: { GPSLatitudeRef: "N", GPSLatitude: "0/1 0/1 0/1", GPSLongitude: "0/1 0/1 0/1" },
  };
  const shownPlace = (city) =>
    xmp(
      `<ext:LocationShown><rdf:Bag><rdf:li rdf:parseType="Resource"><ext:City>${city}</ext:City></rdf:li></rdf:Bag></ext:LocationShown>`,
    );

  test.each([
    ["Exif coordinates", () => exif(GPS_EXIF), true, false],
    ["zeroed Exif coordinates", () => exif(zeroedGps), false, false],
    ["an Exif camera", () => exif(CAMERA_EXIF), false, true],
    [
      "a second Exif block",
      async () => join(await exif(CAMERA_EXIF), await exif(GPS_EXIF)),
      true,
      true,
    ],
    ["XMP coordinates", () => xmp("<exif:GPSLatitude>51,28.6N</exif:GPSLatitude>"), true, false],
    [
      "zeroed XMP coordinates",
      () => xmp("<exif:GPSLatitude>0,0.000N</exif:GPSLatitude>"),
      false,
      false,
    ],
    ["an XMP city", () => xmp("<photoshop:City>東京</photoshop:City>"), true, false],
    ["a blank XMP city", () => xmp("<photoshop:City> </photoshop:City>"), false, false],
    ["a place inside an XMP structure", () => shownPlace("Oslo"), true, false],
    ["a blank XMP structure", () => shownPlace(""), false, false],
    ["an XMP date", () => xmp("<xmp:CreateDate>2026-03-31T14:22:33</xmp:CreateDate>"), false, true],
    ["an IPTC city", () => iptc(IPTC_CITY, "Oslo"), true, false],
    ["an IPTC date", () => iptc(IPTC_DATE, "20260331"), false, true],
    ["an IPTC caption", () => iptc(IPTC_CAPTION, "A cat"), false, false],
    [
      "an old camera's APP12",
      () => segment(0xec, "[picture info]\r\nTimeDate=909698819"),
      false,
      true,
    ],
  ])("%s, before or after the scan", async (_, build, locationFound, cameraOrTimeFound) => {
    const block = await build();
    for (const file of [withSegments(clean, block), beforeEnd(clean, block)]) {
      expect(checkJpeg(file, SIZE)).toMatchObject({
        status: "notChecked",
        locationFound,
        cameraOrTimeFound,
      });
    }
  });

  test("a second picture's Exif after EOI", async () => {
    expect(checkJpeg(join(clean, await cameraJpeg()), SIZE)).toMatchObject({
      locationFound: true,
      cameraOrTimeFound: true,
    });
  });
});

test("the fuzzing properties hold", async () => {
  for (const property of Object.values(await jpegProperties())) {
    expect(fc.check(property, { seed: 1, numRuns: 500 })).toMatchObject({ failed: false });
  }
});

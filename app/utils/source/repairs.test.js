import sharp from "sharp";
import {
  asSamsungPanorama,
  comment,
  insertAt,
  join,
  pngChunk,
  profileChunk,
  segment,
  withPayload,
  withSegments,
} from "../../../testing/fileParts.js";
import { adobeRgbByExif, detailed, drawn, quarters } from "../../../testing/pictures.js";
import { vipsProfile } from "../../../testing/profiles.js";
import { ADOBE_RGB, DISPLAY_P3 } from "../color/colorSpaces.js";
import { readProfile } from "../color/readProfile.js";
import { REASONS } from "../failures.js";
import { describeSource } from "./describeSource.js";
import { repaired } from "./repairs.js";
import { sniffFormat } from "./sniffFormat.js";

const describeBytes = (bytes) => describeSource(bytes, sniffFormat(bytes));
const forDecoder = async (bytes) =>
  Buffer.from(repaired(bytes, (await describeBytes(bytes)).repairs));
const expectIncomplete = (bytes) => expect(describeBytes(bytes)).rejects.toThrow(REASONS.truncated);

const picture = () => detailed(75, 51, { grain: 3 });

// Rows of one block that are coded apart are what restart markers would have divided.
async function withRestarts() {
  const options = { optimiseCoding: false, chromaSubsampling: "4:4:4" };
  const row = await detailed(40, 8).jpeg(options).toBuffer();
  const data = row.subarray(row.indexOf("\xff\xda", "latin1") + 14, -2);
  const tall = withPayload(row, 0xc0, (frame) => frame.fill(24, 2, 3));
  const file = withSegments(tall, segment(0xdd, [0, 5]));
  return insertAt(file, file.length - 2, [0xff, 0xd0], data, [0xff, 0xff, 0xd1], data);
}

const JPEGS = {
  baseline: () => picture().jpeg().toBuffer(),
  "full color resolution": () =>
    picture().jpeg({ chromaSubsampling: "4:4:4", quality: 100 }).toBuffer(),
  gray: () => picture().toColorspace("b-w").jpeg().toBuffer(),
  CMYK: () => picture().toColorspace("cmyk").jpeg().toBuffer(),
  flat: () =>
    drawn(64, 64, () => [9, 9, 9])
      .jpeg()
      .toBuffer(),
  "restart markers": withRestarts,
  progressive: () => picture().jpeg({ progressive: true }).toBuffer(),
  "progressive and flat": () => quarters(300, 200).jpeg({ progressive: true }).toBuffer(),
  "MozJPEG's scans": () => picture().jpeg({ mozjpeg: true }).toBuffer(),
};

describe.each(Object.entries(JPEGS))("a JPEG (%s)", (_, draw) => {
  test("that lacks only its end marker gets one", async () => {
    const whole = await draw();
    expect((await describeBytes(whole)).repairs).toEqual([]);
    expect(await forDecoder(whole.subarray(0, -2))).toEqual(whole);
    expect(await forDecoder(join(whole.subarray(0, -2), comment("x"), "junk"))).toEqual(whole);
    expect((await describeBytes(whole.subarray(0, -1))).repairs).toHaveLength(1);
  });

  test("is incomplete wherever it is cut", async () => {
    const whole = await draw();
    for (let length = whole.length - 3; length > 3; length -= 1) {
      const isNearScan = whole.subarray(length - 2, length + 2).includes(0xff);
      if (isNearScan || length > whole.length - 20 || length % 23 === 0) {
        await expectIncomplete(whole.subarray(0, length));
      }
    }
  });
});

test("a JPEG whose download stopped and left zeros is incomplete", async () => {
  const whole = await JPEGS.baseline();
  await expectIncomplete(join(whole.subarray(0, -200), Buffer.alloc(20000)));
});

describe("a Samsung panorama", () => {
  test("goes to the decoder without its trailer, whose video is reported", async () => {
    const whole = await JPEGS.baseline();
    const panorama = asSamsungPanorama(whole);
    expect(await forDecoder(panorama)).toEqual(whole);
    expect((await describeBytes(panorama)).details.otherKinds).toEqual([
      "makerBlock",
      "motionVideo",
    ]);
  });

  test("does not pass as whole on its last letters alone", async () => {
    await expectIncomplete(join((await JPEGS.baseline()).subarray(0, -200), "SEFH....SEFT"));
  });
});

describe.each([
  ["plain", () => picture().png()],
  ["interlaced", () => picture().png({ progressive: true })],
  ["narrow and interlaced", () => detailed(3, 9, { grain: 1 }).png({ progressive: true })],
  ["with a small palette", () => picture().png({ colours: 4 })],
  ["16-bit with alpha", () => picture().ensureAlpha().toColorspace("rgb16").png()],
])("a PNG (%s)", (_, draw) => {
  test("that lacks only its end chunk gets one", async () => {
    const whole = await draw().toBuffer();
    for (const missing of [12, 5]) {
      expect(await forDecoder(whole.subarray(0, -missing))).toEqual(whole);
    }
  });

  test("is incomplete when it is cut between two chunks, or filled up with zeros", async () => {
    const whole = await draw().toBuffer();
    const start = whole.lastIndexOf("IDAT") - 4;
    const firstPart = whole.subarray(start + 8, -16).subarray(0, -12);
    await expectIncomplete(join(whole.subarray(0, start), pngChunk("IDAT", firstPart)));
    await expectIncomplete(Buffer.from(whole).fill(0, whole.length - 30));
  });
});

describe("Adobe RGB that only Exif declares", () => {
  test("reaches the decoder as a profile", async () => {
    const broken = profileChunk(Buffer.alloc(9), 2, 2);
    const camera = withSegments(adobeRgbByExif(await JPEGS.baseline()), broken, [0, 0]);
    expect((await describeBytes(camera)).profile.space).toBe(ADOBE_RGB);
    const { icc } = await sharp(await forDecoder(camera)).metadata();
    expect(readProfile(icc).space).toBe(ADOBE_RGB);
  });

  test("yields to a profile, and means nothing for gray", async () => {
    const edited = withSegments(await JPEGS.baseline(), profileChunk(await vipsProfile("p3")));
    const { profile, repairs } = await describeBytes(adobeRgbByExif(edited));
    expect([profile.space, repairs]).toEqual([DISPLAY_P3, []]);
    expect((await describeBytes(adobeRgbByExif(await JPEGS.gray()))).profile).toBeNull();
  });
});

import sharp from "sharp";
import { phone } from "../../testing/fakes/phone";
import {
  headerSegments,
  insertAt,
  join,
  profileChunk,
  segment,
  withSegments,
} from "../../testing/fileParts";
import { convertOnPhone, expectNothingLeftBut, outputOf } from "../../testing/phoneJob";
import {
  BLUE,
  cameraJpeg,
  colorError,
  colorsAt,
  cutOut,
  detailed,
  drawn,
  quarters,
  RED,
  sideways,
  WHITE,
} from "../../testing/pictures";
import {
  curveTags,
  descriptionTag,
  hdrProfile,
  vipsProfile,
  withTags,
} from "../../testing/profiles";
import { QUALITIES } from "../utils/conversion/qualityScale";
import { readSource } from "../utils/conversion/readSource";
import { BUILT_IN_PRESETS } from "../utils/presets/builtIns";
import { files } from "./files";
import { imageCodec } from "./imageCodec";
import { pickPhotos } from "./photoPicker";

const [, ONLINE_FORM, CLASSIFIED_AD, EMAIL] = BUILT_IN_PRESETS;
const CORNERS = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
];

async function convertOne(preset, bytes) {
  const items = await convertOnPhone(preset, [{ name: "photo.jpg", bytes: await bytes }]);
  expectNothingLeftBut(items);
  return items[0];
}

test("a camera photo comes out within the limit with only JFIF, a profile and image data", async () => {
  const withGainMap = join(
    withSegments(await cameraJpeg(detailed(2400, 1800)), segment(0xe2, "MPF\0")),
    await quarters().jpeg().toBuffer(),
  );
  const item = await convertOne(ONLINE_FORM, withGainMap);
  const output = outputOf(item);

  expect(item).toMatchObject({
    check: { status: "checked" },
    selected: true,
    outputBytes: output.length,
  });
  expect(item.sourceHadLocation).toBe(!phone.isAndroid);
  expect(output.length).toBeLessThanOrEqual(512000);
  expect(
    headerSegments(output)
      .map(({ code }) => code)
      .filter((code) => code >= 0xe0),
  ).toEqual([0xe0, 0xe2]);
  expect(output.includes("Testmaker")).toBe(false);
  expect(phone.decodes).toHaveLength(1);
});

// The decoder turns the picture. The app's part is to plan with the turned size and not turn again.
test("a sideways photo is planned upright, so it needs one decode and gets exact edges", async () => {
  const item = await convertOne(EMAIL, sideways(6, "jpeg", 1999, 1333));
  expect(item).toMatchObject({ sourceWidth: 1999, outputWidth: 1280, outputHeight: 854 });
  expect(phone.decodes).toHaveLength(1);
  expect(await colorError(outputOf(item))).toBeLessThan(8);
});

test("a detailed 48 MP photo is decoded once, and holds under 100 MB", async () => {
  const item = await convertOne(
    ONLINE_FORM,
    detailed(8000, 6000, { grain: 12 }).jpeg({ quality: 92 }).toBuffer(),
  );
  expect(item).toMatchObject({ targetMet: true, reducedEdgePx: item.outputWidth });
  expect(phone.decodes).toHaveLength(1);
  expect(4 * phone.peakImagePixels).toBeLessThan(100e6);
});

test("a large photo is downsampled while it is decoded", async () => {
  await convertOne(EMAIL, quarters(9000, 6000).jpeg().toBuffer());
  expect(phone.decodes).toEqual([expect.objectContaining({ width: 1280 })]);
});

test("shrinking far does not turn fine stripes into false patterns", async () => {
  const stripes = drawn(3000, 60, (x) => (x % 2 ? WHITE : [0, 0, 0]));
  phone.photosToPick = [{ name: "stripes.png", bytes: await stripes.png().toBuffer() }];
  const [{ uri }] = await pickPhotos();
  const image = await imageCodec.open(await readSource(uri, files), 3000);
  const { bytes } = await image.encode(333, 7, 90);
  image.release();
  const { channels } = await sharp(Buffer.from(bytes)).stats();
  expect(channels[0].stdev).toBeLessThan(10);
});

test("each quality reaches the encoder as a setting of its own, between the scale's ends", async () => {
  phone.photosToPick = [{ name: "a.jpg", bytes: await quarters(8, 8).jpeg().toBuffer() }];
  const [{ uri }] = await pickPhotos();
  const image = await imageCodec.open(await readSource(uri, files), 8);
  for (const quality of QUALITIES) await image.encode(8, 8, quality);
  const settings = phone.saves.map(({ compress }) => compress);
  if (phone.isAndroid) {
    expect(settings.map((compress) => Math.trunc(compress * 100))).toEqual(
      Array.from({ length: 61 }, (_, index) => 30 + index),
    );
  } else {
    expect([settings[0], settings.at(-1)]).toEqual([expect.closeTo(0.1), expect.closeTo(0.69)]);
    expect(settings.slice(1).every((compress, index) => compress > settings[index])).toBe(true);
  }
});

describe("transparency", () => {
  test.each(["png", "webp", "gif", "avif"])("turns white in %s", async (format) => {
    const item = await convertOne(CLASSIFIED_AD, cutOut(300, 200).toFormat(format).toBuffer());
    expect(
      await colorError(
        outputOf(item),
        [WHITE, RED],
        [
          [0.1, 0.1],
          [0.5, 0.5],
        ],
      ),
    ).toBeLessThan(8);
  });

  test("turns white where only the corner pixels have it", async () => {
    const isCorner = (x, y) => (x < 2 || x > 1198) && (y < 2 || y > 900);
    const picture = drawn(1201, 903, (x, y) =>
      isCorner(x, y) ? [0, 0, 0, 0] : [200, 200, 200, 255],
    );
    const item = await convertOne(CLASSIFIED_AD, picture.png().toBuffer());
    expect(await colorError(outputOf(item), [WHITE, WHITE, WHITE, WHITE], CORNERS)).toBeLessThan(
      30,
    );
  });

  test("is blended in the picture's own color space", async () => {
    const halfBlue = drawn(64, 64, () => [...BLUE, 128])
      .withIccProfile("p3")
      .png();
    const item = await convertOne(CLASSIFIED_AD, halfBlue.toBuffer());
    expect(item.check.profileName).toBe("Display P3");
    expect(
      await colorError(outputOf(item), [BLUE.map((value) => (value + 255) / 2)], [[0.5, 0.5]]),
    ).toBeLessThan(8);
  });

  test("is blended only at about the size that the limit leaves", async () => {
    const picture = detailed(2400, 1800, { grain: 2 })
      .ensureAlpha(0.9)
      .png({ compressionLevel: 0 });
    const item = await convertOne({ ...ONLINE_FORM, maxBytes: 200000 }, picture.toBuffer());
    const [, ...strips] = phone.saves.filter(({ format }) => format === "png");
    const blended = strips.reduce((sum, { width, height }) => sum + width * height, 0);
    expect(item.outputWidth).toBeLessThan(1600);
    expect(blended).toBeLessThan(1.6 * item.outputWidth * item.outputHeight);
  });

  test("stops at the next strip when its signal aborts, and leaves nothing", async () => {
    phone.photosToPick = [{ name: "a.png", bytes: await cutOut(1000, 1000).png().toBuffer() }];
    const [{ uri }] = await pickPhotos();
    const stop = new AbortController();
    const options = { signal: stop.signal, onWork: () => stop.abort() };
    await expect(imageCodec.open(await readSource(uri, files), 1000, options)).rejects.toThrow();
    files.discardSource(uri);
    expect(phone.saves).toHaveLength(2);
    expectNothingLeftBut([]);
  });

  test("costs an opaque screenshot only a look at a small copy", async () => {
    await convertOne(ONLINE_FORM, quarters(1170, 2532).ensureAlpha().png().toBuffer());
    const pngs = phone.saves.filter(({ format }) => format === "png");
    expect(pngs).toEqual([expect.objectContaining({ width: 147, height: 317 })]);
  });
});

describe("color", () => {
  const taggedWith = async (profile) =>
    insertAt(await quarters().jpeg().toBuffer(), 2, profileChunk(await profile));

  test("Display P3 stays Display P3, and its colors stay", async () => {
    const item = await convertOne(EMAIL, quarters().withIccProfile("p3").jpeg().toBuffer());
    expect(item.check.profileName).toBe("Display P3");
    expect(await colorError(outputOf(item))).toBeLessThan(8);
  });

  test("a monitor's profile keeps the colors and loses the monitor's name", async () => {
    const monitor = withTags(await vipsProfile("srgb"), {
      desc: descriptionTag("Jane's monitor"),
      ...curveTags(64, (x) => x ** 1.8),
    });
    const source = await taggedWith(monitor);
    const output = outputOf(await convertOne(EMAIL, source));
    expect(output.includes("Jane")).toBe(false);
    const [before, after] = await Promise.all(
      [source, output].map((file) => sharp(file).resize(1, 1).raw().toBuffer()),
    );
    before.forEach((value, channel) => expect(Math.abs(value - after[channel])).toBeLessThan(4));
  });

  test.each([
    ["PQ", 16, 148],
    ["HLG", 18, 191],
  ])("%s becomes sRGB with a dark black and a bright white", async (_, transfer, diffuseWhite) => {
    const signals = drawn(256, 128, (x) => Array(3).fill(x < 128 ? 10 : diffuseWhite));
    const profile = profileChunk(await hdrProfile(transfer));
    const item = await convertOne(EMAIL, insertAt(await signals.jpeg().toBuffer(), 2, profile));
    const [[dark], [bright]] = await colorsAt(outputOf(item), [
      [0.2, 0.5],
      [0.8, 0.5],
    ]);
    expect(item.check).toMatchObject({ status: "checked", profileName: "sRGB" });
    expect(dark).toBeLessThan(6);
    expect(bright).toBeGreaterThan(215);
  });
});

test.each([
  [1, 1, [1, 1]],
  [20000, 1, [1280, 1]],
  [1, 20000, [1, 1280]],
])("a %i × %i picture converts", async (width, height, expected) => {
  const item = await convertOne(
    EMAIL,
    drawn(width, height, () => [...RED, 200])
      .png()
      .toBuffer(),
  );
  expect([item.check.status, item.outputWidth, item.outputHeight]).toEqual([
    "checked",
    ...expected,
  ]);
});

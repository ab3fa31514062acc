import fs from "node:fs";
import path from "node:path";
import { phone } from "../../testing/fakes/phone";
import { convertOnPhone, expectNothingLeftBut, outputOf } from "../../testing/phoneJob";
import {
  faultsOf,
  mustBeRefused,
  NO_PHOTOS,
  PHOTOS_DIR,
  PRESETS_TO_RUN,
  realPhotos,
} from "../../testing/realPhotos";
import { REASONS } from "../utils/failures";

// libheif needs minutes for 200 MP on a small machine.
jest.setTimeout(900000);

const shownFor = (item) => ({
  width: item.outputWidth,
  height: item.outputHeight,
  bytes: item.outputBytes,
  reducedEdgePx: item.reducedEdgePx,
  targetMet: item.targetMet,
  profile: item.check.profileName,
  before: {
    format: item.sourceFormat,
    profile: item.sourceProfile,
    hasLocation: item.sourceHadLocation,
    hasCameraOrTime: item.sourceHadCameraOrTime,
    orientation: item.sourceOrientation,
  },
});

async function expectRightResult(photo, preset) {
  const bytes = fs.readFileSync(path.join(PHOTOS_DIR, photo.file));
  const [item] = await convertOnPhone(preset, [{ name: photo.file, bytes }]);
  expectNothingLeftBut([item]);
  if (mustBeRefused(photo)) {
    expect(item.error).toBe(REASONS.unsupported);
    return;
  }
  expect(item).toMatchObject({ error: null, selected: true, check: { status: "checked" } });

  for (const { width, height } of phone.decodes) {
    expect(width * height).toBeLessThanOrEqual(50e6);
    expect(Math.max(width, height)).toBeLessThanOrEqual(2 * (preset.maxLongEdgePx ?? Infinity));
  }
  // One more after a wrong guess at the size, and never where there is nothing to guess.
  const decodes = phone.decodes.filter(({ uri }) => uri === item.sourceUri);
  expect(decodes.length).toBeLessThanOrEqual(preset.maxLongEdgePx ? 1 : 2);

  // Where an AVIF's container and bitstream state different ranges, the fakes' decoder follows the
  // container, and the judge's the bitstream.
  const platform = {
    hidesGps: phone.isAndroid,
    hasOtherRange: photo.kinds.includes("avif"),
  };
  expect(await faultsOf(photo, preset, shownFor(item), outputOf(item), platform)).toEqual([]);
}

if (!PHOTOS_DIR) {
  // Jest does not print the names of skipped tests.
  process.stderr.write(`${NO_PHOTOS}\n`);
  test.skip(NO_PHOTOS, () => {});
}

for (const preset of PRESETS_TO_RUN) {
  for (const photo of realPhotos())
    test(`${preset.name}: ${photo.file}`, () => expectRightResult(photo, preset));
}

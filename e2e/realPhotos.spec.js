import path from "node:path";
import {
  faultsOf,
  mustBeRefused,
  NO_PHOTOS,
  PHOTOS_DIR,
  PRESETS_TO_RUN,
  realPhotos,
} from "../testing/realPhotos.js";
import { TABLET } from "./browser.js";
import { expect, test } from "./fixtures.js";

// As many as the list shows at once.
const PHOTOS_PER_PICK = 10;

test.use({ viewport: TABLET });

async function shownFor(app, index, rowText) {
  await app.openReport(index);
  const table = await app.comparison();
  const [width, height] = rowText
    .match(/(\d+) × (\d+) px/)
    .slice(1)
    .map(Number);
  const bytes = Number(table["File size"][1].replace(/\D/g, ""));
  expect(rowText).toContain(`${(bytes / 1024).toFixed(1)} KB`);
  expect(rowText).toContain(table["Color profile"][1]);
  expect(rowText.includes("Original contained a location")).toBe(table.Location[0] === "Yes");
  expect(table.Orientation[1]).toBe("No tag");
  return {
    name: await app.report.getByText(/\.jpg$/).innerText(),
    width,
    height,
    bytes,
    reducedEdgePx: Number(rowText.match(/Long edge reduced to (\d+) px/)?.[1]),
    targetMet: !rowText.includes("Target not met"),
    profile: table["Color profile"][1],
    before: {
      format: table.Format[0].toLowerCase(),
      profile: table["Color profile"][0] === "None" ? null : table["Color profile"][0],
      hasLocation: table.Location[0] === "Yes",
      hasCameraOrTime: table["Camera/time"][0] === "Yes",
      orientation: Number(table.Orientation[0].match(/\((\d)\)/)?.[1]) || null,
    },
  };
}

async function judgeRow(app, index, photo, preset) {
  const row = app.rows.nth(index);
  if (mustBeRefused(photo)) {
    await expect(row).toContainText("Format not supported on this device");
    return [];
  }
  if (photo.format === "heic" && photo.width * photo.height > 120e6) {
    await expect(row).toContainText("too large");
    return [];
  }
  const rowText = await row.innerText();
  expect(rowText).toMatch(/\nChecked\n[^]*No location found[^]*No camera or time data found/);
  await expect(row.getByRole("checkbox")).toBeChecked();
  const shown = await shownFor(app, index, rowText);
  return faultsOf(photo, preset, shown, await app.output(shown.name));
}

if (!PHOTOS_DIR) test.skip(NO_PHOTOS, () => {});

for (const preset of PRESETS_TO_RUN) {
  const all = realPhotos();
  for (let first = 0; first < all.length; first += PHOTOS_PER_PICK) {
    const photos = all.slice(first, first + PHOTOS_PER_PICK);
    test(`${preset.name}: real photos ${first + 1} to ${first + photos.length} come out right`, async ({
      app,
    }) => {
      await app.open([preset]);
      await app.convert(
        preset.name,
        photos.map(({ file }) => path.join(PHOTOS_DIR, file)),
      );
      const faults = [];
      for (const [index, photo] of photos.entries())
        faults.push(...(await judgeRow(app, index, photo, preset)));
      expect(faults).toEqual([]);
    });
  }
}

import fs from "node:fs";
import { jpegOfSize } from "../testing/fakes/fixedCodec.js";
import { cameraJpeg, drawn, quarters, RED } from "../testing/pictures.js";
import { upload } from "./driver.js";
import { expect, heicFrom, interceptWrites, test } from "./fixtures.js";

const named = async (...names) => {
  const bytes = await cameraJpeg();
  return names.map((name) => upload(name, bytes));
};

test("each bad source gets its reason, and odd but good ones convert", async ({ app }) => {
  const [jpeg, png] = [await cameraJpeg(), await quarters().png().toBuffer()];
  const heic = fs.readFileSync(heicFrom("a.heic", png));
  const cases = [
    ["empty.jpg", Buffer.alloc(0), /is empty/],
    ["cut.jpg", jpeg.subarray(0, -900), /incomplete/],
    ["cut.heic", heic.subarray(0, -50), /incomplete/],
    [
      "garbled.heic",
      Buffer.from(heic).fill(0, heic.indexOf("mdat") + 4),
      /Format not supported on this device/,
    ],
    ["notes.jpg", Buffer.from("a shopping list"), /Format not supported on this device/],
    ["billion.jpg", jpegOfSize(40000, 25000), /too large/],
    ["really-png.jpg", png, /Checked/],
    ["really-heic.jpg", heic, /Checked/],
    [
      "dot.png",
      await drawn(1, 1, () => RED)
        .png()
        .toBuffer(),
      /1 × 1 px.*Checked/,
    ],
    [
      "strip.jpg",
      await drawn(20000, 1, () => RED)
        .jpeg()
        .toBuffer(),
      /1280 × 1 px.*Checked/,
    ],
  ];
  await app.open();
  await app.convert(
    "Email",
    cases.map(([name, bytes]) => upload(name, bytes)),
  );
  await expect(app.rows).toHaveText(cases.map(([, , outcome]) => outcome));
  expect(await app.outputNames()).toHaveLength(4);
});

test("a strip keeps its length when there is no edge limit", async ({ app }) => {
  await app.open();
  await app.convert(
    "Online form",
    upload(
      "strip.png",
      await drawn(20000, 1, () => RED)
        .png()
        .toBuffer(),
    ),
  );
  await expect(app.rows).toHaveText(/20000 × 1 px.*Checked/);
});

test("full storage fails that photo, leaves no partial file, and the job goes on", async ({
  app,
  page,
}) => {
  await interceptWrites(page, (bytes, count) => {
    if (count === 2) throw new DOMException("", "QuotaExceededError");
    return bytes;
  });
  await app.open();
  await app.convert("Email", await named("a.jpg", "b.jpg", "c.jpg"));
  await expect(app.rows).toHaveText([/Checked/, /Not enough free storage/, /Checked/]);
  expect(await app.outputNames()).toEqual(["a_Email.jpg", "c_Email.jpg"]);
});

test("names stay text, and Save to Files downloads every selected file", async ({ app, page }) => {
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await app.open();
  await app.convert(
    "Email",
    await named("<b>🏠.jpg", `${"n".repeat(250)}.jpg`, ...Array(11).fill("same.jpg")),
  );
  await expect(app.text("_b_🏠_Email.jpg")).toBeVisible();
  await app.button("Save to Files").dblclick();
  await expect(app.text("Saved 13 files.")).toBeVisible();

  await expect.poll(() => downloads.length).toBe(13);
  const names = downloads.map((download) => download.suggestedFilename());
  expect(names.slice(0, 4)).toEqual([
    "_b_🏠_Email.jpg",
    `${"n".repeat(234)}_Email.jpg`,
    "same_Email.jpg",
    "same_Email (2).jpg",
  ]);
  expect(fs.readFileSync(await downloads[0].path()).equals(await app.output(names[0]))).toBe(true);
});

test("sharing sends all selected files at once, or says that it is unavailable", async ({
  app,
  page,
}) => {
  await app.open();
  await app.convert("Email", await named("a.jpg", "b.jpg"));
  await page.evaluate(() => (navigator.canShare = undefined));
  await app.button("Share selected").click();
  await expect(app.text(/Sharing is not available/)).toBeVisible();

  await page.evaluate(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files }) =>
      (window.shared = files.map(({ name, type }) => `${name} ${type}`));
  });
  await app.button("Share selected").click();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual(["a_Email.jpg image/jpeg", "b_Email.jpg image/jpeg"]);
});

test("an output that is gone fails its row instead of being saved", async ({ app, page }) => {
  await app.open();
  await app.convert("Email", await named("a.jpg"));
  await page.evaluate(async () =>
    (await navigator.storage.getDirectory()).removeEntry("outputs", { recursive: true }),
  );
  await app.button("Save to Files").click();
  await expect(app.rows).toHaveText(/removed the finished file/);
});

test("a cancelled pick changes nothing", async ({ app, page }) => {
  await app.open();
  await app.chooserOf("Choose photos");
  await expect(app.button("Preparing photos…")).toBeVisible();
  await page.locator("input[type=file]").dispatchEvent("cancel");
  await expect(app.button("Choose photos")).toBeVisible();
});

import fs from "node:fs";
import { cameraJpeg, cutOut } from "../testing/pictures.js";
import { AppDriver, upload } from "./driver.js";
import { expect, test } from "./fixtures.js";

const camera = async (name) => upload(name, await cameraJpeg());
const drawing = async (name) => upload(name, await cutOut(64, 64).png().toBuffer());

async function openSecondTab({ page }) {
  const second = new AppDriver(await page.context().newPage());
  await second.open();
  return second;
}

async function saveOne(app) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.button("Save to Files").click(),
  ]);
  return { name: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
}

/** Stands in for the share sheet. Returns the list that gets what each sheet was given. */
async function recordSheets(page, { reportsBack = true } = {}) {
  const sheets = [];
  await page.exposeFunction("recordSheet", (sheet) => sheets.push(sheet));
  await page.addInitScript((settles) => {
    navigator.canShare = () => true;
    navigator.share = ({ files }) => {
      window.recordSheet({ count: files.length, isByUser: navigator.userActivation.isActive });
      return new Promise((resolve) => settles && resolve());
    };
  }, reportsBack);
  return sheets;
}

const overwrite = (page, name) =>
  page.evaluate(async (fileName) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("outputs");
    const file = await folder.getFileHandle(fileName);
    const stream = await file.createWritable({ keepExistingData: true });
    await stream.write({ type: "write", position: 700, data: "12 Main Street" });
    await stream.close();
  }, name);

test("each of two tabs keeps and saves its own photo of the same name", async ({ app }) => {
  await app.open();
  await app.convert("Email", await camera("a.jpg"));
  const checked = await app.output("a_Email.jpg");

  const second = await openSecondTab(app);
  await second.convert("Email", await drawing("a.png"));
  expect(await saveOne(app)).toEqual({ name: "a_Email.jpg", bytes: checked });
  const saved = await saveOne(second);
  expect(saved.name).toBe("a_Email (2).jpg");
  expect(saved.bytes).not.toEqual(checked);
});

test("two tabs that convert at once never write one name", async ({ app }) => {
  await app.open();
  const second = await openSecondTab(app);
  const photos = Array(15).fill(await drawing("a.png"));
  await Promise.all([app, second].map((tab) => tab.convert("Email", photos)));
  expect(await app.outputNames()).toHaveLength(30);
});

test("names that differ only in case or Unicode form get a counter", async ({ app }) => {
  await app.open();
  await app.convert("Email", [await drawing("CAFE\u0301.png"), await drawing("café.png")]);
  expect(await app.outputNames()).toContain("café_Email (2).jpg");
});

test("a launch purges the files of every tab that is gone, and no others", async ({ app }) => {
  await app.open();
  await app.convert("Email", await drawing("first.png"));
  const second = await openSecondTab(app);
  await second.convert("Email", await drawing("second.png"));

  await second.page.reload();
  await second.button("Presets").waitFor();
  expect(await app.outputNames()).toEqual(["first_Email.jpg"]);

  await app.page.close();
  await second.open();
  expect(await second.outputNames()).toEqual([]);
});

for (const action of ["Share selected", "Save to Files"]) {
  test(`${action} does not let out a file that changed after its check`, async ({ app, page }) => {
    const sent = await recordSheets(page);
    page.on("download", (download) => sent.push(download));
    await app.open();
    await app.convert("Email", await camera("a.jpg"));
    await overwrite(page, "a_Email.jpg");
    await app.button(action).click();
    await expect(app.rows).toHaveText(/not the one that was checked/);
    await expect(app.text(/1 finished file had been removed or changed/)).toBeVisible();
    expect(sent).toEqual([]);
  });
}

test("the sheet opens on the user's tap, and need not report back", async ({ app, page }) => {
  const sheets = await recordSheets(page, { reportsBack: false });
  await app.open();
  await app.convert("Email", Array(10).fill(await camera("a.jpg")));
  await app.button("Share selected").click();
  await expect.poll(() => sheets).toEqual([{ count: 10, isByUser: true }]);
  await expect(app.button("Share selected")).toBeEnabled();
  await expect(app.button("Save to Files")).toBeEnabled();
});

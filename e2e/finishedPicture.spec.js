import sharp from "sharp";
import { cameraJpeg, detailed } from "../testing/pictures.js";
import { upload } from "./driver.js";
import { expect, interceptWrites, shownBytes, test } from "./fixtures.js";

const OUTPUT_WIDTH = 1280;
const DRAG_STEPS = 16;
const [MIDDLE_X, MIDDLE_Y] = [195, 422];

test.use({ hasTouch: true });

const viewerOf = (page) => page.getByTestId("picture-viewer");
const pictureOf = (page, name) => viewerOf(page).getByAltText(name);
const shownWidth = async (page, name) => (await pictureOf(page, name).boundingBox()).width;

async function convertTwo(app) {
  await app.open();
  await app.convert("Email", [
    upload("a.jpg", await cameraJpeg(detailed(1600, 1200))),
    upload("b.jpg", await cameraJpeg(detailed(1600, 1200, { seed: 2 }))),
  ]);
}

async function openViewer(app) {
  await convertTwo(app);
  await app.openReport(0);
  await app.page.getByTestId("finished-picture").click();
  await expect.poll(() => shownWidth(app.page, "a_Email.jpg")).toBe(390);
}

/** Moves fingers, each `[fromX, fromY, toX, toY]`, together. */
async function drag(page, ...fingers) {
  const session = await page.context().newCDPSession(page);
  // The library finds a drag's direction from its speed, so the clock is the test's own.
  const start = Date.now() / 1000;
  const send = (type, step, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: start + step / 120 });
  const at = (share) =>
    fingers.map(([x, y, toX, toY], id) => ({
      id,
      x: x + (toX - x) * share,
      y: y + (toY - y) * share,
    }));
  await send("touchStart", 0, at(0));
  for (let step = 1; step <= DRAG_STEPS; step++)
    await send("touchMove", step, at((step / DRAG_STEPS) ** 2));
  await send("touchEnd", DRAG_STEPS, []);
}

test("the report and the viewer show the stored file's bytes", async ({ app, page }) => {
  await convertTwo(app);
  const stored = await app.output("b_Email.jpg");
  const isStored = async (picture) => (await shownBytes(picture)).equals(stored);
  await app.openReport(1);
  expect(await isStored(page.getByTestId("finished-picture").locator("img"))).toBe(true);
  await page.getByTestId("finished-picture").click();
  expect(await isStored(viewerOf(page).getByRole("img"))).toBe(true);
  expect(await app.outputNames()).toEqual(["a_Email.jpg", "b_Email.jpg"]);
});

test("a row holds a small copy of the stored file, not of the original", async ({ app, page }) => {
  await interceptWrites(page, () => {
    const canvas = new OffscreenCanvas(4000, 3000);
    canvas.getContext("2d").fillRect(0, 0, 4000, 3000);
    return canvas.convertToBlob({ type: "image/jpeg" });
  });
  await app.open();
  await app.convert("Email", upload("a.jpg", await cameraJpeg()));
  const thumbnail = sharp(await shownBytes(app.rows.locator("img")));
  expect(await thumbnail.metadata()).toMatchObject({ width: 448, height: 336 });
  expect((await thumbnail.stats()).channels[0].max).toBeLessThan(4);
});

test("a double tap zooms to 100%, a drag pans, and another double tap fits", async ({
  app,
  page,
}) => {
  await openViewer(app);
  await page.mouse.dblclick(MIDDLE_X, MIDDLE_Y, { delay: 20 });
  await expect.poll(() => shownWidth(page, "a_Email.jpg")).toBeCloseTo(OUTPUT_WIDTH, 0);
  const left = async () => (await pictureOf(page, "a_Email.jpg").boundingBox()).x;
  const before = await left();
  await expect(async () => {
    await drag(page, [100, MIDDLE_Y, 250, MIDDLE_Y]);
    expect(await left()).toBeGreaterThan(before + 50);
  }).toPass();
  await page.mouse.dblclick(MIDDLE_X, MIDDLE_Y, { delay: 20 });
  await expect.poll(() => shownWidth(page, "a_Email.jpg")).toBeCloseTo(390, 0);
});

test("a pinch zooms, and the zoom stays", async ({ app, page }) => {
  await openViewer(app);
  await drag(page, [160, MIDDLE_Y, 40, MIDDLE_Y], [230, MIDDLE_Y, 350, MIDDLE_Y]);
  await page.touchscreen.tap(MIDDLE_X, MIDDLE_Y);
  await expect(app.button("Close")).toBeHidden();
  expect(await shownWidth(page, "a_Email.jpg")).toBeGreaterThan(780);
});

test("a swipe shows the next photo, and a pull closes on its report", async ({ app, page }) => {
  await openViewer(app);
  await drag(page, [350, MIDDLE_Y, 40, MIDDLE_Y]);
  await expect(viewerOf(page)).toContainText("2 of 2");
  await drag(page, [MIDDLE_X, 300, MIDDLE_X, 600]);
  await expect(viewerOf(page)).toHaveCount(0);
  await expect(app.report.getByText("b_Email.jpg")).toBeVisible();
});

test("the viewer works without gestures", async ({ app, page }) => {
  await openViewer(app);
  await page.keyboard.press("ArrowRight");
  await expect(pictureOf(page, "b_Email.jpg")).toBeInViewport({ ratio: 0.99 });
  await app.button("Previous photo").click();
  await app.button("Actual size").click();
  await expect.poll(() => shownWidth(page, "a_Email.jpg")).toBe(OUTPUT_WIDTH);
  await page.keyboard.press("Escape");
  await expect(app.report.getByText("a_Email.jpg")).toBeVisible();
});

test("a row without notes is at most 160 pt at 420 dp, though its name wraps", async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 420, height: 844 });
  await app.open();
  const photo = await detailed(640, 480).withIccProfile("p3").jpeg().toBuffer();
  await app.convert("Job application", upload("Passport photo front side.jpg", photo));
  expect((await app.rows.boundingBox()).height).toBeLessThanOrEqual(160);
});

test("200 results scroll to the end, and only the rows near the screen hold a picture", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { createObjectURL, revokeObjectURL } = URL;
    window.openFiles = new Set();
    URL.createObjectURL = (file) => [...window.openFiles.add(createObjectURL(file))].at(-1);
    URL.revokeObjectURL = (url) => window.openFiles.delete(url) && revokeObjectURL(url);
  });
  const bytes = await cameraJpeg();
  await app.open();
  await app.convert(
    "Email",
    Array.from({ length: 200 }, (_, index) => upload(`${index + 1}.jpg`, bytes)),
  );
  await expect(app.text(/^200 photos ready/)).toBeVisible();
  await expect(async () => {
    await app.rows.last().scrollIntoViewIfNeeded();
    await expect(app.text("200_Email.jpg")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await expect(app.rows.last().locator("img")).toBeVisible();
  await expect.poll(() => page.evaluate(() => window.openFiles.size)).toBeLessThan(50);
});

// Takes the README's screenshots from the web build, of pictures drawn here.
import { chromium, expect } from "@playwright/test";
import sharp from "sharp";
import { launchOptions, PHONE } from "../e2e/browser.js";
import { AppDriver, upload } from "../e2e/driver.js";
import { serveBuild } from "../e2e/serveBuild.js";
import { cameraJpeg, detailed } from "../testing/pictures.js";

const SCALE = 2;
const GAP = 32;

async function landscape(name, [sky, horizon, far, near]) {
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="4032" height="3024" viewBox="0 0 400 300">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${sky}"/><stop offset=".7" stop-color="${horizon}"/></linearGradient>
    <rect width="400" height="300" fill="url(#sky)"/><circle cx="290" cy="110" r="34" fill="#fff4d6"/>
    <path d="M0 200 90 110 160 180 220 140 320 210 400 160V300H0Z" fill="${far}"/>
    <path d="M0 250Q110 190 220 240T400 230V300H0Z" fill="${near}"/></svg>`;
  const grain = await detailed(4032, 3024, { grain: 3 })
    .ensureAlpha(0.14)
    .png({ compressionLevel: 0 })
    .toBuffer();
  const picture = await sharp(Buffer.from(scene))
    .composite([{ input: grain }])
    .jpeg({ quality: 98 })
    .toBuffer();
  return upload(name, await cameraJpeg(sharp(picture).withIccProfile("p3")));
}

const photos = await Promise.all([
  landscape("IMG_0042.jpg", ["#35306b", "#ff9a56", "#6b3f69", "#2b2144"]),
  landscape("IMG_0043.jpg", ["#3d8bd9", "#d6efff", "#5f7f9c", "#3f7d45"]),
  landscape("IMG_0044.jpg", ["#0f4c5c", "#f6d28b", "#b5651d", "#6f3b14"]),
]);
const server = await serveBuild();
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({
  baseURL: server.url,
  viewport: PHONE,
  deviceScaleFactor: SCALE,
  colorScheme: "dark",
});
const app = new AppDriver(page);

const shots = [];
async function shoot(picturesIn, count) {
  if (picturesIn) await expect(picturesIn.locator("img")).toHaveCount(count);
  await page.evaluate(() => Promise.all([...document.images].map((image) => image.decode())));
  shots.push(await page.screenshot());
}

await app.open();
await shoot();
await app.convert("Job application", photos);
await shoot(app.rows, photos.length);
await app.openReport(0);
await shoot(app.report, 1);
await page.emulateMedia({ colorScheme: "light" });
await app.text("Removed from the original").evaluate((heading) => heading.scrollIntoView());
await shoot();
await browser.close();
server.close();

const stride = PHONE.width * SCALE + GAP;
const canvas = {
  width: shots.length * stride + GAP,
  height: PHONE.height * SCALE + 2 * GAP,
  channels: 3,
  background: "#777",
};
await sharp({ create: canvas })
  .composite(shots.map((input, index) => ({ input, left: GAP + index * stride, top: GAP })))
  .png({ palette: true })
  .toFile("docs/screens.png");

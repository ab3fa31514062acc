import axe from "axe-core";
import { cameraJpeg } from "../testing/pictures.js";
import { PHONE, TABLET } from "./browser.js";
import { upload } from "./driver.js";
import { expect, interceptWrites, test } from "./fixtures.js";
import { tour } from "./tour.js";

const LAYOUTS = {
  phone: { viewport: PHONE },
  tablet: { viewport: TABLET },
  "200% text at 320 dp": { viewport: { width: 320, height: 568 }, fontSize: "200%" },
};

async function axeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
  );
}

function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const describe = (fault) => (element) => `${fault}: ${element.ariaLabel ?? element.textContent}`;
  const isSmall = ({ offsetWidth, offsetHeight }) => offsetWidth < 44 || offsetHeight < 44;

  function isCutOff(text) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const { left, right, bottom } = range.getBoundingClientRect();
    const box = text.parentElement.getBoundingClientRect();
    let scrolls = false;
    for (let parent = text; parent; parent = parent.parentElement)
      scrolls ||= getComputedStyle(parent).overflowY === "auto";
    // A space at the end of a line may hang over the edge.
    const slack = parseFloat(getComputedStyle(text).fontSize) / 3;
    return (
      left < box.left - 1 ||
      right > Math.min(box.right, innerWidth) + slack ||
      (!scrolls && bottom > innerHeight)
    );
  }

  return [
    ...shown("button, input, [role=checkbox], [role=radio], [role=switch]")
      .filter(isSmall)
      .map(describe("under 44 pt")),
    ...shown("[dir=auto]:not(input)").filter(isCutOff).map(describe("cut off")),
  ];
}

for (const colorScheme of ["dark", "light"]) {
  for (const [layout, { viewport, fontSize = "100%" }] of Object.entries(LAYOUTS)) {
    test(`every screen passes axe, has 44 pt targets and cuts nothing off: ${colorScheme}, ${layout}`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      const faults = [];
      await tour(app, async (screen) => {
        await page.addStyleTag({ content: `html { font-size: ${fontSize} }` });
        await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
        const found = [...(await axeViolations(page)), ...(await page.evaluate(layoutFaults))];
        faults.push(...found.map((fault) => `${screen}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  }
}

test("the space bar works a checkbox", async ({ app }) => {
  await app.open();
  await app.convert("Email", upload("a.jpg", await cameraJpeg()));
  await app.rows.getByRole("checkbox").press("Space");
  await expect(app.rows.getByRole("checkbox")).not.toBeChecked();
});

/** How full the progress bar is at each of some milliseconds after a photo's last step. */
async function progressOverTime(app, times) {
  await interceptWrites(app.page, () => new Promise((resolve) => (window.resumeWrite = resolve)));
  await app.open();
  await app.pick("Email", upload("a.jpg", await cameraJpeg()));
  await app.page.waitForFunction(() => window.resumeWrite);
  return app.page.getByRole("progressbar").evaluate(
    ({ firstChild: fill }, moments) =>
      moments.map((moment) => {
        fill.getAnimations()[0].currentTime = moment;
        return fill.getBoundingClientRect().width / fill.offsetWidth;
      }),
    times,
  );
}

test("the progress bar keeps moving between steps, and never fills up", async ({ app }) => {
  const shares = await progressOverTime(app, [50, 200, 1000, 5000, 60000]);
  for (const [index, share] of shares.entries()) expect(share).toBeLessThan(shares[index + 1] ?? 1);
});

test("under Reduce Motion the progress bar rests between steps", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  const [early, late] = await progressOverTime(app, [0, 5000]);
  expect(early).toBeGreaterThan(0);
  expect(late).toBe(early);
});

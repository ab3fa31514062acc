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

for (const [reducedMotion, moves] of [
  ["no-preference", true],
  ["reduce", false],
]) {
  test(`between steps the progress bar ${moves ? "moves on" : "rests under Reduce Motion"}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await interceptWrites(page, () => new Promise((resolve) => (window.resumeWrite = resolve)));
    await app.open();
    await app.pick("Email", upload("a.jpg", await cameraJpeg()));
    await page.waitForFunction(() => window.resumeWrite);
    const isAhead = (bar) =>
      bar.firstChild.getBoundingClientRect().width / bar.clientWidth >
      bar.ariaValueNow / 100 + 0.01;
    const bar = page.getByRole("progressbar");
    await bar.evaluate(({ firstChild }) =>
      firstChild.getAnimations().forEach((move) => move.finish()),
    );
    expect(await bar.evaluate(isAhead)).toBe(moves);
  });
}

import { cameraJpeg } from "../testing/pictures.js";
import { upload } from "./driver.js";
import { expect, test } from "./fixtures.js";

const named = async (...names) => {
  const bytes = await cameraJpeg();
  return names.map((name) => upload(name, bytes));
};

/** Runs `sabotage(worker)` in place of each request to open a file whose name starts with "bad". */
const sabotageWorkers = (page, sabotage) =>
  page.addInitScript(`{
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.request?.file?.name.startsWith("bad")) (${sabotage})(this);
      else postMessage.call(this, message);
    };
  }`);

test("a worker that breaks fails its photo only", async ({ app, page }) => {
  await sabotageWorkers(page, (worker) => worker.dispatchEvent(new Event("error")));
  await app.open();
  await app.convert("Email", await named("a.jpg", "bad.jpg", "c.jpg"));
  await expect(app.rows).toHaveText([/Checked/, /The converter stopped working/, /Checked/]);
});

test("a worker that dies without a word fails its photo only", async ({ app, page }) => {
  await sabotageWorkers(page, (worker) => worker.terminate());
  await app.open();
  await app.convert("Email", await named("a.jpg", "bad.jpg", "c.jpg"));
  await expect(app.rows).toHaveText([/Checked/, /stopped responding/, /Checked/]);
});

test("workers that cannot be loaded fail the rows, and a later job starts new ones", async ({
  app,
  page,
}) => {
  await page.context().route("**/codecWorker*", (route) => route.abort());
  await app.open();
  await app.convert("Email", await named("a.jpg"));
  await expect(app.rows).toHaveText([/The converter stopped working/]);

  await page.context().unroute("**/codecWorker*");
  await app.button("Back").click();
  await app.convert("Email", await named("b.jpg"));
  await expect(app.rows).toHaveText([/Checked/]);
});

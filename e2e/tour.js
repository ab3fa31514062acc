import { cameraJpeg, detailed, quarters } from "../testing/pictures.js";
import { FIVE_PRESETS } from "../testing/realPhotos.js";
import { upload } from "./driver.js";
import { interceptWrites } from "./fixtures.js";

const LONG_NAME = "Donaudampfschifffahrtsgesellschaft visas";

// The first file gets a trailer, and the second waits for the test.
async function tamperThenPause(bytes, count) {
  if (count === 2) await new Promise((resolve) => (window.resumeWrite = resolve));
  return count === 1 ? new Blob([bytes, "12 Main Street"]) : bytes;
}

/** Goes through every screen and state, and calls `visit(name)` at each. */
export async function tour(app, visit) {
  const { page } = app;
  const press = async (...names) => {
    for (const name of names) await app.button(name).click();
  };
  await interceptWrites(page, tamperThenPause);
  await app.open([...FIVE_PRESETS.slice(0, 4), { ...FIVE_PRESETS[4], name: LONG_NAME }]);
  await visit("home");

  await app.pick(LONG_NAME, [
    upload("tampered.jpg", await cameraJpeg()),
    upload(
      "a_long_file_name_with_no_space_in_it_at_all.jpg",
      await cameraJpeg(detailed(2000, 1500, { grain: 12 })),
    ),
    upload("raw.dng", await quarters().tiff().toBuffer()),
  ]);
  await page.waitForFunction(() => window.resumeWrite);
  await visit("processing");
  await page.evaluate(() => window.resumeWrite());
  await app.results();
  await visit("results");
  await press("Share selected");
  await page.getByRole("alert").waitFor();
  await visit("results-notice");
  await app.openReport(0);
  await visit("report");
  await page.getByTestId("finished-picture").click();
  await page.getByTestId("picture-viewer").waitFor();
  await visit("viewer");
  await press("Actual size");
  await visit("viewer-actual-size");
  await press("Close");
  if (!(await app.rows.first().isVisible())) await press("Back");

  await press("Back", "Presets");
  await visit("presets");
  await press("Delete Email");
  await visit("delete");
  await press("Cancel", "Edit Email");
  await app.field("File size").fill("1,500");
  await visit("editor");
  await press("Back", "Discard");
  await app.importBackup("testing/released/backup-v1.json");
  await visit("import");
  await press("Done");
  await app.importBackup(upload("notes.txt", Buffer.from("hello")));
  await visit("import-error");
  await app.open([]);
  await visit("empty");
}

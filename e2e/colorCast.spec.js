import { colorCast, miniatureOf } from "../testing/miniatures.js";
import { photographedPaper } from "../testing/pictures.js";
import { allowedCast, SIZE_ONLY_PRESETS } from "../testing/realPhotos.js";
import { upload } from "./driver.js";
import { expect, test } from "./fixtures.js";

for (const preset of SIZE_ONLY_PRESETS) {
  test(`${preset.name}: photographed paper keeps its color`, async ({ app }) => {
    const paper = await photographedPaper();
    await app.open([preset]);
    await app.convert(preset.name, upload("paper.jpg", paper));
    const output = await app.output(`paper_${preset.name}.jpg`);
    expect(output.length).toBeLessThanOrEqual(preset.maxBytes);
    expect(colorCast(await miniatureOf(paper), await miniatureOf(output))).toBeLessThanOrEqual(
      allowedCast(preset),
    );
  });
}

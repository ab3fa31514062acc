import { colorCast, miniatureOf } from "../../testing/miniatures";
import { convertOnPhone, outputOf } from "../../testing/phoneJob";
import { photographedPaper } from "../../testing/pictures";
import { allowedCast, SIZE_ONLY_PRESETS } from "../../testing/realPhotos";

const paper = photographedPaper();

test.each(SIZE_ONLY_PRESETS)("$name: photographed paper keeps its color", async (preset) => {
  const [item] = await convertOnPhone(preset, [{ name: "paper.jpg", bytes: await paper }]);
  const miniatures = await Promise.all([await paper, outputOf(item)].map(miniatureOf));
  expect(item.targetMet).toBe(true);
  expect(colorCast(...miniatures)).toBeLessThanOrEqual(allowedCast(preset));
});

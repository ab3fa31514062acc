import { appleSetting, libjpegSetting, QUALITIES } from "./qualityScale.js";

test("the scale runs from libjpeg's 30 to its 90, and skips no setting", () => {
  expect([QUALITIES[0], QUALITIES.at(-1)]).toEqual([10, 90]);
  expect(QUALITIES.map(libjpegSetting)).toEqual(
    Array.from({ length: 61 }, (_, index) => 30 + index),
  );
});

// Pairs with the same butteraugli error, from cjpeg with each encoder's tables on six photos.
test.each([
  [60, 0.39],
  [75, 0.485],
  [82, 0.55],
  [90, 0.69],
])("libjpeg's %i is about Apple's %f", (setting, fraction) => {
  const quality = QUALITIES.find((each) => libjpegSetting(each) === setting);
  expect(Math.abs(appleSetting(quality) - fraction)).toBeLessThan(0.03);
});

import * as fc from "fast-check";
import { fitWithin, settleSize, shrinkLadder, targetLongEdge } from "./sizing.js";

const size = (width, height) => ({ width, height });

test.each([
  [size(4032, 3024), 2000, 2000],
  [size(1200, 800), 1600, 1200],
  [size(3024, 4032), null, 4032],
  [size(16320, 12240), null, 8164],
  [size(8000, 8000), 8000, 7071],
  [size(100000, 10), null, 65500],
])("%j under a limit of %s gets a long edge of %i", (source, maxLongEdgePx, expected) => {
  expect(targetLongEdge(source, { maxLongEdgePx })).toBe(expected);
});

test("the target comes as near to 50 megapixels as whole edges allow, and never over", () => {
  const edge = fc.integer({ min: 5000, max: 30000 });
  const property = fc.property(edge, edge, (width, height) => {
    const source = size(width, height);
    const target = targetLongEdge(source, { maxLongEdgePx: null });
    const fitted = fitWithin(source, target);
    const exactEdge = Math.max(width, height) * Math.min(1, Math.sqrt(50e6 / (width * height)));
    expect(fitted.width * fitted.height).toBeLessThanOrEqual(50e6);
    expect(Math.abs(target - exactEdge)).toBeLessThan(4);
  });
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test("the ladder takes 10% a step and ends at 320", () => {
  expect(shrinkLadder(size(500, 1000), 500).map(({ height }) => height)).toEqual([
    500, 450, 405, 364, 327, 320,
  ]);
  expect(shrinkLadder(size(100, 50), 500)).toEqual([size(100, 50)]);
});

test("a decoder's size is corrected by a pixel, and believed when it is another shape", () => {
  expect(settleSize(size(4032, 3024), size(1999, 1499), 2000)).toEqual(size(2000, 1500));
  expect(settleSize(size(4032, 3024), size(1500, 2000), 2000)).toEqual(size(1500, 2000));
  expect(settleSize(size(1202, 800), size(1201, 799), 1202)).toEqual(size(1201, 799));
});

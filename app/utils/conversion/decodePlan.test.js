import { decodeStep } from "./decodePlan.js";
import { MIN_QUALITY } from "./qualityScale.js";
import { sampleOf } from "./sizeModel.js";
import { shrinkLadder } from "./sizing.js";

const ladder = shrinkLadder({ width: 8000, height: 6000 }, Infinity);
const limit = 512000;

test.each([
  [5832, 7200],
  [4723, 5248],
  [3825, 5248],
  [3442, 3825],
  [1644, 2787],
])("a 48 MP photo that should just fit at %i px is decoded at %i px", (answer, decoded) => {
  const size = ladder.find(({ width }) => width === answer);
  const sample = sampleOf(size, MIN_QUALITY, limit - 1);
  expect(ladder[decodeStep({ ladder, limit, sample })].width).toBe(decoded);
});

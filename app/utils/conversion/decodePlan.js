import { MIN_QUALITY } from "./qualityScale.js";
import { predictorFrom } from "./sizeModel.js";
import { pixelsOf } from "./sizing.js";

// The original overstates a photo's detail by less than this as a rule, and by less than that
// nearly always.
const USUAL_ERROR = 1.2;
const WORST_ERROR = 2.5;
// 100 MB hold a picture of the first size with its working copy, or one of the second. The margin
// for a wrong guess is as wide as the smaller budget that fits allows.
const PIXEL_BUDGETS = [12.5e6, 25e6];

/** To prove an answer, the search also has to see the next larger size fail. */
export const stepAbove = (step) => Math.max(0, step - 1);

/** The ladder step to decode at, going by one sample: large enough for the search, as a rule. */
export function decodeStep({ ladder, limit, sample }) {
  const predict = predictorFrom([sample], limit);
  const stepNeeded = (error) => {
    const answer = ladder.findIndex((size) => predict(size, MIN_QUALITY) / error <= limit);
    return stepAbove(answer === -1 ? ladder.length - 1 : answer);
  };
  const withinBudget = PIXEL_BUDGETS.map((pixels) =>
    ladder.findIndex((size) => pixelsOf(size) <= pixels),
  ).find((step) => step <= stepNeeded(1));
  return withinBudget === undefined
    ? stepNeeded(USUAL_ERROR)
    : Math.max(withinBudget, stepNeeded(WORST_ERROR));
}

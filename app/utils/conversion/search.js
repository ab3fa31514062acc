import { predictorFrom } from "./sizeModel.js";
import { pixelsOf, shrinkLadder } from "./sizing.js";

const MIN_QUALITY = 10;
const MAX_QUALITY = 90;
// With the preview, that makes at most 20 for a photo.
const MAX_ENCODES = 19;
const GUESSES_PER_SIZE = 4;

const middleOf = (low, high) => (low + high) >> 1;
const bisectionsFor = (low, high) => Math.ceil(Math.log2(high - low + 2));

/**
 * Finds the highest quality that fits `maxBytes`, on the first step of the shrink ladder where one
 * does, or else the smallest attempt. Returns `{ size, quality, file, isReduced }`.
 *
 * Only measured files narrow the search. It follows predictions, and bisects instead once they
 * keep missing at one size, or once only bisection could still finish within MAX_ENCODES.
 */
export async function findBestFit(fullSize, maxBytes, encode) {
  const limit = maxBytes ?? Infinity;
  const ladder = shrinkLadder(fullSize);
  const measurements = [];
  // For each step, the highest quality that is not known to be too big.
  const ceilings = ladder.map(() => MAX_QUALITY);
  let firstOpenStep = 0;
  let best = null;
  let latest = null;

  const openQualities = (step) => [
    step === best?.step ? best.quality + 1 : MIN_QUALITY,
    ceilings[step],
  ];

  function nextCandidate() {
    const lastOpenStep = (best?.step ?? ladder.length) - 1;
    const isStepSettled = firstOpenStep > lastOpenStep;
    const stillNeeded = isStepSettled
      ? bisectionsFor(...openQualities(best.step))
      : bisectionsFor(firstOpenStep, lastOpenStep) + bisectionsFor(MIN_QUALITY + 1, MAX_QUALITY);
    if (stillNeeded === 0) return null;

    const isStalling =
      isStepSettled &&
      ceilings[best.step] < MAX_QUALITY &&
      measurements.filter(({ step }) => step === best.step).length >= GUESSES_PER_SIZE;
    if (isStalling || measurements.length + stillNeeded >= MAX_ENCODES) {
      return isStepSettled
        ? { step: best.step, quality: middleOf(...openQualities(best.step)) }
        : { step: middleOf(firstOpenStep, lastOpenStep), quality: MIN_QUALITY };
    }

    const predict = predictorFrom(measurements, limit);
    const shouldFit = (step, quality) => predict(pixelsOf(ladder[step]), quality) <= limit;
    let step = firstOpenStep;
    while (step < lastOpenStep && !shouldFit(step, MIN_QUALITY)) step += 1;
    let [lowest, quality] = openQualities(step);
    // The nearest quality, not the one below: both neighbors of the limit must be measured anyway.
    while (quality > lowest && !shouldFit(step, quality - 0.5)) quality -= 1;
    return { step, quality };
  }

  while (firstOpenStep < ladder.length) {
    const candidate = nextCandidate();
    if (!candidate) break;
    const { step, quality } = candidate;
    const file = await encode(ladder[step], quality);
    measurements.push({ step, pixels: pixelsOf(ladder[step]), quality, bytes: file.length });
    latest = { step, quality, file };

    if (file.length <= limit) best = latest;
    else if (quality > MIN_QUALITY) ceilings[step] = quality - 1;
    else firstOpenStep = step + 1;
  }

  const { step, quality, file } = best ?? latest;
  return { size: ladder[step], quality, file, isReduced: step > 0 };
}

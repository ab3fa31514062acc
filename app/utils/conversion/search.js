import { MIN_QUALITY, QUALITIES } from "./qualityScale.js";
import { openQualities, openSteps, startingState, withMeasurement } from "./searchState.js";
import { predictorFrom, sampleOf } from "./sizeModel.js";

const MAX_ENCODES = 19;
const GUESSES_PER_SIZE = 4;

const middleOf = (list) => list[(list.length - 1) >> 1];
const bisectionsFor = (count) => Math.ceil(Math.log2(count + 1));

/** The most encodes that bisection needs from here. None means that the answer is proved. */
function bisectionsLeft(state) {
  const steps = openSteps(state).length;
  if (steps > 0) return bisectionsFor(steps) + bisectionsFor(QUALITIES.length - 1);
  return state.best ? bisectionsFor(openQualities(state, state.best.step).length) : 0;
}

function bisect(state) {
  const steps = openSteps(state);
  if (steps.length > 0) return { step: middleOf(steps), quality: MIN_QUALITY };
  return { step: state.best.step, quality: middleOf(openQualities(state, state.best.step)) };
}

function guess(state, firstSample) {
  const { ladder, limit, measured, best } = state;
  const samples = measured.map(({ step, quality, bytes }) =>
    sampleOf(ladder[step], quality, bytes),
  );
  const predict = predictorFrom(samples.length > 0 ? samples : [firstSample], limit);

  const steps = openSteps(state);
  // The size above the answer has to be seen to fail, and that encode then aims the next one.
  const step =
    steps.findLast((open) => predict(ladder[open], MIN_QUALITY) > limit) ?? steps[0] ?? best.step;
  // The nearest quality, not the one below: both neighbors of the limit must be measured anyway.
  const miss = (quality) => Math.abs(predict(ladder[step], quality) - limit);
  const quality = openQualities(state, step).reduce((a, b) => (miss(a) < miss(b) ? a : b));
  return { step, quality };
}

// The limit lies between two files of the right size, and guesses have still not found it.
function isStalling(state) {
  const { measured, best, limit } = state;
  const atBestSize = measured.filter(({ step }) => step === best?.step);
  return (
    openSteps(state).length === 0 &&
    atBestSize.length >= GUESSES_PER_SIZE &&
    atBestSize.some(({ bytes }) => bytes > limit)
  );
}

/**
 * Finds the highest quality that fits `limit`, on the first step of the `ladder` where one does, or
 * else the smallest attempt. Returns `{ step, quality, file }`.
 *
 * It guesses, from `firstSample` on, and bisects instead once guesses stall or only bisection could
 * still finish within MAX_ENCODES.
 */
export async function findBestFit({ ladder, limit, firstSample, encode }) {
  let state = startingState(ladder, limit);
  let latest;
  while (bisectionsLeft(state) > 0) {
    const mustBisect =
      isStalling(state) || state.measured.length + bisectionsLeft(state) >= MAX_ENCODES;
    const candidate = mustBisect ? bisect(state) : guess(state, firstSample);
    latest = { ...candidate, file: await encode(ladder[candidate.step], candidate.quality) };
    state = withMeasurement(state, candidate, latest.file);
  }
  return state.best ?? latest;
}

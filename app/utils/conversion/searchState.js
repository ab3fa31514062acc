// What the search has proved so far. A candidate is `{ step, quality }`, a step of the shrink
// ladder and one of QUALITIES. Only measured files narrow the state.

import { MAX_QUALITY, MIN_QUALITY, QUALITIES } from "./qualityScale.js";

export const startingState = (ladder, limit) => ({
  ladder,
  limit,
  // Every `{ step, quality, bytes }` that was encoded.
  measured: [],
  // The candidate with the largest picture and highest quality that fits, with its `file`.
  best: null,
});

export function withMeasurement(state, candidate, file) {
  const measured = [...state.measured, { ...candidate, bytes: file.length }];
  // A candidate is always better than the best so far, or it would not have been tried.
  const best = file.length <= state.limit ? { ...candidate, file } : state.best;
  return { ...state, measured, best };
}

const tooLarge = ({ measured, limit }) => measured.filter(({ bytes }) => bytes > limit);

/** The steps above the best one at which the lowest quality may still fit. */
export function openSteps(state) {
  const ruledOut = tooLarge(state).filter(({ quality }) => quality === MIN_QUALITY);
  const first = Math.max(0, ...ruledOut.map(({ step }) => step + 1));
  return [...state.ladder.keys()].slice(first, state.best?.step);
}

/** The qualities at `step` that may fit and would beat the best, rising. */
export function openQualities(state, step) {
  const missed = tooLarge(state).filter((candidate) => candidate.step === step);
  const ceiling = Math.min(MAX_QUALITY + 1, ...missed.map(({ quality }) => quality));
  const floor = step === state.best?.step ? state.best.quality : 0;
  return QUALITIES.filter((quality) => quality > floor && quality < ceiling);
}

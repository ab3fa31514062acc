import { Failure, REASONS } from "../failures.js";

const rejectionOn = (signal) =>
  new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));

/**
 * Runs `work(signal, showLife)`, and stops waiting for it once the given signal aborts or it has
 * shown no life for `patienceSeconds`. Either aborts the signal that the work was handed.
 */
export async function watched({ patienceSeconds, signal }, work) {
  signal.throwIfAborted();
  const stall = new AbortController();
  const either = AbortSignal.any([signal, stall.signal]);
  // Ticks are counted instead of reading the clock, which runs on while the app is suspended.
  let silentSeconds = 0;
  const ticker = setInterval(() => {
    silentSeconds += 1;
    if (silentSeconds >= patienceSeconds) stall.abort(new Failure(REASONS.noAnswer));
  }, 1000);
  try {
    return await Promise.race([rejectionOn(either), work(either, () => (silentSeconds = 0))]);
  } finally {
    clearInterval(ticker);
  }
}

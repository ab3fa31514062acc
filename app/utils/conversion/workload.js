import { Mutex, Semaphore } from "async-mutex";

const URGENT = 1;

/** Shares out a codec's room, first come first served. */
export function workloadFor({ photosAtOnce, megapixelsAtOnce }) {
  // More photos than the codec takes, so that the next ones are described by the time it has room.
  const turnCount = 2 * photosAtOnce;
  const turns = new Semaphore(turnCount);
  const reader = new Mutex();
  const places = new Semaphore(photosAtOnce);
  // In megapixels, since every release loops once for each unit that is free.
  const memory = new Semaphore(megapixelsAtOnce);
  const running = new Set();

  async function inCompany(turn, work) {
    running.add(turn);
    if (running.size > 1) for (const each of running) each.hadCompany = true;
    try {
      return await work();
    } finally {
      running.delete(turn);
    }
  }

  return {
    /** Runs one photo's work. If it fails beside others, they may be why, so it runs again alone. */
    async inTurn(work, signal) {
      const turn = { hadCompany: false };
      try {
        return await turns.runExclusive(() => inCompany(turn, work));
      } catch (error) {
        if (!turn.hadCompany || signal.aborted) throw error;
        return turns.runExclusive(work, turnCount, URGENT);
      }
    },

    /** Within a turn, runs the part that holds the original's bytes. */
    reading: (work) => reader.runExclusive(work),

    /** Within a turn, runs the part that holds a picture. One that is too large for company waits. */
    holding: (pixels, work) =>
      places.runExclusive(() =>
        memory.runExclusive(work, Math.min(Math.ceil(pixels / 1e6), megapixelsAtOnce)),
      ),
  };
}

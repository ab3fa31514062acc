/** An error whose message is written for the user. */
export class Failure extends Error {}

export const REASONS = {
  unsupported: "Format not supported on this device",
  empty: "The file is empty",
  truncated: "The file is incomplete: it ends before the picture does",
  unreadable: "The file could not be read. Pick it again",
  diskFull: "Not enough free storage on this device. Free some space and try again",
  outOfMemory: "Not enough memory for this photo. Try a preset with a smaller pixel limit",
  notEncoded: "The picture could not be encoded. The device may be low on storage or memory",
  noAnswer: "The device stopped responding on this photo. Try it again",
  converterBroke: "The converter stopped working. Reload the page",
  jobBroke: "The conversion stopped unexpectedly. Try this photo again",
  notWritten: "The file could not be written. Check that the device has free storage",
  hdr: "This device could not turn this HDR photo into a standard (SDR) picture",
  unknownColors: "This device encoded the photo in colors that no RGB profile can describe",
  outputGone: "The system removed the finished file. Convert the photo again",
};

const DISK_FULL = /ENOSPC|no space left|out of space|enough space|disk is full|SQLITE_FULL|quota/i;
const OUT_OF_MEMORY = /OutOfMemory|out of memory|failed to allocate|allocation (failed|error)/i;

/**
 * Words for any thrown value. A platform's own text is never shown: it holds paths, and iOS
 * calls an undecodable file a permission problem.
 */
export function reasonFor(error, fallback) {
  if (error instanceof Failure) return error.message;
  const text = `${error?.name} ${error?.message}`;
  if (DISK_FULL.test(text)) return REASONS.diskFull;
  if (OUT_OF_MEMORY.test(text)) return REASONS.outOfMemory;
  return fallback;
}

/** Runs one step, and turns whatever it throws into a Failure. */
export async function failingAs(fallback, step) {
  try {
    return await step();
  } catch (error) {
    throw new Failure(reasonFor(error, fallback), { cause: error });
  }
}

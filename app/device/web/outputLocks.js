// Every tab shares the outputs folder. A tab holds a Web Lock on each name that it wrote, which the
// browser releases when the tab closes or reloads. So a file with no lock belongs to nobody.
import { freeName } from "../../utils/conversion/freeName";

// Safari keeps the files on a disk that does not tell case or Unicode forms apart.
const lockName = (name) => `outputs/${name.normalize("NFC").toLowerCase()}`;

// Those of this tab, and those of others that it has run into.
const knownLocks = new Set();

/** Resolves to the function that releases the name, or to null if a tab holds it. */
export const lockIfFree = (name) =>
  new Promise((resolve, reject) => {
    const hold = (lock) => (lock ? new Promise((unlock) => resolve(unlock)) : resolve(null));
    navigator.locks.request(lockName(name), { ifAvailable: true }, hold).catch(reject);
  });

/** Takes a name that no tab holds, as `{ name, release }`. */
export async function claimName(wantedName) {
  const name = freeName(wantedName, (other) => knownLocks.has(lockName(other)));
  knownLocks.add(lockName(name));
  const unlock = await lockIfFree(name);
  if (!unlock) return claimName(wantedName);

  function release() {
    knownLocks.delete(lockName(name));
    unlock();
  }
  return { name, release };
}

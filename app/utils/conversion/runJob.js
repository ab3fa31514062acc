import { reasonFor, REASONS } from "../failures.js";
import { fitPhoto, readSource, storePhoto } from "./convertPhoto.js";
import { sourceFields } from "./jobItem.js";
import { outputName } from "./outputName.js";
import { MAX_PIXELS, pixelsOf } from "./sizing.js";

const PHOTOS_AHEAD = 2;
// How many encodes a photo needs is not known beforehand, so each covers a share of what is left.
const PROGRESS = { atStart: 0.08, sharePerEncode: 0.35 };

const ignore = () => null;

// Counts the originals' pixels, since a decoder that cannot downsample holds them all.
async function waitForRoom(source, photosBefore) {
  const sources = await Promise.all(photosBefore.map((photo) => photo.source.catch(ignore)));
  const held = sources.map((other) => (other ? pixelsOf(other) : 0));
  let total = held.reduce((sum, pixels) => sum + pixels, pixelsOf(source));
  for (const [index, photo] of photosBefore.entries()) {
    if (total < MAX_PIXELS) return;
    await photo.released;
    total -= held[index];
  }
}

/**
 * Converts `items` and reports them one by one, in order, through `onItem(index, fields)` and
 * `onProgress(index, fraction)`. The next photos are decoded and fitted early while there is room,
 * but only the current one is stored. A photo that fails gets its reason, and the job goes on.
 */
export async function runJob({ items, preset, codec, files, isCancelled, onItem, onProgress }) {
  const progress = items.map(() => PROGRESS.atStart);
  const upcoming = [];
  let current = 0;

  function prepare(index) {
    // Not their results, which would chain every finished file of the job together in memory.
    const photosBefore = upcoming.map(({ source, released }) => ({ source, released }));
    const stopIfCancelled = () => {
      if (isCancelled() && index !== current) throw new Error("Cancelled");
    };
    const beforeEncode = () => {
      stopIfCancelled();
      progress[index] += (1 - progress[index]) * PROGRESS.sharePerEncode;
      if (index === current) onProgress(index, progress[index]);
    };
    // One original in memory at a time: each may be 200 MB.
    const source = Promise.allSettled([photosBefore.at(-1)?.source]).then(() =>
      readSource(items[index].sourceUri, files),
    );
    const fit = source.then(async (described) => {
      await waitForRoom(described, photosBefore);
      stopIfCancelled();
      return fitPhoto({ source: described, preset, codec, beforeEncode });
    });
    return { source, fit, released: fit.then(ignore, ignore) };
  }

  async function finish(photo) {
    onItem(current, { state: "processing" });
    onProgress(current, progress[current]);
    try {
      const fit = await photo.fit;
      const name = outputName(items[current].sourceName, preset.name);
      const stored = await storePhoto({ fit, name, preset, files });
      return { ...sourceFields(await photo.source), ...stored, state: "done" };
    } catch (error) {
      return { state: "failed", error: reasonFor(error, REASONS.notEncoded) };
    }
  }

  function end(index, fields) {
    files.discardSource(items[index].sourceUri);
    onItem(index, fields);
  }

  let next = 0;
  while (next < items.length && !isCancelled()) {
    current = next;
    while (upcoming.length <= PHOTOS_AHEAD && current + upcoming.length < items.length) {
      upcoming.push(prepare(current + upcoming.length));
    }
    end(current, await finish(upcoming.shift()));
    next += 1;
  }

  await Promise.all(upcoming.map(({ released }) => released));
  for (; next < items.length; next += 1) end(next, { state: "cancelled" });
}

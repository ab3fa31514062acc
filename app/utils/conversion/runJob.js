import { startPhoto } from "./startPhoto.js";
import { workloadFor } from "./workload.js";

/**
 * Converts `items` and reports them one by one, in order, through `onItem(index, fields)` and
 * `onProgress(index, fraction)`. A photo that fails gets its reason, and the job goes on. Once
 * `signal` aborts, the current photo is finished and the rest are cancelled.
 */
export async function runJob({ items, preset, codec, files, signal, onItem, onProgress }) {
  const context = { preset, codec, files, workload: workloadFor(codec) };
  // Enough to keep the codec's other places busy behind a slow photo.
  const lookAhead = 4 * (codec.photosAtOnce - 1);
  const upcoming = [];
  const abandonUpcoming = () => upcoming.splice(0).forEach((photo) => photo.abandon());
  signal.addEventListener("abort", abandonUpcoming);

  function convert(index) {
    for (const item of items.slice(index + upcoming.length, index + lookAhead + 1)) {
      upcoming.push(startPhoto(item, context));
    }
    return upcoming.shift().finish((fraction) => onProgress(index, fraction));
  }

  try {
    for (const [index, { sourceUri }] of items.entries()) {
      if (!signal.aborted) onItem(index, { state: "processing" });
      const fields = signal.aborted ? { state: "cancelled" } : await convert(index);
      files.discardSource(sourceUri);
      onItem(index, fields);
    }
  } catch (error) {
    abandonUpcoming();
    items.forEach(({ sourceUri }) => files.discardSource(sourceUri));
    throw error;
  }
}

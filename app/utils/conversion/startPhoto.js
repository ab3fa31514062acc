import { reasonFor, REASONS } from "../failures.js";
import { fitPhoto } from "./fitPhoto.js";
import { sourceFields } from "./jobItem.js";
import { outputName } from "./outputName.js";
import { readSource } from "./readSource.js";
import { pixelsOf } from "./sizing.js";
import { storePhoto } from "./storePhoto.js";
import { watched } from "./watchdog.js";

// Many times what the slowest device needs between two signs of life.
const STORAGE_PATIENCE_SECONDS = 60;
const codecPatienceSeconds = (source) => 20 + pixelsOf(source) / 1e6;

/**
 * Starts one photo: it is described and fitted as soon as the `workload` has room. `finish` stores
 * it and resolves to its item's fields, and `abandon` stops it wherever it is.
 */
export function startPhoto(item, { preset, codec, files, workload }) {
  const abandonment = new AbortController();
  const { signal } = abandonment;
  const inStorage = (work) => watched({ patienceSeconds: STORAGE_PATIENCE_SECONDS, signal }, work);
  let progress = 0;
  let onProgress = null;

  const fit = (source) =>
    watched({ patienceSeconds: codecPatienceSeconds(source), signal }, (stop, showLife) => {
      function onWork(share) {
        showLife();
        progress += (1 - progress) * share;
        if (!stop.aborted) onProgress?.(progress);
      }
      return fitPhoto({ source, preset, codec, signal: stop, onWork });
    });

  const fitted = workload.inTurn(async () => {
    const source = await workload.reading(() => inStorage(() => readSource(item.sourceUri, files)));
    // The original's pixels count, since a decoder that cannot downsample holds them all.
    return { source, fit: await workload.holding(pixelsOf(source), () => fit(source)) };
  }, signal);
  // An early failure waits for `finish`.
  fitted.catch(() => {});

  return {
    async finish(progressListener) {
      onProgress = progressListener;
      onProgress(progress);
      try {
        const { source, fit } = await fitted;
        const name = outputName(item.sourceName, preset.name);
        const stored = await inStorage(() => storePhoto({ fit, name, preset, files }));
        return { ...sourceFields(source), ...stored, state: "done" };
      } catch (error) {
        return { state: "failed", error: reasonFor(error, REASONS.notEncoded) };
      }
    },
    abandon: () => abandonment.abort(),
  };
}

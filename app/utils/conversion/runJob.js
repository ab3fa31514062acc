import { reasonFor, REASONS } from "../failures.js";
import { finishPhoto, openImage, readSource } from "./convertPhoto.js";
import { sourceFields } from "./jobItem.js";
import { nameClaimer, outputName } from "./outputName.js";
import { MAX_PIXELS, pixelsOf } from "./sizing.js";

const PHOTOS_AHEAD = 2;
const PROGRESS = { started: 0.05, decoded: 0.35, shareOfRestPerEncode: 0.35 };

// Counts the originals' pixels, since a decoder that cannot downsample holds them all.
async function waitForRoom(source, photosBefore) {
  const sources = await Promise.all(photosBefore.map((photo) => photo.source.catch(() => null)));
  const held = sources.map((other) => (other ? pixelsOf(other) : 0));
  let total = held.reduce((sum, pixels) => sum + pixels, pixelsOf(source));
  for (const [index, photo] of photosBefore.entries()) {
    if (total < MAX_PIXELS) return;
    await photo.ended;
    total -= held[index];
  }
}

/**
 * Converts `items` one by one, in order, and reports each change through `onItem(index, fields)`
 * and `onProgress(index, fraction)`. The next photos are decoded early while there
 * is room. A photo that fails gets its reason, and the job goes on.
 */
export async function runJob({ items, preset, codec, files, isCancelled, onItem, onProgress }) {
  const claimName = nameClaimer(await files.outputNames().catch(() => []));
  const upcoming = [];

  function prepare({ sourceUri }) {
    const photosBefore = upcoming.map(({ source, ended }) => ({ source, ended }));
    const source = readSource(sourceUri, files);
    const image = source.then(async (described) => {
      await waitForRoom(described, photosBefore);
      return isCancelled() ? null : openImage(described, preset, codec);
    });
    const opened = image.catch(() => null);
    let markEnded;
    const ended = new Promise((resolve) => (markEnded = resolve));
    const end = async () => {
      (await opened)?.release();
      files.discardSource(sourceUri);
      markEnded();
    };
    return { source, image, ended, end };
  }

  async function convert(index, photo) {
    let progress = PROGRESS.decoded;
    onItem(index, { state: "processing" });
    onProgress(index, PROGRESS.started);
    try {
      const source = await photo.source;
      const image = await photo.image;
      if (!image) return { state: "cancelled" };
      onProgress(index, progress);
      const name = claimName(outputName(items[index].sourceName, preset.name));
      const onEncode = () =>
        onProgress(index, (progress += (1 - progress) * PROGRESS.shareOfRestPerEncode));
      const finished = await finishPhoto({ source, image, preset, name, files, onEncode });
      return { ...sourceFields(source), ...finished, state: "done" };
    } catch (error) {
      return { state: "failed", error: reasonFor(error, REASONS.notEncoded) };
    }
  }

  for (const [index, item] of items.entries()) {
    const isStopped = isCancelled();
    if (!isStopped) {
      for (const next of items.slice(index + upcoming.length, index + PHOTOS_AHEAD + 1)) {
        upcoming.push(prepare(next));
      }
    }
    const photo = upcoming.shift();
    const fields = isStopped ? { state: "cancelled" } : await convert(index, photo);
    if (photo) await photo.end();
    else files.discardSource(item.sourceUri);
    onItem(index, fields);
  }
}

import { fitWithin, longEdgeOf } from "../../utils/conversion/sizing";
import { decodeInBrowser } from "./decodeInBrowser";

const THUMBNAIL_EDGE = 448;

async function shrink(file, size) {
  const source = { ...size, format: "jpeg", repairs: [] };
  const { picture } = await decodeInBrowser({ file, source, maxEdge: THUMBNAIL_EDGE });
  const { width, height } = fitWithin(size, THUMBNAIL_EDGE);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d");
  context.imageSmoothingQuality = "medium";
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  // Chromium encodes the other formats only while the page is idle, which can take seconds.
  return canvas.convertToBlob({ type: "image/webp", quality: 0.9 });
}

let previous = Promise.resolve();

/** A small copy, in memory, of a finished file. One file is decoded at a time. */
export function thumbnailOf(file, size, signal) {
  if (longEdgeOf(size) <= THUMBNAIL_EDGE) return file;
  const thumbnail = previous.then(() => {
    signal.throwIfAborted();
    return shrink(file, size);
  });
  previous = thumbnail.catch(() => {});
  return thumbnail;
}

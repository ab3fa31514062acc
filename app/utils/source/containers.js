// What ExifReader does not report about each container: whether the file is whole, whether it
// can be transparent, the profile's bytes, and the size of a plain WebP or a BMP.
// A reader may throw a RangeError on a header that is cut short.

import { hasTextAt, textAt, viewOf } from "../bytes.js";
import { readHeif } from "./heif.js";
import { readPng } from "./pngOriginal.js";

export function riffChunks(bytes) {
  const chunks = [];
  const view = viewOf(bytes);
  const fileEnd = Math.min(bytes.length, view.getUint32(4, true) + 8);
  for (let start = 12; start + 8 <= fileEnd;) {
    const end = start + 8 + view.getUint32(start + 4, true);
    chunks.push({ type: textAt(bytes, start, 4), start, data: bytes.subarray(start + 8, end) });
    start = end + (end & 1);
  }
  return chunks;
}

function webpPicture(bytes, { riff }) {
  const view = viewOf(bytes);
  if (hasTextAt(bytes, 12, "VP8 ")) {
    const [width, height] = [26, 28].map((offset) => view.getUint16(offset, true) & 0x3fff);
    return { width, height, mayHaveAlpha: false };
  }
  if (hasTextAt(bytes, 12, "VP8L")) {
    const bits = view.getUint32(21, true);
    return { width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1, mayHaveAlpha: true };
  }
  // The alpha flag is only a hint: an animation's first frame may not even fill the canvas.
  return { width: riff?.ImageWidth?.value, height: riff?.ImageHeight?.value, mayHaveAlpha: true };
}

const webp = (bytes, tags) => ({
  ...webpPicture(bytes, tags),
  isWhole: viewOf(bytes).getUint32(4, true) + 8 <= bytes.length + 1, // Writers may omit the pad byte.
  profileBytes: riffChunks(bytes)
    .find(({ type }) => type === "ICCP")
    ?.data.slice(),
});

function hasWholeFirstFrame(bytes) {
  const paletteBytes = (flags) => (flags & 0x80 ? 3 << ((flags & 7) + 1) : 0);
  let at = 13 + paletteBytes(bytes[10]);
  while (at < bytes.length) {
    const isFrame = bytes[at] === 0x2c;
    at += isFrame ? 11 + paletteBytes(bytes[at + 9]) : 2;
    while (bytes[at] > 0) at += bytes[at] + 1;
    if (isFrame) break;
    at += 1;
  }
  return at < bytes.length;
}

const gif = (bytes, tags) => ({
  width: tags.gif?.["Image Width"]?.value,
  height: tags.gif?.["Image Height"]?.value,
  isWhole: hasWholeFirstFrame(bytes),
  mayHaveAlpha: true,
});

function bmp(bytes) {
  const view = viewOf(bytes);
  const hasShortFields = bytes[14] === 12;
  return {
    width: hasShortFields ? view.getUint16(18, true) : view.getInt32(18, true),
    height: hasShortFields ? view.getUint16(20, true) : Math.abs(view.getInt32(22, true)),
    isWhole: view.getUint32(2, true) <= bytes.length,
    mayHaveAlpha: true,
  };
}

export const CONTAINER_READERS = { png: readPng, webp, heic: readHeif, avif: readHeif, gif, bmp };

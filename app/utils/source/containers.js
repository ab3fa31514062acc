// What ExifReader does not report about each container: whether the file is whole, whether it
// can be transparent, the profile's bytes, and the size of a plain WebP or a BMP.
// A reader may throw a RangeError on a header that is cut short.

import { hasTextAt, textAt, viewOf } from "../bytes.js";
import { inflateUpTo } from "../inflate.js";
import { pngChunks, readPngHeader } from "../pixels/pngChunks.js";
import { MAX_METADATA_BYTES } from "../metadata/tags.js";

const ALPHA_ITEM = /hevc:2015:auxid:1|auxiliary:alpha/;

const sizeIn = (group) => ({
  width: group?.["Image Width"]?.value,
  height: group?.["Image Height"]?.value,
});

const blocksOf = (tags, type) => (tags.metadataRange?.blocks ?? []).filter((b) => b.type === type);

function profileBlock(bytes, tags, headerBytes) {
  const [block] = blocksOf(tags, "icc");
  return block && bytes.slice(block.start + headerBytes, block.end);
}

function inflatePngProfile({ data }) {
  try {
    return inflateUpTo(data.subarray(data.indexOf(0) + 2), MAX_METADATA_BYTES);
  } catch {
    // Decoders skip a damaged profile and show the picture, so the app does too.
    return undefined;
  }
}

function png(bytes) {
  const chunks = pngChunks(bytes);
  const find = (type) => chunks.find((chunk) => chunk.type === type);
  const { width, height, hasAlpha } = readPngHeader(bytes);
  return {
    width,
    height,
    isWhole: Boolean(find("IEND")),
    mayHaveAlpha: hasAlpha || Boolean(find("tRNS")),
    profileBytes: find("iCCP") && inflatePngProfile(find("iCCP")),
    hiddenBlocks: chunks.filter(({ type }) => type === "eXIf"),
  };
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
  profileBytes: profileBlock(bytes, tags, 8),
  hiddenBlocks: blocksOf(tags, "exif"),
});

function topLevelBoxes(bytes) {
  const view = viewOf(bytes);
  const boxes = [];
  for (let start = 0; start + 8 <= bytes.length; start = boxes.at(-1).end) {
    let size = view.getUint32(start) || bytes.length - start;
    if (size === 1) size = view.getUint32(start + 8) * 2 ** 32 + view.getUint32(start + 12);
    boxes.push({ type: textAt(bytes, start + 4, 4), start, end: start + Math.max(8, size) });
  }
  return boxes;
}

function heif(bytes, tags) {
  const boxes = topLevelBoxes(bytes).filter(({ type }) => type === "meta" || type === "mdat");
  const meta = boxes.find(({ type }) => type === "meta");
  const { width, height } = sizeIn(tags.file);
  const isSideways = tags.file?.Rotation?.value % 180 === 90;
  return {
    ...(isSideways ? { width: height, height: width } : { width, height }),
    // HEIF turns the picture with its own properties, and Exif only repeats them.
    isTurnedByContainer: true,
    isWhole: Boolean(meta) && boxes.every(({ end }) => end <= bytes.length),
    mayHaveAlpha:
      Boolean(meta) && ALPHA_ITEM.test(textAt(bytes, meta.start, meta.end - meta.start)),
    profileBytes: profileBlock(bytes, tags, 0),
  };
}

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
  ...sizeIn(tags.gif),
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

export const CONTAINER_READERS = { png, webp, heic: heif, avif: heif, gif, bmp };

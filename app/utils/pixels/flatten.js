// Puts a picture on white and into SDR, a strip at a time.

import { Zlib } from "fflate";
import { concatBytes } from "../bytes.js";
import { RGBA, withMask } from "./alpha.js";
import {
  PNG_SIGNATURE,
  pngChunks,
  readPngHeader,
  writeOpaqueHeader,
  writePngChunk,
} from "./pngChunks.js";
import { NO_FILTER, readPngRows, unfilter } from "./pngRows.js";
import { toneMapToSrgb } from "./toneMap.js";

const COLOR_CHUNKS = ["iCCP", "sRGB", "gAMA", "cHRM", "cICP"];
const HDR_BITS = 10;
// What each filter makes of full alpha below an opaque row: in the first pixel, and in the others.
const FILTERED_OPAQUE = [
  [255, 255],
  [255, 0],
  [0, 0],
  [128, 0],
  [0, 0],
];

function isOpaque({ rows, layout: { alpha, pixelBytes } }) {
  if (alpha === null) return true;
  return rows.every(({ filter, bytes }) => {
    const [first, others] = FILTERED_OPAQUE[filter];
    for (let i = alpha + pixelBytes, end = bytes.length; i < end; i += pixelBytes) {
      if (bytes[i] !== others) return false;
    }
    return bytes[alpha] === first;
  });
}

export const hasTransparentPixels = (png) => !isOpaque(readPngRows(png));

/** A row of the new PNG. Channels are filtered apart, so the colors can keep their filter. */
function colorsOf({ filter, bytes }, { colors: [red, green, blue], pixelBytes }) {
  const row = new Uint8Array(1 + (bytes.length / pixelBytes) * 3);
  row[0] = filter;
  for (let from = 0, to = 1, end = bytes.length; from < end; from += pixelBytes, to += 3) {
    row[to] = bytes[from + red];
    row[to + 1] = bytes[from + green];
    row[to + 2] = bytes[from + blue];
  }
  return row;
}

function onWhite(unfiltered, layout) {
  const row = colorsOf(unfiltered, layout);
  const { bytes } = unfiltered;
  const { alpha, pixelBytes } = layout;
  for (let from = alpha, to = 1, end = bytes.length; from < end; from += pixelBytes, to += 3) {
    const opacity = bytes[from];
    if (opacity === 255) continue;
    // Times 257 and shifted is a rounded division by 255.
    row[to] = 255 - ((((255 - row[to]) * opacity + 128) * 257) >> 16);
    row[to + 1] = 255 - ((((255 - row[to + 1]) * opacity + 128) * 257) >> 16);
    row[to + 2] = 255 - ((((255 - row[to + 2]) * opacity + 128) * 257) >> 16);
  }
  return row;
}

function toneMapped({ rows, layout }, hdr) {
  unfilter(rows, layout);
  const { colors, alpha, sampleBytes, pixelBytes } = layout;
  const bytes = concatBytes(rows.map((row) => row.bytes));
  const samples = new Uint16Array((bytes.length / pixelBytes) * 4).fill(2 ** HDR_BITS - 1);
  for (const [channel, high] of (alpha === null ? colors : [...colors, alpha]).entries()) {
    // An 8-bit sample is its own low byte, which keeps its white at full.
    const toLow = sampleBytes - 1;
    for (
      let from = high, to = channel, end = bytes.length;
      from < end;
      from += pixelBytes, to += 4
    ) {
      samples[to] = ((bytes[from] << 8) | bytes[from + toLow]) >> (16 - HDR_BITS);
    }
  }
  const pixels = toneMapToSrgb(samples, { ...hdr, bitDepth: HDR_BITS });
  const rowBytes = pixels.length / rows.length;
  return rows.map((_, y) => ({
    filter: NO_FILTER,
    bytes: pixels.subarray(y * rowBytes, (y + 1) * rowBytes),
  }));
}

function flatRows(strip, hdr) {
  const { rows, layout } = strip;
  if (hdr) return toneMapped(strip, hdr).map((row) => onWhite(row, RGBA));
  if (isOpaque(strip)) return rows.map((row) => colorsOf(row, layout));
  unfilter(rows, layout, [...layout.colors, layout.alpha]);
  return rows.map((row) => onWhite(row, layout));
}

const colorChunksOf = (png) =>
  pngChunks(png)
    .filter(({ type }) => COLOR_CHUNKS.includes(type))
    .map(({ start, end }) => png.subarray(start, end));

/**
 * Takes a picture of `size` as PNG strips, top to bottom, through `add`. `finish` returns it as one
 * opaque PNG, in the same color space, or in sRGB if `hdr` says that it is PQ or HLG. A strip
 * whose alpha is a gray PNG of its own comes with that `mask`: `{ png, isPremultiplied }`.
 */
export function flattener(size, hdr) {
  const imageData = [];
  // Stored, not compressed: the file is read once and deleted.
  const deflater = new Zlib({ level: 0 }, (data) => imageData.push(writePngChunk("IDAT", data)));
  let colorChunks;

  return {
    add(png, mask) {
      colorChunks ??= readPngHeader(png).hasColor && !hdr ? colorChunksOf(png) : [];
      const rows = readPngRows(png);
      const strip = mask ? withMask(rows, readPngRows(mask.png), mask.isPremultiplied) : rows;
      deflater.push(concatBytes(flatRows(strip, hdr)));
    },
    finish() {
      deflater.push(new Uint8Array(), true);
      const header = writeOpaqueHeader({ ...size, hasColor: true });
      return concatBytes([
        PNG_SIGNATURE,
        header,
        ...colorChunks,
        ...imageData,
        writePngChunk("IEND"),
      ]);
    },
  };
}

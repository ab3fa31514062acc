import { Zlib } from "fflate";
import { concatBytes } from "../bytes.js";
import {
  PNG_SIGNATURE,
  pngChunks,
  readPngHeader,
  writeOpaqueHeader,
  writePngChunk,
} from "./pngChunks.js";
import { pixelLayout, pngRows } from "./pngRows.js";

const COLOR_CHUNKS = ["iCCP", "sRGB", "gAMA", "cHRM", "cICP"];
const PIXELS_PER_STRIP = 50000;

const letScreenUpdate = () => new Promise((resolve) => setTimeout(resolve));

export function hasTransparentPixels(png) {
  const header = readPngHeader(png);
  if (!header.hasAlpha) return false;
  const { alpha, pixelBytes } = pixelLayout(header);
  for (const row of pngRows(png, header, [alpha])) {
    for (let i = alpha; i < row.length; i += pixelBytes) if (row[i] !== 0xff) return true;
  }
  return false;
}

function blendRow(row, { colors, alpha, pixelBytes }) {
  const channels = colors.length;
  // The first byte stays 0: no filter.
  const blended = new Uint8Array(1 + (row.length / pixelBytes) * channels).fill(0xff, 1);
  for (let from = 0, to = 1; from < row.length; from += pixelBytes, to += channels) {
    const opacity = row[from + alpha];
    if (opacity === 0) continue;
    for (let channel = 0; channel < channels; channel += 1) {
      blended[to + channel] = 255.5 - ((255 - row[from + colors[channel]]) * opacity) / 255;
    }
  }
  return blended;
}

/** The same picture on white, as an opaque PNG in the same color space. */
export async function flattenOnWhite(png) {
  const header = readPngHeader(png);
  const layout = pixelLayout(header);
  const parts = [
    PNG_SIGNATURE,
    writeOpaqueHeader(header),
    ...pngChunks(png)
      .filter(({ type }) => COLOR_CHUNKS.includes(type))
      .map(({ start, end }) => png.subarray(start, end)),
  ];
  // Stored, not compressed: the file is read once and deleted.
  const deflater = new Zlib({ level: 0 }, (data) => parts.push(writePngChunk("IDAT", data)));

  const strip = [];
  for (const row of pngRows(png, header, [...layout.colors, layout.alpha])) {
    strip.push(blendRow(row, layout));
    if (strip.length * header.width >= PIXELS_PER_STRIP) {
      deflater.push(concatBytes(strip.splice(0)));
      await letScreenUpdate();
    }
  }
  deflater.push(concatBytes(strip), true);
  return concatBytes([...parts, writePngChunk("IEND")]);
}

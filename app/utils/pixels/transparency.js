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
    for (let i = alpha, end = row.length; i < end; i += pixelBytes)
      if (row[i] !== 0xff) return true;
  }
  return false;
}

function blendRow(row, { colors, alpha, pixelBytes }) {
  const { length } = row;
  const channels = colors.length;
  // The first byte stays 0: no filter.
  const blended = new Uint8Array(1 + (length / pixelBytes) * channels);
  colors.forEach((color, channel) => {
    for (let from = 0, to = 1 + channel; from < length; from += pixelBytes, to += channels) {
      // Times 257 and shifted is a rounded division by 255.
      blended[to] = 255 - ((((255 - row[from + color]) * row[from + alpha] + 128) * 257) >> 16);
    }
  });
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

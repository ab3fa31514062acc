import CRC32 from "crc-32";
import { bytesOf, concatBytes, hasTextAt, textAt, uint32, viewOf } from "../bytes.js";

export const PNG_SIGNATURE = bytesOf("\x89PNG\r\n\x1a\n");

const ALPHA_BIT = 4;
const COLOR_BIT = 2;

/** The whole chunks of a PNG, up to and including IEND. */
export function pngChunks(bytes) {
  const view = viewOf(bytes);
  const chunks = [];
  let start = PNG_SIGNATURE.length;
  while (start + 12 <= bytes.length && chunks.at(-1)?.type !== "IEND") {
    const end = start + 12 + view.getUint32(start);
    if (end > bytes.length) break;
    const data = bytes.subarray(start + 8, end - 4);
    chunks.push({ type: textAt(bytes, start + 4, 4), start, end, data });
    start = end;
  }
  return chunks;
}

export function readPngHeader(bytes) {
  // Apple's optimized PNGs put a CgBI chunk before the header.
  const at = hasTextAt(bytes, 12, "CgBI") ? 32 : 16;
  const view = viewOf(bytes);
  const colorType = view.getUint8(at + 9);
  return {
    width: view.getUint32(at),
    height: view.getUint32(at + 4),
    bitDepth: bytes[at + 8],
    hasAlpha: (colorType & ALPHA_BIT) !== 0,
    hasColor: (colorType & COLOR_BIT) !== 0,
  };
}

export function writePngChunk(type, data = []) {
  const body = concatBytes([bytesOf(type), data]);
  return concatBytes([uint32(data.length), body, uint32(CRC32.buf(body))]);
}

export const writeOpaqueHeader = ({ width, height, hasColor }) =>
  writePngChunk("IHDR", [
    ...uint32(width),
    ...uint32(height),
    8,
    hasColor ? COLOR_BIT : 0,
    0,
    0,
    0,
  ]);

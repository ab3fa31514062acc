import CRC32 from "crc-32";
import { bytesOf, concatBytes, hasTextAt, textAt, uint32, viewOf } from "../bytes.js";

export const PNG_SIGNATURE = bytesOf("\x89PNG\r\n\x1a\n");

const ALPHA_BIT = 4;
const COLOR_BIT = 2;

const END = viewOf(bytesOf("IEND")).getInt32(0);

// Only the image data has a reason to come in more chunks than this.
const MAX_ALIKE = 1000;

function keyOf(start) {
  const view = viewOf(bytesOf(start.padEnd(8, "\0")));
  return view.getInt32(0) ^ view.getInt32(4);
}

/**
 * The whole chunks up to and including IEND. With `starts`, only those whose type, or type and first
 * four bytes, are listed. Others cost no object or string, so a million pass quickly without a JIT.
 */
export function pngChunks(bytes, starts) {
  const view = viewOf(bytes);
  const { length } = bytes;
  const room = new Map(
    starts?.map((start) => [keyOf(start), start === "IDAT" ? Infinity : MAX_ALIKE]),
  );
  const chunks = [];
  let type, passed, passedType;
  for (let start = PNG_SIGNATURE.length, end; start + 12 <= length && type !== END; start = end) {
    end = start + 12 + view.getUint32(start);
    if (end > length) break;
    type = view.getInt32(start + 4);
    if (starts) {
      const longKey = type ^ view.getInt32(start + 8);
      if (longKey === passed && type === passedType) continue;
      const key = room.has(type) ? type : longKey;
      if (!room.get(key)) {
        // A run of like chunks is looked up only once.
        passed = longKey;
        passedType = type;
        continue;
      }
      room.set(key, room.get(key) - 1);
    }
    const data = bytes.subarray(start + 8, end - 4);
    chunks.push({ type: textAt(bytes, start + 4, 4), start, end, data });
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
    colorType,
    isInterlaced: bytes[at + 12] === 1,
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

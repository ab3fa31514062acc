import { inflateInSlices, inflateUpTo } from "../inflate.js";
import { MAX_METADATA_BYTES } from "../metadata/tags.js";
import { withPauses } from "../pauses.js";
import { pngChunks, readPngHeader, writePngChunk } from "../pixels/pngChunks.js";
import { replacing } from "./repairs.js";

const CHANNELS_BY_COLOR_TYPE = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };
// A pass over the picture is [first x, first y, step in x, step in y].
const ONE_PASS = [[0, 0, 1, 1]];
const INTERLACED_PASSES = [
  [0, 0, 8, 8],
  [4, 0, 8, 8],
  [0, 4, 4, 8],
  [2, 0, 4, 4],
  [0, 2, 2, 4],
  [1, 0, 2, 2],
  [0, 1, 1, 2],
];

function inflateProfile({ data }) {
  try {
    return inflateUpTo(data.subarray(data.indexOf(0) + 2), MAX_METADATA_BYTES);
  } catch {
    // Decoders skip a damaged profile and show the picture, so the app does too.
    return undefined;
  }
}

function inflatedLength({ width, height, bitDepth, colorType, isInterlaced }) {
  const pixelBits = bitDepth * CHANNELS_BY_COLOR_TYPE[colorType];
  return (isInterlaced ? INTERLACED_PASSES : ONE_PASS).reduce((total, [x, y, stepX, stepY]) => {
    const rowBytes = Math.ceil((Math.ceil((width - x) / stepX) * pixelBits) / 8);
    return total + (rowBytes > 0 ? (1 + rowBytes) * Math.ceil((height - y) / stepY) : 0);
  }, 0);
}

function* inflatesTo(length, chunks) {
  let total = 0;
  for (const slice of inflateInSlices(chunks.map(({ data }) => data))) {
    total += slice.length;
    if (total >= length) return true;
    yield;
  }
  return false;
}

// A download that stopped can leave the rest of its file as zeros, and those inflate too.
const hasRightChecksum = (bytes, { type, data, end }) =>
  writePngChunk(type, data).subarray(-4).join() === bytes.subarray(end - 4, end).join();

async function findEnding(bytes, header) {
  // The orientation may follow the image data.
  const chunks = pngChunks(bytes, ["IDAT", "eXIf"]);
  const imageData = chunks.filter(({ type }) => type === "IDAT");
  const hasEveryRow =
    (await withPauses(inflatesTo(inflatedLength(header), imageData))) &&
    hasRightChecksum(bytes, imageData.at(-1));
  return hasEveryRow && replacing(chunks.at(-1).end, bytes.length, writePngChunk("IEND"));
}

export const PNG_PICTURE_CHUNKS = ["iCCP", "cICP", "tRNS", "IEND"];

export function readPng(bytes, { chunks }) {
  const find = (type) => chunks.find((chunk) => chunk.type === type);
  const cicp = find("cICP")?.data;
  const header = readPngHeader(bytes);
  return {
    width: header.width,
    height: header.height,
    isWhole: Boolean(find("IEND")),
    findEnding: () => findEnding(bytes, header),
    mayHaveAlpha: header.hasAlpha || Boolean(find("tRNS")),
    profileBytes: find("iCCP") && inflateProfile(find("iCCP")),
    colorCodes: cicp && { primariesCode: cicp[0], transferCode: cicp[1] },
  };
}

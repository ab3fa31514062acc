import { deflateSync } from "node:zlib";
import sharp from "sharp";
import {
  comment,
  copyOf,
  insertAt,
  iptc,
  IPTC_DATE,
  JFIF,
  join,
  PNG_HEADER_END,
  pngChunk,
  profileChunk,
  segment,
  xmp,
} from "../fileParts.js";
import { cameraJpeg, quarters } from "../pictures.js";
import { phone } from "./phone.js";

export const asSharp = ({ data, width, height }) =>
  sharp(data, { raw: { width, height, channels: 4 } });

let smallCameraJpeg;

async function extrasOf({ hasGainMap }) {
  smallCameraJpeg ??= await cameraJpeg(quarters(8, 8));
  if (!phone.isAndroid)
    return { header: [copyOf(smallCameraJpeg, 0xe1), iptc(IPTC_DATE, "20260331")] };
  if (!hasGainMap) return { header: [] };
  return {
    header: [xmp(""), segment(0xe2, "MPF\0", "II*\0"), comment("gain map")],
    trailer: smallCameraJpeg,
  };
}

// Apple divides its coarsest tables, whose step for flat brightness is 28, by 1 + 32 c³, and keeps
// the standard Huffman tables. sharp takes no tables, so this scales its nearest ones to that step.
function appleOptions(compress) {
  const factor = 28 / (1 + 32 * compress ** 3) / 16;
  const quality = Math.round(factor > 1 ? 50 / factor : 100 - 50 * factor);
  return { quality, quantizationTable: 3, optimizeCoding: false };
}

export async function encodeJpeg(bitmap, compress) {
  const options = phone.isAndroid
    ? { quality: Math.trunc(compress * 100) }
    : appleOptions(compress);
  const background = phone.isAndroid ? "black" : "white";
  const image = bitmap.hasAlpha
    ? asSharp(bitmap).flatten({ background })
    : asSharp(bitmap).removeAlpha();
  const plain = await image.jpeg(options).toBuffer();
  const { header, trailer = [] } = await extrasOf(bitmap);
  const profile = bitmap.profile ? profileChunk(bitmap.profile) : [];
  return join(insertAt(plain, 2, JFIF, ...header, profile), trailer);
}

export async function encodePng(bitmap) {
  const image = asSharp(bitmap).png({ adaptiveFiltering: true });
  // iOS saves wide color with 16 bits. Android drops an alpha channel that the source did not have.
  if (!phone.isAndroid && bitmap.profile) image.toColorspace("rgb16");
  if (phone.isAndroid && !bitmap.hasAlpha) image.removeAlpha();
  const profile = bitmap.profile
    ? pngChunk("iCCP", join("icc\0\0", deflateSync(bitmap.profile)))
    : [];
  return insertAt(await image.toBuffer(), PNG_HEADER_END, profile);
}

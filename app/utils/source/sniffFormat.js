import { textAt, viewOf } from "../bytes.js";

export const SNIFF_BYTES = 64;

export const FORMAT_NAMES = {
  jpeg: "JPEG",
  png: "PNG",
  webp: "WebP",
  heic: "HEIC",
  avif: "AVIF",
  gif: "GIF",
  bmp: "BMP",
};

const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n\x1a\n/,
  webp: /^RIFF[^]{4}WEBP/,
  gif: /^GIF8[79]a/,
  bmp: /^BM[^]{12}[\x0c\x28\x34\x38\x40\x6c\x7c]\0\0\0/,
};

// Video and Canon's CR3 use the same container under other brands.
function formatOfBrands(head, text) {
  const brands = text.slice(8, viewOf(head).getUint32(0)).match(/[^]{4}/g) ?? [];
  if (brands.some((brand) => /avi[fs]/.test(brand))) return "avif";
  return brands.some((brand) => /hei[cxms]|hev[cxms]|mif1|msf1/.test(brand)) ? "heic" : null;
}

/** The format that a file's first bytes declare, or null if the app does not convert it. */
export function sniffFormat(head) {
  const text = textAt(head, 0, SNIFF_BYTES);
  if (text.startsWith("ftyp", 4)) return formatOfBrands(head, text);
  return Object.keys(SIGNATURES).find((format) => SIGNATURES[format].test(text)) ?? null;
}

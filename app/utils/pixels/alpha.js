import { pixelLayout, unfilter } from "./pngRows.js";

export const RGBA = pixelLayout({ bitDepth: 8, hasColor: true, hasAlpha: true });

/** Restores, in place, RGBA samples whose colors were stored multiplied by their alpha. */
export function unpremultiply(samples, maxSample) {
  for (let at = 0; at < samples.length; at += 4) {
    const gain = maxSample / (samples[at + 3] || maxSample);
    for (let i = at; i < at + 3; i += 1) samples[i] = Math.min(maxSample, samples[i] * gain);
  }
}

/** PNG rows with the gray of `mask`, which are rows of the same size, as their alpha. */
export function withMask({ rows, layout }, mask, isPremultiplied) {
  const [red, green, blue] = layout.colors;
  unfilter(rows, layout, layout.colors);
  unfilter(mask.rows, mask.layout, [0]);
  const maskedRows = rows.map(({ filter, bytes }, y) => {
    const grays = mask.rows[y].bytes;
    const pixels = new Uint8ClampedArray((bytes.length / layout.pixelBytes) * RGBA.pixelBytes);
    for (let x = 0, to = 0; to < pixels.length; x += 1, to += RGBA.pixelBytes) {
      const from = x * layout.pixelBytes;
      pixels[to] = bytes[from + red];
      pixels[to + 1] = bytes[from + green];
      pixels[to + 2] = bytes[from + blue];
      pixels[to + 3] = grays[x * mask.layout.pixelBytes];
    }
    if (isPremultiplied) unpremultiply(pixels, 255);
    return { filter, bytes: pixels };
  });
  return { rows: maskedRows, layout: RGBA };
}

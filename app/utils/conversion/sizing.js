export const MAX_PIXELS = 50e6;
export const MIN_LONG_EDGE = 320;
// What JPEG encoders accept.
const MAX_JPEG_EDGE = 65500;

export const longEdgeOf = ({ width, height }) => Math.max(width, height);
export const pixelsOf = ({ width, height }) => width * height;

/** The same shape within `maxEdge`, never larger than `size`. */
export function fitWithin(size, maxEdge) {
  const scale = Math.min(1, maxEdge / longEdgeOf(size));
  const scaled = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(size.width), height: scaled(size.height) };
}

export function targetLongEdge(source, preset) {
  const pixelBound = Math.ceil(longEdgeOf(source) * Math.sqrt(MAX_PIXELS / pixelsOf(source)));
  let edge = Math.min(longEdgeOf(source), preset.maxLongEdgePx ?? MAX_JPEG_EDGE, pixelBound);
  // Rounding the short edge up can pass the bound.
  while (pixelsOf(fitWithin(source, edge)) > MAX_PIXELS) edge -= 1;
  return edge;
}

/**
 * The exact size to give a decoded picture. A downsampling decoder may be a pixel off, so the
 * header's shape wins, unless the decoder saw another shape: it cropped or turned the picture.
 */
export function settleSize(source, decoded, maxEdge) {
  const planned = fitWithin(source, maxEdge);
  const actual = fitWithin(decoded, maxEdge);
  const isPixelOff =
    Math.abs(planned.width - actual.width) <= 1 && Math.abs(planned.height - actual.height) <= 1;
  return isPixelOff && longEdgeOf(source) > maxEdge ? planned : actual;
}

/** `size`, then each 10% smaller, down to the minimum long edge. */
export function shrinkLadder(size) {
  const ladder = [fitWithin(size, Infinity)];
  for (let edge = longEdgeOf(size); edge > MIN_LONG_EDGE;) {
    edge = Math.max(MIN_LONG_EDGE, Math.floor(edge * 0.9));
    ladder.push(fitWithin(size, edge));
  }
  return ladder;
}

// However flat a picture is, a color JPEG spends two bits on each of the six blocks of 16 × 16 px.
const MAX_PIXELS_PER_BYTE = (16 * 16 * 8) / 12;

/** The first long edge on the ladder from `edge` at which any JPEG at all could fit `maxBytes`. */
export function firstPossibleEdge(source, edge, maxBytes) {
  const maxPixels = (maxBytes ?? Infinity) * MAX_PIXELS_PER_BYTE;
  const ladder = shrinkLadder(fitWithin(source, edge));
  return longEdgeOf(ladder.find((size) => pixelsOf(size) <= maxPixels) ?? ladder.at(-1));
}

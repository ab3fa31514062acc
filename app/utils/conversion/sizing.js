export const MAX_PIXELS = 50e6;
export const MIN_LONG_EDGE = 320;
// What JPEG encoders accept.
const MAX_JPEG_EDGE = 65500;

export const longEdgeOf = ({ width, height }) => Math.max(width, height);
export const pixelsOf = ({ width, height }) => width * height;
export const isSameSize = (a, b) => a.width === b.width && a.height === b.height;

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

export const isOverPixelCap = (source, preset) =>
  pixelsOf(fitWithin(source, preset.maxLongEdgePx ?? Infinity)) > MAX_PIXELS;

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

/** The sizes on the way down to `target`, at most 2:1 apart: one bilinear step skips pixels beyond that. */
export function halvingSteps({ width, height }, target) {
  const half = {
    width: Math.max(target.width, Math.ceil(width / 2)),
    height: Math.max(target.height, Math.ceil(height / 2)),
  };
  return isSameSize(half, target) ? [half] : [half, ...halvingSteps(half, target)];
}

/** The shape within `firstEdge`, then each 10% smaller, down to the minimum long edge. */
export function shrinkLadder(shape, firstEdge) {
  const ladder = [fitWithin(shape, firstEdge)];
  for (let edge = longEdgeOf(ladder[0]); edge > MIN_LONG_EDGE;) {
    edge = Math.max(MIN_LONG_EDGE, Math.floor(edge * 0.9));
    ladder.push(fitWithin(shape, edge));
  }
  return ladder;
}

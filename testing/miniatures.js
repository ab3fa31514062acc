// Compares pictures by the mean colors of their cells. A miniature is 256 × 256 px of sRGB or sRGBA.
import sharp from "sharp";

export const MINIATURE_SIDE = 256;

/** The miniature of an upright file that sharp reads. */
export const miniatureOf = (file) =>
  sharp(file).resize(MINIATURE_SIDE, MINIATURE_SIDE, { fit: "fill" }).raw().toBuffer();

// On white, as [r, g, b] for each of `side` × `side` cells.
function cellsOf(pixels, side) {
  const bands = pixels.length / MINIATURE_SIDE ** 2;
  const block = MINIATURE_SIDE / side;
  const cells = Array.from({ length: side * side }, () => [0, 0, 0]);
  for (let pixel = 0; pixel < MINIATURE_SIDE ** 2; pixel += 1) {
    const [x, y] = [pixel % MINIATURE_SIDE, pixel / MINIATURE_SIDE];
    const cell = cells[Math.floor(y / block) * side + Math.floor(x / block)];
    const opacity = bands === 4 ? pixels[pixel * bands + 3] / 255 : 1;
    for (let band = 0; band < 3; band += 1) {
      cell[band] += (255 - (255 - pixels[pixel * bands + band]) * opacity) / block ** 2;
    }
  }
  return cells;
}

function errorsByCell(original, finished, side) {
  const before = cellsOf(original, side);
  return cellsOf(finished, side).map((color, cell) =>
    color.map((value, band) => value - before[cell][band]),
  );
}

/** The mean difference at 16 × 16, from 0 to 255. */
export function meanDifference(original, finished) {
  const errors = errorsByCell(original, finished, 16).flat();
  return errors.reduce((total, error) => total + Math.abs(error), 0) / errors.length;
}

/**
 * The spread between a cell's three channel errors that 19 cells of 20 stay within, at 32 × 32.
 * An original under 512 px gets fewer cells, since any JPEG smears color within its 16 px blocks.
 */
export function colorCast(original, finished, originalEdge = Infinity) {
  const side = [32, 16, 8, 4, 2].find((cells) => originalEdge / cells >= 16) ?? 1;
  const casts = errorsByCell(original, finished, side)
    .map((errors) => Math.max(...errors) - Math.min(...errors))
    .sort((a, b) => a - b);
  return casts[Math.ceil(0.95 * casts.length) - 1];
}

import { halvingSteps, isSameSize } from "../../utils/conversion/sizing";
import { turnedSize } from "../../utils/source/orientation";
import { axesOf } from "./turning";

// Now, rather than at some later garbage collection.
function free(picture) {
  if (picture instanceof OffscreenCanvas) picture.width = picture.height = 0;
  else picture?.close();
}

function paint({ picture, turn = 1, mayHaveAlpha }, { width, height }) {
  const canvas = new OffscreenCanvas(width, height);
  // In main memory, where the JPEG encoder reads it.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (mayHaveAlpha) {
    context.fillStyle = "white";
    context.fillRect(0, 0, width, height);
  }
  const stored = turnedSize({ width, height }, turn);
  context.imageSmoothingEnabled = !isSameSize(stored, picture);
  context.setTransform(...axesOf(turn), width / 2, height / 2);
  context.drawImage(picture, -stored.width / 2, -stored.height / 2, stored.width, stored.height);
  // A canvas draws late; reading a pixel makes it draw now, so that the source can be freed.
  context.getImageData(0, 0, 1, 1);
  return canvas;
}

/** Takes over a decoded picture, and paints it upright and on white at the sizes asked for. */
export function painterOf(decoded, { turn, mayHaveAlpha }) {
  const fullSize = turnedSize({ width: decoded.width, height: decoded.height }, turn);
  let full = { picture: decoded, turn, mayHaveAlpha };
  // The search tries several qualities at one size, so the last smaller copy is kept.
  let smaller = null;

  function fullCanvas() {
    if (full.picture === decoded) {
      full = { picture: paint(full, fullSize) };
      free(decoded);
    }
    return full.picture;
  }

  // The canvas's own high quality is slower than halving, and blurs.
  function smallerCanvas(size) {
    if (smaller && isSameSize(smaller, size)) return smaller;
    free(smaller);
    smaller = null;
    for (const step of halvingSteps(fullSize, size)) {
      const larger = smaller;
      smaller = paint(larger ? { picture: larger } : full, step);
      free(larger);
    }
    return smaller;
  }

  return {
    canvasOf: (size) => (isSameSize(size, fullSize) ? fullCanvas() : smallerCanvas(size)),
    release: () => [full.picture, smaller].forEach(free),
  };
}

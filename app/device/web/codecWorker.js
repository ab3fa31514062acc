import { settleSize } from "../../utils/conversion/sizing";
import { Failure } from "../../utils/failures";
import { turnedSize } from "../../utils/source/orientation";
import { decodeHeic } from "./decodeHeic";
import { decodeInBrowser } from "./decodeInBrowser";
import { axesOf } from "./turning";

let full = null;
let smaller = null;

function paintOnWhite(picture, { width, height }, turn = 1) {
  const canvas = new OffscreenCanvas(width, height);
  // In main memory, where the JPEG encoder reads it.
  const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true });
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.setTransform(...axesOf(turn), width / 2, height / 2);
  const stored = turnedSize({ width, height }, turn);
  context.drawImage(picture, -stored.width / 2, -stored.height / 2, stored.width, stored.height);
  // A canvas draws late; reading a pixel makes it draw now, so that the source can be freed.
  context.getImageData(0, 0, 1, 1);
  return canvas;
}

// Frees the pixels now rather than at some later garbage collection.
function empty(canvas) {
  if (canvas) canvas.width = canvas.height = 0;
}

const ACTIONS = {
  async open(request) {
    const { source, maxEdge } = request;
    const decode = source.format === "heic" ? decodeHeic : decodeInBrowser;
    const { picture, size } = await decode(request);
    try {
      const upright = settleSize(source, turnedSize(size, source.turn), maxEdge);
      full = paintOnWhite(picture, upright, source.turn);
      return upright;
    } finally {
      picture.close();
    }
  },

  async encode({ width, height, quality }) {
    let canvas = [full, smaller].find((held) => held?.width === width && held.height === height);
    if (!canvas) {
      empty(smaller);
      canvas = smaller = paintOnWhite(full, { width, height });
    }
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: quality / 100 });
    return new Uint8Array(await blob.arrayBuffer());
  },
};

self.onmessage = async ({ data: { action, request } }) => {
  if (action === "release") {
    [full, smaller].forEach(empty);
    return;
  }
  try {
    self.postMessage({ result: await ACTIONS[action](request) });
  } catch (error) {
    self.postMessage(
      error instanceof Failure ? { failure: error.message } : { error: String(error) },
    );
  }
};

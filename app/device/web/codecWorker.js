import { settleSize } from "../../utils/conversion/sizing";
import { Failure } from "../../utils/failures";
import { turnedSize } from "../../utils/source/orientation";
import { decodeHeic } from "./decodeHeic";
import { decodeInBrowser } from "./decodeInBrowser";
import { painterOf } from "./painting";

let painter = null;

const ACTIONS = {
  async open(request) {
    const { source, maxEdge } = request;
    const decode = source.format === "heic" ? decodeHeic : decodeInBrowser;
    const { picture, size } = await decode(request);
    painter = painterOf(picture, source);
    return settleSize(source, turnedSize(size, source.turn), maxEdge);
  },

  async encode({ quality, ...size }) {
    const canvas = painter.canvasOf(size);
    const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: quality / 100 });
    return new Uint8Array(await blob.arrayBuffer());
  },
};

self.onmessage = async ({ data: { action, request } }) => {
  if (action === "release") {
    painter.release();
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

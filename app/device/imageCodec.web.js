import { Asset } from "expo-asset";
import { Failure } from "../utils/failures";
import { spaceOfPrimariesCode, SRGB, STANDARD_SPACES } from "../utils/color/colorSpaces";
import { pickedFiles } from "./web/pickedFiles";

const heifWasmUrl = () =>
  new URL(Asset.fromModule(require("libheif-js/libheif-wasm/libheif.wasm")).uri, document.baseURI)
    .href;

// A worker holds one open picture, so that an early decode never holds up the current photo.
const idleWorkers = [];
const takeWorker = () =>
  idleWorkers.pop() ?? new Worker(new URL("./web/codecWorker", window.location.href));

const ask = (worker, action, request) =>
  new Promise((resolve, reject) => {
    worker.onerror = () =>
      reject(new Failure("The converter could not be loaded. Reload the page"));
    worker.onmessage = ({ data: { result, error, failure } }) => {
      if (failure) reject(new Failure(failure));
      else if (error) reject(new Error(error));
      else resolve(result);
    };
    worker.postMessage({ action, request });
  });

/** The browser's ImageCodec. */
export const imageCodec = {
  async open({ profile, ...source }, maxEdge) {
    // Pixels in a standard space keep their values, and the browser converts all others to sRGB.
    // libheif converts nothing.
    const keepsValues = source.format === "heic" || STANDARD_SPACES.includes(profile?.space);
    const request = {
      file: pickedFiles.get(source.uri),
      source,
      maxEdge,
      keepsValues,
      profileHdr: profile?.hdr,
      heifWasmUrl: heifWasmUrl(),
    };
    const worker = takeWorker();
    const opened = await ask(worker, "open", request).catch((error) => {
      worker.terminate();
      throw error;
    });
    const colorSpace =
      keepsValues && !opened.isToneMapped
        ? (profile?.space ?? spaceOfPrimariesCode(opened.primariesCode))
        : SRGB;

    return {
      width: opened.width,
      height: opened.height,
      encode: async (width, height, quality) => ({
        bytes: await ask(worker, "encode", { width, height, quality }),
        colorSpace,
      }),
      release() {
        worker.postMessage({ action: "release" });
        idleWorkers.push(worker);
      },
    };
  },
};

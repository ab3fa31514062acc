import { Asset } from "expo-asset";
import { SRGB, STANDARD_SPACES, storedColorSpace } from "../utils/color/colorSpaces";
import { libjpegSetting } from "../utils/conversion/qualityScale";
import { pickedFiles } from "./web/pickedFiles";
import { borrowWorker, warmUp, WORKER_COUNT } from "./web/workerPool";

const heifWasmUrl = () =>
  new URL(Asset.fromModule(require("libheif-js/libheif-wasm/libheif.wasm")).uri, document.baseURI)
    .href;

// A picture takes up to 12 bytes a pixel while it is worked on, so this is a quarter of the memory.
const MEGAPIXELS_PER_GIGABYTE = 20;

warmUp();

/** The browser's ImageCodec. */
export const imageCodec = {
  photosAtOnce: WORKER_COUNT,
  megapixelsAtOnce: (navigator.deviceMemory ?? 4) * MEGAPIXELS_PER_GIGABYTE,

  async open({ profile, ...source }, maxEdge, { signal }) {
    // Pixels in a standard space keep their values, and the browser converts all others to sRGB.
    // libheif converts nothing. HDR always ends in sRGB.
    const keepsValues =
      !source.hdr && (source.format === "heic" || STANDARD_SPACES.includes(profile?.space));
    const colorSpace = keepsValues ? storedColorSpace({ ...source, profile }) : SRGB;
    const request = {
      file: pickedFiles.get(source.uri),
      source,
      maxEdge,
      keepsValues,
      heifWasmUrl: heifWasmUrl(),
    };
    const worker = borrowWorker(signal);

    return {
      ...(await worker.ask("open", request)),
      encode: async (width, height, quality) => ({
        bytes: await worker.ask("encode", { width, height, quality: libjpegSetting(quality) }),
        colorSpace,
      }),
      release: worker.giveBack,
    };
  },
};

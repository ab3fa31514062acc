// An ImageCodec with no pixels, and storage in memory, for testing the job alone.
import { fitWithin } from "../../app/utils/conversion/sizing.js";
import { SRGB } from "../../app/utils/color/colorSpaces.js";
import { join, segment } from "../fileParts.js";

/** A well-formed JPEG that states a size and holds `scanBytes` of filler. */
export const jpegOfSize = (width, height, scanBytes = 100) =>
  join(
    [0xff, 0xd8],
    segment(0xdb, [0], Buffer.alloc(64, 1)),
    segment(0xc0, [
      8,
      height >> 8,
      height,
      width >> 8,
      width,
      3,
      1,
      0x11,
      0,
      2,
      0x11,
      0,
      3,
      0x11,
      0,
    ]),
    segment(0xda, [3, 1, 0, 2, 0, 3, 0, 0, 63, 0]),
    Buffer.alloc(Math.ceil(scanBytes), 0x55),
    [0xff, 0xd9],
  );

/**
 * `bytesFor(width, height, quality)` sets each encode's size: make it large to miss a target.
 * `beforeOpen(source, signal)` may throw or wait. A source whose URI holds "undecodable" fails.
 */
export function fixedCodec({
  bytesFor = (width, height, quality) => (width * height * quality) / 2000,
  beforeOpen,
  photosAtOnce = 3,
} = {}) {
  const codec = {
    photosAtOnce,
    megapixelsAtOnce: 50,
    opened: [],
    heldPixels: 0,
    peakPixels: 0,
    async open(source, maxEdge, { signal }) {
      await beforeOpen?.(source, signal);
      if (source.uri.includes("undecodable")) throw new Error("Loading bitmap failed");
      const size = fitWithin(source, maxEdge);
      codec.opened.push(source.uri);
      codec.heldPixels += size.width * size.height;
      codec.peakPixels = Math.max(codec.peakPixels, codec.heldPixels);
      return {
        ...size,
        async encode(width, height, quality) {
          await new Promise(setImmediate);
          return {
            bytes: jpegOfSize(width, height, bytesFor(width, height, quality)),
            colorSpace: SRGB,
          };
        },
        release: () => (codec.heldPixels -= size.width * size.height),
      };
    },
  };
  return codec;
}

export function memoryFiles(sources) {
  const outputs = new Map();
  const copies = new Map(Object.entries(sources));
  return {
    outputs,
    copies,
    peekSource: async (uri, length) => ({
      size: copies.get(uri).length,
      head: copies.get(uri).subarray(0, length),
    }),
    readSource: async (uri) => copies.get(uri),
    discardSource: (uri) => copies.delete(uri),
    fingerprint: async (bytes) => bytes.join(),
    writeOutput: async (name, bytes) => outputs.set(name, bytes) && { name, path: name },
    readOutput: async (name) => outputs.get(name),
  };
}

// Browsers apply Exif orientation in some formats and not in others, so they never see it and the
// worker turns every picture itself.

import { bytesOf } from "../../utils/bytes";
import { ofKind, readHeaderSegments } from "../../utils/jpeg/segments";
import { pngChunks, writePngChunk } from "../../utils/pixels/pngChunks";
import { riffChunks } from "../../utils/source/containers";

// Where each orientation sends the stored x and y axes.
const AXES = {
  1: [1, 0, 0, 1],
  2: [-1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  4: [1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, 1, -1, 0],
  7: [0, -1, -1, 0],
  8: [0, -1, 1, 0],
};

export const axesOf = (orientation) => AXES[orientation];

const UNKNOWN_NAME = "juNK";

const EXIF_RENAMERS = {
  jpeg(bytes) {
    for (const { payload } of ofKind(readHeaderSegments(bytes), "exif")) {
      payload.set(bytesOf(UNKNOWN_NAME));
    }
  },
  png(bytes) {
    for (const { type, start, data } of pngChunks(bytes)) {
      if (type === "eXIf") bytes.set(writePngChunk(UNKNOWN_NAME, data), start);
    }
  },
  webp(bytes) {
    for (const { type, start } of riffChunks(bytes)) {
      if (type === "EXIF") bytes.set(bytesOf(UNKNOWN_NAME), start);
    }
  },
};

/** Gives the Exif blocks in `bytes` a name that decoders skip. */
export const hideOrientation = (bytes, format) => EXIF_RENAMERS[format]?.(bytes);

import { Failure, REASONS } from "../failures.js";
import { profileSegment } from "./profileChunks.js";
import {
  IDENTIFIERS,
  ofKind,
  readFrame,
  readSegments,
  wrapAsJpeg,
  writeAppSegment,
} from "./segments.js";
import { reachesEnd, segmentBytes } from "./walk.js";

const IMAGE_DATA = ["quantization", "huffman", "restartInterval", "frame", "scan"];
const ADOBE_TRANSFORM_AT = 11;

// Version 1.01, square pixels, no thumbnail.
const JFIF = writeAppSegment(0, IDENTIFIERS.jfif, [1, 1, 0, 0, 1, 0, 1, 0, 0]);

// Written afresh: of an Adobe segment, decoders need only the color transform.
const adobeSegments = (segments) =>
  ofKind(segments, "adobe")
    .filter(({ payload }) => payload[ADOBE_TRANSFORM_AT] <= 2)
    .slice(-1)
    .map(({ payload }) =>
      writeAppSegment(14, IDENTIFIERS.adobe, [0, 100, 0, 0, 0, 0, payload[ADOBE_TRANSFORM_AT]]),
    );

/** A new file from an encoder's image data and a profile. Nothing else is carried over. */
export function rebuildJpeg(encoded, profileBytes) {
  const segments = readSegments(encoded);
  const { components } = readFrame(segments);
  // Android reports success even when the encode failed or the disk filled half way.
  if (!components || ofKind(segments, "scan").length === 0 || !reachesEnd(segments)) {
    throw new Failure(REASONS.notEncoded);
  }
  return wrapAsJpeg([
    JFIF,
    // An RGB profile on a one-channel picture would be invalid.
    components === 1 ? [] : profileSegment(profileBytes),
    ...adobeSegments(segments),
    ...ofKind(segments, ...IMAGE_DATA).map((segment) => segmentBytes(encoded, segment)),
  ]);
}

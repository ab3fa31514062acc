import { indexOfText } from "../bytes.js";
import { holdsVideo, isCredentials, namesGainMap } from "../metadata/attachments.js";
import { exifRecords } from "../metadata/exif.js";
import { findingsOf } from "../metadata/findings.js";
import { readTags } from "../metadata/tags.js";
import { xmpRecords } from "../metadata/xmp.js";
import { pngChunks } from "../pixels/pngChunks.js";
import { riffChunks } from "./containers.js";
import { boxesIn, dataOf } from "./heif.js";
import { heifItems } from "./heifItems.js";
import { pngTextRecords, TEXT_CHUNK_STARTS } from "./pngText.js";

const credentials = () => ({ contentCredentials: true });
const gainMap = () => ({ gainMap: true });

const PNG_CHUNKS = new Map([
  ["eXIf", exifRecords],
  ["tIME", () => ({ otherTime: true })],
  ["caBX", credentials],
  ["gdAT", gainMap],
]);
const WEBP_CHUNKS = new Map([
  ["EXIF", exifRecords],
  ["XMP ", xmpRecords],
  ["C2PA", credentials],
]);
const HEIF_ITEMS = new Map([
  ["Exif", exifRecords],
  ["application/rdf+xml", xmpRecords],
  ["tmap", gainMap],
]);
const HEIF_BOXES = new Map([
  ["meta", (data) => ({ gainMap: namesGainMap(data) })],
  ["mpvd", () => ({ motionVideo: true })],
  ["sefd", (data) => ({ motionVideo: holdsVideo(data) })],
  ["uuid", (data) => ({ contentCredentials: isCredentials(data) })],
]);

const recordsIn = (parts, readers) =>
  parts.flatMap(({ type, data }) => readers.get(type)?.(data) ?? []);

function png(bytes) {
  const chunks = pngChunks(bytes, [...PNG_CHUNKS.keys(), ...TEXT_CHUNK_STARTS]);
  return [...recordsIn(chunks, PNG_CHUNKS), ...pngTextRecords(chunks)];
}

function heif(bytes) {
  const boxes = boxesIn(bytes);
  const items = heifItems(bytes, dataOf(boxes, "meta"), [...HEIF_ITEMS.keys()]);
  return [...recordsIn(items, HEIF_ITEMS), ...recordsIn(boxes, HEIF_BOXES)];
}

function gif(bytes) {
  const at = indexOfText(bytes, "\x0bXMP DataXMP");
  return at === -1 ? [] : xmpRecords(bytes.subarray(at, indexOfText(bytes, "\x01\xff\xfe", at)));
}

const RECORD_READERS = {
  png,
  webp: (bytes) => recordsIn(riffChunks(bytes), WEBP_CHUNKS),
  heic: heif,
  avif: heif,
  gif,
  bmp: () => [],
};

/** For every format but JPEG: the `findings`, and ExifReader's `tags` for the size of a WebP or GIF. */
export function readContainerFindings(bytes, format) {
  const hasSizeTags = format === "webp" || format === "gif";
  return {
    tags: hasSizeTags ? readTags(bytes, { includeTags: { riff: true, gif: true } }) : {},
    findings: findingsOf(orNone(() => RECORD_READERS[format](bytes))),
  };
}

// Whether a damaged container still holds a picture is for its own reader to say.
function orNone(readRecords) {
  try {
    return readRecords();
  } catch {
    return [];
  }
}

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
import { PNG_PICTURE_CHUNKS } from "./pngOriginal.js";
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
  ["sefd", (data) => ({ makerBlock: true, motionVideo: holdsVideo(data) })],
  ["uuid", (data) => ({ contentCredentials: isCredentials(data) })],
]);

const recordsIn = (parts, readers) =>
  parts.flatMap(({ type, data }) => readers.get(type)?.(data) ?? []);

// One walk serves the picture's reader too, as a PNG can have a million chunks.
function png(bytes) {
  const starts = [...PNG_PICTURE_CHUNKS, ...PNG_CHUNKS.keys(), ...TEXT_CHUNK_STARTS];
  const chunks = pngChunks(bytes, starts);
  return {
    tags: { chunks },
    records: [...recordsIn(chunks, PNG_CHUNKS), ...pngTextRecords(chunks)],
  };
}

const webp = (bytes) => ({
  tags: readTags(bytes, { includeTags: { riff: true } }),
  records: recordsIn(riffChunks(bytes), WEBP_CHUNKS),
});

function heif(bytes) {
  try {
    const boxes = boxesIn(bytes);
    const items = heifItems(bytes, dataOf(boxes, "meta"), [...HEIF_ITEMS.keys()]);
    return { records: [...recordsIn(items, HEIF_ITEMS), ...recordsIn(boxes, HEIF_BOXES)] };
  } catch {
    // Whether damaged boxes still hold a picture is for the picture's reader to say.
    return {};
  }
}

function gif(bytes) {
  const xmpAt = indexOfText(bytes, "\x0bXMP DataXMP");
  const xmp = xmpAt !== -1 && bytes.subarray(xmpAt, indexOfText(bytes, "\x01\xff\xfe", xmpAt));
  return {
    tags: readTags(bytes, { includeTags: { gif: true } }),
    records: xmp ? xmpRecords(xmp) : [],
  };
}

const READERS = { png, webp, heic: heif, avif: heif, gif };

/** For every format but JPEG: the `findings`, and the `tags` that its reader in containers.js needs. */
export function readContainerFindings(bytes, format) {
  const { tags = {}, records = [] } = READERS[format]?.(bytes) ?? {};
  return { tags, findings: findingsOf(records) };
}

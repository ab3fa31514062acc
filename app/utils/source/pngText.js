import { textAt } from "../bytes.js";
import { inflateUpTo } from "../inflate.js";
import { exifRecords } from "../metadata/exif.js";
import { fieldNames, isReadField, recordOf } from "../metadata/fields.js";
import { photoshopRecords } from "../metadata/photoshop.js";
import { MAX_METADATA_BYTES } from "../metadata/tags.js";
import { xmpRecords } from "../metadata/xmp.js";

const TEXT_CHUNKS = ["tEXt", "zTXt", "iTXt"];

const MAX_KEYWORD_BYTES = 80;

// A raw profile is a name line, a length line, then hexadecimal.
function fromRawProfile(text) {
  const hex = textAt(text, 0, text.length).trim().split("\n").slice(2).join("");
  return new Uint8Array(hex.length >> 1).map((_, i) => parseInt(hex.substr(2 * i, 2), 16));
}

const raw = (read) => (text) => read(fromRawProfile(text));

// libvips, ImageMagick, GIMP and ExifTool keep whole blocks of metadata under these keywords.
const BLOCK_READERS = new Map([
  ["xml:com.adobe.xmp", xmpRecords],
  ["raw profile type xmp", raw(xmpRecords)],
  ["raw profile type exif", raw(exifRecords)],
  ["raw profile type app1", raw(exifRecords)],
  ["raw profile type iptc", raw(photoshopRecords)],
  ["raw profile type 8bim", raw(photoshopRecords)],
]);

/** How the chunks that are read here start: with their type and four letters of a keyword. */
export const TEXT_CHUNK_STARTS = TEXT_CHUNKS.flatMap((type) =>
  ["XML:", "Raw ", "exif", ...fieldNames("file")].map((keyword) => type + keyword.slice(0, 4)),
);

const keywordOf = ({ data }) => textAt(data, 0, MAX_KEYWORD_BYTES).split("\0")[0];
const afterZero = (bytes) => bytes.subarray(bytes.indexOf(0) + 1);

function inflated(compressed) {
  try {
    return inflateUpTo(compressed, MAX_METADATA_BYTES);
  } catch {
    return new Uint8Array();
  }
}

function textBytesOf({ type, data }) {
  const body = afterZero(data);
  if (type === "tEXt") return body;
  if (type === "zTXt") return inflated(body.subarray(1));
  // A compression flag and method, a language and a translated keyword come first.
  const text = afterZero(afterZero(body.subarray(2)));
  return body[0] ? inflated(text) : text;
}

const textOf = (chunk) =>
  new TextDecoder(chunk.type === "iTXt" ? "utf-8" : "latin1").decode(textBytesOf(chunk));

/** The records in a PNG's text chunks. Only the last chunk of each keyword is unpacked. */
export function pngTextRecords(chunks) {
  const blocks = [];
  const fields = [];
  const texts = chunks.filter(({ type }) => TEXT_CHUNKS.includes(type));
  for (const [keyword, chunk] of new Map(texts.map((chunk) => [keywordOf(chunk), chunk]))) {
    // ImageMagick also writes single tags as text, as in "exif:GPSLatitude".
    const name = keyword.includes(":") ? keyword : `file:${keyword}`;
    const readBlock = BLOCK_READERS.get(keyword.toLowerCase());
    if (readBlock) blocks.push(readBlock(textBytesOf(chunk)));
    else if (isReadField(name)) fields.push([name, textOf(chunk)]);
  }
  return [...blocks.flat(), recordOf(fields)];
}

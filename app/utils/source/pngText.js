import { concatBytes, textAt } from "../bytes.js";
import { inflateInSlices } from "../inflate.js";
import { exifRecords } from "../metadata/exif.js";
import { fieldNames, isReadField, recordOf } from "../metadata/fields.js";
import { photoshopRecords } from "../metadata/photoshop.js";
import { MAX_METADATA_BYTES } from "../metadata/tags.js";
import { xmpRecords } from "../metadata/xmp.js";

const TEXT_CHUNKS = ["tEXt", "zTXt", "iTXt"];

const MAX_KEYWORD_BYTES = 80;

// A raw profile is a name line, a length line, then lines of hexadecimal.
const RAW_HEADER = /^\n?.*\n\s*\d+\n/;
const HEX_VALUES = new Int8Array(256).map((_, code) =>
  "0123456789abcdef".indexOf(String.fromCharCode(code).toLowerCase()),
);

function fromRawProfile(text) {
  const { length } = text;
  const bytes = new Uint8Array(length >> 1);
  let count = 0;
  for (
    let at = RAW_HEADER.exec(textAt(text, 0, MAX_KEYWORD_BYTES))?.[0].length;
    at < length;
    at += 1
  ) {
    const high = HEX_VALUES[text[at]];
    if (high !== -1) bytes[count++] = (high << 4) | HEX_VALUES[text[++at]];
  }
  return bytes.subarray(0, count);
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

/** Returns a function that inflates as much as is undamaged and fits the room left for the file. */
function inflater(room) {
  return (compressed) => {
    const slices = [];
    try {
      for (const slice of room > 0 ? inflateInSlices([compressed]) : []) {
        slices.push(slice);
        room -= slice.length;
        if (room <= 0) break;
      }
    } catch {
      // What came before the damage still counts.
    }
    return concatBytes(slices);
  };
}

function textBytesOf({ type, data }, inflate) {
  const body = afterZero(data);
  if (type === "tEXt") return body;
  if (type === "zTXt") return inflate(body.subarray(1));
  // A compression flag and method, a language and a translated keyword come first.
  const text = afterZero(afterZero(body.subarray(2)));
  return body[0] ? inflate(text) : text;
}

/** The records in the text chunks among these. Only the keywords that are read are unpacked. */
export function pngTextRecords(chunks) {
  // Hexadecimal doubles a block's length.
  const inflate = inflater(2 * MAX_METADATA_BYTES);
  const blocks = [];
  const fields = [];
  for (const chunk of chunks.filter(({ type }) => TEXT_CHUNKS.includes(type))) {
    const keyword = keywordOf(chunk);
    // ImageMagick also writes single tags as text, as in "exif:GPSLatitude".
    const name = keyword.includes(":") ? keyword : `file:${keyword}`;
    const readBlock = BLOCK_READERS.get(keyword.toLowerCase());
    if (readBlock) blocks.push(readBlock(textBytesOf(chunk, inflate)));
    else if (isReadField(name)) {
      const decoder = new TextDecoder(chunk.type === "iTXt" ? "utf-8" : "latin1");
      fields.push([name, decoder.decode(textBytesOf(chunk, inflate))]);
    }
  }
  return [...blocks.flat(), recordOf(fields)];
}

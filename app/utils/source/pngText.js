import { bytesOf } from "../bytes.js";
import { wrapAsJpeg, writeAppSegment } from "../jpeg/segments.js";
import { readTags } from "../metadata/tags.js";

// libvips, ImageMagick, GIMP and ExifTool keep metadata in PNG text chunks, some of it in forms
// that ExifReader returns as plain text. Each is handed back to it in a wrapping that it knows.

const asXmpFile = (text) => bytesOf(`<?xpacket begin=""?>${text.slice(text.search(/<(?!\?)/))}`);

const MAX_SEGMENT_HEX_DIGITS = 2 * 65000;

// A raw profile is a name line, a length line, then hexadecimal.
const hexOf = (text) => text.trim().split("\n").slice(2).join("");
const fromHex = (hex) => hex.replace(/../g, (pair) => String.fromCharCode(parseInt(pair, 16)));

const inSegment = (number, identifier) => (text) =>
  wrapAsJpeg([
    writeAppSegment(number, identifier + fromHex(hexOf(text).slice(0, MAX_SEGMENT_HEX_DIGITS))),
  ]);

const WRAPPINGS = {
  "XML:com.adobe.xmp": asXmpFile,
  "Raw profile type xmp": (text) => asXmpFile(fromHex(hexOf(text))),
  "Raw profile type APP1": inSegment(1, ""),
  "Raw profile type iptc": inSegment(13, "Photoshop 3.0\0"),
  "Raw profile type 8bim": inSegment(13, "Photoshop 3.0\0"),
};

/** The tags of each metadata block that a PNG's text tags hold. */
export const tagsInPngText = ({ png = {} }) =>
  Object.keys(WRAPPINGS)
    .filter((keyword) => typeof png[keyword]?.value === "string")
    .map((keyword) => readTags(WRAPPINGS[keyword](png[keyword].value)));

import { hasTextAt, textAt } from "../bytes.js";
import { fieldNames, recordOf } from "./fields.js";
import { IPTC_TAGS, iptcRecordOf } from "./iptc.js";
import { readTags } from "./tags.js";
import { xmpRecords } from "./xmp.js";

const TIFF_HEADER = /II\*\0|MM\0\*/;
const MAX_PREFIX_BYTES = 64;
const CHARSET_BYTES = 8;
const UNREADABLE = "<faulty value>";
const SRGB = 1;

const includeTags = {
  exif: [
    ...fieldNames("exif"),
    "Orientation",
    "ColorSpace",
    "InteroperabilityIndex",
    "ApplicationNotes",
  ],
  iptc: IPTC_TAGS,
  thumbnail: true,
};

const partsOf = ({ value }) => (Array.isArray(value) ? value : [value]);

// These texts start with the name of their character set.
function codedText(parts, utf16) {
  if (typeof parts[0] !== "number") return parts.join("").replace(/^(ASCII|UNICODE)/, "");
  const bytes = Uint8Array.from(parts);
  const encoding = hasTextAt(bytes, 0, "UNICODE") ? utf16 : "utf-8";
  return new TextDecoder(encoding).decode(bytes.subarray(CHARSET_BYTES));
}

const asFraction = (part) => [part].flat().join("/");
const asClockDigits = (part) =>
  String(part[1] > 0 ? Math.floor(part[0] / part[1]) : 0).padStart(2, "0");

// ExifReader's descriptions of these are placeholders, or "NaN" where a part is unset.
function textOf(name, tag, utf16) {
  const parts = partsOf(tag);
  if (parts[0] === UNREADABLE) return "";
  if (name === "UserComment" || name === "GPSAreaInformation") return codedText(parts, utf16);
  if (name === "GPSTimeStamp") return parts.map(asClockDigits).join(":");
  if (name.endsWith("itude")) return parts.map(asFraction).join(" ");
  return name.endsWith("Ref") ? parts.join("") : String(tag.description);
}

const headerIn = (block) => TIFF_HEADER.exec(textAt(block, 0, MAX_PREFIX_BYTES));

export const startsExif = (block) => Boolean(headerIn(block));

/** The records of an Exif block, whichever prefix its container or its writer gave it. */
export function exifRecords(block) {
  const header = headerIn(block);
  if (!header) return [];
  const { exif = {}, iptc, Thumbnail } = readTags(block.subarray(header.index), { includeTags });
  const utf16 = header[0].startsWith("II") ? "utf-16le" : "utf-16be";
  const { Orientation, ColorSpace, InteroperabilityIndex, ApplicationNotes, ...tags } = exif;

  return [
    {
      ...recordOf(
        Object.entries(tags).map(([name, tag]) => [`exif:${name}`, textOf(name, tag, utf16)]),
      ),
      orientation: [1, 2, 3, 4, 5, 6, 7, 8].find((value) => value === Orientation?.value),
      declaresAdobeRgb: InteroperabilityIndex?.description === "R03" && ColorSpace?.value !== SRGB,
      thumbnail: Boolean(Thumbnail?.image || Thumbnail?.StripOffsets),
    },
    // As in a TIFF file, IPTC and XMP can be tags of their own.
    iptcRecordOf(iptc),
    ...(ApplicationNotes ? xmpRecords(Uint8Array.from(partsOf(ApplicationNotes))) : []),
  ];
}

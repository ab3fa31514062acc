import { concatBytes, indexOfText, textAt } from "../bytes.js";
import {
  endsInSamsungTrailer,
  holdsVideo,
  isCredentials,
  namesGainMap,
} from "../metadata/attachments.js";
import { exifRecords, startsExif } from "../metadata/exif.js";
import { recordOf } from "../metadata/fields.js";
import { findingsOf } from "../metadata/findings.js";
import { photoshopRecords } from "../metadata/photoshop.js";
import { xmpRecords } from "../metadata/xmp.js";
import { ofKind, readSegments } from "./segments.js";

// Cameras of the 1990s wrote their data as text into APP12.
const PICTURE_INFO = /\[(picture|camera) info\]|TimeDate=/;

// A part of extended XMP starts with its packet's id and length, and its own offset.
const PART_HEADER_BYTES = 32 + 4 + 4;

const textOf = ({ payload }) => textAt(payload, 0, payload.length);
const afterIdentifier = ({ payload }) => payload.subarray(payload.indexOf(0) + 1);

const EXIF_IDENTIFIER_BYTES = 6;
// A gain map can follow a depth map and a few other mattes.
const MAX_EXTRA_PICTURES = 8;

const RECORDS_BY_KIND = {
  jfif: ({ payload }) => ({ thumbnail: payload[12] * payload[13] > 0 }),
  thumbnail: () => ({ thumbnail: true }),
  cameraInfo: () => ({ makerBlock: true }),
  credentials: ({ payload }) => ({ contentCredentials: isCredentials(payload) }),
  unknown: (segment) => ({
    makerBlock: segment.marker === "APP12" && PICTURE_INFO.test(textOf(segment)),
  }),
};

// Exif that is too long for one segment goes on in the next, with no header of its own.
function exifBlocks(segments) {
  const blocks = [];
  for (const { payload } of ofKind(segments, "exif")) {
    if (startsExif(payload)) blocks.push([payload]);
    else blocks.at(-1)?.push(payload.subarray(EXIF_IDENTIFIER_BYTES));
  }
  return blocks.map(concatBytes);
}

function extendedXmpPackets(segments) {
  const packets = new Map();
  const parts = ofKind(segments, "extendedXmp")
    .map(afterIdentifier)
    .map((part) => ({ header: textAt(part, 0, PART_HEADER_BYTES), part }))
    // The headers sort by packet, then by offset.
    .sort((a, b) => (a.header < b.header ? -1 : 1));
  for (const { header, part } of parts) {
    const id = header.slice(0, -4);
    packets.set(id, [...(packets.get(id) ?? []), part.subarray(PART_HEADER_BYTES)]);
  }
  return [...packets.values()].map(concatBytes);
}

const taggedRecords = (segments) => [
  ...exifBlocks(segments).flatMap(exifRecords),
  ...ofKind(segments, "xmp").map(afterIdentifier).flatMap(xmpRecords),
  ...extendedXmpPackets(segments).flatMap(xmpRecords),
  ...photoshopRecords(concatBytes(ofKind(segments, "iptc").map(afterIdentifier))),
];

// A picture after the end has metadata of its own, but no say in how the first is shown.
function extraPictureRecords(segments, room = MAX_EXTRA_PICTURES) {
  const trailer = ofKind(segments, "trailer")[0]?.payload;
  const start = trailer && room > 0 ? indexOfText(trailer, "\xff\xd8\xff") : -1;
  if (start === -1) return [];
  const picture = readSegments(trailer.subarray(start));
  return [
    { gainMap: ofKind(picture, "xmp", "unknown").some(({ payload }) => namesGainMap(payload)) },
    ...taggedRecords(picture).map(({ orientation, declaresAdobeRgb, ...rest }) => rest),
    ...extraPictureRecords(picture, room - 1),
  ];
}

/** The findings in a JPEG, wherever its blocks stand. */
export function readJpegFindings(bytes, segments) {
  const [scan] = ofKind(segments, "scan");
  // A video can follow the scan with no end marker between, and its bytes can pass for a comment.
  const scanEnd = scan ? scan.offset + scan.lengthBytes : bytes.length;
  const comments = ofKind(segments, "comment").filter(({ offset }) => offset < scanEnd);
  const afterScan = bytes.subarray(scanEnd);
  return findingsOf([
    ...taggedRecords(segments),
    ...segments.flatMap((segment) => RECORDS_BY_KIND[segment.kind]?.(segment) ?? []),
    recordOf(comments.map((segment) => ["file:Comment", textOf(segment)])),
    { motionVideo: holdsVideo(afterScan), makerBlock: endsInSamsungTrailer(afterScan) },
    ...extraPictureRecords(segments),
  ]);
}

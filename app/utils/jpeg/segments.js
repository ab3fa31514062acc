import { bytesOf, concatBytes, hasTextAt, uint16, viewOf } from "../bytes.js";
import { STRAY, TRAILER, UNREAD, walkHeader, walkJpeg } from "./walk.js";

export const IDENTIFIERS = { jfif: "JFIF\0", profile: "ICC_PROFILE\0", adobe: "Adobe" };

// [marker, the text that its payload starts with, kind, the kind in plain words]
const KINDS = [
  ["SOI", "", "start", "Start of image"],
  ["EOI", "", "end", "End of image"],
  ["SOF", "", "frame", "Picture size"],
  ["SOS", "", "scan", "Picture data"],
  ["DQT", "", "quantization", "Quality tables"],
  ["DHT", "", "huffman", "Compression tables"],
  ["DRI", "", "restartInterval", "Restart interval"],
  ["RST", "", "restart", "Restart marker"],
  ["APP0", IDENTIFIERS.jfif, "jfif", "JFIF header"],
  ["APP2", IDENTIFIERS.profile, "profile", "Color profile"],
  ["APP14", IDENTIFIERS.adobe, "adobe", "Adobe color info"],
  ["APP0", "JFXX\0", "thumbnail", "Thumbnail"],
  ["APP0", "II\x1a\0\0\0HEAPJPGM", "cameraInfo", "Camera info"],
  ["APP1", "Exif\0", "exif", "Exif metadata"],
  ["APP1", "http://ns.adobe.com/xap/", "xmp", "XMP metadata"],
  ["APP1", "http://ns.adobe.com/xmp/extension/", "extendedXmp", "XMP metadata"],
  ["APP2", "MPF\0", "pictureIndex", "Index of extra pictures"],
  ["APP11", "JP", "credentials", "Content credentials"],
  ["APP13", "Photoshop 3.0", "iptc", "IPTC metadata"],
  ["COM", "", "comment", "Comment"],
  [STRAY, "", "stray", "Data between blocks"],
  [TRAILER, "", "trailer", "Data after the picture"],
  [UNREAD, "", "unread", "Too many blocks to read"],
];

// An APPn marker alone says nothing about its contents: the identifier does.
function identify(segment) {
  const family = segment.marker.replace(/^(SOF|RST)\d+$/, "$1");
  const [, , kind = "unknown", label = "Unknown data"] =
    KINDS.find(([marker, text]) => marker === family && hasTextAt(segment.payload, 0, text)) ?? [];
  return { ...segment, kind, label };
}

/** The marker walk, with each segment's `kind` and `label`. */
export const readSegments = (bytes) => walkJpeg(bytes).map(identify);

export const readHeaderSegments = (bytes) => walkHeader(bytes).map(identify);

export const ofKind = (segments, ...kinds) => segments.filter(({ kind }) => kinds.includes(kind));

export function readFrame(segments) {
  const payload = ofKind(segments, "frame")[0]?.payload;
  if (!(payload?.length >= 6)) return { width: 0, height: 0, components: 0 };
  const view = viewOf(payload);
  return { width: view.getUint16(3), height: view.getUint16(1), components: payload[5] };
}

export function writeAppSegment(number, identifier, ...fields) {
  const payload = concatBytes([bytesOf(identifier), ...fields]);
  return concatBytes([[0xff, 0xe0 + number], uint16(payload.length + 2), payload]);
}

export const END_MARKER = Uint8Array.of(0xff, 0xd9);

export const wrapAsJpeg = (parts) => concatBytes([[0xff, 0xd8], ...parts, END_MARKER]);

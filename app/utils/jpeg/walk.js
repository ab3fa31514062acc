// The three kinds of bytes that belong to no marker.
export const STRAY = "Stray bytes";
export const TRAILER = "Trailer";
export const UNREAD = "Unread";

// Far more than any encoder writes; it keeps a file of nothing but markers quick to refuse.
const MAX_SEGMENTS = 10000;

const FIRST_CODE = 0xc0;
const SOS_CODE = 0xda;
const SINGLE_NAMES = {
  0xc4: "DHT",
  0xc8: "JPG",
  0xcc: "DAC",
  0xd8: "SOI",
  0xd9: "EOI",
  0xda: "SOS",
  0xdb: "DQT",
  0xdc: "DNL",
  0xdd: "DRI",
  0xde: "DHP",
  0xdf: "EXP",
  0xfe: "COM",
};
const NUMBERED_NAMES = { 0xc: "SOF", 0xd: "RST", 0xe: "APP", 0xf: "JPG" };

const markerName = (code) => SINGLE_NAMES[code] ?? `${NUMBERED_NAMES[code >> 4]}${code & 0xf}`;
const isRestart = (code) => code >= 0xd0 && code <= 0xd7;
const hasLength = (code) => code < 0xd0 || code > 0xd9;

// Both searches jump with indexOf: a loop over every byte is many times slower without a JIT.
function findMarker(bytes, from) {
  for (let at = bytes.indexOf(0xff, from); at !== -1; at = bytes.indexOf(0xff, at + 1)) {
    if (bytes[at + 1] >= FIRST_CODE && bytes[at + 1] !== 0xff) return at;
  }
  return bytes.length;
}

function findScanEnd(bytes, from) {
  let at = bytes.indexOf(0xff, from);
  while (at !== -1) {
    let codeAt = at + 1;
    while (bytes[codeAt] === 0xff) codeAt += 1;
    if (codeAt === bytes.length) break;
    if (bytes[codeAt] !== 0 && !isRestart(bytes[codeAt])) return at;
    at = bytes.indexOf(0xff, codeAt + 1);
  }
  return Infinity;
}

function span(bytes, marker, offset, end, payloadStart = offset, payloadEnd = end) {
  return {
    marker,
    offset,
    lengthBytes: Math.min(end, bytes.length) - offset,
    payload: bytes.subarray(payloadStart, payloadEnd),
    isCutOff: end > bytes.length,
  };
}

function readSegment(bytes, offset) {
  const markerAt = findMarker(bytes, offset);
  if (markerAt > offset) return span(bytes, STRAY, offset, markerAt);

  const code = bytes[offset + 1];
  const marker = markerName(code);
  if (!hasLength(code)) return span(bytes, marker, offset, offset + 2, offset + 2);

  const declaredLength = (bytes[offset + 2] << 8) | bytes[offset + 3];
  const payloadEnd = offset + 2 + Math.max(2, declaredLength);
  const end = marker === "SOS" ? findScanEnd(bytes, payloadEnd) : payloadEnd;
  return span(bytes, marker, offset, end, offset + 4, payloadEnd);
}

/**
 * Splits any bytes into segments that cover them exactly, with no judgement.
 * A scan's segment includes its coded data and restart markers; its `payload` is only the header.
 */
export function walkJpeg(bytes) {
  const segments = [];
  let offset = 0;
  while (offset < bytes.length) {
    let segment;
    if (segments.at(-1)?.marker === "EOI") segment = span(bytes, TRAILER, offset, bytes.length);
    else if (segments.length === MAX_SEGMENTS) segment = span(bytes, UNREAD, offset, bytes.length);
    else segment = readSegment(bytes, offset);
    segments.push(segment);
    offset += segment.lengthBytes;
  }
  return segments;
}

/** The segments before the first scan, which are found without reading the picture data. */
export function walkHeader(bytes) {
  const segments = [];
  let offset = 0;
  while (offset < bytes.length && !(bytes[offset] === 0xff && bytes[offset + 1] === SOS_CODE)) {
    segments.push(readSegment(bytes, offset));
    offset += segments.at(-1).lengthBytes;
  }
  return segments;
}

export const segmentBytes = (bytes, { offset, lengthBytes }) =>
  bytes.subarray(offset, offset + lengthBytes);

export const reachesEnd = (segments) => segments.some(({ marker }) => marker === "EOI");

// An editor may drop a gain map or video and keep the XMP that announces it, so these are told by
// the attached data's own signature.

import { hasTextAt, indexOfText, textAt } from "../bytes.js";

const GAIN_MAP = /hdr-?gain-?map|urn:iso:std:iso:ts:21496/i;
const MAX_HEADER_BYTES = 64;

export const namesGainMap = (bytes) => GAIN_MAP.test(textAt(bytes, 0, bytes.length));

export function holdsVideo(bytes) {
  const at = indexOfText(bytes, "ftyp");
  return at !== -1 && /^(mp4|iso|qt)/.test(textAt(bytes, at + 4, 3));
}

export const endsInSamsungTrailer = (bytes) => hasTextAt(bytes, bytes.length - 4, "SEFT");

export const isCredentials = (bytes) => textAt(bytes, 0, MAX_HEADER_BYTES).includes("c2pa");

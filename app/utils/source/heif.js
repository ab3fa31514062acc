// HEIC and AVIF. ExifReader gives neither the crop nor the color codes, and takes the first profile
// in the file, which may be a depth map's, so the main picture's properties are read here.

import { bytesOf, hasTextAt, textAt, uint32, viewOf } from "../bytes.js";
import { asShown } from "./heifTransforms.js";
import { replacing } from "./repairs.js";

const ALPHA_ITEM = /hevc:2015:auxid:1|auxiliary:alpha/;
export const VERSION_AND_FLAGS = 4;
const PROFILE_TYPES = ["prof", "rICC"];

export function boxesIn(bytes = new Uint8Array(), from = 0) {
  const view = viewOf(bytes);
  const boxes = [];
  for (let start = from; start + 8 <= bytes.length; start = boxes.at(-1).end) {
    const hasLongSize = view.getUint32(start) === 1;
    const size = hasLongSize
      ? view.getUint32(start + 8) * 2 ** 32 + view.getUint32(start + 12)
      : view.getUint32(start) || bytes.length - start;
    const end = start + Math.max(8, size);
    const data = bytes.subarray(start + (hasLongSize ? 16 : 8), end);
    boxes.push({ type: textAt(bytes, start + 4, 4), end, data });
  }
  return boxes;
}

const ofType = (boxes, ...types) => boxes.filter(({ type }) => types.includes(type));
export const dataOf = (boxes, type) => ofType(boxes, type)[0]?.data;

/** Returns a function that reads the next number of 1, 2 or 4 bytes. */
export function fieldReader(data, at) {
  const view = viewOf(data);
  return (length) => view[`getUint${8 * length}`]((at += length) - length);
}

// A box's version, its first byte, says how long the item IDs in it are.
const idLengthIn = (data) => (data[0] === 0 ? 2 : 4);

/** Each reference of a type, with the item that it is `from` and the first that it is `to`. */
const referencesOf = (type, iref) =>
  ofType(boxesIn(iref, VERSION_AND_FLAGS), type).map(({ data }) => {
    const read = fieldReader(data, 0);
    const from = read(idLengthIn(iref));
    return { data, from, to: read(2) > 0 ? read(idLengthIn(iref)) : null };
  });

function propertiesOf(itemId, iprp) {
  const boxes = boxesIn(iprp);
  const properties = boxesIn(dataOf(boxes, "ipco"));
  for (const { data } of ofType(boxes, "ipma")) {
    const read = fieldReader(data, VERSION_AND_FLAGS);
    const readIndex = () => (data[3] & 1 ? read(2) & 0x7fff : read(1) & 0x7f);
    for (let entries = read(4); entries > 0; entries -= 1) {
      const id = read(idLengthIn(data));
      const indexes = Array.from({ length: read(1) }, readIndex);
      if (id === itemId) return indexes.flatMap((index) => properties[index - 1] ?? []);
    }
  }
  return [];
}

function readColors(properties) {
  const boxes = ofType(properties, "colr").map(({ data }) => data);
  const nclx = boxes.find((data) => hasTextAt(data, 0, "nclx"));
  return {
    profileBytes: boxes.find((data) => PROFILE_TYPES.includes(textAt(data, 0, 4)))?.slice(4),
    colorCodes: nclx && { primariesCode: nclx[5], transferCode: nclx[7] },
  };
}

const isAlpha = (properties) =>
  ofType(properties, "auxC").some(({ data }) => ALPHA_ITEM.test(textAt(data, 0, data.length)));

// The alpha is a gray picture of its own. These repairs make it the main one, and no one's attachment.
function maskRepairsOf(bytes, pitm, reference) {
  const over = (data, at, part) => {
    const start = data.byteOffset - bytes.byteOffset + at;
    return replacing(start, start + part.length, part);
  };
  return [
    over(pitm, VERSION_AND_FLAGS, uint32(reference.from).slice(-idLengthIn(pitm))),
    over(reference.data, -4, bytesOf("none")),
  ];
}

function readMainPicture(bytes, meta) {
  const boxes = boxesIn(meta, VERSION_AND_FLAGS);
  const [pitm, iprp, iref] = ["pitm", "iprp", "iref"].map((type) => dataOf(boxes, type));
  const id = pitm && fieldReader(pitm, VERSION_AND_FLAGS)(idLengthIn(pitm));
  const properties = propertiesOf(id, iprp);
  const ispe = dataOf(properties, "ispe");
  if (!ispe) return {};

  const size = { width: viewOf(ispe).getUint32(4), height: viewOf(ispe).getUint32(8) };
  const referenceFromMain = (type) => referencesOf(type, iref).find(({ from }) => from === id);
  // A picture that is made of tiles may state its colors only on them.
  const firstTile = propertiesOf(referenceFromMain("dimg")?.to, iprp);
  const shown = asShown(size, properties);
  const alpha = referencesOf("auxl", iref).find(
    ({ from, to }) => to === id && isAlpha(propertiesOf(from, iprp)),
  );
  const isAlphaTurnedAlike =
    alpha && asShown(size, propertiesOf(alpha.from, iprp)).orientation === shown.orientation;
  return {
    ...size,
    shown,
    ...readColors([...properties, ...firstTile]),
    mayHaveAlpha: ALPHA_ITEM.test(textAt(iprp, 0, iprp.length)),
    isPremultiplied: Boolean(referenceFromMain("prem")),
    maskRepairs: isAlphaTurnedAlike ? maskRepairsOf(bytes, pitm, alpha) : null,
  };
}

export function readHeif(bytes) {
  const boxes = ofType(boxesIn(bytes), "meta", "moov", "mdat");
  const isWhole = boxes.length > 0 && boxes.every(({ end }) => end <= bytes.length);
  return { isWhole, ...(isWhole && readMainPicture(bytes, dataOf(boxes, "meta"))) };
}

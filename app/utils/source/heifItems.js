// ExifReader finds only the first XMP item, which may be a gain map's, and none under a burst's brand.

import { concatBytes, textAt } from "../bytes.js";
import { MAX_METADATA_BYTES } from "../metadata/tags.js";
import { boxesIn, dataOf, fieldReader, VERSION_AND_FLAGS } from "./heif.js";

const IN_FILE = 0;
const IN_IDAT = 1;
const MAX_ITEM_INFO_BYTES = 200;

function itemTypes(iinf) {
  const entries = boxesIn(iinf, VERSION_AND_FLAGS + (iinf[0] === 0 ? 2 : 4));
  return entries.map(({ data }) => {
    const idLength = data[0] < 3 ? 2 : 4;
    // The id and a protection index come before the type, and a name before any MIME type.
    const text = textAt(data, VERSION_AND_FLAGS + idLength + 2, MAX_ITEM_INFO_BYTES);
    const type = text.startsWith("mime") ? text.split("\0")[1] : text.slice(0, 4);
    return [fieldReader(data, VERSION_AND_FLAGS)(idLength), type];
  });
}

function* itemPlaces(iloc) {
  const readField = fieldReader(iloc, VERSION_AND_FLAGS);
  const read = (length) =>
    length === 8 ? readField(4) * 2 ** 32 + readField(4) : length && readField(length);
  const readLengths = (pair = read(1)) => [pair >> 4, pair & 15];
  const version = iloc[0];
  const idLength = version < 2 ? 2 : 4;
  const [offsetLength, sizeLength] = readLengths();
  const [baseLength, indexLength] = readLengths();

  for (let items = read(idLength); items > 0; items -= 1) {
    const id = read(idLength);
    const storage = version > 0 ? read(2) & 15 : IN_FILE;
    read(2); // Which file holds the data.
    const base = read(baseLength);
    const extents = Array.from({ length: sizeLength ? read(2) : Math.min(read(2), 1) }, () => {
      if (version > 0) read(indexLength);
      const start = base + read(offsetLength);
      return [start, start + (read(sizeLength) || Infinity)];
    });
    yield { id, storage, extents };
  }
}

/** The items of these types, as `{ type, data }`. May throw on damaged boxes. */
export function heifItems(bytes, meta, wantedTypes) {
  const boxes = boxesIn(meta, VERSION_AND_FLAGS);
  const types = new Map(itemTypes(dataOf(boxes, "iinf")));
  const stores = { [IN_FILE]: bytes, [IN_IDAT]: dataOf(boxes, "idat") };
  const items = [];
  let room = 2 * MAX_METADATA_BYTES;
  for (const { id, storage, extents } of itemPlaces(dataOf(boxes, "iloc"))) {
    if (!stores[storage] || !wantedTypes.includes(types.get(id))) continue;
    const parts = extents.map((extent) => stores[storage].subarray(...extent));
    // Extents can overlap, and so add up to far more than the file.
    room -= parts.reduce((total, part) => total + part.length, 0);
    if (room >= 0) items.push({ type: types.get(id), data: concatBytes(parts) });
  }
  return items;
}

// ExifReader looks for IPTC within one JPEG segment, and Photoshop's resources can span several.

import { indexOfText, viewOf } from "../bytes.js";
import { exifRecords } from "./exif.js";
import { iptcRecord } from "./iptc.js";
import { xmpRecords } from "./xmp.js";

const DATASET_MARK = 0x1c;
// Photoshop writes a few dozen, and one for each saved path.
const MAX_RESOURCES = 2000;

const thumbnail = () => ({ thumbnail: true });
const READERS_BY_ID = {
  0x0404: iptcRecord,
  0x0409: thumbnail,
  0x040c: thumbnail,
  0x0422: exifRecords,
  0x0424: xmpRecords,
};

// Each is "8BIM", an id, a name padded to an even length, a size and the data, however padded.
function resourcesIn(bytes) {
  const view = viewOf(bytes);
  const resources = [];
  let at = indexOfText(bytes, "8BIM");
  while (at !== -1 && resources.length < MAX_RESOURCES) {
    const start = at + 12 + (bytes[at + 6] & ~1);
    if (start > bytes.length) break;
    const end = start + view.getUint32(start - 4);
    resources.push({ id: view.getUint16(at + 4), data: bytes.subarray(start, end) });
    at = indexOfText(bytes, "8BIM", end);
  }
  return resources;
}

/** The records of Photoshop's resources, or of the bare IPTC that some write in their place. */
export const photoshopRecords = (bytes) =>
  bytes[0] === DATASET_MARK
    ? [iptcRecord(bytes)]
    : resourcesIn(bytes).flatMap(({ id, data }) => READERS_BY_ID[id]?.(data) ?? []);

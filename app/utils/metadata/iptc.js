import { bytesOf, concatBytes, uint16, uint32 } from "../bytes.js";
import { fieldNames, recordOf } from "./fields.js";
import { readTags } from "./tags.js";

export const IPTC_TAGS = fieldNames("iptc");

export const iptcRecordOf = (tags = {}) =>
  recordOf(
    Object.entries(tags).flatMap(([name, repeats]) =>
      [repeats].flat().map(({ description }) => [`iptc:${name}`, description]),
    ),
  );

// ExifReader reads only whole files, and a TIFF with one tag can carry IPTC of any length.
function asTiff(datasets) {
  const [IPTC_TAG, BYTES_TYPE, DATA_START] = [0x83bb, 7, 26];
  return concatBytes([
    bytesOf("MM\0*\0\0\0\x08\0\x01"),
    [...uint16(IPTC_TAG), ...uint16(BYTES_TYPE), ...uint32(datasets.length)],
    [...uint32(DATA_START), ...uint32(0)],
    datasets,
  ]);
}

export const iptcRecord = (datasets) =>
  iptcRecordOf(readTags(asTiff(datasets), { includeTags: { iptc: IPTC_TAGS } }).iptc);

import { DOMParser } from "@xmldom/xmldom";
import ExifReader from "exifreader";
import { viewOf } from "../bytes.js";
import { inflateUpTo } from "../inflate.js";
import { MB } from "../units.js";

// eslint-disable-next-line import/no-named-as-default-member -- Node sees only the default export.
const { loadView } = ExifReader;

export const MAX_METADATA_BYTES = 8 * MB;

// Hermes has no DOMParser and no DecompressionStream, so both are handed in on every platform.
const OPTIONS = {
  expanded: true,
  includeOffsets: true,
  excludeTags: { mpf: true, thumbnail: true, makerNotes: true, photoshop: true },
  domParser: new DOMParser({ onError: () => {} }),
  decompress: {
    deflate: (bytes, { maxOutputLength }) => inflateUpTo(bytes, maxOutputLength),
    maxDecompressedSize: MAX_METADATA_BYTES,
  },
};

// Damaged metadata is no reason to refuse a picture, so both readers answer it with no tags.

export function readTags(bytes) {
  try {
    return loadView(viewOf(bytes), OPTIONS);
  } catch {
    return {};
  }
}

/** Also reads PNG's compressed blocks, which ExifReader only does asynchronously. */
export async function readTagsAsync(bytes) {
  try {
    return await loadView(viewOf(bytes), { ...OPTIONS, async: true });
  } catch {
    return {};
  }
}

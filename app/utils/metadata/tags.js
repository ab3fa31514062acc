import ExifReader from "exifreader";
import { viewOf } from "../bytes.js";
import { MB } from "../units.js";

// eslint-disable-next-line import/no-named-as-default-member -- Node sees only the default export.
const { loadView } = ExifReader;

export const MAX_METADATA_BYTES = 8 * MB;

/** ExifReader's groups of tags. Damaged metadata is no reason to refuse a picture: it has none. */
export function readTags(bytes, options) {
  try {
    return loadView(viewOf(bytes), { expanded: true, ...options });
  } catch {
    return {};
  }
}

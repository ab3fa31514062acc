import { hasTextAt, viewOf } from "../bytes.js";

const FOOTER_BYTES = 8;
const HEADER_BYTES = 12;
const ENTRY_BYTES = 12;

/**
 * Where the blocks that Samsung appends to a photo start, or null. The file ends in a directory,
 * whose entries give each block's type and its distance back from the directory.
 */
export function samsungTrailerStart(bytes) {
  const footer = bytes.length - FOOTER_BYTES;
  if (footer < 0 || !hasTextAt(bytes, footer + 4, "SEFT")) return null;
  const view = viewOf(bytes);
  const directory = footer - view.getUint32(footer, true);
  if (directory < 0 || !hasTextAt(bytes, directory, "SEFH")) return null;

  let start = directory;
  for (let entry = directory + HEADER_BYTES; entry + ENTRY_BYTES <= footer; entry += ENTRY_BYTES) {
    const block = directory - view.getUint32(entry + 4, true);
    if (block < 0 || view.getUint32(block) !== view.getUint32(entry)) return null;
    start = Math.min(start, block);
  }
  return start;
}

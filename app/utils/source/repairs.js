// A repair is `{ start, end, bytes }`: a decoder gets a copy of the original with that range replaced.

import { concatBytes } from "../bytes.js";

export const replacing = (start, end, bytes = new Uint8Array()) => ({ start, end, bytes });

/** The original's bytes with repairs that do not overlap. With none, they are not copied. */
export function repaired(original, repairs) {
  if (repairs.length === 0) return original;
  const parts = [];
  let from = 0;
  for (const { start, end, bytes } of [...repairs].sort((a, b) => a.start - b.start)) {
    parts.push(original.subarray(from, start), bytes);
    from = end;
  }
  return concatBytes([...parts, original.subarray(from)]);
}

import { viewOf } from "../bytes.js";
import { ofKind } from "./segments.js";

// The coarse frequencies, in which nearly all of a photo's bytes are spent.
const STEPS_READ = 21;

/**
 * How finely a JPEG is coded and what that took: the mean `step` of its first quantization table,
 * and the length of its picture data. Null without a whole table.
 */
export function readCoding(segments) {
  const table = ofKind(segments, "quantization")[0]?.payload;
  const stepBytes = table && (table[0] >> 4) + 1;
  if (!(table?.length > STEPS_READ * stepBytes)) return null;
  const view = viewOf(table);
  let steps = 0;
  for (let at = 1; at <= STEPS_READ * stepBytes; at += stepBytes) {
    steps += Math.max(1, stepBytes === 1 ? view.getUint8(at) : view.getUint16(at));
  }
  const scanBytes = ofKind(segments, "scan").reduce((sum, scan) => sum + scan.lengthBytes, 0);
  return { step: steps / STEPS_READ, scanBytes };
}

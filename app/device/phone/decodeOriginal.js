import { longEdgeOf, settleSize } from "../../utils/conversion/sizing";
import { repaired } from "../../utils/source/repairs";
import { consuming, decodeBytes, decodeWithin, resize } from "./nativeImages";
import { readBytes } from "./readBytes";

const decodeRepaired = async ({ uri, format, repairs }, edge) =>
  repairs.length === 0
    ? decodeWithin(uri, edge)
    : decodeBytes(repaired(await readBytes(uri), repairs), format, edge);

/** The original as an upright native image within `maxEdge`. */
export async function decodeOriginal(source, maxEdge) {
  // A tighter bound would ask the decoder for a thin strip that is less than one pixel high.
  const thinnestBound = Math.ceil(longEdgeOf(source) / Math.min(source.width, source.height));
  const decoded = await decodeRepaired(source, Math.max(maxEdge, thinnestBound));
  // Also when the size stays: only a resize makes iOS redraw HDR pixels into a standard range.
  return consuming(decoded, () => resize(decoded, settleSize(source, decoded, maxEdge)));
}

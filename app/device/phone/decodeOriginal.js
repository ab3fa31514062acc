import { Platform } from "react-native";
import { longEdgeOf, settleSize } from "../../utils/conversion/sizing";
import { failingAs, REASONS } from "../../utils/failures";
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

/** Android's HEIF decoder takes every picture as opaque. */
export const mayLoseAlpha = (source) => Platform.OS === "android" && source.maskRepairs !== null;

/** The original's alpha as a gray native image of `size`. */
export const decodeMask = (source, size) =>
  failingAs(REASONS.unsupported, async () => {
    const mask = await decodeOriginal({ ...source, repairs: source.maskRepairs }, longEdgeOf(size));
    return consuming(mask, () => resize(mask, { width: size.width, height: size.height }));
  });

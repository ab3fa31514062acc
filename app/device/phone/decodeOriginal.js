import { longEdgeOf, pixelsOf, settleSize } from "../../utils/conversion/sizing";
import { failingAs, REASONS } from "../../utils/failures";
import { turnedSize } from "../../utils/source/orientation";
import { repaired } from "../../utils/source/repairs";
import { decoderGaps } from "./decoderGaps";
import { consuming, decodeBytes, decodeWithin, resize } from "./nativeImages";
import { readBytes } from "./readBytes";

// 100 MB. Larger pictures come from sensors that resolve no single pixels, so skipping costs little.
const MAX_UNSKIPPED_PIXELS = 25e6;

/** The tightest bound at which a decoder skips no more pixels than memory demands. */
function leastSkippingBound(source) {
  let stride = 1;
  while (pixelsOf(source) / stride ** 2 > MAX_UNSKIPPED_PIXELS) stride *= 2;
  return Math.floor(longEdgeOf(source) / (2 * stride)) + 1;
}

// A tighter bound would ask the decoder for a thin strip that is less than one pixel high.
const thinnestBound = (source) =>
  Math.ceil(longEdgeOf(source) / Math.min(source.width, source.height));

const decodeRepaired = async ({ uri, format, repairs }, edge) =>
  repairs.length === 0
    ? decodeWithin(uri, edge)
    : decodeBytes(repaired(await readBytes(uri), repairs), format, edge);

/** The original as an upright native image within `maxEdge`. */
export async function decodeOriginal(source, maxEdge) {
  const { skipsPixels, turn } = decoderGaps(source);
  const bounds = [maxEdge, thinnestBound(source), skipsPixels ? leastSkippingBound(source) : 0];
  const decoded = await decodeRepaired(source, Math.max(...bounds));
  // Also when the size stays: only a resize makes iOS redraw HDR pixels into a standard range.
  return consuming(decoded, () =>
    resize(decoded, settleSize(source, turnedSize(decoded, turn), maxEdge), turn),
  );
}

/** The original's alpha as a gray native image of `size`. */
export const decodeMask = (source, size) =>
  failingAs(REASONS.unsupported, async () => {
    const mask = await decodeOriginal({ ...source, repairs: source.maskRepairs }, longEdgeOf(size));
    return consuming(mask, () => resize(mask, { width: size.width, height: size.height }));
  });

import { SRGB } from "../utils/color/colorSpaces";
import { longEdgeOf, settleSize } from "../utils/conversion/sizing";
import { failingAs, REASONS } from "../utils/failures";
import { encodedColorSpace } from "../utils/jpeg/encodedColorSpace";
import { decodeOriginal } from "./phone/decodeOriginal";
import { decoderGaps } from "./phone/decoderGaps";
import { jpegEncoderFor } from "./phone/jpegEncoder";
import { consuming, resize } from "./phone/nativeImages";
import { flattened, probe } from "./phone/pixelPass";

// The pixel pass takes seconds, so encodes of the unfinished picture first tell how much of it counts.
async function flattenedAsNeeded(image, source, { edgeNeededOf = longEdgeOf, ...options }) {
  const draft = jpegEncoderFor(image, () => SRGB);
  const edge = await consuming(draft, edgeNeededOf);
  if (edge === longEdgeOf(image)) return flattened(image, options);
  const smaller = await resize(image, settleSize(source, image, edge));
  return consuming(smaller, () => flattened(smaller, options));
}

async function finished(decoded, source, options) {
  let image = null;
  try {
    const seen = source.mayHaveAlpha || source.hdr ? await probe(decoded) : {};
    const { isTransparent, hdr, losesAlpha } = { ...seen, ...decoderGaps(source) };
    const maskSource = !isTransparent && losesAlpha ? source : null;
    image =
      isTransparent || maskSource || hdr
        ? await flattenedAsNeeded(decoded, source, { ...options, hdr, maskSource })
        : decoded;
    return image;
  } finally {
    if (image !== decoded) decoded.release();
  }
}

/** The phones' ImageCodec. */
export const imageCodec = {
  // The system kills an app that holds too much, and JavaScript has one thread for the pixel pass.
  photosAtOnce: 1,
  megapixelsAtOnce: 50,

  async open(source, maxEdge, options) {
    const decoded = await decodeOriginal(source, maxEdge);
    const image = await failingAs(REASONS.notEncoded, () => finished(decoded, source, options));
    const { colorSpace } = decoderGaps(source);
    const encoder = jpegEncoderFor(image, (bytes) => colorSpace ?? encodedColorSpace(bytes));
    return {
      ...encoder,
      release() {
        encoder.release();
        image.release();
      },
    };
  },
};

import { chooseProfile } from "../color/chooseProfile.js";
import { failingAs, REASONS } from "../failures.js";
import { rebuildJpeg } from "../jpeg/rebuild.js";
import { decodeStep, stepAbove } from "./decodePlan.js";
import { findBestFit } from "./search.js";
import { sampleOf, sampleOfOriginal } from "./sizeModel.js";
import { isOverPixelCap, isSameSize, longEdgeOf, shrinkLadder, targetLongEdge } from "./sizing.js";

// How much work a photo needs is not known beforehand, so each part covers a share of what is left.
const SHARES = { decode: 0.3, encode: 0.35 };
// A draft's files are a little longer or shorter than the finished picture's.
const DRAFT_MARGIN = 1.05;

/**
 * Decodes a photo no larger than its answer needs, and finds the rebuilt file that fits. Nothing is
 * stored yet. Returns `{ file, size, quality, isReduced, isCapped }`.
 */
export async function fitPhoto({ source, preset, codec, signal, onWork }) {
  const targetEdge = targetLongEdge(source, preset);
  const limit = preset.maxBytes ?? Infinity;
  let latestSample = sampleOfOriginal(source);
  let ladder = shrinkLadder(source, targetEdge);
  let image = null;

  async function encodeFrom(picture, size, quality) {
    signal.throwIfAborted();
    const { bytes, colorSpace } = await picture.encode(size.width, size.height, quality);
    onWork(SHARES.encode);
    const file = rebuildJpeg(bytes, chooseProfile(colorSpace, source.profile, preset.maxBytes));
    latestSample = sampleOf(size, quality, file.length);
    return file;
  }

  async function edgeNeededOf(draft) {
    const steps = shrinkLadder(draft, Infinity);
    const { step } = await findBestFit({
      ladder: steps,
      limit: limit * DRAFT_MARGIN,
      firstSample: latestSample,
      encode: (size, quality) => encodeFrom(draft, size, quality),
    });
    return longEdgeOf(steps[stepAbove(step)]);
  }

  async function decodeAt(step, options) {
    image?.release();
    image = null;
    signal.throwIfAborted();
    image = await failingAs(REASONS.unsupported, () =>
      codec.open(source, longEdgeOf(ladder[step]), { signal, onWork, ...options }),
    );
    onWork(SHARES.decode);
  }

  const plannedStep = () => decodeStep({ ladder, limit, sample: latestSample });

  async function encode(size, quality) {
    if (longEdgeOf(size) > longEdgeOf(image)) {
      await decodeAt(Math.min(plannedStep(), ladder.indexOf(size)));
    }
    return encodeFrom(image, size, quality);
  }

  try {
    await decodeAt(plannedStep(), preset.maxBytes && { edgeNeededOf });
    // A decoder may crop or turn a picture in a way that its header did not tell.
    if (!ladder.some((size) => isSameSize(size, image))) {
      if (longEdgeOf(image) < targetEdge) await decodeAt(0);
      ladder = shrinkLadder(image, targetEdge);
    }

    const firstSample = latestSample;
    const { step, quality, file } = await findBestFit({ ladder, limit, firstSample, encode });
    const isCapped = step === 0 && isOverPixelCap(source, preset);
    return { file, size: ladder[step], quality, isReduced: step > 0, isCapped };
  } finally {
    image?.release();
  }
}

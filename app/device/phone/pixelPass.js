// The phones' modules can neither fill a background nor tone-map, and Android's JPEGs turn
// transparency black. So such pictures go through JavaScript, as PNG.

import { SaveFormat } from "expo-image-manipulator";
import { longEdgeOf } from "../../utils/conversion/sizing";
import { flattener, hasTransparentPixels } from "../../utils/pixels/flatten";
import { describeSource } from "../../utils/source/describeSource";
import { decodeMask } from "./decodeOriginal";
import { consuming, crop, decodeBytes, resize, saveAsBytes } from "./nativeImages";

// After three halvings, one transparent pixel still lowers its block's alpha by 4 of 255.
const PROBE_BLOCK = 8;
// The screen updates between strips.
const PIXELS_PER_STRIP = 100000;

const asPng = (image) => consuming(image, () => saveAsBytes(image, { format: SaveFormat.PNG }));

/**
 * Tells from a small copy whether the picture `isTransparent`, and its `hdr`. The original cannot:
 * screenshots often have an alpha channel that they do not use, and a phone may tone-map by itself.
 */
export async function probe(image) {
  const width = Math.ceil(image.width / PROBE_BLOCK);
  const height = Math.ceil(image.height / PROBE_BLOCK);
  // Only exact halvings give every pixel the same weight, so the edges are rounded up first.
  const even = await resize(image, { width: width * PROBE_BLOCK, height: height * PROBE_BLOCK });
  const png = await consuming(even, () => resize(even, { width, height }).then(asPng));
  return { isTransparent: hasTransparentPixels(png), hdr: (await describeSource(png, "png")).hdr };
}

async function flattenedPng(image, mask, { hdr, maskSource, signal, onWork }) {
  const { width, height } = image;
  const flat = flattener({ width, height }, hdr);
  const stripHeight = Math.ceil(PIXELS_PER_STRIP / width);
  let addPrevious = async () => {};
  for (let originY = 0; originY < height; originY += stripHeight) {
    signal.throwIfAborted();
    const strip = { originX: 0, originY, width, height: Math.min(stripHeight, height - originY) };
    const stripMask = mask && {
      png: await crop(mask, strip).then(asPng),
      isPremultiplied: maskSource.isPremultiplied,
    };
    // The phone saves this strip while JavaScript works on the one before.
    const [png] = await Promise.all([asPng(await crop(image, strip)), addPrevious()]);
    addPrevious = async () => flat.add(png, stripMask);
    onWork(strip.height / (height + stripHeight));
  }
  await addPrevious();
  return flat.finish();
}

/** The image on white and in SDR. If its decoder lost the alpha, that comes from `maskSource`. */
export async function flattened(image, options) {
  const mask = options.maskSource && (await decodeMask(options.maskSource, image));
  try {
    return await decodeBytes(await flattenedPng(image, mask, options), "png", longEdgeOf(image));
  } finally {
    mask?.release();
  }
}

import { SaveFormat } from "expo-image-manipulator";
import { longEdgeOf } from "../../utils/conversion/sizing";
import { flattenOnWhite, hasTransparentPixels } from "../../utils/pixels/transparency";
import { newId } from "../ids";
import { deleteCachedCopy, writeToCache } from "./cacheFolders";
import { consuming, decodeWithin, resize, saveAsBytes } from "./nativeImages";

// The phones' modules cannot fill a background, and Android's JPEGs turn transparency black.

// After three halvings, one transparent pixel still lowers its block's alpha by 4 of 255.
const PROBE_BLOCK = 8;

const asPng = (image) => saveAsBytes(image, { format: SaveFormat.PNG });

/** Looks at a small copy: screenshots often have an alpha channel that they do not use. */
export async function isTransparentAnywhere(image) {
  const width = Math.ceil(image.width / PROBE_BLOCK);
  const height = Math.ceil(image.height / PROBE_BLOCK);
  // Only exact halvings give every pixel the same weight, so the edges are rounded up first.
  const even = await resize(image, { width: width * PROBE_BLOCK, height: height * PROBE_BLOCK });
  const probe = await consuming(even, () => resize(even, { width, height }));
  return hasTransparentPixels(await consuming(probe, asPng));
}

export async function onWhite(image) {
  const flattened = await flattenOnWhite(await asPng(image));
  const uri = await writeToCache("scratch", `${newId()}.png`, flattened);
  try {
    return await decodeWithin(uri, longEdgeOf(image));
  } finally {
    deleteCachedCopy(uri);
  }
}

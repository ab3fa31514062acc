import { ImageManipulator } from "expo-image-manipulator";
import { halvingSteps } from "../../utils/conversion/sizing";
import { newId } from "../ids";
import { deleteCachedCopy, writeToCache } from "./cacheFolders";
import { readBytes } from "./readBytes";

// Every function that returns an image returns a new handle, which the caller releases.

async function render(context) {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Hands the image to `work`, and releases it however that ends. */
export async function consuming(image, work) {
  try {
    return await work(image);
  } finally {
    image.release();
  }
}

export const decodeWithin = (uri, edge) =>
  render(ImageManipulator.manipulate(uri, { maxWidth: edge, maxHeight: edge }));

/** Decodes a file that is held in memory, with no copy left behind. */
export async function decodeBytes(bytes, format, edge) {
  const uri = await writeToCache("scratch", `${newId()}.${format}`, bytes);
  try {
    return await decodeWithin(uri, edge);
  } finally {
    deleteCachedCopy(uri);
  }
}

export function resize(image, target) {
  const context = ImageManipulator.manipulate(image);
  for (const size of halvingSteps(image, target)) context.resize(size);
  return render(context);
}

export const crop = (image, rectangle) =>
  render(ImageManipulator.manipulate(image).crop(rectangle));

/** The image as the bytes of a file, with no file left behind. */
export async function saveAsBytes(image, options) {
  const { uri } = await image.saveAsync(options);
  try {
    return await readBytes(uri);
  } finally {
    deleteCachedCopy(uri);
  }
}

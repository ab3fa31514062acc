import { FlipType, ImageManipulator } from "expo-image-manipulator";
import { halvingSteps } from "../../utils/conversion/sizing";
import { turnedSize, turnOf } from "../../utils/source/orientation";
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

/** The image at the `target` size, after the turn of an Exif `orientation` if one is given. */
export function resize(image, target, orientation) {
  const { isMirrored, degrees } = turnOf(orientation);
  const context = ImageManipulator.manipulate(image);
  for (const size of halvingSteps(image, turnedSize(target, orientation))) context.resize(size);
  if (isMirrored) context.flip(FlipType.Horizontal);
  if (degrees) context.rotate(degrees);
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

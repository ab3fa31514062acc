import { longEdgeOf } from "../../utils/conversion/sizing";
import { turnedSize } from "../../utils/source/orientation";
import { repaired } from "../../utils/source/repairs";
import { hideOrientation } from "./turning";

async function decodeJpegInEighths(bytes, size, eighths, options) {
  const decoder = new ImageDecoder({
    ...options,
    data: bytes,
    transfer: [bytes.buffer],
    type: "image/jpeg",
    desiredWidth: Math.ceil((size.width * eighths) / 8),
    desiredHeight: Math.ceil((size.height * eighths) / 8),
  });
  try {
    const { image } = await decoder.decode();
    // A video frame would be converted anew each time that it is drawn.
    return { picture: await createImageBitmap(image).finally(() => image.close()), size };
  } finally {
    decoder.close();
  }
}

/** Returns the `picture`, not yet turned, and the `size` that it has in the file. */
export async function decodeInBrowser({ file, source, maxEdge, keepsValues }) {
  const bytes = repaired(new Uint8Array(await file.arrayBuffer()), source.repairs);
  hideOrientation(bytes, source.format);
  const options = { colorSpaceConversion: keepsValues ? "none" : "default" };

  const eighths = Math.ceil((8 * maxEdge) / longEdgeOf(source));
  if (source.format === "jpeg" && eighths < 8 && "ImageDecoder" in self) {
    return decodeJpegInEighths(bytes, turnedSize(source, source.turn), eighths, options);
  }
  const blob = new Blob([bytes], { type: `image/${source.format}` });
  const picture = await createImageBitmap(blob, options);
  return { picture, size: { width: picture.width, height: picture.height } };
}

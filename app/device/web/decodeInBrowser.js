import { bytesOf } from "../../utils/bytes";
import { longEdgeOf } from "../../utils/conversion/sizing";
import { turnedSize } from "../../utils/source/orientation";

// Browsers apply Exif orientation in some formats and not in others, so they never see it and the
// worker turns every picture itself. A WebP states its total length, so its block is only renamed.
// They also refuse JPEGs that other decoders take: with junk between segments, or no end marker.
function cleanCopy(file, { format, hiddenBlocks }) {
  const parts = [];
  let from = 0;
  for (const { start, end } of hiddenBlocks) {
    parts.push(file.slice(from, start));
    if (format === "webp") parts.push(bytesOf("JUNK"));
    from = format === "webp" ? start + 4 : end;
  }
  parts.push(file.slice(from));
  if (format === "jpeg") parts.push(bytesOf("\xff\xd9"));
  return new Blob(parts, { type: `image/${format}` });
}

async function decodeJpegInEighths(blob, size, eighths, options) {
  const decoder = new ImageDecoder({
    ...options,
    data: await blob.arrayBuffer(),
    type: blob.type,
    desiredWidth: Math.ceil((size.width * eighths) / 8),
    desiredHeight: Math.ceil((size.height * eighths) / 8),
  });
  try {
    return { picture: (await decoder.decode()).image, size };
  } finally {
    decoder.close();
  }
}

/** Returns the `picture`, not yet turned, and the `size` that it has in the file. */
export async function decodeInBrowser({ file, source, maxEdge, keepsValues }) {
  const blob = cleanCopy(file, source);
  const options = { colorSpaceConversion: keepsValues ? "none" : "default" };

  const eighths = Math.ceil((8 * maxEdge) / longEdgeOf(source));
  if (source.format === "jpeg" && eighths < 8 && "ImageDecoder" in self) {
    return decodeJpegInEighths(blob, turnedSize(source, source.turn), eighths, options);
  }
  const picture = await createImageBitmap(blob, options);
  return { picture, size: { width: picture.width, height: picture.height } };
}

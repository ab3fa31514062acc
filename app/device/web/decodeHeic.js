import createLibheif from "libheif-js/libheif-wasm/libheif";
import { pixelsOf } from "../../utils/conversion/sizing";
import { Failure, failingAs } from "../../utils/failures";
import { unpremultiply } from "../../utils/pixels/alpha";
import { toneMapToSrgb } from "../../utils/pixels/toneMap";

// libheif decodes at full size, inside WebAssembly's 2 GB.
const MAX_MEGAPIXELS = 120;

let libheif = null;

const loadLibheif = (wasmUrl) =>
  failingAs("The HEIC decoder could not be loaded. Reload the page", async () =>
    createLibheif({ wasmBinary: await (await fetch(wasmUrl)).arrayBuffer() }),
  );

function succeeded(result) {
  if (result.code && result.code !== libheif.heif_error_Ok) throw new Error(result.message);
  return result;
}

function copyRows({ data, stride, width, height }, Samples) {
  const samples = new Samples(width * height * 4);
  const bytes = new Uint8Array(samples.buffer);
  const rowBytes = bytes.length / height;
  for (let y = 0; y < height; y += 1) {
    bytes.set(data.subarray(y * stride, y * stride + rowBytes), y * rowBytes);
  }
  return samples;
}

async function decodePixels(handle, { hdr, isPremultiplied }) {
  const chroma = hdr
    ? libheif.heif_chroma_interleaved_RRGGBBAA_LE
    : libheif.heif_chroma_interleaved_RGBA;
  const { image, channels } = succeeded(
    await libheif.heif_js_decode_image2(handle, libheif.heif_colorspace_RGB, chroma),
  );
  try {
    const [plane] = channels;
    const bitDepth = plane.bits_per_pixel;
    const samples = copyRows(plane, hdr ? Uint16Array : Uint8ClampedArray);
    if (isPremultiplied) unpremultiply(samples, hdr ? 2 ** bitDepth - 1 : 255);
    const pixels = hdr ? toneMapToSrgb(samples, { bitDepth, ...hdr }) : samples;
    const size = { width: plane.width, height: plane.height };
    const picture = await createImageBitmap(new ImageData(pixels, size.width, size.height));
    return { picture, size };
  } finally {
    libheif.heif_image_release(image);
  }
}

/** Returns the upright `picture` and its `size`, in the file's own colors unless it was HDR. */
export async function decodeHeic({ file, source, heifWasmUrl }) {
  if (pixelsOf(source) > MAX_MEGAPIXELS * 1e6) {
    throw new Failure(
      `The photo is too large for a browser: the limit for HEIC is ${MAX_MEGAPIXELS} megapixels`,
    );
  }
  libheif ??= await loadLibheif(heifWasmUrl);
  const bytes = new Uint8Array(await file.arrayBuffer());
  const context = libheif.heif_context_alloc();
  let handle;
  try {
    succeeded(libheif.heif_context_read_from_memory(context, bytes));
    handle = succeeded(libheif.heif_js_context_get_primary_image_handle(context));
    return await decodePixels(handle, source);
  } finally {
    if (handle) libheif.heif_image_handle_release(handle);
    libheif.heif_context_free(context);
  }
}

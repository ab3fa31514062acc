import createLibheif from "libheif-js/libheif-wasm/libheif";
import { pixelsOf } from "../../utils/conversion/sizing";
import { Failure, failingAs } from "../../utils/failures";
import { HDR_TRANSFERS } from "../../utils/color/colorSpaces";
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

// The wrapper has no call for the nclx color description, so this goes through the C interface:
// a heif_error of three words comes back, then a pointer to { version, primaries, transfer, … }.
function readColorCodes(handle) {
  const out = libheif._malloc(16);
  libheif._heif_image_handle_get_nclx_color_profile(out, handle.$$.ptr, out + 12);
  const [errorCode, , , nclx] = libheif.HEAPU32.slice(out / 4, out / 4 + 4);
  libheif._free(out);
  if (errorCode) return {};
  const [, primariesCode, transferCode] = libheif.HEAPU32.slice(nclx / 4, nclx / 4 + 3);
  libheif._heif_nclx_color_profile_free(nclx);
  return { primariesCode, transfer: HDR_TRANSFERS[transferCode] };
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

async function decodePixels(handle, { primariesCode, transfer }) {
  const chroma = transfer
    ? libheif.heif_chroma_interleaved_RRGGBBAA_LE
    : libheif.heif_chroma_interleaved_RGBA;
  const { image, channels } = succeeded(
    await libheif.heif_js_decode_image2(handle, libheif.heif_colorspace_RGB, chroma),
  );
  try {
    const [plane] = channels;
    const bitDepth = plane.bits_per_pixel;
    const pixels = transfer
      ? toneMapToSrgb(copyRows(plane, Uint16Array), { bitDepth, transfer, primariesCode })
      : copyRows(plane, Uint8ClampedArray);
    const size = { width: plane.width, height: plane.height };
    const picture = await createImageBitmap(new ImageData(pixels, size.width, size.height));
    return { picture, size, primariesCode, isToneMapped: Boolean(transfer) };
  } finally {
    libheif.heif_image_release(image);
  }
}

/** Returns the upright `picture` and its `size`, in the file's own colors unless `isToneMapped`. */
export async function decodeHeic({ file, source, profileHdr, heifWasmUrl }) {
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
    return await decodePixels(handle, profileHdr ?? readColorCodes(handle));
  } finally {
    if (handle) libheif.heif_image_handle_release(handle);
    libheif.heif_context_free(context);
  }
}

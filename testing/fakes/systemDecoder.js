// A bitmap is `{ data (RGBA), width, height, hasAlpha, profile, hasGainMap }`.
import createLibheif from "libheif-js/libheif-wasm/libheif-bundle.js";
import sharp from "sharp";
import { hdrProfile, vipsProfile } from "../profiles.js";
import { phone } from "./phone.js";

const OPTIONS = { limitInputPixels: false, failOn: "none" };

async function heicPixels(bytes) {
  const libheif = createLibheif();
  const decoder = new libheif.HeifDecoder();
  decoder.decode(bytes);
  const image = new libheif.HeifImage(
    libheif.heif_js_context_get_primary_image_handle(decoder.decoder),
  );
  const raw = { width: image.get_width(), height: image.get_height(), channels: 4 };
  const data = Buffer.alloc(raw.width * raw.height * 4);
  await new Promise((resolve, reject) =>
    image.display({ data }, (done) => (done ? resolve() : reject())),
  );
  return sharp(data, { ...OPTIONS, raw });
}

// sharp reads no BMP; this covers the uncompressed 24-bit kind.
function bmpPixels(bytes) {
  const [start, width, height] = [10, 18, 22].map((at) => bytes.readUInt32LE(at));
  const stride = (3 * width + 3) & ~3;
  const rows = Array.from({ length: height }, (_, y) =>
    bytes.subarray(start + y * stride).subarray(0, 3 * width),
  );
  // Reversing the bytes turns bottom-up BGR into top-down RGB, mirrored.
  return sharp(Buffer.concat(rows).reverse(), { raw: { width, height, channels: 3 } }).flop();
}

// On Android, expo-image gives AVIF to libavif, which heeds the crop and the alpha and nothing else.
const goesToLibavif = (bytes) =>
  phone.isAndroid && /^.{4}ftyp.*avi[fs]/s.test(bytes.toString("latin1", 0, 32));

async function libavifPixels(bytes) {
  // A property of the same length that changes nothing.
  const unturned = bytes.toString("latin1").replace(/(?<=\0\0\0\t)(irot|imir)./gs, "a1op\0");
  const image = sharp(Buffer.from(unturned, "latin1"), { ...OPTIONS, ignoreIcc: true });
  return { image, hasAlpha: (await image.metadata()).hasAlpha };
}

// A HEIF's alpha counts, premultiplied or not, but Android's SkHeifCodec calls every picture opaque.
async function withSystemAlpha(bytes, loaded) {
  if (!loaded.hasAlpha || bytes.toString("latin1", 4, 8) !== "ftyp") return loaded;
  const { data, info } = await loaded.image.raw().toBuffer({ resolveWithObject: true });
  const isPremultiplied = bytes.includes("\0\0\0\x0eprem");
  const hasAlpha = !phone.isAndroid || goesToLibavif(bytes);
  for (let at = 0; at < data.length; at += 4) {
    if (!hasAlpha) data[at + 3] = 255;
    for (let i = at; isPremultiplied && i < at + 3; i += 1) {
      data[i] = Math.min(255, Math.round((data[i] * 255) / (data[at + 3] || 255)));
    }
  }
  const raw = { width: info.width, height: info.height, channels: 4 };
  return { ...loaded, image: sharp(data, { ...OPTIONS, raw }), hasAlpha };
}

async function load(bytes) {
  if (bytes.toString("latin1", 0, 2) === "BM") return { image: bmpPixels(bytes) };
  if (goesToLibavif(bytes)) return libavifPixels(bytes);
  const { icc, hasAlpha, format } = await sharp(bytes, OPTIONS).metadata();
  const transfer = bytes[bytes.indexOf("colrnclx") + 11];
  const hdr = bytes.includes("colrnclx") && transfer >= 16 ? await hdrProfile(transfer) : null;
  if (format === "heif" && bytes.includes("hvcC"))
    return { image: await heicPixels(bytes), hasAlpha, profile: hdr ?? icc };
  if (hdr) return { image: sharp(bytes, OPTIONS), hasAlpha, profile: hdr };
  const isMatrixRgb = icc?.includes("rXYZ");
  // Android keeps the source's RGB space. iOS converts to a range of its choice: here P3 or sRGB.
  if (isMatrixRgb && (phone.isAndroid || icc.includes("cicp"))) {
    return {
      image: sharp(bytes, { ...OPTIONS, ignoreIcc: true }).autoOrient(),
      hasAlpha,
      profile: icc,
    };
  }
  const image = sharp(bytes, OPTIONS).autoOrient();
  if (!isMatrixRgb || icc.toString("latin1").replaceAll("\0", "").includes("sRGB"))
    return { image, hasAlpha };
  return { image: image.withIccProfile("p3"), hasAlpha, profile: await vipsProfile("p3") };
}

/** Decodes upright, downsampled into the bounds with edges that can be a pixel short. */
export async function decodeBitmap(bytes, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  const { image, hasAlpha, profile } = await withSystemAlpha(bytes, await load(bytes));
  const full = (await image.metadata()).autoOrient;
  const scale = Math.min(1, maxWidth / full.width, maxHeight / full.height);
  // An edge that comes out as 0 throws here.
  const [width, height] = [full.width, full.height].map((edge) => Math.floor(edge * scale + 1e-6));
  // On Android only the JPEG and WebP decoders scale. Others skip pixels, from 2:1 on.
  const canScale = !phone.isAndroid || /^(\xff\xd8|RIFF)/.test(bytes.toString("latin1", 0, 4));
  const data = await image
    .resize(width, height, {
      fit: "fill",
      kernel: canScale || scale > 0.5 ? "lanczos3" : "nearest",
    })
    .toColorspace("srgb")
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { data, width, height, hasAlpha, profile, hasGainMap: bytes.includes("MPF\0") };
}

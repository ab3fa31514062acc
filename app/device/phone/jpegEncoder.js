import { SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { appleSetting, libjpegSetting } from "../../utils/conversion/qualityScale";
import { isSameSize } from "../../utils/conversion/sizing";
import { resize, saveAsBytes } from "./nativeImages";

// Android truncates compress × 100, which would turn 57 and 58 into one less.
const compressFor = (quality) =>
  Platform.OS === "ios" ? appleSetting(quality) : (libjpegSetting(quality) + 0.25) / 100;

/** An ImageCodec's open picture for a native image. `release` frees only the copies that it made. */
export function jpegEncoderFor(full, colorSpaceOf) {
  // The search tries several qualities at one size, so the last smaller copy is kept.
  let smaller = null;

  function release() {
    smaller?.release();
    smaller = null;
  }

  async function atSize(size) {
    const held = [full, smaller].find((image) => image && isSameSize(image, size));
    if (held) return held;
    release();
    smaller = await resize(full, size);
    return smaller;
  }

  async function encode(width, height, quality) {
    const options = { format: SaveFormat.JPEG, compress: compressFor(quality) };
    const bytes = await saveAsBytes(await atSize({ width, height }), options);
    return { bytes, colorSpace: colorSpaceOf(bytes) };
  }

  return { width: full.width, height: full.height, encode, release };
}

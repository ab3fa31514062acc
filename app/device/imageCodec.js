import { SaveFormat } from "expo-image-manipulator";
import { failingAs, REASONS } from "../utils/failures";
import { encodedColorSpace } from "../utils/jpeg/encodedColorSpace";
import { decodeOriginal } from "./phone/decodeOriginal";
import { resize, saveAsBytes } from "./phone/nativeImages";
import { isTransparentAnywhere, onWhite } from "./phone/whiteBackground";

async function withoutTransparency(image) {
  let isKept = false;
  try {
    isKept = !(await isTransparentAnywhere(image));
    return isKept ? image : await onWhite(image);
  } finally {
    if (!isKept) image.release();
  }
}

/** The phones' ImageCodec. */
export const imageCodec = {
  async open(source, maxEdge) {
    const decoded = await decodeOriginal(source, maxEdge);
    const full = source.mayHaveAlpha
      ? await failingAs(REASONS.notEncoded, () => withoutTransparency(decoded))
      : decoded;
    // The search tries several qualities at one size, so the last smaller copy is kept.
    let smaller = null;

    async function atSize(width, height) {
      const held = [full, smaller].find(
        (image) => image?.width === width && image.height === height,
      );
      if (held) return held;
      smaller?.release();
      smaller = null;
      smaller = await resize(full, { width, height });
      return smaller;
    }

    return {
      width: full.width,
      height: full.height,
      async encode(width, height, quality) {
        // Android truncates compress × 100, which would turn 29, 57 and 58 into one less.
        const options = { format: SaveFormat.JPEG, compress: (quality + 0.25) / 100 };
        const bytes = await saveAsBytes(await atSize(width, height), options);
        return { bytes, colorSpace: encodedColorSpace(bytes) };
      },
      release() {
        smaller?.release();
        full.release();
      },
    };
  },
};

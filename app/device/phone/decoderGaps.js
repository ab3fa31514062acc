import { Platform } from "react-native";
import { SRGB, storedColorSpace } from "../../utils/color/colorSpaces";

/**
 * What the phone's decoder for this original leaves to the app. It `skipsPixels` instead of averaging
 * them when it shrinks by 2:1 or more, `losesAlpha`, or ignores the `turn`, `hdr` and `colorSpace`.
 */
export function decoderGaps(source) {
  if (Platform.OS !== "android") return {};
  const { format, orientation, hdr } = source;
  return {
    skipsPixels: format !== "jpeg",
    losesAlpha: format === "heic" && source.maskRepairs !== null,
    // expo-image puts libavif ahead of the system's decoders, and it hands over the stored values.
    ...(format === "avif" && {
      turn: orientation,
      hdr,
      colorSpace: hdr ? SRGB : storedColorSpace(source),
    }),
  };
}

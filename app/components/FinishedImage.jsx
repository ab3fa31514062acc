import { Image } from "expo-image";
import { Platform } from "react-native";
import { useOutputUri } from "../device/outputUri";

// Android refuses to draw a bitmap of over 100 MB.
const MAX_ANDROID_PIXELS = 25e6;

function everyPixel(uri, { outputWidth, outputHeight }) {
  if (Platform.OS !== "android") return { source: { uri }, allowDownscaling: false };
  // Android decodes to a source's stated size in place of the view's. A new size alone starts no
  // decode, but setting `allowDownscaling` does.
  const scale = Math.min(1, Math.sqrt(MAX_ANDROID_PIXELS / (outputWidth * outputHeight)));
  const [width, height] = [outputWidth, outputHeight].map((edge) => Math.ceil(edge * scale));
  return { source: { uri, width, height }, allowDownscaling: true };
}

/** Draws a result's stored file, decoded no larger than the view unless it `isZoomed`. */
export default function FinishedImage({ item, isThumbnail, isZoomed, ...props }) {
  const uri = useOutputUri(item, isThumbnail);
  if (!uri) return null;
  return (
    <Image
      accessibilityLabel=""
      {...props}
      {...(isZoomed ? everyPixel(uri, item) : { source: { uri }, enforceEarlyResizing: true })}
      contentFit={isThumbnail ? "cover" : "contain"}
      // The disk cache would outlive the purge at launch, and iOS's memory cache has no limit.
      cachePolicy="none"
      draggable={false}
    />
  );
}

import { render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { phone } from "../../testing/fakes/phone";
import FinishedImage from "./FinishedImage";

const ANDROID_BITMAP_LIMIT = 100 * 1024 * 1024;

/** The width that expo-image decodes a shown file to once zoomed; null if only its view's. */
function decodedWidth(outputWidth, outputHeight) {
  const item = { outputPath: "file:///a.jpg", outputWidth, outputHeight };
  render(<FinishedImage item={item} />);
  const fitted = screen.UNSAFE_getByType(Image).props;
  screen.rerender(<FinishedImage item={item} isZoomed />);
  const { source, allowDownscaling, enforceEarlyResizing } = screen.UNSAFE_getByType(Image).props;
  if (!phone.isAndroid)
    return allowDownscaling === false && !enforceEarlyResizing ? outputWidth : null;
  // ExpoImageViewWrapper.kt compares sources by their address alone.
  if (source.uri === fitted.source.uri && allowDownscaling === fitted.allowDownscaling) return null;
  return allowDownscaling === false ? outputWidth : (source.width ?? null);
}

test("a zoomed picture has every pixel", () => {
  expect(decodedWidth(5712, 4284)).toBe(5712);
});

test("a 50 MP picture is as large as the phone can draw", () => {
  const width = decodedWidth(10000, 5000);
  expect(width).toBeGreaterThan(7000);
  if (phone.isAndroid) expect(width * (width / 2) * 4).toBeLessThan(ANDROID_BITMAP_LIMIT);
});

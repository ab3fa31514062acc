import { isAvailableAsync, shareAsync } from "expo-sharing";
import { TurboModuleRegistry } from "react-native";

const JPEG = { mimeType: "image/jpeg", UTI: "public.jpeg" };

/** Opens the share sheet with the finished files. Resolves to false if the device has none. */
export async function shareOutputs(paths) {
  if (!(await isAvailableAsync())) return false;

  // expo-sharing takes one file. react-native-share takes many, but throws on import in Expo Go.
  if (paths.length > 1 && TurboModuleRegistry.get("RNShare")) {
    const Share = require("react-native-share").default;
    await Share.open({ urls: paths, type: JPEG.mimeType, failOnCancel: false });
  } else {
    for (const path of paths) await shareAsync(path, JPEG);
  }
  return true;
}

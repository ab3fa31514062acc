import { isAvailableAsync, shareAsync } from "expo-sharing";
import { Platform, TurboModuleRegistry } from "react-native";
import { untilSheetIsUp } from "./untilSheetIsUp";

const JPEG = "image/jpeg";

/** expo-sharing takes one file. react-native-share takes many, but is not in Expo Go. */
export const filesPerSheet = () => (TurboModuleRegistry.get("RNShare") ? Infinity : 1);

/** A finished photo as `shareOutputs` takes it. A phone's sheet reads the stored file itself. */
export const shareable = (item) => item.outputPath;

// iOS would add the type's own extension to the name, as in "a.jpg.jpeg".
export const shareOneFile = (uri, mimeType) =>
  untilSheetIsUp(shareAsync(uri, Platform.OS === "android" ? { mimeType } : {}));

/** Opens one share sheet. Resolves to false if the device has none. */
export async function shareOutputs(uris) {
  if (!(await isAvailableAsync())) return false;

  if (uris.length === 1) {
    await shareOneFile(uris[0], JPEG);
  } else {
    // It throws on import where it is missing.
    const Share = require("react-native-share").default;
    await untilSheetIsUp(Share.open({ urls: uris, type: JPEG, failOnCancel: false }));
  }
  return true;
}

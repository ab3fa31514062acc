import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { cacheFolder, deleteIfPossible } from "./phone/cacheFolders";

/** Android zeroes a photo's GPS values before it hands the file over. */
export const pickerHidesLocation = Platform.OS === "android";

// These give the original's bytes, with no permission prompt.
const OPTIONS = {
  mediaTypes: ["images"],
  allowsMultipleSelection: true,
  orderedSelection: true,
  quality: 1,
  preferredAssetRepresentationMode: "current",
};

/** Resolves to `{ uri, name }` for each photo, and to none if the pick is cancelled. */
export async function pickPhotos() {
  try {
    const { assets } = await launchImageLibraryAsync(OPTIONS);
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName }));
  } catch (error) {
    // One photo that cannot be loaded rejects the pick after the others were copied.
    deleteIfPossible(cacheFolder("pickedPhotos"));
    throw error;
  }
}

import { getDocumentAsync } from "expo-document-picker";
import { pickedFiles } from "./web/pickedFiles";

export const pickerHidesLocation = false;

// expo-image-picker's web version decodes every photo, and rejects the pick over one unknown type.
export async function pickPhotos() {
  const { assets } = await getDocumentAsync({
    type: ["image/*", ".heic", ".heif"],
    multiple: true,
  });
  return (assets ?? []).map(({ uri, name, file }) => {
    pickedFiles.set(uri, file);
    return { uri, name };
  });
}

export const interruptedPick = async () => [];

import { Directory, File, Paths } from "expo-file-system";
import { freeName } from "../utils/conversion/freeName";
import { uriIn, writeWholeOrNothing } from "./phone/cacheFolders";

const ANDROID_LOCAL_FOLDER = /^content:\/\/com\.android\.externalstorage\.documents\/tree\/([^/]+)/;

// Asks for the one name: listing a picked folder blocks the thread, on Android once for each file.
function isTakenIn(folder, name) {
  // Not File.exists, which overlooks a folder of that name. Creating the file would delete it.
  if (folder.uri.startsWith("file:")) return Paths.info(uriIn(folder, name)).exists;

  // Android's providers never replace a file, but the device's own would name it "a (2) (1).jpg".
  // Only that one has ids that are paths.
  const [tree, folderId] = ANDROID_LOCAL_FOLDER.exec(folder.uri) ?? [];
  if (!tree) return false;
  return new File(`${tree}/document/${folderId}${encodeURIComponent(`/${name}`)}`).exists;
}

/**
 * Asks where to save. Resolves to a function that saves one finished file there and never replaces
 * another, or to null if the user cancels.
 */
export async function chooseSaveTarget() {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (/cancel/i.test(`${error.code} ${error.message}`)) return null;
    throw error;
  });
  if (!folder) return null;

  return async (wantedName, bytes) => {
    const name = freeName(wantedName, (other) => isTakenIn(folder, other));
    await writeWholeOrNothing(folder.createFile(name, "image/jpeg"), bytes);
  };
}

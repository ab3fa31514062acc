import { Directory, File, Paths } from "expo-file-system";
import { Failure, REASONS } from "../../utils/failures";

// The last four are where the Expo modules leave their copies and never delete them.
const FOLDER_NAMES = {
  outputs: "outputs",
  scratch: "scratch",
  encodes: "ImageManipulator",
  pickedPhotos: "ImagePicker",
  pickedDocuments: "DocumentPicker",
  stagedShares: "expo-sharing-tmp",
};

export const cacheFolder = (purpose) => new Directory(Paths.cache, FOLDER_NAMES[purpose]);

// Escaped here: joining paths leaves characters such as "[" and "{" that are not valid in a URI.
export const uriIn = (folder, name) => folder.uri.replace(/\/?$/, `/${encodeURIComponent(name)}`);

// Clean-up never fails the work it follows: what stays behind goes at the next launch.
export function deleteIfPossible(entry) {
  try {
    if (entry.exists) entry.delete();
  } catch {}
}

export function purgeCacheFolders() {
  for (const purpose of Object.keys(FOLDER_NAMES)) deleteIfPossible(cacheFolder(purpose));
}

/** Deletes a file only if it lies in the app's own cache, so an original is never touched. */
export function deleteCachedCopy(uri) {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri.replace(/\/?$/, "/"))) deleteIfPossible(file);
}

export async function writeWholeOrNothing(file, bytes) {
  try {
    await file.write(bytes);
  } catch (error) {
    deleteIfPossible(file);
    throw error;
  }
}

export async function writeToCache(purpose, name, bytes) {
  const folder = cacheFolder(purpose);
  // The system may clear the cache at any time.
  folder.create({ idempotent: true, intermediates: true });
  const file = new File(uriIn(folder, name));
  await writeWholeOrNothing(file, bytes);
  // Android writes to the cache once and ignores the count, so a full disk can cut a file silently.
  if (file.size !== bytes.length) {
    deleteIfPossible(file);
    throw new Failure(REASONS.diskFull);
  }
  return file.uri;
}

import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { isAvailableAsync } from "expo-sharing";
import { Failure } from "../utils/failures";
import { deleteCachedCopy, writeToCache } from "./phone/cacheFolders";
import { shareOneFile } from "./sharing";

export async function exportBackupFile(name, text) {
  if (!(await isAvailableAsync())) {
    throw new Failure("Sharing is not available on this device, so the backup cannot be exported.");
  }
  const uri = await writeToCache("scratch", name, new TextEncoder().encode(text));
  await shareOneFile(uri, "application/json");
}

/** Lets the user pick a file and hands it to `read` as `{ size, bytes() }`. Null if cancelled. */
export async function importBackupFile(read) {
  // Any type: mail and cloud apps often label JSON as something else.
  const { assets } = await getDocumentAsync({ type: "*/*" });
  if (!assets) return null;
  try {
    return await read(new File(assets[0].uri));
  } finally {
    deleteCachedCopy(assets[0].uri);
  }
}

import { getDocumentAsync } from "expo-document-picker";
import { download } from "./web/download";

export const exportBackupFile = (name, text) =>
  download(new File([text], name, { type: "application/json" }));

export async function importBackupFile(read) {
  const { assets } = await getDocumentAsync();
  if (!assets?.length) return null;
  const [{ file, uri }] = assets;
  URL.revokeObjectURL(uri);
  return read({ size: file.size, bytes: () => file.arrayBuffer() });
}

import { chooseFiles } from "./web/chooseFiles";
import { download } from "./web/download";

export const exportBackupFile = (name, text) =>
  download(new File([text], name, { type: "application/json" }));

export async function importBackupFile(read) {
  const [file] = await chooseFiles();
  return file ? read({ size: file.size, bytes: () => file.arrayBuffer() }) : null;
}

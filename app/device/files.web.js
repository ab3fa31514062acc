import { nameClaimer } from "../utils/conversion/freeName";
import { fingerprint } from "./fingerprint";
import { pickedFiles } from "./web/pickedFiles";

const OUTPUTS = "outputs";

const storageRoot = () => navigator.storage.getDirectory();
const outputsFolder = async () =>
  (await storageRoot()).getDirectoryHandle(OUTPUTS, { create: true });
const readBlob = async (blob) => new Uint8Array(await blob.arrayBuffer());

/** An output's path is its name in the folder. */
export const outputFile = async (path) =>
  (await (await outputsFolder()).getFileHandle(path)).getFile();

export const files = {
  async peekSource(uri, length) {
    const file = pickedFiles.get(uri);
    return { size: file.size, head: await readBlob(file.slice(0, length)) };
  },
  readSource: (uri) => readBlob(pickedFiles.get(uri)),
  discardSource: (uri) => pickedFiles.delete(uri),

  async writeOutput(wantedName, bytes) {
    const folder = await outputsFolder();
    const name = nameClaimer(await Array.fromAsync(folder.keys()))(wantedName);
    const handle = await folder.getFileHandle(name, { create: true });
    let stream;
    try {
      stream = await handle.createWritable();
      await stream.write(bytes);
      await stream.close();
    } catch (error) {
      await stream?.abort().catch(() => {});
      await folder.removeEntry(name);
      throw error;
    }
    return { name, path: name };
  },
  fingerprint,
  readOutput: async (path) => readBlob(await outputFile(path)),
  hasOutput: (path) => outputFile(path).then(Boolean, () => false),

  async purge() {
    // There is no folder on the first launch.
    await (await storageRoot()).removeEntry(OUTPUTS, { recursive: true }).catch(() => {});
  },
};

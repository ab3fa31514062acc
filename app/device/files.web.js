import { fingerprint } from "./fingerprint";
import { claimName, lockIfFree } from "./web/outputLocks";
import { pickedFiles } from "./web/pickedFiles";

const outputsFolder = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle("outputs", { create: true });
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
    const [folder, { name, release }] = await Promise.all([outputsFolder(), claimName(wantedName)]);
    let stream;
    try {
      stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
      await stream.write(bytes);
      await stream.close();
    } catch (error) {
      await stream?.abort().catch(() => {});
      await folder.removeEntry(name).catch(() => {});
      release();
      throw error;
    }
    return { name, path: name };
  },
  fingerprint,
  readOutput: async (path) => readBlob(await outputFile(path)),

  /** Leaves the files of the other tabs that are open. */
  async purge() {
    const folder = await outputsFolder();
    const removeIfUnheld = async (name) => {
      const unlock = await lockIfFree(name);
      if (unlock) await folder.removeEntry(name, { recursive: true }).finally(unlock);
    };
    await Promise.allSettled((await Array.fromAsync(folder.keys())).map(removeIfUnheld));
  },
};

import { File, FileMode } from "expo-file-system";
import {
  cacheFolder,
  deleteCachedCopy,
  purgeCacheFolders,
  writeToCache,
} from "./phone/cacheFolders";

const readBytes = async (uri) => new File(uri).bytes();

/** The storage that a job reads originals from and keeps finished files in. */
export const files = {
  async peekSource(uri, length) {
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    try {
      return { size: file.size, head: await handle.readBytes(length) };
    } finally {
      handle.close();
    }
  },
  readSource: readBytes,
  discardSource: deleteCachedCopy,

  async outputNames() {
    const folder = cacheFolder("outputs");
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  writeOutput: (name, bytes) => writeToCache("outputs", name, bytes),
  readOutput: readBytes,
  hasOutput: async (path) => new File(path).exists,

  purge: async () => purgeCacheFolders(),
};

import { File, FileMode } from "expo-file-system";
import { nameClaimer } from "../utils/conversion/freeName";
import { fingerprint } from "./fingerprint";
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

  /** Never replaces a file, so the `name` that comes back with the `path` may carry a counter. */
  async writeOutput(wantedName, bytes) {
    const folder = cacheFolder("outputs");
    const name = nameClaimer(folder.exists ? folder.list().map(({ name }) => name) : [])(
      wantedName,
    );
    return { name, path: await writeToCache("outputs", name, bytes) };
  },
  fingerprint,
  readOutput: readBytes,
  hasOutput: async (path) => new File(path).exists,

  purge: async () => purgeCacheFolders(),
};

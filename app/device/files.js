import { File } from "expo-file-system";
import { freeName } from "../utils/conversion/freeName";
import { fingerprint } from "./fingerprint";
import {
  cacheFolder,
  deleteCachedCopy,
  purgeCacheFolders,
  uriIn,
  writeToCache,
} from "./phone/cacheFolders";
import { readBytes } from "./phone/readBytes";

/** The storage that a job reads originals from and keeps finished files in. */
export const files = {
  peekSource: async (uri, length) => ({
    size: new File(uri).size,
    head: await readBytes(uri, length),
  }),
  readSource: readBytes,
  discardSource: deleteCachedCopy,

  /** Never replaces a file, so the `name` that comes back with the `path` may carry a counter. */
  async writeOutput(wantedName, bytes) {
    const folder = cacheFolder("outputs");
    const name = freeName(wantedName, (other) => new File(uriIn(folder, other)).exists);
    return { name, path: await writeToCache("outputs", name, bytes) };
  },
  fingerprint,
  readOutput: readBytes,

  purge: async () => purgeCacheFolders(),
};

import { File, FileMode } from "expo-file-system";
import { freeName } from "../utils/conversion/freeName";
import { fingerprint } from "./fingerprint";
import {
  cacheFolder,
  deleteCachedCopy,
  purgeCacheFolders,
  uriIn,
  writeToCache,
} from "./phone/cacheFolders";

// On Android each read passes through the Java heap, which a whole file of 100 MB would fill.
const PART_BYTES = 8 * 1024 * 1024;

async function readBytes(uri, maxLength = Infinity) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(Math.min(file.size, maxLength));
    for (let at = 0; at < bytes.length; at += PART_BYTES) {
      bytes.set(await handle.readBytes(Math.min(PART_BYTES, bytes.length - at)), at);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

/** The storage that a job reads originals from and keeps finished files in. */
export const files = {
  peekSource: async (uri, length) => ({
    size: new File(uri).size,
    head: await readBytes(uri, length),
  }),
  readSource: (uri) => readBytes(uri),
  discardSource: deleteCachedCopy,

  /** Never replaces a file, so the `name` that comes back with the `path` may carry a counter. */
  async writeOutput(wantedName, bytes) {
    const folder = cacheFolder("outputs");
    const name = freeName(wantedName, (other) => new File(uriIn(folder, other)).exists);
    return { name, path: await writeToCache("outputs", name, bytes) };
  },
  fingerprint,
  readOutput: (path) => readBytes(path),

  purge: async () => purgeCacheFolders(),
};

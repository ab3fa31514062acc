import { File, FileMode } from "expo-file-system";

// On Android each read passes through the Java heap, which a whole file of 100 MB would fill.
const PART_BYTES = 8 * 1024 * 1024;

export async function readBytes(uri, maxLength = Infinity) {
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

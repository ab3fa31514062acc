// Follows RNCAsyncStorage.mm, and AsyncStorageModule.java over SQLite.
import { phone } from "./phone.js";

const CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;
const DATABASE_BYTES = 6 * 1024 * 1024;
const IOS_INLINE_LENGTH = 1024;

// iOS answers from its memory, which can differ from its disk until the next launch.
let disk = new Map();
let memory = new Map();

export const storage = {
  failsNextRead: false,
  isFull: false,
  relaunch: () => (memory = new Map(disk)),
};

async function getItem(key) {
  const text = (phone.isAndroid ? disk : memory).get(key) || null;
  if (storage.failsNextRead) {
    storage.failsNextRead = false;
    if (text?.length > IOS_INLINE_LENGTH) memory.delete(key);
    throw new Error(phone.isAndroid ? "database is locked" : "Failed to read storage file.");
  }
  if (phone.isAndroid && Buffer.byteLength(text ?? "") > CURSOR_WINDOW_BYTES) {
    throw new Error("Row too big to fit into CursorWindow requiredPos=0, totalRows=1");
  }
  return text;
}

function write(change) {
  if (phone.isAndroid) memory = new Map(disk);
  change(memory);
  const isOverLimit =
    phone.isAndroid && Buffer.byteLength([...memory.values()].join("")) > DATABASE_BYTES;
  if (storage.isFull || isOverLimit) {
    throw new Error(
      phone.isAndroid ? "database or disk is full (code 13 SQLITE_FULL)" : "Failed to write value.",
    );
  }
  disk = new Map(memory);
}

export default {
  getItem: jest.fn(getItem),
  setItem: jest.fn(async (key, text) => write((values) => values.set(key, text))),
  removeItem: async (key) => write((values) => values.delete(key)),
  multiSet: async (pairs) => write((values) => pairs.forEach((pair) => values.set(...pair))),
  getAllKeys: async () => [...disk.keys()],
  async clear() {
    Object.assign(storage, { failsNextRead: false, isFull: false });
    write((values) => values.clear());
  },
};

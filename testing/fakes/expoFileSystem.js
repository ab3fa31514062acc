import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { diskFullError, phone, writeToDisk } from "./phone.js";

export const FileMode = { ReadOnly: "r" };

// Of an Android app's Java heap, what is free for one read.
const JAVA_HEAP_BYTES = 190 * 1024 * 1024;

function allocateInJava(length) {
  if (phone.isAndroid && length > JAVA_HEAP_BYTES) throw new Error("java.lang.OutOfMemoryError");
}

class Entry {
  constructor(base, ...names) {
    // As the real join: "/" and ".." are honored, and brackets and braces are left unescaped.
    const escaped = names.map((name) => name.replace(/[%\\ ?#]/g, encodeURIComponent));
    this.uri = new URL([(base.uri ?? base).replace(/\/$/, ""), ...escaped].join("/")).href;
    if (phone.isAndroid && /[[\]{}|^]/.test(this.uri)) throw new Error("Illegal character in path");
    this.path = fileURLToPath(this.uri);
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  async bytes() {
    // The stream's buffer, and the array that is cut from it.
    allocateInJava(2 * this.size);
    return new Uint8Array(await fs.promises.readFile(this.path));
  }

  async write(content) {
    if (writeToDisk(this.path, content)) return;
    // Android writes bytes to a file: URI with one channel write, and ignores a short count.
    const isSilent = phone.isAndroid && this.path.startsWith(phone.cache);
    if (!isSilent) throw diskFullError();
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode);
    const handle = {
      async readBytes(length) {
        allocateInJava(length);
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
      close() {
        fs.closeSync(descriptor);
        phone.handles.delete(handle);
      },
    };
    phone.handles.add(handle);
    return handle;
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (phone.picksFolder) return new Directory(pathToFileURL(phone.documents).href);
    throw new Error(
      phone.isAndroid
        ? "The file picker was cancelled by the user"
        : "File picking was cancelled by the user",
    );
  }

  constructor(...parts) {
    super(...parts);
    this.uri += "/";
  }

  create({ idempotent } = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(this.uri + encodeURIComponent(name)));
  }

  createFile(name) {
    const file = new File(this.uri + encodeURIComponent(name));
    fs.writeFileSync(file.path, "", { flag: "wx" });
    return file;
  }
}

export const Paths = {
  get cache() {
    return new Directory(pathToFileURL(phone.cache).href);
  },
};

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

// Android hands out a picked folder and its files as documents of a provider. The device's own
// provider has paths for ids; any other has ids that tell nothing.
const treeUri = () =>
  phone.isFolderLocal
    ? "content://com.android.externalstorage.documents/tree/primary%3ADocuments"
    : "content://com.example.cloud/tree/7";
const idPrefix = () => (phone.isFolderLocal ? "primary:Documents/" : "");
const idEncoding = () => (phone.isFolderLocal ? "utf8" : "hex");
const documentUri = (name) =>
  `${treeUri()}/document/${encodeURIComponent(idPrefix() + Buffer.from(name).toString(idEncoding()))}`;

function pathOf(uri) {
  if (uri.startsWith("file:")) return fileURLToPath(uri);
  if (uri === treeUri()) return phone.documents;
  const name = fs.readdirSync(phone.documents).find((child) => documentUri(child) === uri);
  return name ? path.join(phone.documents, name) : "";
}

class Entry {
  constructor(base, ...names) {
    // As the real join: "/" and ".." are honored, and brackets and braces are left unescaped.
    const escaped = names.map((name) => name.replace(/[%\\ ?#]/g, encodeURIComponent));
    this.uri = new URL([(base.uri ?? base).replace(/\/$/, ""), ...escaped].join("/")).href;
    if (phone.isAndroid && /[[\]{}|^]/.test(this.uri)) throw new Error("Illegal character in path");
    this.path = pathOf(this.uri);
  }

  get name() {
    return path.basename(decodeURIComponent(this.uri));
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get exists() {
    return super.exists && fs.statSync(this.path).isFile();
  }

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
    const uri = phone.isAndroid ? treeUri() : pathToFileURL(phone.documents).href;
    if (phone.picksFolder) return new Directory(uri);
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

  createFile(name) {
    if (phone.isAndroid) {
      // The provider never replaces a file: it adds a counter of its own, after any other.
      let free = name;
      for (let counter = 1; fs.existsSync(path.join(this.path, free)); counter += 1) {
        if (counter > 32) throw new Error("file could not be created");
        free = name.replace(/\.\w+$/, ` (${counter})$&`);
      }
      fs.writeFileSync(path.join(this.path, free), "");
      return new File(documentUri(free));
    }
    const file = new File(this.uri + encodeURIComponent(name));
    if (file.exists) throw new Error("File already exists");
    // iOS removes whatever else has the name, a whole folder too.
    fs.rmSync(file.path, { recursive: true, force: true });
    fs.writeFileSync(file.path, "");
    return file;
  }
}

export const Paths = {
  get cache() {
    return new Directory(pathToFileURL(phone.cache).href);
  },
  info: (uri) => ({ exists: fs.existsSync(fileURLToPath(uri)) }),
};

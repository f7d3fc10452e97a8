// The native half of expo-file-system, as its Kotlin and Swift behave. Its JavaScript half is real.
import fs from "node:fs";
import path from "node:path";

import {
  android,
  disk,
  folders,
  isForeign,
  pathOf,
  store,
  TREE,
  treeUriOf,
  uriOf,
} from "./handset";

const statOf = (file) => (fs.existsSync(file) ? fs.statSync(file) : null);

class Entry {
  constructor(uri) {
    this.address = uri.replace(/\/$/, "");
  }
  get path() {
    return pathOf(this.address);
  }
  validatePath() {}
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
  refuseProviders() {
    if (this.address.startsWith("content:")) throw new Error("Cannot be used with content URIs");
  }
}

class FileSystemDirectory extends Entry {
  get uri() {
    return `${this.address}/`;
  }
  get exists() {
    return statOf(this.path)?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    this.refuseProviders();
    if (this.exists && !idempotent) throw new Error("It already exists");
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    const addressOf = this.address.startsWith(TREE) ? treeUriOf : uriOf;
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: addressOf(path.join(this.path, entry.name)),
    }));
  }
}

class FileSystemFile extends Entry {
  get uri() {
    return this.address;
  }
  get exists() {
    return statOf(this.path)?.isFile() ?? false;
  }
  get size() {
    return statOf(this.path)?.size ?? null;
  }
  get lastModified() {
    return statOf(this.path)?.mtimeMs ?? null;
  }
  get type() {
    return { ".pdf": "application/pdf", ".jpg": "image/jpeg" }[path.extname(this.path)] ?? null;
  }
  create() {
    this.refuseProviders();
    fs.writeFileSync(this.path, "", { flag: "wx" });
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, "utf8");
  }
  open(mode) {
    const file = this.path;
    if (!this.exists && (mode === "r" || !android)) throw new Error("No such file");
    if (mode === "wt") fs.writeFileSync(file, "");
    fileSystem.openHandles++;
    return {
      offset: 0,
      readBytes(length) {
        if (![this.offset, length].every((n) => Number.isSafeInteger(n) && n >= 0)) {
          throw new Error("Not a whole number");
        }
        return new Uint8Array(fs.readFileSync(file).subarray(this.offset, this.offset + length));
      },
      writeBytes: (bytes) => void store(file, bytes, "a"),
      close: () => void fileSystem.openHandles--,
    };
  }
  targetIn(destination, { overwrite = false } = {}) {
    const inside = destination instanceof FileSystemDirectory;
    const target = inside
      ? path.join(destination.path, path.basename(this.path))
      : destination.path;
    if (fs.existsSync(target) && !overwrite) {
      throw new Error(android ? "Destination already exists" : "इस नाम का आइटम पहले से मौजूद है");
    }
    return target;
  }
  async copy(destination, options) {
    // A provider that streams its file has no length, and Android then copies nothing.
    const bytes = isForeign(this.address) ? new Uint8Array() : fs.readFileSync(this.path);
    store(this.targetIn(destination, options), bytes);
  }
  async move(destination, options) {
    this.moveTo(this.targetIn(destination, options));
  }
  rename(name) {
    this.moveTo(path.join(this.path, "..", name));
  }
  moveTo(target) {
    this.refuseProviders();
    fs.renameSync(this.path, target);
    this.address = uriOf(target);
  }
}

export const fileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${uriOf(folders.documents)}/`,
  cacheDirectory: `${uriOf(folders.cache)}/`,
  /** Android counts what only the system may fill. */
  get availableDiskSpace() {
    return disk.free + (android ? 128e6 : 0);
  },
  openHandles: 0,
  pickDirectoryAsync: jest.fn(async () => {
    throw new Error(`${android ? "The file picker" : "File picking"} was cancelled by the user`);
  }),
};

export function willPickFolder(name) {
  const folder = path.join(folders.storage, name);
  fs.mkdirSync(folder, { recursive: true });
  fileSystem.pickDirectoryAsync.mockResolvedValueOnce({
    uri: (android ? treeUriOf : uriOf)(folder),
  });
  return folder;
}

// The phone that the doubles share: its folders, its free space and other apps' files.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { Platform } from "react-native";

export const android = Platform.OS === "android";

const home = fs.mkdtempSync(path.join(tmpdir(), "tipan-"));

export const folders = {
  home,
  documents: path.join(home, android ? "files" : "Documents"),
  cache: path.join(home, android ? "cache" : "Library/Caches"),
  temporary: path.join(home, "tmp"),
  /** What the user sees in a file manager. */
  storage: path.join(home, "storage"),
};

export const disk = { free: 0 };

/** The shape of Android's addresses below a picked folder, and of another app's opaque ones. */
export const TREE = "content://storage/tree/primary%3A/document/primary%3A";
const FOREIGN = "content://chat/item/";

const foreign = new Map();

export function eraseHandset() {
  fs.rmSync(home, { recursive: true, force: true });
  Object.values(folders).forEach((folder) => fs.mkdirSync(folder, { recursive: true }));
  disk.free = 8e9;
}

export const uriOf = (file) => `file://${file.split("/").map(encodeURIComponent).join("/")}`;
export const treeUriOf = (file) => TREE + encodeURIComponent(path.relative(folders.storage, file));

export function foreignUriOf(file) {
  const uri = FOREIGN + randomUUID();
  foreign.set(uri, file);
  return uri;
}

export const isForeign = (uri) => foreign.has(uri);

export function pathOf(uri) {
  if (isForeign(uri)) return foreign.get(uri);
  const plain = decodeURIComponent(uri.replace(TREE, `file://${folders.storage}/`));
  // java.net.URI is stricter than a browser.
  if (!plain.startsWith("file://") || (android && /[ [\]^|{}]/.test(uri))) {
    throw new Error(`Illegal character in path: ${uri}`);
  }
  return path.resolve(plain.replace("file://", ""));
}

/** Writes what fits. iOS words its error in the user's language. */
export function store(file, bytes, flag = "w") {
  const fitting = bytes.subarray(0, disk.free);
  fs.writeFileSync(file, fitting, { flag });
  disk.free -= fitting.length;
  if (fitting.length === bytes.length) return file;
  throw new Error(android ? "write failed: ENOSPC" : "वॉल्यूम में जगह नहीं है");
}

export function storeIn(folder, name, bytes) {
  fs.mkdirSync(folder, { recursive: true });
  return store(path.join(folder, name), bytes);
}

export const cached = (folder, bytes) =>
  uriOf(storeIn(path.join(folders.cache, folder), `${randomUUID()}.jpg`, bytes));

export const filesBelow = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((name) => fs.statSync(path.join(folder, name)).isFile())
    .sort();

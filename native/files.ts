// The data folder, on expo-file-system.
import { Directory, File, FileMode, Paths } from "expo-file-system";
import blobUtil from "react-native-blob-util";

import type { FileStore } from "@/types/files";

import { readRange, writeBytes } from "./handles";
import { clearLeftovers } from "./leftovers";
import { discard, fileAt, placeFor, plainPath, uriOf } from "./places";
import { writing } from "./space";

const put = (path: string, bytes: Uint8Array, mode: FileMode) =>
  writing(() => writeBytes(placeFor(path), bytes, mode));

function pathsBelow(path: string): string[] {
  const folder = new Directory(uriOf(path));
  return (folder.exists ? folder.list() : []).flatMap((entry) =>
    entry instanceof File ? `${path}/${entry.name}` : pathsBelow(`${path}/${entry.name}`),
  );
}

export const moveIn = (file: File, to: string) =>
  writing(() => file.move(placeFor(to), { overwrite: true }));

export const files: FileStore = {
  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  read: async (path, range) => (range ? readRange(fileAt(path), range) : fileAt(path).bytes()),
  write: (path, bytes) => put(path, bytes, FileMode.Truncate),
  append: (path, bytes) => put(path, bytes, FileMode.Append),
  async copy(from, to) {
    const file = fileAt(from);
    await writing(() => file.copy(placeFor(to), { overwrite: true }), file.size);
  },
  move: async (from, to) => moveIn(fileAt(from), to),
  async remove(path) {
    discard(fileAt(path));
    discard(new Directory(uriOf(path)));
  },
  list: async (folder) => pathsBelow(folder),
  async bringIn({ uri }, to) {
    // A file address is always a copy that was made for us, and moving it needs no space.
    if (uri.startsWith("file:")) return moveIn(new File(uri), to);
    // File.copy trusts the source's length, so it makes an empty file of one that is streamed.
    await writing(() => blobUtil.fs.cp(uri, plainPath(placeFor(to))));
  },
  freeBytes: async () => Paths.availableDiskSpace,
  uri: uriOf,
  clearLeftovers,
};

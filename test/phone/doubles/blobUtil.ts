// react-native-blob-util. It takes plain paths, and does not decode a file URI.
import fs from "node:fs";
import path from "node:path";

import { folders, foreignUriOf, pathOf, store, storeIn } from "./handset";

const real = (address) =>
  address.startsWith("content:") ? pathOf(address) : address.replace("file://", "");

export const blobUtil = {
  fs: {
    cp: async (from, to) => void store(real(to), fs.readFileSync(real(from))),
    stat: async (address) => ({ filename: path.basename(real(address)) }),
    unlink: async (address) => fs.rmSync(real(address)),
  },
  MediaCollection: {
    async createMediafile({ name: wanted, parentFolder }, collection) {
      const folder = path.join(folders.storage, collection, parentFolder);
      const { name, ext } = path.parse(wanted);
      let free = wanted;
      for (let count = 1; fs.existsSync(path.join(folder, free)); count++)
        free = `${name} (${count})${ext}`;
      return foreignUriOf(storeIn(folder, free, new Uint8Array()));
    },
    writeToMediafile: (uri, from) =>
      blobUtil.fs
        .cp(from, uri)
        .catch(() => Promise.reject(new Error("Failed to get output stream."))),
  },
  ios: { excludeFromBackupKey: jest.fn(async (folder) => fs.accessSync(decodeURI(folder))) },
};

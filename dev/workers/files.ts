// Files and pictures, in a worker: only there can the browser append to a file in place.
import type { FileStore, ImageTools } from "@/types/files";
import { expose, transfer } from "comlink";

import { fileAt, folderAt, handleAt, ifMissing, placeOf } from "./opfs";
import { redrawOn } from "./redraw";

/** What TypeScript's DOM types leave out of a file handle. */
interface WorkerFileHandle extends FileSystemFileHandle {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
  createSyncAccessHandle(): Promise<{
    getSize(): number;
    truncate(size: number): void;
    write(bytes: Uint8Array, options: { at: number }): number;
    close(): void;
  }>;
}

export type FileWorker = Omit<FileStore, "uri"> & ImageTools;

async function put(path: string, bytes: Uint8Array, keep: boolean) {
  const file = await ((await handleAt(path, true)) as WorkerFileHandle).createSyncAccessHandle();
  try {
    if (!keep) file.truncate(0);
    if (file.write(bytes, { at: file.getSize() }) !== bytes.length) throw new Error("ENOSPC");
  } finally {
    file.close();
  }
}

async function pour(blob: Blob, path: string) {
  await blob.stream().pipeTo(await (await handleAt(path, true)).createWritable());
}

async function list(path: string): Promise<string[]> {
  const folder = await folderAt(path.split("/")).catch(ifMissing(null));
  const paths = [];
  for await (const { kind, name } of folder?.values() ?? []) {
    paths.push(...(kind === "file" ? [`${path}/${name}`] : await list(`${path}/${name}`)));
  }
  return paths;
}

expose({
  size: (path) => fileAt(path).then((file) => file.size, ifMissing(null)),
  async read(path, range) {
    const file = await fileAt(path);
    const part = range ? file.slice(range.offset, range.offset + range.length) : file;
    const buffer = await part.arrayBuffer();
    return transfer(new Uint8Array(buffer), [buffer]);
  },
  write: (path, bytes) => put(path, bytes, false),
  append: (path, bytes) => put(path, bytes, true),
  copy: async (from, to) => pour(await fileAt(from), to),
  async move(from, to) {
    const { folder, name } = await placeOf(to, true);
    await ((await handleAt(from)) as WorkerFileHandle).move(folder, name);
  },
  remove: (path) =>
    placeOf(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined)),
  list,
  bringIn: async ({ uri }, to) => pour(await (await fetch(uri)).blob(), to),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  // A browser's camera and pickers hand over memory, and leave nothing on disk.
  async clearLeftovers() {},
  async redraw(from, to, how) {
    const picture = await createImageBitmap(await fileAt(from));
    const canvas = redrawOn((size) => new OffscreenCanvas(size.width, size.height), picture, how);
    picture.close();
    const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: how.quality });
    await put(to, new Uint8Array(await jpeg.arrayBuffer()), false);
    return { width: canvas.width, height: canvas.height };
  },
} satisfies FileWorker);

// A device's storage in Node: real SQLite in memory, and a folder on disk.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

import { createCanvas, loadImage } from "@napi-rs/canvas";
import Sqlite from "better-sqlite3";

import { redrawOn } from "@/dev/workers/redraw";
import type { FileStore, ImageTools, OutsideFile } from "@/types/files";
import type { Sql } from "@/types/sql";

export function nodeSql(sqlite = new Sqlite(":memory:")): Sql {
  return {
    exec: async (script) => void sqlite.exec(script),
    run: async (statement, values = []) => sqlite.prepare(statement).run(...values).changes,
    all: async (statement, values = []) => sqlite.prepare(statement).all(...values) as never[],
  };
}

export function nodeFiles(root: string): FileStore {
  const at = (file: string) => path.join(root, file);
  const made = (file: string) => {
    fs.mkdirSync(path.dirname(at(file)), { recursive: true });
    return at(file);
  };
  return {
    size: async (file) => fs.statSync(at(file), { throwIfNoEntry: false })?.size ?? null,
    async read(file, { offset, length } = { offset: 0, length: Infinity }) {
      const handle = fs.openSync(at(file), "r");
      const bytes = new Uint8Array(
        Math.max(0, Math.min(length, fs.fstatSync(handle).size - offset)),
      );
      fs.readSync(handle, bytes, 0, bytes.length, offset);
      fs.closeSync(handle);
      return bytes;
    },
    write: async (file, bytes) => fs.writeFileSync(made(file), bytes),
    append: async (file, bytes) => fs.appendFileSync(made(file), bytes),
    copy: (from, to) => fs.promises.copyFile(at(from), made(to)),
    move: async (from, to) => fs.renameSync(at(from), made(to)),
    remove: (file) => fs.promises.rm(at(file), { recursive: true, force: true }),
    async list(folder) {
      const names = fs.existsSync(at(folder))
        ? fs.readdirSync(at(folder), { recursive: true })
        : [];
      return names
        .map((name) => path.join(folder, String(name)))
        .filter((file) => fs.statSync(at(file)).isFile());
    },
    bringIn: ({ uri }, to) => fs.promises.copyFile(fileURLToPath(uri), made(to)),
    freeBytes: async () => fs.statfsSync(root).bavail * fs.statfsSync(root).bsize,
    uri: (file) => pathToFileURL(at(file)).href,
    clearLeftovers: async () => {},
  };
}

export function nodeImages(files: FileStore): ImageTools {
  return {
    async redraw(from, to, how) {
      const picture = await loadImage(Buffer.from(await files.read(from)));
      let canvas = createCanvas(1, 1);
      redrawOn(
        ({ width, height }) => (canvas = createCanvas(width, height)) as never,
        picture as never,
        how,
      );
      await files.write(to, await canvas.encode("jpeg", Math.round(how.quality * 100)));
      return { width: canvas.width, height: canvas.height };
    },
  };
}

/** A file on disk, as a picker would give it. */
export function picked(file: string, mimeType: string | null = null): OutsideFile {
  return {
    uri: pathToFileURL(file).href,
    name: path.basename(file),
    size: fs.statSync(file).size,
    mimeType,
  };
}

import { mkdirSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";

/** In one step, since a dev server that is running already may be serving the old file. */
export function replaceFile(file: string, contents: string | Uint8Array): void {
  const draft = `${file}.${process.pid}`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(draft, contents);
  renameSync(draft, file);
}

// Puts a folder back as it was, touching only what has changed.
import fs from "node:fs";
import path from "node:path";

function contentsOf(folder) {
  const entries = fs
    .readdirSync(folder, { recursive: true })
    .sort()
    .map((name) => {
      const entry = path.join(folder, name);
      return [entry, fs.statSync(entry).isFile() ? fs.readFileSync(entry) : null];
    });
  return new Map(entries);
}

/** Gives the way back to the folder's present state. */
export function snapshotOf(folder) {
  const saved = contentsOf(folder);
  return () => {
    const now = contentsOf(folder);
    for (const entry of now.keys()) {
      if (!saved.has(entry)) fs.rmSync(entry, { recursive: true, force: true });
    }
    for (const [entry, bytes] of saved) {
      if (!bytes) fs.mkdirSync(entry, { recursive: true });
      else if (!now.get(entry)?.equals(bytes)) fs.writeFileSync(entry, bytes);
    }
  };
}

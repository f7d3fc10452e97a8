// expo-sqlite, on a real SQLite.
import fs from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";

import { android, disk, folders } from "./handset";

const defaultDatabaseDirectory = path.join(folders.documents, "SQLite");
const opened = new Set();

async function openDatabaseAsync(name, { useNewConnection }) {
  fs.mkdirSync(defaultDatabaseDirectory, { recursive: true });
  const connection = new Sqlite(path.join(defaultDatabaseDirectory, name));
  connection.exec("PRAGMA foreign_keys = OFF; PRAGMA synchronous = OFF");
  // Android hands out the same connection again, and closes it once its first holder is collected.
  if (android && opened.has(name) && !useNewConnection) connection.close();
  opened.add(name);
  return {
    execAsync: async (script) => void connection.exec(script),
    async runAsync(statement, values) {
      if (disk.free === 0) throw new Error("Error code 14: unable to open database file");
      return connection.prepare(statement).run(values);
    },
    getAllAsync: async (statement, values) => connection.prepare(statement).all(values),
  };
}

export const sqlite = { defaultDatabaseDirectory, openDatabaseAsync };

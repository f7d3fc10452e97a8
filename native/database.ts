// SQLite, on expo-sqlite.
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import blobUtil from "react-native-blob-util";

import type { Sql } from "@/types/sql";

import { dataFolder, made, plainPath } from "./places";
import { writing } from "./space";

/** The mark stays on a folder, so a start on a full disk may fail to set it again and lose nothing. */
function keepOutOfICloud(folders: string[]) {
  return Promise.allSettled(
    folders.map((path) => blobUtil.ios.excludeFromBackupKey(encodeURI(path))),
  );
}

export async function openDatabase(): Promise<Sql> {
  const db = await writing(() => {
    made(dataFolder);
    // Finalizing FTS5's own statements crashes the app when the connection closes.
    return openDatabaseAsync("tipan.db", { finalizeUnusedStatementsBeforeClosing: false });
  });
  if (Platform.OS === "ios")
    await keepOutOfICloud([plainPath(dataFolder), defaultDatabaseDirectory]);
  return {
    exec: (script) => db.execAsync(script),
    run: async (statement, values = []) => (await db.runAsync(statement, values)).changes,
    all: (statement, values = []) => db.getAllAsync(statement, values),
  };
}

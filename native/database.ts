// SQLite, on expo-sqlite.
import { defaultDatabaseDirectory, openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import blobUtil from "react-native-blob-util";

import type { Sql } from "@/types/sql";

import { dataFolder, made, plainPath } from "./places";
import { writing } from "./space";

const OPTIONS = {
  // Finalizing FTS5's own statements crashes the app when the connection closes.
  finalizeUnusedStatementsBeforeClosing: false,
  // Android would share a failed start's connection, and close it when that start is collected.
  useNewConnection: true,
};

/** The mark stays on a folder, so a start on a full disk may fail to set it again and lose nothing. */
function keepOutOfICloud(folders: string[]) {
  return Promise.allSettled(
    folders.map((path) => blobUtil.ios.excludeFromBackupKey(encodeURI(path))),
  );
}

export async function openDatabase(): Promise<Sql> {
  const db = await writing(() => {
    made(dataFolder);
    return openDatabaseAsync("tipan.db", OPTIONS);
  });
  if (Platform.OS === "ios")
    await keepOutOfICloud([plainPath(dataFolder), defaultDatabaseDirectory]);
  // With no room for its journal, SQLite says only that it cannot open a file.
  return {
    exec: (script) => writing(() => db.execAsync(script)),
    run: async (statement, values = []) =>
      (await writing(() => db.runAsync(statement, values))).changes,
    all: (statement, values = []) => writing(() => db.getAllAsync(statement, values)),
  };
}

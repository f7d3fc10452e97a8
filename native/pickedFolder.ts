// A folder that the user picks: a storage provider's on Android, a real one on iOS.
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { fileNameFor } from "@/core/names";
import type { Destination } from "@/types/files";

import { discard, fileAt, uriIn } from "./places";
import { writing } from "./space";

/** FAT, on memory cards, rounds a file's time to two seconds. */
const CLOCK_SLACK_MS = 2000;

/** Each gives false, and writes nothing, where the name is taken. A failed copy leaves no file. */
const copyIfFree = {
  async android(file: File, folder: Directory) {
    const began = Date.now() - CLOCK_SLACK_MS;
    try {
      await file.copy(folder);
      return true;
    } catch (error) {
      if (/Destination already exists/.test(String(error))) return false;
      // The library does not say where the copy went, so it is known by its name and its age.
      folder
        .list()
        .filter((entry) => entry.name.endsWith(file.name))
        .filter((entry) => entry instanceof File && (entry.lastModified ?? 0) >= began)
        .forEach(discard);
      throw error;
    }
  },
  async ios(file: File, folder: Directory) {
    const copy = new File(uriIn(folder, file.name));
    if (copy.exists || new Directory(copy.uri).exists) return false;
    try {
      await file.copy(copy);
      return true;
    } catch (error) {
      discard(copy);
      throw error;
    }
  },
}[Platform.OS === "android" ? "android" : "ios"];

/** Android copies a file only under its own name, so ours takes each name that is tried. */
async function saveInto(folder: Directory, file: File): Promise<string> {
  const { base, name, ext } = Paths.parse(file.uri);
  try {
    for (let count = 2; !(await copyIfFree(file, folder)); count++) {
      file.rename(fileNameFor(name, ` (${count})${ext}`));
    }
    return file.name;
  } finally {
    if (file.name !== base) file.rename(base);
  }
}

export async function pickFolder(): Promise<Destination | null> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return {
      // Android puts the volume first, as in "primary:Documents".
      label: folder.name.replace(/^[\w-]+:(?=.)|:$/, ""),
      save: (path) => writing(() => saveInto(folder, fileAt(path)), fileAt(path).size),
    };
  } catch (error) {
    if (/cancelled by the user/.test(String(error))) return null;
    throw error;
  }
}

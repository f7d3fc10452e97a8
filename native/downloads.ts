// Android's Downloads folder, through MediaStore, which numbers a name that is taken.
import { Platform } from "react-native";
import blobUtil from "react-native-blob-util";

import type { Destination } from "@/types/files";

import { fileAt, plainPath } from "./places";
import { writing } from "./space";

/** Before Android 10 this needs the storage permission, and overwrites a file of the same name. */
const FIRST_API_LEVEL = 29;

async function save(path: string, mimeType: string): Promise<string> {
  const { MediaCollection, fs } = blobUtil;
  const file = fileAt(path);
  const uri = await writing(() =>
    MediaCollection.createMediafile({ name: file.name, parentFolder: "", mimeType }, "Download"),
  );
  try {
    await writing(() => MediaCollection.writeToMediafile(uri, plainPath(file)));
  } catch (error) {
    await Promise.allSettled([fs.unlink(uri)]);
    throw error;
  }
  // Android 10 alone hides the path, and with it the name that the file was given.
  return fs.stat(uri).then(
    ({ filename }) => filename,
    () => file.name,
  );
}

export const downloads: Destination | null =
  Platform.OS === "android" && Platform.Version >= FIRST_API_LEVEL
    ? { label: "Downloads", save }
    : null;

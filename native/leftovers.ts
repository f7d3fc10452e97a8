// The copies that the phone's libraries make outside the data folder.
import Constants from "expo-constants";
import { Directory, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { createTurns } from "@/core/jobs";

import { discard, receivedFolder } from "./places";

/** Pictures are redrawn one at a time, and their folder is never cleared under one. */
export const takePictureTurn = createTurns();

function leftovers(): Directory[] {
  const cached = ["Camera", "DocumentPicker", "ImagePicker", "ImageManipulator"];
  const folders = [receivedFolder, ...cached.map((name) => new Directory(Paths.cache, name))];
  if (Platform.OS === "android") return folders;
  const pickedDocuments = `tmp/${Constants.expoConfig?.ios?.bundleIdentifier}-Inbox`;
  return [...folders, new Directory(Paths.document.parentDirectory, pickedDocuments)];
}

export function clearLeftovers(): Promise<void> {
  return takePictureTurn(
    async () =>
      leftovers()
        .flatMap((folder) => (folder.exists ? folder.list() : []))
        .forEach(discard),
    { priority: "screen" },
  );
}

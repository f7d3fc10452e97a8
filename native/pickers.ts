// The system's pickers. None of them needs a permission.
import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { MIME } from "@/constants/files";
import type { Pickers } from "@/types/device";
import type { OutsideFile } from "@/types/files";

import { pickFolder } from "./pickedFolder";
import { writing } from "./space";

/** Chat apps and some file managers file a ZIP under one of the other two. */
const ARCHIVE_TYPES = [MIME.zip, "application/x-zip-compressed", "application/octet-stream"];

/**
 * iOS takes picked files away after a minute, which a long batch outlasts, and copies at no cost.
 * Android would copy on its UI thread, before the size could be checked.
 */
const copyToCacheDirectory = Platform.OS === "ios";

async function pickDocuments(type: string[], multiple: boolean): Promise<OutsideFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, copyToCacheDirectory });
  return (assets ?? []).map(({ uri, name, size = null, mimeType = null }) => ({
    uri,
    name,
    size,
    mimeType,
  }));
}

async function pickPhotos(limit: number): Promise<OutsideFile[]> {
  // The library takes 0 to mean no limit.
  if (limit < 1) return [];
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
    // At full quality the files are copied and not decoded.
    quality: 1,
  });
  return (assets ?? []).map(({ uri, fileName, fileSize = null, mimeType = null }) => ({
    uri,
    name: fileName ?? Paths.basename(uri),
    size: fileSize,
    mimeType,
  }));
}

export const pickers: Pickers = {
  photos: (limit) => writing(() => pickPhotos(limit)),
  pdfs: () => pickDocuments([MIME.pdf], true),
  archive: async () => (await pickDocuments(ARCHIVE_TYPES, false))[0] ?? null,
  folder: pickFolder,
};

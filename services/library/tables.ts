import type { Document, Page } from "@/types/library";

import { defineTable } from "../database";

export const documents = defineTable<Document & { nameKey: string }>("documents", {
  id: "plain",
  name: "plain",
  nameKey: "plain",
  docDate: "plain",
  createdAt: "plain",
  updatedAt: "plain",
  source: "plain",
  filePath: "plain",
  pageCount: "plain",
  ocrState: "plain",
  ocrLanguages: "json",
  sizeBytes: "plain",
  thumbPath: "plain",
  signed: "flag",
  folderId: "plain",
  favourite: "flag",
  lastPage: "plain",
});

export const pages = defineTable<Page>("pages", {
  id: "plain",
  documentId: "plain",
  index: "plain",
  imagePath: "plain",
  rotation: "plain",
  width: "plain",
  height: "plain",
  edited: "flag",
  picture: "json",
  footer: "flag",
  plain: "flag",
});

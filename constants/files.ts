// The data folder's layout, and the kinds of file that leave it.

export const FOLDERS = {
  documents: "documents",
  draft: "draft",
  /** The worker's own files: its wasm and its fonts. */
  engine: "engine",
  /** Work in progress, emptied at start-up. */
  scratch: "scratch",
  /** Copies that another app may still be reading, emptied at start-up and on Delete. */
  outbox: "outbox",
};

export const MIME = {
  pdf: "application/pdf",
  jpeg: "image/jpeg",
  text: "text/plain",
  zip: "application/zip",
};

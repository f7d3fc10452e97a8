// Files between the browser and the app: in as object URLs, out as downloads.
import type { OutsideFile } from "@/types/files";

import { fileAt } from "../workers/opfs";

export function outsideFile(blob: Blob, name: string): OutsideFile {
  return { uri: URL.createObjectURL(blob), name, size: blob.size, mimeType: blob.type || null };
}

export function outsideFiles(files: FileList | null | undefined): OutsideFile[] {
  return Array.from(files ?? [], (file) => outsideFile(file, file.name));
}

export async function sampleFile(name: string): Promise<OutsideFile> {
  return outsideFile(await (await fetch(`/samples/${name}`)).blob(), name);
}

/** The browser itself numbers a download whose name is taken. */
export async function download(path: string): Promise<string> {
  const file = await fileAt(path);
  // A copy, since the app may remove its file before the download has read it.
  const href = URL.createObjectURL(await new Response(file.stream()).blob());
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 10_000);
  return file.name;
}

import { Refusal } from "@/core/jobs";
import type { FileStore } from "@/types/files";

/** Refuses when the file is missing. */
export async function fileSize(files: FileStore, path: string): Promise<number> {
  const size = await files.size(path);
  if (size === null) throw new Refusal("errors.missingFile");
  return size;
}

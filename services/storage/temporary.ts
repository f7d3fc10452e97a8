// Files that no row ever points at: work in progress, and copies on their way to other apps.
import { FOLDERS } from "@/constants/files";
import { fileNameFor } from "@/core/names";

import type { Context } from "../context";

/** Lends a folder for the length of `work`. */
export async function withScratch<Result>(
  { device, files }: Context,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = `${FOLDERS.scratch}/${device.system.newId()}`;
  try {
    return await work(folder);
  } finally {
    // Start-up empties the scratch folder, so a failure here must not undo finished work.
    await files.remove(folder).catch(() => {});
  }
}

/** Moves a finished file to where another app can read it under the given name. */
export async function moveToOutbox(
  { device, files }: Context,
  path: string,
  name: string,
  ending: string,
): Promise<string> {
  const named = `${FOLDERS.outbox}/${device.system.newId()}/${fileNameFor(name, ending)}`;
  await files.move(path, named);
  return named;
}

/** Removes every copy of a document that lies outside the library. */
export async function clearCopies({ files }: Context): Promise<void> {
  // Each start-up tries again, so a failure here must not undo finished work.
  await Promise.allSettled([files.remove(FOLDERS.outbox), files.clearLeftovers()]);
}

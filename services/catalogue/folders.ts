// Folders, one level deep. They only group documents: no file moves with them.
import { Refusal } from "@/core/jobs";
import { nameKey, nameProblem, tidyName } from "@/core/names";

import type { Context } from "../context";
import type { Queries } from "../database";

export interface Folder {
  id: string;
  name: string;
}

export function listFolders(db: Queries): Promise<Folder[]> {
  return db.all("SELECT id, name FROM folders ORDER BY nameKey");
}

/** Makes a folder, or with `id` renames one. */
export async function saveFolder(
  { db, device }: Context,
  typed: string,
  id = device.system.newId(),
): Promise<Folder> {
  const problem = nameProblem(typed);
  if (problem) throw new Refusal(problem.key, problem.values);
  const name = tidyName(typed);
  if (name === "") throw new Refusal("files.folder.unnamed");

  await db.transaction(async (tx) => {
    const key = nameKey(name);
    const rivals = await tx.all("SELECT 1 FROM folders WHERE nameKey = ? AND id != ?", [key, id]);
    if (rivals.length > 0) throw new Refusal("files.folder.taken");
    await tx.run(
      `INSERT INTO folders (id, name, nameKey) VALUES (?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET name = excluded.name, nameKey = excluded.nameKey`,
      [id, name, key],
    );
  });
  return { id, name };
}

/** Its documents stay, in no folder. */
export async function deleteFolder(db: Queries, id: string): Promise<void> {
  await db.run("DELETE FROM folders WHERE id = ?", [id]);
}

/** Null takes them out of their folders. */
export async function moveDocuments(
  db: Queries,
  ids: string[],
  folderId: string | null,
): Promise<void> {
  await db.run("UPDATE documents SET folderId = ? WHERE id IN (SELECT value FROM json_each(?))", [
    folderId,
    JSON.stringify(ids),
  ]);
}

// Deletes documents. Their pages, text, index rows and annotations go by cascade.
import type { Context } from "../context";
import type { Queries } from "../database";
import { clearCopies, commitAndDrop } from "../storage";
import { folderOf } from "./store";

async function remove(ctx: Context, deleteRows: (tx: Queries) => Promise<{ filePath: string }[]>) {
  await commitAndDrop(ctx, async (tx, drop) => {
    for (const document of await deleteRows(tx)) drop(folderOf(document));
  });
  await clearCopies(ctx);
  // The worker may hold one of the files open, but the user need not wait for its turn.
  void ctx.engine.release();
}

export function deleteDocuments(ctx: Context, ids: string[]): Promise<void> {
  return remove(ctx, (tx) =>
    tx.all(
      "DELETE FROM documents WHERE id IN (SELECT value FROM json_each(?)) RETURNING filePath",
      [JSON.stringify(ids)],
    ),
  );
}

/** Folders go too, since their names say what was kept in them. */
export function deleteAllDocuments(ctx: Context): Promise<void> {
  return remove(ctx, async (tx) => {
    await tx.run("DELETE FROM folders");
    return tx.all("DELETE FROM documents RETURNING filePath");
  });
}

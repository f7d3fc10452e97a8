// Deletes documents. Their pages, text, index rows and annotations go by cascade.
import type { Context } from "../context";
import type { Queries } from "../database";
import { documentIds } from "./records";
import { unindexDocuments } from "../database/unindex";
import { clearCopies, commitAndDrop } from "../storage";
import { folderOf } from "./store";

async function remove(ctx: Context, pick: (tx: Queries) => Promise<string[]>): Promise<void> {
  await commitAndDrop(ctx, async (tx, drop) => {
    const ids = await pick(tx);
    await unindexDocuments(tx, ids);
    const gone = await tx.all<{ filePath: string }>(
      "DELETE FROM documents WHERE id IN (SELECT value FROM json_each(?)) RETURNING filePath",
      [JSON.stringify(ids)],
    );
    for (const document of gone) drop(folderOf(document));
  });
  await clearCopies(ctx);
  // The worker may hold one of the files open, but the user need not wait for its turn.
  void ctx.engine.release();
}

export function deleteDocuments(ctx: Context, ids: string[]): Promise<void> {
  return remove(ctx, async () => ids);
}

/** Folders go too, since their names say what was kept in them. */
export function deleteAllDocuments(ctx: Context): Promise<void> {
  return remove(ctx, async (tx) => {
    await tx.run("DELETE FROM folders");
    return documentIds(tx);
  });
}

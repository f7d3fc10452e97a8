// Deletes documents. Their pages, text, index rows and annotations go by cascade.
import type { Context } from "../context";
import { clearCopies, commitAndDrop } from "../storage";
import { folderOf } from "./store";

export async function deleteDocuments(ctx: Context, ids: string[]): Promise<void> {
  await commitAndDrop(ctx, async (tx, drop) => {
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

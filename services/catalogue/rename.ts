// A name lives only in the document's row, so renaming touches no file.
import type { Context } from "../context";
import { getDocument } from "../library";
import { settleName } from "../library/naming";
import { documents } from "../library/tables";

/** Gives the name as stored: numbered if it was taken, and automatic if it was empty. */
export function renameDocument(ctx: Context, id: string, typed: string): Promise<string> {
  return ctx.db.transaction(async (tx) => {
    const { docDate } = await getDocument(tx, id);
    const settled = await settleName(ctx, tx, { id, name: typed, docDate });
    await documents.update(tx, id, { ...settled, updatedAt: new Date().toISOString() });
    return settled.name;
  });
}

// Takes up the draft that the last run left.
import type { Context } from "../context";
import { commitAndDrop } from "../storage";
import { draftStore, dropPages, mirrorDraft } from "./store";
import { startWork } from "./work";

const ORPHANED = "documentId NOTNULL AND documentId NOT IN (SELECT id FROM documents)";

/** Nothing can undo a removal after a restart, and an untouched copy holds nothing new. */
const LEFT_OVER = `removed OR (kind = 'saved' AND chosen = '[]') OR (${ORPHANED})`;

async function tidy(ctx: Context, condition: string): Promise<void> {
  try {
    const found = await ctx.db.all(`SELECT 1 FROM draftPages WHERE ${condition}`);
    if (found.length === 0) return;
    await commitAndDrop(ctx, dropPages(condition));
    await mirrorDraft(ctx);
  } catch {
    // A full disk must not stop start-up, and the next one tries again.
  }
}

export async function resumeDraft(ctx: Context): Promise<void> {
  await tidy(ctx, LEFT_OVER);
  await mirrorDraft(ctx);
  // Work goes on only once the pages are wanted, so a photo that crashed the app cannot do so at
  // every start.
  startWork(ctx);
  // Pages on their way into a document are deleted with it.
  ctx.db.onChange((tables) => {
    const adding = draftStore(ctx)
      .getState()
      .pages.some((page) => page.documentId);
    if (adding && tables.has("documents")) void tidy(ctx, ORPHANED);
  });
}

// What the user does to the pages of a draft.
import { addTurn } from "@/core/geometry/turns";
import type { Recipe } from "@/types/recipe";

import type { Context } from "../context";
import type { Queries } from "../database";
import { commitAndDrop } from "../storage";
import { STEPS } from "./steps";
import { draftPages, dropPages, mirrorDraft, revisePage } from "./store";

function reviseRecipe(tx: Queries, id: string, revise: (old: Recipe) => Partial<Recipe>) {
  return revisePage(tx, id, ({ recipe, chosen, steps }) => {
    const changes = revise(recipe);
    return {
      recipe: { ...recipe, ...changes },
      chosen: [...new Set([...chosen, ...(Object.keys(changes) as (keyof Recipe)[])])],
      steps: STEPS.filter((step) => steps.includes(step) || step === "draw" || step === "encode"),
    };
  });
}

/** By page id, only what the user changed: the app no longer chooses those parts by itself. */
export async function changeRecipes(ctx: Context, edits: Record<string, Partial<Recipe>>) {
  await ctx.db.transaction(async (tx) => {
    for (const [id, changes] of Object.entries(edits)) await reviseRecipe(tx, id, () => changes);
  });
  await mirrorDraft(ctx);
}

/** A quarter turn clockwise. */
export async function rotatePage(ctx: Context, id: string): Promise<void> {
  await ctx.db.transaction((tx) =>
    reviseRecipe(tx, id, ({ rotation }) => ({ rotation: addTurn(rotation, 90) })),
  );
  await mirrorDraft(ctx);
}

export async function orderPages(ctx: Context, ids: string[]): Promise<void> {
  await ctx.db.run(
    `UPDATE draftPages SET position = wanted.key
     FROM json_each(?) AS wanted WHERE draftPages.id = wanted.value`,
    [JSON.stringify(ids)],
  );
  await mirrorDraft(ctx);
}

/** Gives the way to undo it, which works until the next page is added. */
export async function removePage(ctx: Context, id: string): Promise<() => Promise<void>> {
  const mark = async (removed: boolean) => {
    await draftPages.update(ctx.db, id, { removed });
    await mirrorDraft(ctx);
  };
  await mark(true);
  return () => mark(false);
}

/** Deletes the new scan, or the pages that were being added to one saved document. */
export async function discardDraft(ctx: Context, documentId: string | null = null): Promise<void> {
  await commitAndDrop(ctx, dropPages("documentId IS ?", [documentId]));
  await mirrorDraft(ctx);
}

// What the user does to the pages of a draft.
import type { Recipe } from "@/types/recipe";

import type { Context } from "../context";
import { mirrorDraft, revisePage } from "./store";

/** Give only what the user changed: the app no longer chooses those parts by itself. */
export async function changeRecipe(
  ctx: Context,
  pageId: string,
  changes: Partial<Recipe>,
): Promise<void> {
  await ctx.db.transaction((tx) =>
    revisePage(tx, pageId, (page) => ({
      recipe: { ...page.recipe, ...changes },
      chosen: [...new Set([...page.chosen, ...(Object.keys(changes) as (keyof Recipe)[])])],
      steps: [...new Set([...page.steps, "draw", "encode"] as const)],
    })),
  );
  await mirrorDraft(ctx);
}

// What the user should hear before a document's pages are rearranged.
import type { Document } from "@/types/library";
import type { Message } from "@/types/messages";

import type { Context } from "../context";
import { draftStore, pagesOf } from "../draft";
import { readPageText } from "../text";
import { needsRereading, type Planned } from "./sources";

export async function warningsFor(
  ctx: Context,
  { id, signed }: Document,
  plan: Planned[],
): Promise<Message[]> {
  const warnings: Message[] = signed ? [{ key: "pages.losesSignature" }] : [];
  for (const draft of pagesOf(draftStore(ctx).getState(), id).filter(needsRereading)) {
    const page = plan.findIndex((planned) => planned.id === draft.slot) + 1;
    if (page > 0 && (await readPageText(ctx.db, draft.slot))?.correction) {
      warnings.push({ key: "pages.losesCorrection", values: { page } });
    }
  }
  return warnings;
}

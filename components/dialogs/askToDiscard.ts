// The questions before unsaved work is thrown away. Each tells whether the user agreed.
import type { Context } from "@/services/context";
import { discardDraft, draftStore, pagesOf } from "@/services/draft";
import { i18n } from "@/services/language";

import { confirm } from "../overlay";

export function askToDiscard(text: string, title: string = i18n.t("common.discardChanges")) {
  return confirm({ title, text, action: i18n.t("common.discard"), danger: true });
}

/** Discards the new scan, or the pages scanned for a saved document. */
export async function askToDiscardScan(ctx: Context, documentId: string | null = null) {
  const count = pagesOf(draftStore(ctx).getState(), documentId).length;
  const text = i18n.t("scan.discardText", { count });
  if (count > 0 && !(await askToDiscard(text, i18n.t("scan.discardTitle")))) return false;
  await discardDraft(ctx, documentId);
  return true;
}

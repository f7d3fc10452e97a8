// What can be done to documents. Each asks what it must, does it, and says how it went.
import { askToDelete } from "@/components/dialogs";
import { confirm, toast, withProgress } from "@/components/overlay";
import { anySigned, duplicateDocument } from "@/services/catalogue";
import type { Context } from "@/services/context";
import { i18n } from "@/services/language";
import { mergeDocuments } from "@/services/pages";

import type { Reach } from "../hooks/useReach";
import { endSelection } from "../store/browsing";

/** A toast's action, for a new document that the list in view may not show. */
export function offerToOpen({ navigation }: Reach, documentId: string) {
  const onPress = () => navigation.navigate("Viewer", { documentId });
  return { label: i18n.t("common.open"), onPress };
}

export async function duplicate(reach: Reach, id: string): Promise<void> {
  const { ctx } = reach;
  const title = i18n.t("files.duplicating");
  const copy = await withProgress(ctx, { title }, (job) => duplicateDocument(ctx, id, job));
  if (copy) toast(i18n.t("files.duplicated"), offerToOpen(reach, copy.id));
}

export async function merge(reach: Reach, ids: string[]): Promise<void> {
  const { ctx } = reach;
  if (await anySigned(ctx.db, ids)) {
    const action = i18n.t("files.merge");
    const text = i18n.t("pages.losesSignature");
    if (!(await confirm({ title: i18n.t("files.mergeAnyway"), text, action }))) return;
  }
  const title = i18n.t("files.merging");
  const merged = await withProgress(ctx, { title }, (job) => mergeDocuments(ctx, ids, job));
  if (!merged) return;
  endSelection(ctx);
  toast(i18n.t("files.merged"), offerToOpen(reach, merged.id));
}

export async function remove(ctx: Context, ids: string[]): Promise<void> {
  if (await askToDelete(ctx, ids)) endSelection(ctx);
}

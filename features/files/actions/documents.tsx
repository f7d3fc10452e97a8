// What can be done to documents. Each asks what it must, does it, and says how it went.
import { confirm, present, toast, withProgress } from "@/components/overlay";
import { anySigned, duplicateDocument, type Entry } from "@/services/catalogue";
import type { Context } from "@/services/context";
import { i18n } from "@/services/language";
import { deleteDocuments, getDocument } from "@/services/library";
import { mergeDocuments } from "@/services/pages";

import { RenameDialog } from "../components/RenameDialog";
import type { Reach } from "../hooks/useReach";
import { endSelection } from "../store/browsing";

/** A toast's action, for a new document that the list in view may not show. */
export function offerToOpen({ navigation }: Reach, documentId: string) {
  const onPress = () => navigation.navigate("Viewer", { documentId });
  return { label: i18n.t("files.open"), onPress };
}

export function rename(document: Entry): Promise<void> {
  return present((close) => <RenameDialog document={document} onClose={close} />);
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
  const count = ids.length;
  const { name } = await getDocument(ctx.db, ids[0]);
  const agreed = await confirm({
    title:
      count === 1
        ? i18n.t("files.deleteOne", { name })
        : i18n.t("files.deleteMany", { documents: count }),
    text: i18n.t("files.deleteWarning"),
    action: i18n.t("common.delete"),
    danger: true,
  });
  if (!agreed) return;
  await deleteDocuments(ctx, ids);
  endSelection(ctx);
  toast(i18n.t("files.deleted", { count }));
}

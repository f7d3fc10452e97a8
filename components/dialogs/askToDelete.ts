// Deletes documents once the user has agreed.
import type { Context } from "@/services/context";
import { i18n } from "@/services/language";
import { deleteDocuments, getDocument } from "@/services/library";

import { confirm, toast } from "../overlay";

/** Tells whether they were deleted. */
export async function askToDelete(ctx: Context, ids: string[]): Promise<boolean> {
  const { t } = i18n;
  const count = ids.length;
  const { name } = await getDocument(ctx.db, ids[0]);
  const agreed = await confirm({
    title:
      count === 1 ? t("files.deleteOne", { name }) : t("files.deleteMany", { documents: count }),
    text: t("files.deleteWarning"),
    action: t("common.delete"),
    danger: true,
  });
  if (!agreed) return false;
  await deleteDocuments(ctx, ids);
  toast(t("files.deleted", { count }));
  return true;
}

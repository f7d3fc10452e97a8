// Share and Export. Each runs its whole flow in the overlay, and reports its own failures.
import type { Context } from "@/services/context";
import { getDocument, getPages } from "@/services/library";

import { attempt, present } from "../overlay";
import { ExportSheet } from "./ExportSheet";
import type { Errand } from "./questions";

export { handOver, outletsFor } from "./outlets";

function openSheet(ctx: Context, purpose: Errand["purpose"], ids: string[]): Promise<void> {
  return attempt(async () => {
    const errand: Errand = { purpose, documents: [] };
    let hasFooter = false;
    for (const id of ids) {
      errand.documents.push(await getDocument(ctx.db, id));
      hasFooter ||= (await getPages(ctx.db, id)).some(({ footer }) => footer);
    }
    await present((close) => <ExportSheet errand={errand} hasFooter={hasFooter} onClose={close} />);
  });
}

export const shareDocuments = (ctx: Context, ids: string[]) => openSheet(ctx, "share", ids);

export const exportDocument = (ctx: Context, id: string) => openSheet(ctx, "export", [id]);

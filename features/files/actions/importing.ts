// Files on their way in, from the picker or from another app.
import { attempt, inform, toast, withProgress } from "@/components/overlay";
import { takeInPhotos } from "@/components/takeInPhotos";
import type { Context } from "@/services/context";
import { importPdfs, sortReceived } from "@/services/import";
import { i18n, say } from "@/services/language";
import { withScratch } from "@/services/storage";
import type { OutsideFile } from "@/types/files";
import type { Document } from "@/types/library";

import { offerToOpen } from "./documents";
import type { Reach } from "../hooks/useReach";
import { browse } from "../store/browsing";

/** Gives those that came in, after saying why any other did not. */
async function takeInPdfs(
  ctx: Context,
  files: OutsideFile[],
  folderId: string | null,
): Promise<Document[]> {
  if (files.length === 0) return [];
  const title = i18n.t("import.running", { count: files.length });
  const { imported = [], refused = [] } =
    (await withProgress(ctx, { title }, (job) => importPdfs(ctx, files, folderId, job))) ?? {};
  if (imported.length > 0) browse(ctx, { query: "", shelfId: folderId ?? "all" });

  if (refused.length === 1) {
    await inform(i18n.t("import.refusedOne", { name: refused[0].name }), say(refused[0].why));
  } else if (refused.length > 1) {
    const reasons = refused.map(({ name, why }) => `${name}\n${say(why)}`);
    await inform(i18n.t("import.refusedMany", { files: refused.length }), reasons.join("\n\n"));
  }
  for (const { name, lostPages: count } of imported) {
    if (count > 0)
      await inform(i18n.t("import.partly", { name }), i18n.t("import.lostPages", { count }));
  }
  return imported;
}

export async function pickAndImport(reach: Reach, folderId: string | null): Promise<void> {
  const files = await attempt(() => reach.ctx.device.pickers.pdfs());
  const imported = await takeInPdfs(reach.ctx, files ?? [], folderId);
  if (imported.length === 0) return;
  const open = imported.length === 1 ? offerToOpen(reach, imported[0].id) : undefined;
  toast(i18n.t("import.done", { count: imported.length }), open);
}

/** One PDF opens at once, since that is what "Open with" asks for. Photos go to Review. */
export async function receive({ ctx, navigation }: Reach, files: OutsideFile[]): Promise<void> {
  const { imported, scanning } = await withScratch(ctx, async (scratch) => {
    const { pdfs, photos } = await sortReceived(ctx, files, scratch);
    return {
      imported: await takeInPdfs(ctx, pdfs, null),
      scanning: await takeInPhotos(ctx, photos),
    };
  });
  if (scanning) {
    navigation.navigate("Review", undefined, { pop: true });
  } else if (imported.length === 1) {
    navigation.navigate("Viewer", { documentId: imported[0].id }, { pop: true });
  } else if (imported.length > 1) {
    navigation.navigate("Tabs", { screen: "Files" }, { pop: true });
  }
  if (imported.length > 0) toast(i18n.t("import.done", { count: imported.length }));
}

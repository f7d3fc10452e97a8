// Adds photos to a draft behind a progress dialog, and names whatever was left out.
import { MAX_SCAN_PAGES } from "@/constants/limits";
import type { Context } from "@/services/context";
import { addPhotos, draftStore } from "@/services/draft";
import { i18n } from "@/services/language";
import type { Placement } from "@/types/draft";
import type { OutsideFile } from "@/types/files";

import { inform, withProgress } from "./overlay";

/** Tells whether any of them became a page, even if the rest were cancelled. */
export async function takeInPhotos(
  ctx: Context,
  files: OutsideFile[],
  placement?: Placement,
): Promise<boolean> {
  if (files.length === 0) return false;
  const { t } = i18n;
  const ids = () =>
    draftStore(ctx)
      .getState()
      .pages.map((page) => page.id);
  const before = new Set(ids());
  const { skipped = [], overLimit = 0 } =
    (await withProgress(ctx, { title: t("scan.addingPhotos"), countsPages: true }, (job) =>
      addPhotos(ctx, files, placement, job),
    )) ?? {};

  const reasons = skipped.map((name) => t("scan.unreadable", { name }));
  if (overLimit > 0) reasons.push(t("scan.limit", { limit: MAX_SCAN_PAGES }));
  if (reasons.length > 0) {
    await inform(t("scan.leftOut", { count: skipped.length + overLimit }), reasons.join("\n"));
  }
  return ids().some((id) => !before.has(id));
}

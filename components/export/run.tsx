// From the sheet's button to the copy leaving: questions, progress, and a preview under a limit.
import { formatBytes } from "@/core/format/bytes";
import type { Context } from "@/services/context";
import { type Copy, type CopyOptions, makeCopies, TooLarge } from "@/services/export";
import { i18n, say } from "@/services/language";
import { withScratch } from "@/services/storage";

import { confirm, present, withProgress } from "../overlay";
import { handOver, type Outlet, outletsFor } from "./outlets";
import { Preview } from "./Preview";
import { type Errand, offerToWait, warnOfSignature } from "./questions";

function offerSmallest(refusal: TooLarge, limit: number): Promise<boolean> {
  return confirm({
    title: i18n.t("export.tooLargeTitle", { limit: formatBytes(limit) }),
    text: say(refusal),
    action: i18n.t("export.useSize", { size: formatBytes(refusal.smallest) }),
  });
}

function showPreview(ctx: Context, { purpose }: Errand, copies: Copy[], limit: number) {
  return present<Outlet>((close) => (
    <Preview
      copies={copies}
      limit={limit}
      buttons={outletsFor(ctx, purpose).map(({ label, outlet }) => ({
        label,
        onPress: () => close(outlet),
      }))}
      onBack={close}
    />
  ));
}

function makeAndHandOver(
  ctx: Context,
  errand: Errand,
  options: CopyOptions,
  chosen?: Outlet,
): Promise<boolean> {
  const limit = options.maxBytes ?? 0;
  const title = limit
    ? i18n.t("export.fitting", { size: formatBytes(limit) })
    : i18n.t("export.preparing");
  const ids = errand.documents.map(({ id }) => id);

  return withScratch(ctx, async (folder) => {
    const made = await withProgress(ctx, { title }, (job) =>
      makeCopies(ctx, { ...options, ids, folder }, job).catch((error) =>
        error instanceof TooLarge ? error : Promise.reject(error),
      ),
    );
    if (!made) return false;
    if (made instanceof TooLarge) {
      const agreed = await offerSmallest(made, limit);
      return agreed && makeAndHandOver(ctx, errand, { ...options, maxBytes: made.smallest });
    }
    if (chosen) return handOver(ctx, chosen, made, folder);
    // Backing out of the folder picker returns to the preview, since fitting again takes long.
    for (;;) {
      const outlet = await showPreview(ctx, errand, made, limit);
      if (!outlet || (await handOver(ctx, outlet, made, folder))) return outlet !== undefined;
    }
  });
}

/** With no outlet, the user picks one in the preview. Tells whether the copy left. */
export async function runErrand(
  ctx: Context,
  errand: Errand,
  options: CopyOptions,
  outlet?: Outlet,
) {
  return (
    (await warnOfSignature(ctx, errand, options)) &&
    (await offerToWait(ctx, errand, options)) &&
    makeAndHandOver(ctx, errand, options, outlet)
  );
}

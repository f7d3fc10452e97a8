// The ways in which a copy leaves: the share sheet, Downloads, or a folder that the user picks.
import type { Context } from "@/services/context";
import { type Parcel, saveCopies, sendParcel, wrapUp } from "@/services/export";
import { i18n } from "@/services/language";

import { toast, withProgress } from "../overlay";
import type { Errand } from "./questions";

export type Outlet = keyof typeof LABELS;

const LABELS = {
  share: "common.share",
  folder: "export.toFolder",
  downloads: "export.toDownloads",
} as const;

/** The main one last. */
export function outletsFor({ device }: Context, purpose: Errand["purpose"]) {
  const places: Outlet[] = device.sharing.downloads ? ["folder", "downloads"] : ["folder"];
  const outlets: Outlet[] = purpose === "share" ? ["share"] : places;
  return outlets.map((outlet) => ({ outlet, label: i18n.t(LABELS[outlet]) }));
}

/** Tells whether the copies left. `scratch` is the folder that they were made in. */
export async function handOver(ctx: Context, outlet: Outlet, copies: Parcel[], scratch: string) {
  const { sharing, pickers } = ctx.device;
  if (outlet === "share") {
    const title = i18n.t("export.preparing");
    const parcel = await withProgress(ctx, { title }, (job) => wrapUp(ctx, copies, scratch, job));
    if (parcel) await sendParcel(ctx, parcel);
    return parcel !== undefined;
  }

  const place = outlet === "downloads" ? sharing.downloads : await pickers.folder();
  if (!place) return false;
  const title = i18n.t("common.saving");
  const names = await withProgress(ctx, { title }, (job) => saveCopies(copies, place, job));
  if (!names) return false;
  const facts = { folder: place.label, name: names[0], total: names.length };
  toast(i18n.t(names.length === 1 ? "export.savedOne" : "export.savedMany", facts));
  return true;
}

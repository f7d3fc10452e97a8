// The PDF that leaves the app: the stored file with additions where that will do, else a new one.
import { EngineDown } from "@/engine/client";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { ifSound } from "../pdf";
import { hiddenLines, pagesWithHiddenText } from "../text";
import { type Sized, TooLarge } from "./fit/ladder";
import { rebuild } from "./fit/rebuild";
import { copyAndFlatten, type TextOf } from "./flatten";
import { keepsSignature, type Order } from "./order";
import { fileSize } from "../storage";

async function appendedCopy(ctx: Context, order: Order, folder: string, job: Job): Promise<Sized> {
  const path = `${folder}/copy.pdf`;
  async function copyWith(textOf: TextOf | null) {
    await ctx.files.remove(path);
    await copyAndFlatten(ctx, order, path, textOf, job);
    return { path, bytes: await fileSize(ctx.files, path) };
  }

  const read = await pagesWithHiddenText(ctx.db, order.document.id);
  if (read.size === 0 || keepsSignature(order)) return copyWith(null);
  const textOf: TextOf = async ({ id }) => (read.has(id) ? hiddenLines(ctx.db, id) : []);
  if (order.document.source === "scan") return copyWith(textOf);

  // Our text is no reason to hold back someone else's file, nor to lower the quality of one that fits.
  const searchable = await ifSound(copyWith(textOf)).catch((error) => {
    if (!(error instanceof EngineDown)) throw error;
  });
  return searchable && searchable.bytes <= order.limit ? searchable : copyWith(null);
}

export async function pdfCopy(
  ctx: Context,
  order: Order,
  folder: string,
  job: Job,
): Promise<Sized> {
  const { whole, storedBytes, limit } = order;
  let appended = whole && storedBytes <= limit ? await appendedCopy(ctx, order, folder, job) : null;
  if (appended && appended.bytes <= limit) return appended;
  const rebuilt = await rebuild(ctx, order, folder, job);
  if (rebuilt.bytes <= limit) return rebuilt;
  // A tightly packed file of plain text can be smaller than anything made from it.
  if (whole && storedBytes < rebuilt.bytes)
    appended ??= await appendedCopy(ctx, order, folder, job);
  throw new TooLarge(order.document.name, Math.min(rebuilt.bytes, appended?.bytes ?? Infinity));
}

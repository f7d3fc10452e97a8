// Some of a document's pages, ready to go into another, with nothing of the rest and nothing added.
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { type Original, readOriginals } from "../pdf";
import { startTries } from "./fit/tries";
import { readOrder } from "./order";

interface Wanted {
  id: string;
  pages: number[];
  /** A scratch folder, which the caller removes. */
  folder: string;
}

/** By their index in the document. */
export async function readExcerpt(ctx: Context, { id, pages, folder }: Wanted, job: Job) {
  const order = { ...(await readOrder(ctx, id, { pages })), annotations: [] };
  const byIndex = (read: Original[]) =>
    new Map(order.pages.map(({ index }, at) => [index, read[at]]));
  const tries = await startTries(ctx, order, folder, job);
  const plan = await tries.leastChanged();
  if (!plan.some(Boolean)) return byIndex(tries.originals);
  // Pages that can go only as pictures get their text back in a file of their own.
  const { path } = await tries.write(plan, { recognised: false });
  const wanted = { path, pageCount: plan.length, indexes: [...plan.keys()] };
  return byIndex(await readOriginals(ctx, wanted, { signal: job.signal }));
}

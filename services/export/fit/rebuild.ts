// Writes a new PDF of an order's pages, in the best quality that keeps under its limit.
import type { Job } from "@/types/jobs";

import { type Sized, TooLarge } from "./ladder";
import { searchFit } from "./search";
import { startTries } from "./tries";
import type { Context } from "../../context";
import type { Order } from "../order";

/** Where nothing fits, gives the smallest. */
export async function rebuild(
  ctx: Context,
  order: Order,
  folder: string,
  job: Job,
): Promise<Sized> {
  const { document, limit } = order;
  const tries = await startTries(ctx, order, folder, job);
  const untouched = await tries.leastChanged();
  if (tries.planner.weigh(untouched) <= limit) {
    let written = await tries.write(untouched);
    // Our text is no reason to lower the quality of someone else's pages.
    if (written.bytes > limit && document.source === "import") {
      written = await tries.write(untouched, { recognised: false });
    }
    if (written.bytes <= limit) return written;
  }
  const { path, bytes } = await searchFit(tries, limit);
  if (!path) throw new TooLarge(document.name, bytes, "export.farTooLarge");
  return { path, bytes };
}

// Writes a new PDF of an order's pages, in the best quality that keeps under its limit.
import type { Job } from "@/types/jobs";

import { climbDown, type Sized, TooLarge } from "./ladder";
import { estimateIfHopeless, standInsFor } from "./sample";
import { AS_IT_IS, startTries, type Tries, type Try } from "./tries";
import type { Context } from "../../context";
import type { Order } from "../order";

/** A better page may also have a further layer, whose dictionary takes about this much. */
const FRAME_BYTES = 250;

/** Lifts the pages a rung at a time, for as long as the limit pays for all of them. */
async function spendSpare(tries: Tries, found: Try, rung: number, limit: number): Promise<Try> {
  const spare = limit - found.bytes - FRAME_BYTES * found.plan.length;
  if (spare <= 0 || rung < 0) return found;
  const plan = await tries.planner.improve(
    found.plan,
    (at) => tries.pictureOf(at, rung - 1),
    spare,
  );
  const improved = await tries.write(plan);
  if (improved.bytes > limit) return found;
  const allLifted = plan.every((picture, at) => !picture || picture !== found.plan[at]);
  return allLifted ? spendSpare(tries, improved, rung - 1, limit) : improved;
}

/** Where nothing fits, gives the smallest. */
export async function rebuild(
  ctx: Context,
  order: Order,
  folder: string,
  job: Job,
): Promise<Sized> {
  const { document, pages, limit } = order;
  const tries = await startTries(ctx, order, folder, job);
  const { planner, rungs, pictureOf, tryRung } = tries;

  let untouched = await tryRung(AS_IT_IS);
  // Our text is no reason to lower the quality of someone else's pages.
  if (untouched.bytes > limit && untouched.path && document.source === "import") {
    untouched = await tries.write(untouched.plan, { recognised: false });
  }
  if (untouched.bytes <= limit) return untouched;
  const estimate = await estimateIfHopeless(pages.length, limit, async (at) =>
    Math.min(planner.own[at], (await pictureOf(at, rungs - 1))?.bytes ?? Infinity),
  );
  if (estimate) throw new TooLarge(document.name, estimate, "export.farTooLarge");

  const standIns = standInsFor(planner.fairShare);
  let { rung } = await climbDown({
    rungs,
    limit,
    topBytes: Math.min(untouched.bytes, order.storedBytes),
    tryRung: (one) => tryRung(one, standIns),
  });
  let found = await tryRung(rung);
  while (found.bytes > limit && rung < rungs - 1) found = await tryRung(++rung);
  return spendSpare(tries, found, rung, limit);
}

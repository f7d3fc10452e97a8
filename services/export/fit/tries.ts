// Tries an order's pages as a new PDF, each as it is or as a picture on a rung of the ladder.
import type { Job } from "@/types/jobs";

import { createEncoder, type Picture } from "./encode";
import type { Sized } from "./ladder";
import { createPlanner, type Plan } from "./plan";
import type { Context } from "../../context";
import { composePdf, type Original } from "../../pdf";
import { fileSize } from "../../storage";
import { hiddenLines, shownLines } from "../../text";
import { flatten, type TextOf } from "../flatten";
import { NO_LIMIT, type Order } from "../order";
import { originalsOf } from "../originals";

export type Tries = Awaited<ReturnType<typeof startTries>>;

/** Infinite for a page that can go only as a picture. */
function weightOf(original?: Original) {
  return original && !original.leaks ? original.weight : [{ bytes: Infinity }];
}

export async function startTries(ctx: Context, order: Order, folder: string, job: Job) {
  const { pages, limit } = order;
  // The bar follows whichever takes longer, copying or encoding, so that it never runs backward.
  const quietly = { signal: job.signal };
  const [copying, encoding] = limit === NO_LIMIT ? [job, quietly] : [quietly, job];
  const originals = await originalsOf(ctx, order, folder, copying);
  const planner = createPlanner(pages.map((_, at) => weightOf(originals.at(at))));
  const encoder = createEncoder(ctx, order, folder, encoding);
  let written = 0;

  async function write(plan: Plan<Picture>, { recognised } = { recognised: true }): Promise<Sized> {
    const path = `${folder}/try-${written++}.pdf`;
    const textOf: TextOf = async ({ id }, at) => {
      // A page that becomes a picture loses its own text, and so gets all of it as hidden text.
      if (plan[at]) return shownLines(ctx.db, id);
      return recognised ? hiddenLines(ctx.db, id) : [];
    };
    const composed = plan.map((picture, at) => ({ picture, original: originals.at(at) }));
    await composePdf(ctx, { to: path, date: order.document.docDate, pages: composed }, quietly);
    await flatten(ctx, order, path, textOf, quietly);
    return { path, bytes: await fileSize(ctx.files, path) };
  }

  /** The plan in which only a page that cannot be copied is a picture. */
  async function leastChanged(): Promise<Plan<Picture>> {
    const plan = [];
    for (const [at, weight] of planner.fairShare.entries()) {
      plan.push(weight < Infinity ? null : await encoder.encode(at, encoder.usualRung));
    }
    return plan;
  }

  return { ...encoder, originals, planner, leastChanged, write };
}

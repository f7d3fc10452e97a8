// Tries an order's pages as a new PDF, each as it is or as a picture on a rung of the ladder.
import type { Job } from "@/types/jobs";

import { createEncoder, type Picture } from "./encode";
import type { Sized } from "./ladder";
import { createPlanner } from "./plan";
import type { Context } from "../../context";
import { composePdf, type Original } from "../../pdf";
import { fileSize } from "../../storage";
import { hiddenLines, shownLines } from "../../text";
import { flatten, type TextOf } from "../flatten";
import { NO_LIMIT, type Order } from "../order";
import { originalsOf } from "../originals";

type Plan = (Picture | null)[];

/** A plan that cannot fit is only weighed, and has no file. */
export type Try = Sized & { plan: Plan };

export type Tries = Awaited<ReturnType<typeof startTries>>;

/** The rung above the ladder, on which only a page that cannot be copied is a picture. */
export const AS_IT_IS = -1;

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
  const { rungs, usualRung, encode } = createEncoder(ctx, order, folder, encoding);
  let written = 0;

  async function write(plan: Plan, { recognised } = { recognised: true }): Promise<Try> {
    const path = `${folder}/try-${written++}.pdf`;
    const textOf: TextOf = async ({ id }, at) => {
      // A page that becomes a picture loses its own text, and so gets all of it as hidden text.
      if (plan[at]) return shownLines(ctx.db, id);
      return recognised ? hiddenLines(ctx.db, id) : [];
    };
    const composed = plan.map((picture, at) => ({ picture, original: originals.at(at) }));
    await composePdf(ctx, { to: path, date: order.document.docDate, pages: composed }, quietly);
    await flatten(ctx, order, path, textOf, quietly);
    return { plan, path, bytes: await fileSize(ctx.files, path) };
  }

  async function pictureOf(at: number, rung: number, standIn = at): Promise<Picture | null> {
    const stays = rung === AS_IT_IS ? planner.own[at] < Infinity : !planner.mayShrink(at);
    if (stays) return null;
    // A copy, since the planner counts an object once however many pages have it.
    return { ...(await encode(standIn, rung === AS_IT_IS ? usualRung : rung)) };
  }

  async function plansOn(rung: number, standIns?: number[]): Promise<Plan[]> {
    const pictures: Plan = [];
    for (const at of pages.keys()) pictures.push(await pictureOf(at, rung, standIns?.[at]));
    return planner.plansWith(pictures);
  }

  /** The first plan that fits, or else the smallest. With stand-ins, only its size is of use. */
  async function tryRung(rung: number, standIns?: number[]): Promise<Try> {
    // The last rung's size may be named to the user, and so must be the true least.
    const last = rung === rungs - 1 && !standIns;
    let best: Try = { plan: [], path: "", bytes: Infinity };
    for (const plan of [
      ...(await plansOn(rung, standIns)),
      ...(last ? await plansOn(AS_IT_IS) : []),
    ]) {
      const bytes = planner.weigh(plan);
      const worthWriting = last ? bytes < best.bytes : bytes <= limit;
      const next = worthWriting ? await write(plan) : { plan, path: "", bytes };
      if (next.bytes <= limit) return next;
      if (next.bytes < best.bytes) best = next;
    }
    return best;
  }

  return { originals, planner, rungs, pictureOf, plansOn, tryRung, write };
}

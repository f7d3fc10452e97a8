// Writes a new PDF of an order's pages, in the best quality that keeps under its limit.
import type { Job } from "@/types/jobs";

import { createEncoder, type Picture } from "./encode";
import { climbDown, type Sized, TooLarge } from "./ladder";
import { createPlanner } from "./plan";
import { estimateIfHopeless } from "./sample";
import type { Context } from "../../context";
import { type Extract, ifSound, openExtract, picturesOnly } from "../../pdf";
import { hiddenLines, shownLines } from "../../text";
import { flatten, type TextOf } from "../flatten";
import { type Order, sizeOf } from "../order";

type Plan = (Picture | null)[];

/** A plan that cannot fit is only weighed, and has no file. */
type Try = Sized & { plan: Plan };

/** A better page may also have a further layer, whose dictionary takes about this much. */
const FRAME_BYTES = 250;

async function extractFor(ctx: Context, order: Order, folder: string, job: Job): Promise<Extract> {
  const { filePath: path, pageCount, docDate: date } = order.document;
  const indexes = order.pages.map(({ index }) => index);
  const wanted = { path, pageCount, date, indexes, footer: !order.dropsFooter };
  const direct = await ifSound(openExtract(ctx, wanted, job));
  if (direct) return direct;
  const to = `${folder}/rewritten.pdf`;
  await ctx.engine.call("rewritePdf", { path, to }, { signal: job.signal });
  const rewritten = await ifSound(openExtract(ctx, { ...wanted, path: to }, job));
  return rewritten ?? picturesOnly(ctx, wanted);
}

/** Where nothing fits, gives the smallest. */
export async function rebuild(
  ctx: Context,
  order: Order,
  folder: string,
  job: Job,
): Promise<Sized> {
  const { pages, limit } = order;
  const extract = await extractFor(ctx, order, folder, job);
  const planner = createPlanner(extract.weights);
  const { rungs, encode } = createEncoder(ctx, order, folder, job.signal);
  let written = 0;

  async function write(plan: Plan): Promise<Try> {
    const path = `${folder}/try-${written++}.pdf`;
    // A page that becomes a picture loses its own text, and so gets all of it as hidden text.
    const textOf: TextOf = ({ id }, at) => (plan[at] ? shownLines : hiddenLines)(ctx.db, id);
    await extract.write(path, plan);
    await flatten(ctx, order, path, textOf, { signal: job.signal });
    return { plan, path, bytes: await sizeOf(ctx, path) };
  }

  async function pictureOf(at: number, rung: number): Promise<Picture | null> {
    if (rung < 0 || !planner.mayShrink(at)) return null;
    job.onProgress?.({ done: at, total: pages.length });
    return encode(at, rung);
  }

  async function plansOn(rung: number): Promise<Plan[]> {
    const pictures: Plan = [];
    for (const at of pages.keys()) pictures.push(await pictureOf(at, rung));
    return planner.plansWith(pictures);
  }

  /** The first plan that fits, or else the smallest. Rung -1 keeps every page as it is. */
  async function tryRung(rung: number): Promise<Try> {
    // The last rung's size may be named to the user, and so must be the true least.
    const last = rung === rungs - 1;
    let best: Try = { plan: [], path: "", bytes: Infinity };
    for (const plan of [...(await plansOn(rung)), ...(last ? await plansOn(-1) : [])]) {
      const bytes = planner.weigh(plan);
      const worthWriting = last ? bytes < best.bytes : bytes <= limit;
      const next = worthWriting ? await write(plan) : { plan, path: "", bytes };
      if (next.bytes <= limit) return next;
      if (next.bytes < best.bytes) best = next;
    }
    return best;
  }

  const untouched = await tryRung(-1);
  if (untouched.bytes <= limit) return untouched;
  const estimate = await estimateIfHopeless(pages.length, limit, async (at) =>
    Math.min(planner.own[at], (await pictureOf(at, rungs - 1))?.bytes ?? Infinity),
  );
  if (estimate) throw new TooLarge(order.document.name, estimate, "export.farTooLarge");

  const topBytes = Math.min(untouched.bytes, order.storedBytes);
  const found = await climbDown({ rungs, limit, topBytes, tryRung });
  const spare = limit - found.bytes - FRAME_BYTES * pages.length;
  if (spare <= 0) return found;

  const [better] = (await plansOn(found.rung - 1)).slice(-1);
  const improved = await write(planner.improve(found.plan, better, spare));
  return improved.bytes <= limit ? improved : found;
}

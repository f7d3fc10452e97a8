// Auto-rotate: reads the inkiest patch of a page at the quarter turns, the likeliest first, and
// keeps the one at which it reads best.
import { LANGUAGES } from "@/constants/languages";
import { createTurns, type Turn } from "@/core/jobs";
import { mergeReadings } from "@/core/text/merge";
import { bestTurn, isSurelyRead, judgeTrial, nextTurn, type Trial } from "@/core/text/upright";
import type { Rotation } from "@/types/geometry";

import { type Context, perApp } from "../context";
import { withScratch } from "../storage";
import { runModel } from "./recognise";

/** Small print is still 20 pixels high in the largest patch. */
const PATCH = { maxSide: 900, quality: 0.85 };

/** Patches are small and have a line of their own, so a shot never waits for a page to be read. */
const patchTurns = perApp(createTurns);

/** ML Kit's Devanagari model reads Latin too, so most print needs no second one. */
async function readPatch(ctx: Context, path: string) {
  const lines = await runModel(ctx, path, "devanagari", LANGUAGES);
  if (isSurelyRead(lines)) return lines;
  return mergeReadings(lines, await runModel(ctx, path, "latin", LANGUAGES));
}

async function tryTurns(ctx: Context, patchAt: (turn: Rotation) => string): Promise<Rotation> {
  const trials: Trial[] = [];
  for (let turn = nextTurn(trials); turn !== undefined; turn = nextTurn(trials)) {
    if (turn !== 0) await ctx.device.images.redraw(patchAt(0), patchAt(turn), { ...PATCH, turn });
    trials.push(judgeTrial(turn, await readPatch(ctx, patchAt(turn))));
  }
  return bestTurn(trials);
}

/** The turn that righting a page takes. It is 0 when nothing reads as text, or reading fails. */
export async function findUprightTurn(ctx: Context, path: string, when: Turn): Promise<Rotation> {
  // The whole page stands in for the patch where the print is very large, or the engine is down.
  const crop = (await ctx.engine.call("findInk", { path }, when).catch(() => null)) ?? undefined;
  return withScratch(ctx, async (folder) => {
    const patchAt = (turn: Rotation) => `${folder}/${turn}.jpg`;
    await ctx.device.images.redraw(path, patchAt(0), { ...PATCH, crop });
    return patchTurns(ctx)(() => tryTurns(ctx, patchAt), when);
  }).catch(() => 0);
}

// Auto-rotate: reads the inkiest patch of a page at the quarter turns, the likeliest first, and
// keeps the one at which it reads best.
import { LANGUAGES } from "@/constants/languages";
import type { Turn } from "@/core/jobs";
import { bestTurn, judgeTrial, nextTurn, type Trial } from "@/core/text/upright";
import type { Rotation } from "@/types/geometry";

import type { Context } from "../context";
import { withScratch } from "../storage";
import { recogniseLines } from "./recognise";

/** Small print is still 20 pixels high in the largest patch. */
const PATCH = { maxSide: 900, quality: 0.85 };

/** The turn that righting a page takes. It is 0 when nothing reads as text, or reading fails. */
export async function findUprightTurn(ctx: Context, path: string, when: Turn): Promise<Rotation> {
  // The whole page stands in for the patch where the print is very large, or the engine is down.
  const crop = (await ctx.engine.call("findInk", { path }, when).catch(() => null)) ?? undefined;
  return withScratch(ctx, async (folder) => {
    const trials: Trial[] = [];
    for (let turn = nextTurn(trials); turn !== undefined; turn = nextTurn(trials)) {
      const patch = `${folder}/${turn}.jpg`;
      await ctx.device.images.redraw(path, patch, { ...PATCH, crop, turn });
      trials.push(judgeTrial(turn, await recogniseLines(ctx, patch, LANGUAGES, when)));
    }
    return bestTurn(trials);
  }).catch(() => 0);
}

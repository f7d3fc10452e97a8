// Auto-rotate: reads the inkiest patch of a page at each quarter turn, and keeps the best.
import { LANGUAGES } from "@/constants/languages";
import { ROTATIONS } from "@/core/geometry/turns";
import type { Turn } from "@/core/jobs";
import { lineScore } from "@/core/text/plausible";
import type { Rotation } from "@/types/geometry";
import type { RecognisedLine } from "@/types/recogniser";

import type { Context } from "../context";
import { withScratch } from "../storage";
import { recogniseLines } from "./recognise";

/** Ordinary print is still 20 pixels high in half a page at this size. */
const PATCH = { maxSide: 800, quality: 0.85 };

/** Print that is the wrong way up never reads this well, so no other turn need be tried. */
const SURE = 0.8;

/** Below this, nothing on the patch read as text. */
const LEGIBLE = 0.45;

/** Counted as unread letters on every patch, so that a few lucky ones prove little. */
const DOUBT_LETTERS = 10;

/** Android also reads turned text, so only lines this close to level count. In degrees. */
const LEVEL = 30;

/** The mean confidence of the letters. */
function legibility(lines: RecognisedLine[]): number {
  let [sum, letters] = [0, DOUBT_LETTERS];
  for (const line of lines) {
    const { length } = line.words.map((word) => word.text).join("");
    letters += length;
    if (Math.abs(line.angle ?? 0) <= LEVEL) sum += length * lineScore(line);
  }
  return sum / letters;
}

/** The turn that rights a drawn page. It is 0 when nothing reads as text, or reading fails. */
export async function findUprightTurn(ctx: Context, path: string, when: Turn): Promise<Rotation> {
  const crop = await ctx.engine.call("findInk", { path }, when).catch(() => undefined);
  if (crop === null) return 0;
  return withScratch(ctx, async (folder) => {
    let best = { turn: 0 as Rotation, score: LEGIBLE };
    for (const turn of ROTATIONS) {
      const patch = `${folder}/${turn}.jpg`;
      await ctx.device.images.redraw(path, patch, { ...PATCH, crop, turn });
      const score = legibility(await recogniseLines(ctx, patch, LANGUAGES, when));
      if (score >= SURE) return turn;
      if (score > best.score) best = { turn, score };
    }
    return best.turn;
  }).catch(() => 0);
}

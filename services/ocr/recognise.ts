// The device's recogniser takes one page at a time, the most urgent first.
import { addTurn } from "@/core/geometry/turns";
import { createTurns, type Turn } from "@/core/jobs";
import { SCRIPTS } from "@/core/text/languages";
import { keepWords } from "@/core/text/lines";
import { mergeReadings } from "@/core/text/merge";
import type { Language } from "@/types/library";
import type { RecognisedLine, Script } from "@/types/recogniser";

import { type Context, perApp } from "../context";

const pageTurns = perApp(createTurns);

/** Android also reads text that lies sideways or upside down, and says so by its angle. */
function withTurn(line: RecognisedLine): RecognisedLine {
  return { ...line, turn: addTurn(0, 90 * Math.round((line.angle ?? 0) / 90)) };
}

export async function runModel(ctx: Context, path: string, script: Script, languages: Language[]) {
  if (!languages.some((language) => SCRIPTS[language] === script)) return [];
  const blocks = await ctx.device.recogniser.read(path, script, languages);
  const lines = blocks.flatMap((block) => block.lines).map(withTurn);
  return keepWords(lines, ({ text }) => text.trim() !== "");
}

/** Reads a picture with the models of all the languages, side by side, and merges their lines. */
export function recogniseLines(
  ctx: Context,
  path: string,
  languages: Language[],
  turn: Turn,
): Promise<RecognisedLine[]> {
  return pageTurns(ctx)(async () => {
    const devanagari = runModel(ctx, path, "devanagari", languages);
    const latin = runModel(ctx, path, "latin", languages);
    // Even if one fails, the turn lasts until both are done with the picture.
    await Promise.allSettled([devanagari, latin]);
    return mergeReadings(await devanagari, await latin);
  }, turn);
}

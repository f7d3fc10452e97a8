// The device's recogniser takes one picture at a time, the most urgent first.
import { createTurns, type Turn } from "@/core/jobs";
import { keepWords } from "@/core/text/lines";
import { mergeReadings } from "@/core/text/merge";
import type { Language } from "@/types/library";
import type { RecognisedBlock, RecognisedLine, Script } from "@/types/recogniser";

import { type Context, perApp } from "../context";

const SCRIPTS: Record<Language, Script> = { hi: "devanagari", mr: "devanagari", en: "latin" };

const turnsOf = perApp(createTurns);

export function recognise(
  ctx: Context,
  path: string,
  script: Script,
  languages: Language[],
  turn?: Turn,
): Promise<RecognisedBlock[]> {
  return turnsOf(ctx)(() => ctx.device.recogniser.read(path, script, languages), turn);
}

/** Reads a picture with the models of all the languages, side by side, and merges their lines. */
export function recogniseLines(
  ctx: Context,
  path: string,
  languages: Language[],
  turn: Turn,
): Promise<RecognisedLine[]> {
  async function readWith(script: Script) {
    if (!languages.some((language) => SCRIPTS[language] === script)) return [];
    const blocks = await ctx.device.recogniser.read(path, script, languages);
    const lines = blocks.flatMap((block) => block.lines);
    return keepWords(lines, ({ text }) => text.trim() !== "");
  }
  return turnsOf(ctx)(async () => {
    const [devanagari, latin] = await Promise.all([readWith("devanagari"), readWith("latin")]);
    return mergeReadings(devanagari, latin);
  }, turn);
}

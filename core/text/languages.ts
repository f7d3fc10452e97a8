// Which of the three languages a text is in.
import { LANGUAGES } from "@/constants/languages";
import type { Language } from "@/types/library";
import type { Script } from "@/types/recogniser";
import type { Line } from "@/types/text";

import { spell, wordsOf } from "./lines";
import { hasDevanagari } from "./plausible";

export const SCRIPTS: Record<Language, Script> = {
  hi: "devanagari",
  mr: "devanagari",
  en: "latin",
};

/** The commonest letters, endings and words that each has and the other lacks. */
const MARATHI = /ळ|[चणल]्या|आहे|आणि|[ाीं]च[ाीे](?![\p{L}\p{M}])/gu;
const HINDI = /है|में|ों|और|(?:^|\s)(?:के|को|से)\s/g;

/** Where the text gives no sign, Marathi, whose letters include all of Hindi's. */
export function languageOf(text: string, chosen: Language[]): Language {
  if (!hasDevanagari(text)) return "en";
  if (chosen.includes("hi") !== chosen.includes("mr")) return chosen.includes("hi") ? "hi" : "mr";
  const count = (signs: RegExp) => text.match(signs)?.length ?? 0;
  return count(HINDI) > count(MARATHI) ? "hi" : "mr";
}

/** Adds the layer's scripts to the user's choice: without its model, OCR would condemn any layer. */
export function withLayerLanguages(chosen: Language[], layer: Line[]): Language[] {
  const text = spell(wordsOf(layer));
  const held = { devanagari: hasDevanagari(text), latin: /[a-z]{3}/i.test(text) };
  const isUncovered = (script: Script) =>
    held[script] && !chosen.some((language) => SCRIPTS[language] === script);
  return LANGUAGES.filter(
    (language) => chosen.includes(language) || isUncovered(SCRIPTS[language]),
  );
}

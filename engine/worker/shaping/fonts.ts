// The bundled fonts, and which of them sets each part of a word.
import { create, type Font } from "fontkit";

import { FOLDERS } from "@/constants/files";

import type { Task } from "../task";

export interface Fonts {
  latin: Font;
  devanagari: Font;
}

interface Run {
  text: string;
  /** Null where no font has the characters. */
  font: Font | null;
}

/** Joiners, selectors and their kin, which steer shaping and have no shape of their own. */
export const UNSEEN = /\p{Default_Ignorable_Code_Point}/u;

let loaded: Fonts | undefined;

export async function loadFonts(task: Task): Promise<Fonts> {
  const load = async (name: keyof Fonts) => {
    const file = await task.open(`${FOLDERS.engine}/${name}.ttf`);
    // Its types ask for Node's Buffer, but any bytes do.
    return create(new Uint8Array(await file.arrayBuffer()) as Buffer) as Font;
  };
  return (loaded ??= { latin: await load("latin"), devanagari: await load("devanagari") });
}

function fontFor(character: string, { latin, devanagari }: Fonts, before?: Run): Font | null {
  if (UNSEEN.test(character)) return before?.font ?? null;
  const choices = /\p{Script=Devanagari}/u.test(character) ? [devanagari] : [latin, devanagari];
  if (before?.font && /\p{M}/u.test(character)) choices.unshift(before.font);
  return choices.find((font) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) ?? null;
}

/** fontkit shapes a string by its first script, so "Refप्रति" whole would lose its conjunct. */
export function splitIntoRuns(word: string, fonts: Fonts): Run[] {
  const runs: Run[] = [];
  for (const character of word) {
    const last: Run | undefined = runs[runs.length - 1];
    const font = fontFor(character, fonts, last);
    if (last?.font === font) last.text += character;
    else runs.push({ text: character, font });
  }
  return runs;
}

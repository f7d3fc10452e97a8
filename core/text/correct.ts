// Lays the user's corrected text on the page. A word that stayed keeps its box, and new words take
// the room of those that they replace.
import diff from "diff-sequences";

import type { Rect, Size } from "@/types/geometry";
import type { Line, Word } from "@/types/text";

import { boxOf, spin, splitWhere, uprightBox } from "./lines";

/** A word, and the old line that it stands on. */
interface Laid extends Word {
  line: Line;
}

/** In points: where typed lines start on a page with no text, and how tall they are. */
const FIRST_LINE = { x: 36, y: 36, h: 12 };
/** A letter's usual width, in line heights. */
const LETTER_WIDTH = 0.45;

/** Shares a box among words by their lengths, with a letter's room between them. */
function spread(texts: string[], room: Rect, line: Line): Laid[] {
  const turn = line.turn ?? 0;
  const { x, y, w, h } = spin(room, -turn);
  const letter = w / texts.join(" ").length;
  let used = 0;
  return texts.map((text) => {
    const box = spin({ x: x + used * letter, y, w: text.length * letter, h }, turn);
    used += text.length + 1;
    return { text, box, line };
  });
}

/** Words that replace nothing stay bare, to be fitted in later. */
function replace(removed: Laid[], added: string[]): (Laid | string)[] {
  if (removed.length === 0) return added;
  if (removed.length === added.length)
    return removed.map((old, at) => ({ ...old, text: added[at] }));
  const shareOf = (count: number) => Math.ceil((count * added.length) / removed.length);
  let passed = 0;
  return splitWhere(removed, (a, b) => a.line !== b.line).flatMap((run) => {
    const texts = added.slice(shareOf(passed), shareOf((passed += run.length)));
    return spread(texts, boxOf(run), run[0].line);
  });
}

function align(old: Laid[], typed: string[]): (Laid | string)[] {
  const pieces: (Laid | string)[][] = [];
  let [oldDone, typedDone] = [0, 0];
  const takeUpTo = (oldEnd: number, typedEnd: number) => {
    pieces.push(replace(old.slice(oldDone, oldEnd), typed.slice(typedDone, typedEnd)));
    [oldDone, typedDone] = [oldEnd, typedEnd];
  };
  const same = (a: number, b: number) => old[a].text === typed[b];
  diff(old.length, typed.length, same, (count, oldStart, typedStart) => {
    takeUpTo(oldStart, typedStart);
    takeUpTo(oldStart + count, typedStart + count);
  });
  takeUpTo(old.length, typed.length);
  return pieces.flat();
}

const isLaid = (word: Laid | string) => typeof word !== "string";
const textOf = (word: Laid | string) => (isLaid(word) ? word.text : word);

/** Each bare word of a typed row moves in with its neighbour. */
function fitIn(row: (Laid | string)[]): Laid[] {
  const first = row.find(isLaid);
  return splitWhere(row, (_, next) => isLaid(next) && next !== first).flatMap((run) => {
    const [host] = run.filter(isLaid);
    return run.length === 1 ? host : spread(run.map(textOf), host.box, host.line);
  });
}

/** A row that is all new goes under the line before it. */
function addLine(texts: string[], above: Line | undefined, page: Size): Laid[] {
  const last = above && boxOf(above.words);
  const { x, y, h } = last ? { ...last, y: last.y + last.h, h: uprightBox(above).h } : FIRST_LINE;
  const w = Math.min(texts.join(" ").length * LETTER_WIDTH * h, page.width - x);
  const box = { x, y: Math.min(y, page.height - h), w, h };
  return spread(texts, box, { words: [{ text: "", box }] });
}

export function layCorrection(lines: Line[], text: string, page: Size): Line[] {
  const old = lines.flatMap((line) =>
    line.words.map(({ text, box }) => ({ text: text.normalize("NFC"), box, line })),
  );
  const rows = text.split("\n").map((row): string[] => row.match(/\S+/g) ?? []);
  const aligned = align(old, rows.flat());
  const laid: Laid[] = [];
  for (const texts of rows) {
    const row = aligned.slice(laid.length, laid.length + texts.length);
    laid.push(...(row.some(isLaid) ? fitIn(row) : addLine(texts, laid.at(-1)?.line, page)));
  }
  return splitWhere(laid, (a, b) => a.line !== b.line).map((run) => ({
    ...run[0].line,
    words: run.map(({ text, box }) => ({ text, box })),
  }));
}

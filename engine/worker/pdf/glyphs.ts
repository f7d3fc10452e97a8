// A page's letters in reading order, each once, with its box on the page as shown.
import { grow } from "@/core/geometry/boxes";
import { carryRect, overlapShare } from "@/core/geometry/rects";
import { addTurn, turnRect } from "@/core/geometry/turns";
import type { Rect, Rotation } from "@/types/geometry";

import { readRuns } from "./characters";
import { findCutText, frameOf } from "./clips";
import { clusterOf, measureClusters } from "./clusters";
import type { PdfPage } from "./document";

export interface Glyph {
  text: string;
  box: Rect;
  turn: Rotation;
  font: number;
  /** Whether the letter comes from an ActualText entry. */
  clustered: boolean;
  /** Whether the page's box or a clip hides it. */
  cut: boolean;
  /** The space before it: one that is in the PDF, or one that PDFium guessed from the layout. */
  space: "none" | "guessed" | "written";
}

/** A letter's box is taller than its ink, so a sliver of it shows nothing. */
const SLIVER = 0.2;

const UNIT = { x: 0, y: 0, w: 1, h: 1, width: 1, height: 1 };

function viewOf(page: PdfPage) {
  const { x: left, y: bottom, w: width, h: height } = frameOf(page);
  const rotation = addTurn(0, 90 * page.lib.FPDFPage_GetRotation(page.page));
  const show = ({ x, y, w, h }: Rect) =>
    turnRect({ x: x - left, y: bottom + height - y - h, w, h }, { width, height }, rotation);
  return { rotation, show };
}

/** One of `count` equal parts of a box, along the way that its text runs. */
function shareOf(box: Rect, turn: Rotation, at: number, count: number): Rect {
  return carryRect(turnRect({ ...UNIT, x: at / count, w: 1 / count }, UNIT, turn), UNIT, box);
}

export function readGlyphs(page: PdfPage, windows = findCutText(page)): Glyph[] {
  const { rotation, show } = viewOf(page);
  let clusterBoxes: Map<number, Rect> | undefined;
  const given = new Set<string>();
  const glyphs: Glyph[] = [];
  let space: Glyph["space"] = "none";

  for (const { object, characters, ...run } of readRuns(page)) {
    if (object === null) {
      if (space === "none") space = "guessed";
      continue;
    }
    const cluster = clusterOf(page.lib, object);
    const whole = cluster && (clusterBoxes ??= measureClusters(page)).get(cluster);
    // PDFium may give a cluster's letters again for each text object that draws a part of it.
    const reading = `${cluster} ${characters.map(({ letter }) => letter).join("")}`;
    if (cluster && given.has(reading)) continue;
    given.add(reading);

    const turn = addTurn(rotation, run.turn);
    const facts = { turn, font: page.lib.FPDFTextObj_GetFont(object), clustered: !!whole };
    const window = windows.get(object);
    for (const [at, { letter, box }] of characters.entries()) {
      const blank = /\s/.test(letter);
      const shown = whole ? shareOf(show(whole), turn, at, characters.length) : show(box);
      // Grown, since a vowel sign may have no width.
      const cut = !!window && overlapShare(grow(shown, 0.1), show(window)) < SLIVER;
      if (!blank) glyphs.push({ ...facts, text: letter, box: shown, cut, space });
      space = blank ? "written" : "none";
    }
  }
  return glyphs;
}

export function textByFont(glyphs: Glyph[]): string[] {
  const texts = new Map<number, string>();
  glyphs.forEach(({ text, font, space }, at) => {
    const joins = space === "none" && font === glyphs[at - 1]?.font;
    texts.set(font, `${texts.get(font) ?? ""}${joins ? "" : " "}${text}`);
  });
  return [...texts.values()].map((text) => text.trim());
}

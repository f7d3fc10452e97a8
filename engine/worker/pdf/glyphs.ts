// A page's letters in reading order, each once, with its box on the page as shown.
import { carryRect } from "@/core/geometry/rects";
import { addTurn, turnRect } from "@/core/geometry/turns";
import type { Rect, Rotation } from "@/types/geometry";

import { readRuns } from "./characters";
import { clusterOf, measureClusters } from "./clusters";
import type { PdfPage } from "./document";
import { readFloats } from "./pdfium";

export interface Glyph {
  text: string;
  box: Rect;
  turn: Rotation;
  font: number;
  /** Whether the letter comes from an ActualText entry. */
  clustered: boolean;
  /** The space before it: one that is in the PDF, or one that PDFium guessed from the layout. */
  space: "none" | "guessed" | "written";
}

const UNIT = { x: 0, y: 0, w: 1, h: 1, width: 1, height: 1 };

function viewOf({ lib, page }: PdfPage) {
  const [left, top, right, bottom] = readFloats(lib, 4, (to) =>
    lib.FPDF_GetPageBoundingBox(page, to),
  );
  const frame = { width: right - left, height: top - bottom };
  const rotation = addTurn(0, 90 * lib.FPDFPage_GetRotation(page));
  const show = ({ x, y, w, h }: Rect) =>
    turnRect({ x: x - left, y: top - y - h, w, h }, frame, rotation);
  return { rotation, show };
}

/** One of `count` equal parts of a box, along the way that its text runs. */
function shareOf(box: Rect, turn: Rotation, at: number, count: number): Rect {
  return carryRect(turnRect({ ...UNIT, x: at / count, w: 1 / count }, UNIT, turn), UNIT, box);
}

export function readGlyphs(page: PdfPage): Glyph[] {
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
    for (const [at, { letter, box }] of characters.entries()) {
      const blank = /\s/.test(letter);
      const shown = whole ? shareOf(show(whole), turn, at, characters.length) : show(box);
      if (!blank) glyphs.push({ ...facts, text: letter, box: shown, space });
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

// A page's characters in PDFium's order, each with its box on the page as shown.
import { addTurn, turnRect } from "@/core/geometry/turns";
import type { Rect, Rotation } from "@/types/geometry";

import type { PdfPage } from "./document";
import { type Pdfium, readFloats, upTo } from "./pdfium";

export interface Glyph {
  /** Empty for a part of a cluster whose letters have been given already. */
  text: string;
  box: Rect;
  turn: Rotation;
  /** Whether the letters come from an ActualText entry (ISO 32000-1, 14.9.4). */
  replaced: boolean;
  /** The space before it: one that is in the PDF, or one that PDFium guessed from the layout. */
  space: "none" | "guessed" | "written";
}

/** PDFium's code for a hyphen at a line's end. */
const BREAKING_HYPHEN = 2;
const LAST_CODE_POINT = 0x10ffff;

function letterOf(code: number): string {
  if (code === BREAKING_HYPHEN) return "-";
  return code >>> 0 > LAST_CODE_POINT ? "\uFFFD" : String.fromCodePoint(code);
}

function actualTextMark(lib: Pdfium, object: number): number | undefined {
  return upTo(lib.FPDFPageObj_CountMarks(object))
    .map((at) => lib.FPDFPageObj_GetMark(object, at))
    .find((mark) => lib.FPDFPageObjMark_GetParamValueType(mark, "ActualText") !== 0);
}

/** The nearest quarter turn to the way the baseline runs, clockwise on the unturned page. */
function baselineDegrees(lib: Pdfium, textPage: number, at: number): number {
  const [a, b] = readFloats(lib, 6, (matrix) => lib.FPDFText_GetMatrix(textPage, at, matrix));
  const backwards = lib.FPDFText_GetFontSize(textPage, at) < 0;
  return 90 * Math.round(Math.atan2(-b, a) / (Math.PI / 2)) + (backwards ? 180 : 0);
}

export function readGlyphs({ lib, page }: PdfPage): Glyph[] {
  const [left, top, right, bottom] = readFloats(lib, 4, (box) =>
    lib.FPDF_GetPageBoundingBox(page, box),
  );
  const frame = { width: right - left, height: top - bottom };
  const rotation = addTurn(0, 90 * lib.FPDFPage_GetRotation(page));
  const textPage = lib.FPDFText_LoadPage(page);

  function boxAt(at: number): Rect {
    const [x1, y1, x2, y2] = readFloats(lib, 4, (box) =>
      lib.FPDFText_GetLooseCharBox(textPage, at, box),
    );
    return turnRect({ x: x1 - left, y: top - y1, w: x2 - x1, h: y1 - y2 }, frame, rotation);
  }

  const seenMarks = new Set<number | undefined>();
  function describeRun(object: number, at: number) {
    const mark = actualTextMark(lib, object);
    const replaced = mark !== undefined;
    // PDFium gives a cluster's ActualText again for each text object that draws a part of it.
    const repeated = replaced && seenMarks.has(mark);
    seenMarks.add(mark);
    return { replaced, repeated, turn: addTurn(rotation, baselineDegrees(lib, textPage, at)) };
  }

  const runs = new Map<number, ReturnType<typeof describeRun>>();
  const glyphs: Glyph[] = [];
  let space: Glyph["space"] = "none";
  for (const at of upTo(lib.FPDFText_CountChars(textPage))) {
    const letter = letterOf(lib.FPDFText_GetUnicode(textPage, at));
    if (/\s/.test(letter)) {
      if (space !== "written")
        space = lib.FPDFText_IsGenerated(textPage, at) ? "guessed" : "written";
      continue;
    }
    const object = lib.FPDFText_GetTextObject(textPage, at);
    const run = runs.get(object) ?? describeRun(object, at);
    runs.set(object, run);
    const { repeated, replaced, turn } = run;
    glyphs.push({ text: repeated ? "" : letter, box: boxAt(at), turn, replaced, space });
    space = "none";
  }
  lib.FPDFText_ClosePage(textPage);
  return glyphs;
}

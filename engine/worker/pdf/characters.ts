// A page's characters as PDFium lists them, in PDF space.
import { addTurn, ROTATIONS } from "@/core/geometry/turns";
import type { Rect, Rotation } from "@/types/geometry";

import type { PdfPage } from "./document";
import { type Pdfium, readFloats, upTo } from "./pdfium";

interface Character {
  letter: string;
  box: Rect;
}

/** The characters that one text object draws in a row, or with no object, a guessed space. */
interface Run {
  object: number | null;
  /** Which way the baseline runs, on the unturned page. */
  turn: Rotation;
  characters: Character[];
}

type PerCharacter =
  `FPDFText_${"IsGenerated" | "GetTextObject" | "GetLooseCharBox" | "GetUnicode"}`;

/** PDFium's code for a hyphen at a line's end. */
const BREAKING_HYPHEN = 2;
const LAST_CODE_POINT = 0x10ffff;

/** Enough characters, from all over a page, to tell which way most of its text runs. */
const SAMPLES = 25;

function letterOf(code: number): string {
  if (code === BREAKING_HYPHEN) return "-";
  return code >>> 0 > LAST_CODE_POINT ? "\uFFFD" : String.fromCodePoint(code);
}

function turnAt(lib: Pdfium, textPage: number, at: number): Rotation {
  const [a, b] = readFloats(lib, 6, (to) => lib.FPDFText_GetMatrix(textPage, at, to));
  const backwards = lib.FPDFText_GetFontSize(textPage, at) < 0;
  return addTurn(backwards ? 180 : 0, 90 * Math.round(Math.atan2(-b, a) / (Math.PI / 2)));
}

/** PDFium sorts a line's pieces from the left as shown, so the text is turned upright meanwhile. */
function loadUpright({ lib, page }: PdfPage): number {
  const asShown = lib.FPDFText_LoadPage(page);
  const step = lib.FPDFText_CountChars(asShown) / SAMPLES;
  const turns = upTo(SAMPLES)
    .map((sample) => Math.floor(sample * step))
    .filter((at) => lib.FPDFText_IsGenerated(asShown, at) === 0)
    .map((at) => turnAt(lib, asShown, at));
  const main = ROTATIONS.find((way) => 2 * turns.filter((t) => t === way).length > turns.length);
  const quarters = lib.FPDFPage_GetRotation(page);
  if (main === undefined || addTurn(main, 90 * quarters) === 0) return asShown;

  lib.FPDFText_ClosePage(asShown);
  lib.FPDFPage_SetRotation(page, addTurn(0, -main) / 90);
  const upright = lib.FPDFText_LoadPage(page);
  lib.FPDFPage_SetRotation(page, quarters);
  return upright;
}

export function readRuns(page: PdfPage): Run[] {
  const { lib } = page;
  // These take only numbers, and the wrapper's conversions cost more than the calls themselves.
  const wasm = lib.pdfium.wasmExports as typeof lib.pdfium.wasmExports & Pick<Pdfium, PerCharacter>;
  const textPage = loadUpright(page);
  const runs: Run[] = [];
  for (const at of upTo(lib.FPDFText_CountChars(textPage))) {
    const guessed = wasm.FPDFText_IsGenerated(textPage, at);
    const object = guessed ? null : wasm.FPDFText_GetTextObject(textPage, at);
    if (at === 0 || runs[runs.length - 1].object !== object) {
      runs.push({ object, turn: turnAt(lib, textPage, at), characters: [] });
    }
    const [left, top, right, bottom] = readFloats(lib, 4, (to) =>
      wasm.FPDFText_GetLooseCharBox(textPage, at, to),
    );
    runs[runs.length - 1].characters.push({
      letter: letterOf(wasm.FPDFText_GetUnicode(textPage, at)),
      box: { x: left, y: bottom, w: right - left, h: top - bottom },
    });
  }
  lib.FPDFText_ClosePage(textPage);
  return runs;
}

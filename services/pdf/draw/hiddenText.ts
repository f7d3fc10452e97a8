// Sets words invisibly (9.3.6), each stretched over its box, for other readers to search and copy.
import { clamp, unionOf } from "@/core/geometry/rects";
import { addTurn, turnPoint, turnRect } from "@/core/geometry/turns";
import type { Line } from "@/types/text";

import { ADVANCE, EM } from "./blankFont";
import { type Codes, encode } from "./hiddenFont";
import { numbers } from "./operands";

/** What one export's pages draw with. */
export interface Kit {
  /** The resource name of both the hidden font and the highlight's graphics state. */
  name: string;
  codes: Codes;
}

/** In line heights. Poppler runs words together at 0.15, even across a space. */
const LEAST_GAP = 0.18;
/** In font sizes. Poppler takes letters that advance under 0.1 for overprinting, and parts them. */
const LEAST_ADVANCE = 0.12;

const ABOUT_ORIGIN = { width: 0, height: 0 };

const tenths = (value: number) => Math.round(value * 10) / 10;

/** The line's words as if it ran left to right, each ending clear of the next. */
function layOut({ words, turn = 0 }: Line, codes: Codes) {
  const boxes = words.map(({ box }) => turnRect(box, ABOUT_ORIGIN, addTurn(0, -turn)));
  const { y, h } = unionOf(boxes);
  const runs = boxes.map(({ x, w }, at) => {
    const next = boxes[at + 1];
    const room = next && next.x > x ? next.x - x - LEAST_GAP * h : w;
    return { x, w: clamp(room, w / 4, w), codes: encode(words[at].text, codes) };
  });
  const narrowest = Math.min(...runs.map((run) => run.w / run.codes.length));
  const size = Math.max(1, tenths(clamp(narrowest / LEAST_ADVANCE, h / 2, h)));
  return { runs, size, baseline: tenths(y + (h + size) / 2) };
}

function setLine(line: Line, { name, codes }: Kit): string {
  const { runs, size, baseline } = layOut(line, codes);
  const steps = [`/${name} ${size} Tf`];
  let pen = Infinity;

  function moveTo(x: number) {
    pen = tenths(x);
    const axes = [
      { x: 1, y: 0 },
      { x: 0, y: -1 },
      { x: pen, y: baseline },
    ];
    const turned = axes.map((point) => turnPoint(point, ABOUT_ORIGIN, line.turn ?? 0));
    steps.push(`${numbers(...turned.flatMap((point) => [point.x, point.y]))} Tm`);
  }

  /** Whole percentages are short, and the next space makes up for their rounding. */
  function stretch(shown: string[], width: number) {
    const natural = (shown.length * size * ADVANCE) / EM;
    const percent = Math.max(1, Math.floor((100 * width) / natural));
    steps.push(`${percent} Tz<${shown.join("")}>Tj`);
    pen += (natural * percent) / 100;
  }

  for (const [at, run] of runs.entries()) {
    const gap = run.x - pen;
    // A real space: without one, most readers join tightly set words.
    if (at > 0) stretch(encode(" ", codes), gap);
    if (gap < 0) moveTo(run.x);
    stretch(run.codes, run.w);
  }
  return steps.join(" ");
}

/** In a space whose y runs downward. */
export function drawHiddenLine(line: Line, kit: Kit): string {
  const words = line.words.filter(({ text }) => text !== "");
  return words.length > 0 ? `BT 3 Tr ${setLine({ ...line, words }, kit)} ET` : "";
}

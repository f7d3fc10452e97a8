// Carries a mark along when its page is turned or laid out anew, or when its box is dragged.
import { FONT_SIZE } from "@/constants/limits";
import type { Mark } from "@/types/annotations";
import type { Rect, Rotation } from "@/types/geometry";

import { clamp } from "../geometry/rects";
import { addTurn } from "../geometry/turns";

/** `moveRect` includes the turn. The pen and the letters grow and shrink with their box. */
export function moveMark<Moved extends Mark>(
  mark: Moved,
  moveRect: (rect: Rect) => Rect,
  turn: Rotation = 0,
): Moved {
  const rects = mark.rects.map(moveRect);
  const moved = { ...mark, rects, ...(turn !== 0 && { turn: addTurn(mark.turn ?? 0, turn) }) };
  const [from, to] = [mark.rects[0], rects[0]];
  const growth = (to.w + to.h) / (from.w + from.h) || 1;
  if ("ink" in mark) return { ...moved, ink: { ...mark.ink, width: mark.ink.width * growth } };
  if (mark.kind !== "text") return moved;

  // Sizes are whole numbers, and the box must keep in step with them or the lines would break anew.
  const fontSize = clamp(Math.round(mark.fontSize * growth), FONT_SIZE.min, FONT_SIZE.max);
  const [w, h] = (turn % 180 === 0 ? [from.w, from.h] : [from.h, from.w]).map(
    (side) => side * (fontSize / mark.fontSize),
  );
  return { ...moved, fontSize, rects: [{ ...to, w, h }] };
}

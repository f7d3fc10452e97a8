// Quarter turns, clockwise. `frame` is always the size before the turn.
import type { Point, Rect, Rotation, Size } from "@/types/geometry";

import { boundsOf } from "./rects";

export const ROTATIONS: Rotation[] = [0, 90, 180, 270];

/** `degrees` is a multiple of 90, and may be negative. */
export function addTurn(rotation: Rotation, degrees: number): Rotation {
  return ((((rotation + degrees) % 360) + 360) % 360) as Rotation;
}

export function turnSize({ width, height }: Size, turn: Rotation): Size {
  return turn % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function turnPoint({ x, y }: Point, frame: Size, turn: Rotation): Point {
  switch (turn) {
    case 0:
      return { x, y };
    case 90:
      return { x: frame.height - y, y: x };
    case 180:
      return { x: frame.width - x, y: frame.height - y };
    case 270:
      return { x: y, y: frame.width - x };
  }
}

export function turnRect(rect: Rect, frame: Size, turn: Rotation): Rect {
  const corners = [rect, { x: rect.x + rect.w, y: rect.y + rect.h }];
  return boundsOf(corners.map((corner) => turnPoint(corner, frame, turn)));
}

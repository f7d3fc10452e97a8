// Lays the photo on the screen the way up that the page is, and carries corners there and back.
import { SPACE } from "@/constants/theme";
import { homography, mapQuad, project, wholeQuad } from "@/core/geometry/quads";
import { boundsOf, fitInto } from "@/core/geometry/rects";
import { turnPoint } from "@/core/geometry/turns";
import type { Quad, Rect, Rotation, Size } from "@/types/geometry";

export interface Board {
  frame: Size;
  /** Where corners may go, in dp. */
  room: Rect;
  /** From the photo's pixels to dp: 3×3, row by row. */
  matrix: number[];
  /** Each quad starts from its own top left: the screen's or the photo's. */
  toScreen(corners: Quad): Quad;
  toPhoto(shown: Quad): Quad;
}

/** Keeps the handles clear of the screen's sides, where a drag is Android's gesture for Back. */
const MARGIN = SPACE.xl;

/** `found` is the paper, whose corners may lie off the photo and must still be in reach. */
export function layBoard(frame: Size, photo: Size, rotation: Rotation, found: Quad | null): Board {
  const whole = wholeQuad(photo);
  const turned = (quad: Quad) => mapQuad(quad, (corner) => turnPoint(corner, photo, rotation));
  const bounds = boundsOf([...turned(whole), ...turned(found ?? whole)]);
  const inner = (length: number) => Math.max(MARGIN, length - 2 * MARGIN);
  const room = fitInto(
    { width: bounds.w, height: bounds.h },
    { x: MARGIN, y: MARGIN, w: inner(frame.width), h: inner(frame.height) },
  );
  const scale = room.w / bounds.w;
  const shown = mapQuad(turned(whole), ({ x, y }) => ({
    x: room.x + (x - bounds.x) * scale,
    y: room.y + (y - bounds.y) * scale,
  }));

  const carry = (matrix: number[], quarters: number) => (quad: Quad) =>
    mapQuad(quad, (_, at) => project(matrix, quad[(at + quarters) % 4]));
  const matrix = homography(whole, shown);
  return {
    frame,
    room,
    matrix,
    toScreen: carry(matrix, 4 - rotation / 90),
    toPhoto: carry(homography(shown, whole), rotation / 90),
  };
}

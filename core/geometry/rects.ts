// Arithmetic on upright boxes.
import type { Point, Rect, Size } from "@/types/geometry";

export function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function wholeOf({ width, height }: Size): Rect {
  return { x: 0, y: 0, w: width, h: height };
}

export function boundsOf(points: Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

export function unionOf(rects: Rect[]): Rect {
  return boundsOf(rects.flatMap((rect) => [rect, { x: rect.x + rect.w, y: rect.y + rect.h }]));
}

/** The share of the smaller box that the other covers, from 0 to 1. */
export function overlapShare(a: Rect, b: Rect): number {
  const w = Math.min(a.x + a.w, b.x + b.w) - Math.max(a.x, b.x);
  const h = Math.min(a.y + a.h, b.y + b.h) - Math.max(a.y, b.y);
  return w > 0 && h > 0 ? (w * h) / Math.min(a.w * a.h, b.w * b.h) : 0;
}

/** The largest box of these proportions that fits in the frame, centred. */
export function fitInto({ width, height }: Size, frame: Rect): Rect {
  const scale = Math.min(frame.w / width, frame.h / height);
  const [w, h] = [width * scale, height * scale];
  return { x: frame.x + (frame.w - w) / 2, y: frame.y + (frame.h - h) / 2, w, h };
}

/** Carries a box along when the frame that it lies in is moved and stretched onto another. */
export function carryRect(rect: Rect, from: Rect, to: Rect): Rect {
  const [across, down] = [to.w / from.w, to.h / from.h];
  return {
    x: to.x + (rect.x - from.x) * across,
    y: to.y + (rect.y - from.y) * down,
    w: rect.w * across,
    h: rect.h * down,
  };
}

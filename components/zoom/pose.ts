// Where zoomed content lies in its frame. Gestures call all of this on the UI thread.
import { clamp } from "@/core/geometry/rects";
import type { Point, Rect, Size } from "@/types/geometry";

export const MAX_ZOOM = 5;

/** Makes the print of an A4 page comfortable on a phone. */
const READING_ZOOM = 2.5;

/** The content's top left corner in the frame, and its magnification. */
export interface Pose extends Point {
  scale: number;
}

export interface Stage {
  frame: Size;
  /** Before any zoom. */
  content: Size;
}

function confineAxis(offset: number, spare: number): number {
  "worklet";
  return spare >= 0 ? spare / 2 : clamp(offset, spare, 0);
}

/** Content smaller than the frame is centred; larger content leaves no gap. */
export function confine({ x, y, scale }: Pose, { frame, content }: Stage): Pose {
  "worklet";
  return {
    x: confineAxis(x, frame.width - content.width * scale),
    y: confineAxis(y, frame.height - content.height * scale),
    scale,
  };
}

export function contentPoint(pose: Pose, inFrame: Point): Point {
  "worklet";
  return { x: (inFrame.x - pose.x) / pose.scale, y: (inFrame.y - pose.y) / pose.scale };
}

/** The pose that shows a point of the content at a point of the frame. */
export function poseWith(point: Point, inFrame: Point, wantedScale: number): Pose {
  "worklet";
  const scale = clamp(wantedScale, 1, MAX_ZOOM);
  return { x: inFrame.x - point.x * scale, y: inFrame.y - point.y * scale, scale };
}

/** Double taps go round: the reading size, the closest look, and back out. */
export function nextStop(scale: number): number {
  "worklet";
  return [READING_ZOOM, MAX_ZOOM].find((stop) => stop > scale * 1.1) ?? 1;
}

/** The part of the content that is in view. */
export function viewOf(pose: Pose, { width, height }: Size): Rect {
  return { ...contentPoint(pose, { x: 0, y: 0 }), w: width / pose.scale, h: height / pose.scale };
}

// The cues all along a line, summed up so that any stretch of it can be judged at once.
import { clamp } from "@/core/geometry/rects";

import { bindingCue } from "./binding";
import {
  darkerAt,
  edgeAt,
  innerStripeAt,
  isSeen,
  lighterAt,
  marginInkAt,
  outerInkAt,
  outerStripeAt,
  paleInkAt,
  sheetAt,
  tintedAt,
} from "./cues";
import { distanceAlong, type Line, pointOn } from "./line";
import type { Scene } from "./scene";

/** In pixels, from one point to the next. */
const STRIDE = 2;

export type Track = ReturnType<typeof trackOf>;

/** A frame track is a side of the photo itself, for paper that runs off it. */
export function trackOf(scene: Scene, along: Line, isFrame: boolean) {
  const middle = distanceAlong(along, { x: scene.width / 2, y: scene.height / 2 });
  const movedBy = (distance: number): Line => {
    const { x, y } = pointOn(along, middle + distance);
    return { x, y, dx: along.dx, dy: along.dy };
  };
  const half = Math.ceil(Math.hypot(scene.width, scene.height) / 2 / STRIDE);
  const points = Array.from({ length: 2 * half }, (_, at) => {
    const here = movedBy(STRIDE * (at - half + 0.5));
    return isSeen(scene, here) ? here : null;
  });

  function runningTotals(cueAt: (scene: Scene, here: Line) => number): Float32Array {
    const totals = new Float32Array(points.length + 1);
    points.forEach((here, at) => (totals[at + 1] = totals[at] + (here ? cueAt(scene, here) : 0)));
    return totals;
  }

  return {
    line: movedBy(0),
    isFrame,
    seen: runningTotals(() => 1),
    edge: runningTotals(edgeAt),
    binding: runningTotals(
      bindingCue(
        scene,
        points.filter((here) => here !== null),
      ),
    ),
    lighter: runningTotals(lighterAt),
    darker: runningTotals(darkerAt),
    tinted: runningTotals(tintedAt),
    sheet: runningTotals(sheetAt),
    marginInk: runningTotals(marginInkAt),
    outerInk: runningTotals(outerInkAt),
    paleInk: runningTotals(paleInkAt),
    outerStripe: runningTotals(outerStripeAt),
    innerStripe: runningTotals(innerStripeAt),
  };
}

function totalUpTo(totals: Float32Array, along: number): number {
  return totals[clamp((along / STRIDE + totals.length / 2) | 0, 0, totals.length - 1)];
}

/** For how many pixels a cue holds, between two distances along its track's line. */
export function lengthWith(cue: Float32Array, from: number, to: number): number {
  return STRIDE * (totalUpTo(cue, to) - totalUpTo(cue, from));
}

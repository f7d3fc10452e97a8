// Joins the scene's lines into quads, and shortlists those with the best sides.
import { wholeQuad } from "@/core/geometry/quads";
import type { Point, Size } from "@/types/geometry";

import { findLines } from "./hough";
import { crossing, distanceAcross, distanceAlong, type Line, sidesOf, turnBetween } from "./line";
import { planeOf, totalOf, valueAt } from "./plane";
import { CELL, type Scene } from "./scene";
import { judgeSide } from "./side";
import { lengthWith, type Track, trackOf } from "./track";

export interface Candidate {
  /** Four, clockwise. */
  tracks: Track[];
  /** What its sides say for it. */
  score: number;
}

/** A cluttered desk has some thirty lines longer than the page's faintest side. */
const MOST_LINES = { steps: 36, creases: 8, bands: 4 };
/** The sine of the sharpest corner that a page shows from any usable angle: about 50°. */
const LEAST_TURN = 0.75;
/** How far off the photo a corner may lie, as a share of the photo's shorter side. */
const OVERHANG = 0.15;
/** The winner is nearly always among the first thirty. */
const SHORTLIST = 150;
/** The photo's middle counts as this much of a written cell. */
const HUNCH = 0.3;

/** The middle of the writing on the sheet, or of the photo if there is none. */
function heartOf({ subject, sheet, width, height }: Scene): Point {
  const own = planeOf(subject, (at, x, y) => subject.data[at] * valueAt(sheet, x * CELL, y * CELL));
  const weight = totalOf(own) + HUNCH;
  return {
    x: (totalOf(planeOf(own, (at, x) => own.data[at] * x * CELL)) + (HUNCH * width) / 2) / weight,
    y:
      (totalOf(planeOf(own, (at, _, y) => own.data[at] * y * CELL)) + (HUNCH * height) / 2) /
      weight,
  };
}

/** A page's edge is often both a step and a crease. */
function coincide(a: Line, b: Line): boolean {
  return Math.abs(distanceAcross(b, a)) < 3 && Math.abs(turnBetween(a, b)) < 0.02;
}

export function findTracks(scene: Scene): Track[] {
  const heart = heartOf(scene);
  const clockwise = (line: Line) =>
    distanceAcross(line, heart) > 0 ? line : { ...line, dx: -line.dx, dy: -line.dy };
  const lines = (["steps", "creases", "bands"] as const)
    .flatMap((kind) => findLines(scene[kind], MOST_LINES[kind]))
    .filter((line, at, all) => all.findIndex((other) => coincide(line, other)) === at);
  return [
    ...lines.map((line) => trackOf(scene, clockwise(line), false)),
    ...sidesOf(wholeQuad(scene)).map((line) => trackOf(scene, line, true)),
  ];
}

function cornerBetween(a: Line, b: Line, { width, height }: Size): Point | null {
  if (turnBetween(a, b) < LEAST_TURN) return null;
  const corner = crossing(a, b);
  const outside = Math.max(-corner.x, -corner.y, corner.x - width, corner.y - height);
  return outside < OVERHANG * Math.min(width, height) ? corner : null;
}

/** Long sides along the sheet promise a quad that will do well once its inside is judged too. */
function guessInside(track: Track, from: number, to: number): number {
  const seen = lengthWith(track.seen, from, to);
  return (2 * lengthWith(track.sheet, from, to)) / seen + Math.log(seen) / 2;
}

/** The best quads, and last the whole photo, which always stands. */
export function findCandidates(scene: Scene, tracks: Track[]): Candidate[] {
  const corners = tracks.map((a) => tracks.map((b) => cornerBetween(a.line, b.line, scene)));
  const next = corners.map((row) => row.flatMap((corner, b) => (corner ? [b] : [])));

  // A side is shared by many quads, so each is judged once: track b, between tracks a and c.
  const scores = new Float32Array(tracks.length ** 3).fill(-Infinity);
  const promises = scores.slice();
  const side = (a: number, b: number, c: number) => (a * tracks.length + b) * tracks.length + c;
  tracks.forEach((track, b) => {
    const ends = corners[b].map((end) => end && distanceAlong(track.line, end));
    corners.forEach(({ [b]: start }, a) => {
      if (!start) return;
      const from = distanceAlong(track.line, start);
      for (const c of next[b]) {
        const [at, to] = [side(a, b, c), ends[c] ?? from];
        scores[at] = judgeSide(track, from, to);
        if (scores[at] > -Infinity) promises[at] = scores[at] + guessInside(track, from, to);
      }
    });
  });

  const around = (sides: Float32Array, a: number, b: number, c: number, d: number) =>
    sides[side(d, a, b)] + sides[side(a, b, c)] + sides[side(b, c, d)] + sides[side(c, d, a)];
  const join = (...ring: [number, number, number, number]) => ({
    tracks: ring.map((at) => tracks[at]),
    score: around(scores, ...ring),
    promise: around(promises, ...ring),
  });

  const best: ReturnType<typeof join>[] = [];
  const frame = tracks.findIndex((track) => track.isFrame);
  for (let a = 0; a < frame; a++) {
    // Each ring is met once, from the first of its tracks.
    const later = next.map((list) => list.filter((at) => at > a));
    for (const b of later[a]) {
      for (const c of later[b]) {
        for (const d of later[c]) {
          const promise = around(promises, a, b, c, d);
          if (promise <= (best.length < SHORTLIST ? -Infinity : best[SHORTLIST - 1].promise))
            continue;
          best.splice(
            best.findLastIndex((rival) => rival.promise >= promise) + 1,
            0,
            join(a, b, c, d),
          );
          best.splice(SHORTLIST);
        }
      }
    }
  }
  return [...best, join(frame, frame + 1, frame + 2, frame + 3)];
}

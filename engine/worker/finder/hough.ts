// The longest straight runs among the edges. Each edge pixel votes for the lines that it could lie
// on; the winner takes its pixels' votes away with it, so that no edge is found twice.
import type { Point } from "@/types/geometry";

import { angleGap, type Edges } from "./edges";
import { distanceAcross, fitLine, type Line } from "./line";

interface EdgePixel extends Point {
  angle: number;
  strength: number;
}

/** One bin for each degree, and for each two pixels of distance from the origin. */
const ANGLES = 180;
const BIN_PIXELS = 2;
/** A pixel knows its direction only to within this many degrees. */
const ANGLE_DOUBT = 4;
/** Paper is never quite straight: a line claims the pixels this near in place and in direction. */
const CLAIM_PIXELS = 2.5;
const CLAIM_ANGLE = 0.3;
/** About half of the shortest side that a page may have. */
const LEAST_VOTES = 10;

const COS = Float32Array.from({ length: ANGLES }, (_, bin) => Math.cos((bin * Math.PI) / ANGLES));
const SIN = Float32Array.from({ length: ANGLES }, (_, bin) => Math.sin((bin * Math.PI) / ANGLES));

function listPixels({ strength, angle }: Edges): EdgePixel[] {
  const pixels: EdgePixel[] = [];
  for (let at = 0; at < strength.data.length; at++) {
    if (strength.data[at] === 0) continue;
    const x = (at % strength.width) + 0.5;
    const y = Math.floor(at / strength.width) + 0.5;
    pixels.push({ x, y, angle: angle.data[at], strength: strength.data[at] });
  }
  return pixels;
}

function indexOfMost(votes: Float32Array): number {
  let best = 0;
  for (let at = 1; at < votes.length; at++) if (votes[at] > votes[best]) best = at;
  return best;
}

export function findLines(edges: Edges, most: number): Line[] {
  const reach = Math.ceil(Math.hypot(edges.angle.width, edges.angle.height) / BIN_PIXELS);
  const distances = 2 * reach + 1;
  const votes = new Float32Array(ANGLES * distances);

  function vote({ x, y, angle }: EdgePixel, weight: number) {
    const own = Math.round((angle / Math.PI) * ANGLES) + ANGLES;
    for (let near = own - ANGLE_DOUBT; near <= own + ANGLE_DOUBT; near++) {
      const bin = near % ANGLES;
      const place = reach + (x * COS[bin] + y * SIN[bin]) / BIN_PIXELS;
      const below = place | 0;
      votes[bin * distances + below] += weight * (below + 1 - place);
      votes[bin * distances + below + 1] += weight * (place - below);
    }
  }

  const pixels = listPixels(edges);
  for (const pixel of pixels) vote(pixel, pixel.strength);

  const lines: Line[] = [];
  while (lines.length < most) {
    const peak = indexOfMost(votes);
    if (votes[peak] < LEAST_VOTES) break;
    const bin = Math.floor(peak / distances);
    const away = ((peak % distances) - reach) * BIN_PIXELS;
    const rough = { x: away * COS[bin], y: away * SIN[bin], dx: -SIN[bin], dy: COS[bin] };
    const claimed = pixels.filter(
      (pixel) =>
        Math.abs(distanceAcross(rough, pixel)) < CLAIM_PIXELS &&
        pixel.strength > 0 &&
        angleGap(pixel.angle, (bin * Math.PI) / ANGLES) < CLAIM_ANGLE,
    );
    for (const pixel of claimed) {
      vote(pixel, -pixel.strength);
      pixel.strength = 0;
    }
    lines.push(fitLine(claimed, rough));
  }
  return lines;
}

// The longest straight runs among the edges. Each edge pixel votes for the lines that it could lie
// on; the winner takes its pixels' votes away with it, so that no edge is found twice.
import type { Point } from "@/types/geometry";

import type { Edges } from "./edges";
import { fitLine, type Line } from "./line";

interface EdgePixel extends Point {
  bin: number;
  strength: number;
}

/** One bin for each degree, and for each two pixels of distance from the origin. */
const ANGLES = 180;
const BIN_PIXELS = 2;
/** A pixel knows its direction only to within this many degrees. */
const ANGLE_DOUBT = 4;
/** Paper is never quite straight: a line claims the pixels this near in place and in direction. */
const CLAIM = { pixels: 2.5, degrees: 17 };
/** About half of the shortest side that a page may have. */
const LEAST_VOTES = 10;

const COS = Float32Array.from({ length: ANGLES }, (_, bin) => Math.cos((bin * Math.PI) / ANGLES));
const SIN = Float32Array.from({ length: ANGLES }, (_, bin) => Math.sin((bin * Math.PI) / ANGLES));

/** By the bin of their direction. */
function listPixels({ strength, angle }: Edges): EdgePixel[][] {
  const bins = Array.from({ length: ANGLES }, (): EdgePixel[] => []);
  for (let at = 0; at < strength.data.length; at++) {
    if (strength.data[at] === 0) continue;
    const x = at % strength.width;
    const bin = Math.round((angle.data[at] / Math.PI) * ANGLES) % ANGLES;
    bins[bin].push({ x, y: (at - x) / strength.width, bin, strength: strength.data[at] });
  }
  return bins;
}

function peakOf(votes: Float32Array, bin: number) {
  let place = 0;
  for (let at = 1; at < votes.length; at++) if (votes[at] > votes[place]) place = at;
  return { bin, place, votes: votes[place] };
}

function binsAround(bin: number, reach: number): number[] {
  return Array.from({ length: 2 * reach + 1 }, (_, at) => (bin + ANGLES + at - reach) % ANGLES);
}

export function findLines(edges: Edges, most: number): Line[] {
  const origin = Math.ceil(Math.hypot(edges.angle.width, edges.angle.height) / BIN_PIXELS);
  const votes = Array.from({ length: ANGLES }, () => new Float32Array(2 * origin + 1));

  function vote({ x, y, bin: own }: EdgePixel, weight: number) {
    for (let near = own - ANGLE_DOUBT; near <= own + ANGLE_DOUBT; near++) {
      const bin = (near + ANGLES) % ANGLES;
      const place = origin + (x * COS[bin] + y * SIN[bin]) / BIN_PIXELS;
      const below = place | 0;
      votes[bin][below] += weight * (below + 1 - place);
      votes[bin][below + 1] += weight * (place - below);
    }
  }

  const pixels = listPixels(edges);
  for (const bin of pixels) for (const pixel of bin) vote(pixel, pixel.strength);
  const peaks = votes.map(peakOf);

  const lines: Line[] = [];
  while (lines.length < most) {
    const best = peaks.reduce((a, b) => (b.votes > a.votes ? b : a));
    if (best.votes < LEAST_VOTES) break;
    const [away, cos, sin] = [(best.place - origin) * BIN_PIXELS, COS[best.bin], SIN[best.bin]];
    const rough = { x: away * cos, y: away * sin, dx: -sin, dy: cos };
    const isClaimed = (pixel: EdgePixel) =>
      Math.abs(pixel.x * cos + pixel.y * sin - away) < CLAIM.pixels && pixel.strength > 0;
    const claimed = binsAround(best.bin, CLAIM.degrees).flatMap((bin) =>
      pixels[bin].filter(isClaimed),
    );
    for (const pixel of claimed) {
      vote(pixel, -pixel.strength);
      pixel.strength = 0;
    }
    for (const bin of binsAround(best.bin, CLAIM.degrees + ANGLE_DOUBT)) {
      peaks[bin] = peakOf(votes[bin], bin);
    }
    lines.push(
      fitLine(
        claimed.map(({ x, y }) => ({ x: x + 0.5, y: y + 0.5 })),
        rough,
      ),
    );
  }
  return lines;
}

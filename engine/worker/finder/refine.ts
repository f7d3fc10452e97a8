// Settles the sides of a found page on the sharp picture, to a fraction of a pixel.
import { clamp } from "@/core/geometry/rects";
import type { Point } from "@/types/geometry";

import { quantile } from "../planes";
import {
  cornersOf,
  distanceAcross,
  distanceAlong,
  fitLine,
  type Line,
  lineThrough,
  pointOn,
} from "./line";

/** The edge is looked for at this many places on a side, over this many pixels of its length. */
const STATIONS = 48;
const RUN = 9;
/** In pixels: how far the rough side may be out. */
const SEARCH = 9;
/** A bowed side is cut at its hollow, so that no table shows, but by under a millimetre. */
const MOST_TRIM = 2;

function colourAt({ data, width }: ImageData, side: Line, along: number, across: number) {
  const colour = [0, 0, 0];
  for (let step = 0; step < RUN; step++) {
    const { x, y } = pointOn(side, along + step - (RUN - 1) / 2, across);
    const at = 4 * ((y | 0) * width + (x | 0));
    for (let channel = 0; channel < 3; channel++) colour[channel] += data[at + channel];
  }
  return colour;
}

/** Where the colour changes most across the side; nothing where the side is off the photo. */
function edgeNear(pixels: ImageData, side: Line, along: number): Point[] {
  const { x, y } = pointOn(side, along);
  if (Math.min(x, y, pixels.width - x, pixels.height - y) < SEARCH + RUN / 2) return [];
  const colours = Array.from({ length: 2 * SEARCH + 1 }, (_, at) =>
    colourAt(pixels, side, along, at - SEARCH),
  );
  const changes = colours
    .slice(2)
    .map((after, at) => Math.hypot(...after.map((value, channel) => value - colours[at][channel])));
  const peak = changes.indexOf(Math.max(...changes));
  if (peak === 0 || peak === changes.length - 1) return [];
  // The top of the parabola through the peak and its neighbours.
  const [before, top, after] = changes.slice(peak - 1);
  const between = (after - before) / (2 * (2 * top - before - after));
  return [pointOn(side, along, peak + 1 - SEARCH + between)];
}

export function refineSide(pixels: ImageData, from: Point, to: Point): Line {
  const rough = lineThrough(from, to);
  const spacing = distanceAlong(rough, to) / (STATIONS + 1);
  const found = Array.from({ length: STATIONS }, (_, at) =>
    edgeNear(pixels, rough, (at + 1) * spacing),
  ).flat();
  if (found.length < STATIONS / 3) return rough;

  // Fingers, clips and print near the edge give strays, which each round leaves out.
  let [side, kept] = [rough, found];
  for (let round = 0; round < 3; round++) {
    const misses = found.map((point) => Math.abs(distanceAcross(side, point)));
    const stray = 3 * quantile(misses, 0.5) + 0.5;
    kept = found.filter((_, at) => misses[at] < stray);
    side = fitLine(kept, side);
  }
  const hollow = quantile(
    kept.map((point) => distanceAcross(side, point)),
    0.9,
  );
  return { ...side, ...pointOn(side, 0, clamp(hollow, 0, MOST_TRIM)) };
}

/**
 * Where paper runs off the photo, the photo's own side would flatten it askew. That side is turned
 * to match the sides that were seen, and moved out until it cuts nothing.
 */
export function squareOff(sides: Line[], isFrame: boolean[]): Line[] {
  const corners = cornersOf(sides);
  return sides.map((side, at) => {
    if (!isFrame[at]) return side;
    const [after, opposite, before] = [1, 2, 3].map((by) =>
      isFrame[(at + by) % 4] ? { dx: 0, dy: 0 } : sides[(at + by) % 4],
    );
    const heading = isFrame[(at + 2) % 4]
      ? { x: after.dy - before.dy, y: before.dx - after.dx }
      : { x: -opposite.dx, y: -opposite.dy };
    const turned = lineThrough({ x: 0, y: 0 }, heading);
    const [start, end] = [corners[at], corners[(at + 1) % 4]];
    return {
      ...turned,
      ...(distanceAcross(turned, start) < distanceAcross(turned, end) ? start : end),
    };
  });
}

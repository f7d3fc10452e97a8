// Chooses the part of a page that auto-rotate reads. It is read up to eight times, so it is no
// larger than it needs to be.
import { boundsOf } from "@/core/geometry/rects";
import type { Point, Rect } from "@/types/geometry";

import type { Plane } from "./plane";

/** The sides that are tried, as shares of the page's shorter side. */
const SIDES = [0.25, 0.33, 0.5, 0.75];
/** In cells of writing: some 150 letters settle which way is up, and a short word is the least. */
const WRITING = { enough: 200, least: 3 };
/** On a sparse page, a square will do if the largest holds little more. */
const NEARLY_ALL = 0.95;

/** The writing above and to the left of each corner, so that any square takes four look-ups. */
function cornerTotals({ data, width, height }: Plane): Float64Array[] {
  const totals = [new Float64Array(width + 1)];
  for (let y = 0; y < height; y++) {
    let inRow = 0;
    totals.push(totals[y].map((above, x) => x && above + (inRow += data[y * width + x - 1])));
  }
  return totals;
}

function fullestSquare(totals: Float64Array[], side: number): { square: Rect; ink: number } {
  let ink = -1;
  let places: Point[] = [];
  totals.slice(side).forEach((bottom, y) => {
    const top = totals[y];
    for (let x = 0; x + side < top.length; x++) {
      const inside = bottom[x + side] - bottom[x] - top[x + side] + top[x];
      if (inside > ink) [ink, places] = [inside, []];
      if (inside === ink) places.push({ x, y });
    }
  });
  // Many squares hold all of a lone word. The middle one of those leaves it a margin.
  const [first] = places;
  const { x, y, w, h } = boundsOf(
    places.filter((place) => Math.abs(place.x - first.x) < side && place.y - first.y < side),
  );
  return { square: { x: x + w / 2, y: y + h / 2, w: side, h: side }, ink };
}

/** In cells; null on a blank page. */
export function inkiestPatch(cells: Plane): Rect | null {
  const totals = cornerTotals(cells);
  const shorter = Math.min(cells.width, cells.height);
  const tries = SIDES.map((share) => fullestSquare(totals, Math.ceil(share * shorter)));
  const most = Math.max(...tries.map(({ ink }) => ink));
  const wanted = Math.max(WRITING.least, Math.min(WRITING.enough, NEARLY_ALL * most));
  return tries.find(({ ink }) => ink >= wanted)?.square ?? null;
}

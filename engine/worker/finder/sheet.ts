// Finds the sheet as a region: whatever the writing can reach without crossing an edge.
import { clamp } from "@/core/geometry/rects";

import { emptyPlane, type Plane, planeOf, soften, valueAt } from "./plane";

/** Shading changes less than this from pixel to pixel, and so costs nothing to cross. */
const SHADING = 0.008;
/** A hard shadow changes the light but hardly the tint, so the light counts for less. */
const LIGHT_WEIGHT = 0.5;
/** Beyond a barrier this high, a pixel is as likely off the sheet as on it. */
const BARRIER = 0.08;
/** The flood starts wherever writing is at least this dense, against the densest. */
const SEED_DENSITY = 0.4;
/** How much darker than its paper a cell is with grain alone, and when it is full of print. */
const SHADE = { grain: 0.03, print: 0.1 };

/** What it costs to step into each pixel from the one that comes `back` places before it. */
function stepCosts([{ data: light }, { data: red }, { data: blue }]: Plane[], back: number) {
  const costs = new Float32Array(light.length);
  for (let at = back; at < costs.length; at++) {
    const change =
      LIGHT_WEIGHT * Math.abs(light[at] - light[at - back]) +
      Math.abs(red[at] - red[at - back]) +
      Math.abs(blue[at] - blue[at - back]);
    if (change > SHADING) costs[at] = change - SHADING;
  }
  return costs;
}

/** Lowers each pixel to the cost of the cheapest way to it, in one sweep down and one back. */
function flood({ data, width }: Plane, across: Float32Array, down: Float32Array): void {
  const offer = (at: number, cost: number) => {
    if (cost < data[at]) data[at] = cost;
  };
  for (let at = width; at < data.length; at++) {
    offer(at, data[at - 1] + across[at]);
    offer(at, data[at - width] + down[at]);
  }
  for (let at = data.length - width - 1; at >= 0; at--) {
    offer(at, data[at + 1] + across[at + 1]);
    offer(at, data[at + width] + down[at + width]);
  }
}

/** How surely each pixel is on the sheet, from 0 to 1. A cell of `subject` is `cell` pixels wide. */
export function findSheet(channels: Plane[], subject: Plane, cell: number): Plane {
  const sheet = emptyPlane(channels[0]);
  const { data, width } = sheet;

  const density = soften(soften(soften(subject), 2), 3).data;
  const densest = density.reduce((most, value) => Math.max(most, value));
  data.fill(Infinity);
  density.forEach((value, at) => {
    if (value < SEED_DENSITY * densest || subject.data[at] < value) return;
    data[(Math.floor(at / subject.width) * width + (at % subject.width)) * cell] = 0;
  });

  const [across, down] = [stepCosts(channels, 1), stepCosts(channels, width)];
  for (let rowStart = 0; rowStart < data.length; rowStart += width) across[rowStart] = Infinity;
  // The second round gets behind pictures, pens and fingers.
  flood(sheet, across, down);
  flood(sheet, across, down);
  for (let at = 0; at < data.length; at++) data[at] = BARRIER / (BARRIER + data[at]);
  return sheet;
}

/** How surely each cell is on the sheet and darker than the bare `paper` there, from 0 to 1. */
export function findMarks(sheet: Plane, paper: Plane, light: Plane, cell: number): Plane {
  const cells = { width: Math.floor(sheet.width / cell), height: Math.floor(sheet.height / cell) };
  return planeOf(cells, (_, column, row) => {
    let shade = 0;
    for (let y = row * cell; y < (row + 1) * cell; y++) {
      const start = y * sheet.width + column * cell;
      for (let at = start; at < start + cell; at++) shade += paper.data[at] - light.data[at];
    }
    const marked = clamp((shade / cell ** 2 - SHADE.grain) / (SHADE.print - SHADE.grain), 0, 1);
    return marked * valueAt(sheet, (column + 0.5) * cell, (row + 0.5) * cell) ** 2;
  });
}

// Cuts a page into strips of about equal ink, between its lines, so that several cores can read it.
import { longerSide } from "@/core/geometry/sizes";

import type { Grey, Rows } from "./grey";

/** It is read with more rows than its own, where a cut runs through print. */
export interface Strip extends Rows {
  /** The rows whose lines belong to it. */
  top: number;
  bottom: number;
}

/** About ten words, so that even a short letter is shared between cores. */
const STROKES_PER_STRIP = 2500;

/** How far a cut moves to find a gap, as a share of the page's height. */
const REACH = 0.04;

/** With this many strokes in a row, print is small: a line fits that share of the longer side. */
const SMALL_PRINT = 80;
const OVERLAP = 0.025;

/** Rows of clear paper that Tesseract wants on either side of a cut. */
const CLEARANCE = 4;

/** Darker than any tinted box, and lighter than the middle of a stroke. */
const INK = 140;

/** How many strokes each row of grey pixels crosses. */
function strokesByRow({ pixels, width, height }: Grey): number[] {
  return Array.from({ length: height }, (_, row) => {
    let strokes = 0;
    for (let at = row * width + 1; at < (row + 1) * width; at++)
      if (pixels[at] < INK && pixels[at - 1] >= INK) strokes++;
    return strokes;
  });
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function runningTotals(values: number[]): number[] {
  let total = 0;
  return values.map((value) => (total += value));
}

export function cutStrips(grey: Grey, most: number): Strip[] {
  const rows = strokesByRow(grey);
  const [height, total] = [rows.length, sum(rows)];
  const count = Math.min(most, Math.max(1, Math.round(total / STROKES_PER_STRIP)));
  const inkNear = (row: number) => sum(rows.slice(Math.max(0, row - CLEARANCE), row + CLEARANCE));

  const passed = runningTotals(rows);
  const cuts = Array.from({ length: count - 1 }, (_, at) => {
    const even = passed.findIndex((strokes) => strokes >= (total * (at + 1)) / count);
    const near = [...rows.keys()].filter((row) => Math.abs(row - even) <= REACH * height);
    return near.reduce((best, row) => (inkNear(row) < inkNear(best) ? row : best), even);
  });

  const isSmallPrint = rows.some((strokes) => strokes >= SMALL_PRINT);
  const safe = cuts.filter((row) => isSmallPrint || inkNear(row) === 0);
  const edges = [...new Set([0, ...safe, height])].sort((a, b) => a - b);
  const overlap = (row: number) =>
    inkNear(row) === 0 ? 0 : Math.round(OVERLAP * longerSide(grey));
  return edges.slice(1).map((bottom, at) => {
    const top = edges[at];
    const [from, to] = [top - overlap(top), bottom + overlap(bottom)];
    return { top, bottom, from: Math.max(0, from), to: Math.min(height, to) };
  });
}

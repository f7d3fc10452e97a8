// Print sits askew on its paper, and receipts are torn at a slant. This moves the corners until
// the lines of text come out level.
import { homography, mapQuad, project, trueSize, wholeQuad } from "@/core/geometry/quads";
import type { Point, Quad } from "@/types/geometry";

import { distanceAcross, sidesOf } from "./line";
import { type Plane, valueAt } from "./plane";
import { WRITING_CELL } from "./strokes";
import type { Writing } from "./writing";

const DEGREE = Math.PI / 180;
/** No eye sees less than the least. More than the most is a slanting hand, or is meant. */
const SKEW = { least: 0.3 * DEGREE, most: 4 * DEGREE, step: 0.1 * DEGREE };
/** Lines of print stand out at least this much more once level; curled or written lines do not. */
const LEAST_GAIN = 1.15;
/** In pixels: a fraction of a small letter's height. */
const ROW = 3;
/** From about two lines of print, to as many as sharpen the answer. */
const DOTS = { least: 300, tried: 16_000 };
/** Specks that may be cut off. One letter has more. */
const STRAY_DOTS = 3;
/** Trimming more than a twenty-fifth could reach past the margins, into a picture. */
const LEAST_KEPT = 0.96;

/** Points on the ink, scattered evenly (Roberts' R2 sequence) so that no grid lines them up. */
function inkDots(light: Plane, { cells, negative }: Writing): Point[] {
  const written = [...cells.data.keys()].filter((at) => cells.data[at] > 0.5);
  const each = Math.min(WRITING_CELL ** 2 / 2, Math.ceil(DOTS.tried / written.length));
  return written.flatMap((cell) => {
    const spots = [];
    let [low, high] = [255, 0];
    for (let n = cell * each; n < (cell + 1) * each; n++) {
      const x = WRITING_CELL * ((cell % cells.width) + ((n * 0.7548777) % 1));
      const y = WRITING_CELL * (Math.floor(cell / cells.width) + ((n * 0.5698403) % 1));
      const level = valueAt(light, x, y);
      low = Math.min(low, level);
      high = Math.max(high, level);
      spots.push({ x, y, level });
    }
    return spots.filter(({ level }) => level < (low + high) / 2 !== negative);
  });
}

/** How sharply rows of ink and of paper alternate, when the rows run at this angle. */
function stripes(dots: Point[], angle: number, reach: number): number {
  const rows = new Float32Array(Math.ceil((2 * reach) / ROW) + 2);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  for (const { x, y } of dots) {
    const place = (y * cos - x * sin + reach) / ROW;
    const row = place | 0;
    rows[row] += row + 1 - place;
    rows[row + 1] += place - row;
  }
  let sum = 0;
  for (let row = 1; row < rows.length; row++) sum += (rows[row] - rows[row - 1]) ** 2;
  return sum;
}

/** The page may still lie on its side, so its lines are looked for both ways. */
function findSkew(dots: Point[], reach: number): { skew: number; sideways: boolean } {
  const search = (around: number, step: number, steps: number) =>
    Array.from({ length: 2 * steps + 1 }, (_, at) => around + (at - steps) * step)
      .map((angle) => ({ angle, strength: stripes(dots, angle, reach) }))
      .reduce((best, next) => (next.strength > best.strength ? next : best));
  const [lying, standing] = [0, Math.PI / 2].map((way) => search(way, SKEW.most / 8, 8));
  const sideways = standing.strength > lying.strength;
  const [level, rough] = sideways ? [Math.PI / 2, standing] : [0, lying];
  const { angle, strength } = search(rough.angle, SKEW.step, 3);
  const sure = strength > LEAST_GAIN * stripes(dots, level, reach);
  return { skew: sure ? angle - level : 0, sideways };
}

/**
 * Only the two sides that run with the text are tilted, which costs a third of the margin that
 * turning all four would. They tilt inwards, so no table shows, and not at all if that cuts ink.
 */
export function levelCorners(corners: Quad, light: Plane, writing: Writing): Quad {
  const { width, height } = trueSize(corners, light);
  const flat = mapQuad(wholeQuad({ width, height }), ({ x, y }) => ({
    x: x - width / 2,
    y: y - height / 2,
  }));
  const flatten = homography(corners, flat);
  const dots = inkDots(light, writing)
    .map((dot) => project(flatten, dot))
    // The paper's own edge can pass for ink.
    .filter(
      ({ x, y }) => Math.min(width - 2 * Math.abs(x), height - 2 * Math.abs(y)) > WRITING_CELL,
    );
  if (dots.length < DOTS.least) return corners;

  const { skew, sideways } = findSkew(dots, Math.hypot(width, height) / 2);
  const [lineLength, columnLength] = sideways ? [height, width] : [width, height];
  const slope = Math.tan(skew);
  const kept = 1 - (Math.abs(slope) * lineLength) / columnLength;
  if (Math.abs(skew) < SKEW.least || kept < LEAST_KEPT) return corners;

  const levelled = mapQuad(flat, ({ x, y }) =>
    sideways ? { x: kept * x - slope * y, y } : { x, y: kept * y + slope * x },
  );
  const sides = sidesOf(levelled);
  const cut = dots.filter((dot) => sides.some((side) => distanceAcross(side, dot) < 0));
  if (cut.length > STRAY_DOTS) return corners;
  return mapQuad(levelled, (corner) => project(homography(flat, corners), corner));
}

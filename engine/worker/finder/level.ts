// Print often sits askew on its paper. This turns the crop until the lines of text are level.
import { homography, mapQuad, project, trueSize, wholeQuad } from "@/core/geometry/quads";
import type { Point, Quad } from "@/types/geometry";

import { type Plane, valueAt } from "./plane";
import { type Writing, WRITING_CELL } from "./writing";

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

function turned({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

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
function findSkew(dots: Point[], reach: number): number {
  const search = (around: number, step: number, steps: number) =>
    Array.from({ length: 2 * steps + 1 }, (_, at) => around + (at - steps) * step)
      .map((angle) => ({ angle, strength: stripes(dots, angle, reach) }))
      .reduce((best, next) => (next.strength > best.strength ? next : best));
  const [lying, standing] = [0, Math.PI / 2].map((way) => search(way, SKEW.most / 8, 8));
  const [way, rough] = lying.strength > standing.strength ? [0, lying] : [Math.PI / 2, standing];
  const { angle, strength } = search(rough.angle, SKEW.step, 3);
  return strength > LEAST_GAIN * stripes(dots, way, reach) ? angle - way : 0;
}

/** The turned crop stays inside the paper, so no table shows. It is given up if it would cut ink. */
export function levelCorners(corners: Quad, light: Plane, writing: Writing): Quad {
  const { width, height } = trueSize(corners, light);
  const centred = (w: number, h: number) =>
    mapQuad(wholeQuad({ width: w, height: h }), ({ x, y }) => ({ x: x - w / 2, y: y - h / 2 }));
  const within = (w: number, h: number) => (dot: Point) =>
    2 * Math.abs(dot.x) < w && 2 * Math.abs(dot.y) < h;

  const flatten = homography(corners, centred(width, height));
  const dots = inkDots(light, writing)
    .map((dot) => project(flatten, dot))
    // The paper's own edge can pass for ink.
    .filter(within(width - WRITING_CELL, height - WRITING_CELL));
  const skew = dots.length < DOTS.least ? 0 : findSkew(dots, Math.hypot(width, height) / 2);
  if (Math.abs(skew) < SKEW.least) return corners;

  // The turned rectangle that has one corner on each side of the paper.
  const [cos, sin] = [Math.cos(skew), Math.abs(Math.sin(skew))];
  const w = (width * cos - height * sin) / Math.cos(2 * skew);
  const h = (height * cos - width * sin) / Math.cos(2 * skew);
  const kept = dots.map((dot) => turned(dot, -skew)).filter(within(w, h));
  if (dots.length - kept.length > STRAY_DOTS) return corners;

  const toPhoto = homography(centred(width, height), corners);
  return mapQuad(centred(w, h), (corner) => project(toPhoto, turned(corner, skew)));
}

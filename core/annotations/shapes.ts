// The shapes of marks, in page points from the top left. The screen and the export both draw these.
import type { InkMark, Mark } from "@/types/annotations";
import type { Point, Rect, Rotation, Size } from "@/types/geometry";

import { toward } from "../geometry/boxes";
import { clamp } from "../geometry/rects";
import { turnPoint, turnRect, turnSize } from "../geometry/turns";

/** As in SVG and PDF: x' = ax + cy + e, y' = bx + dy + f. */
type Affine = [a: number, b: number, c: number, d: number, e: number, f: number];

/** An underline grows with its line, from what still prints to the weight of a felt pen. */
const BAR = { share: 0.1, min: 1.2, max: 3 };

/** A box's size as its own content sees it. */
function ownSize({ w, h }: Rect, turn: Rotation = 0): Size {
  return turnSize({ width: w, height: h }, turn);
}

/** The bar along the foot of a line's box, inside it. */
export function underlineBar(rect: Rect, turn: Rotation = 0): Rect {
  const size = ownSize(rect, turn);
  const h = clamp(size.height * BAR.share, BAR.min, BAR.max);
  const bar = turnRect({ x: 0, y: size.height - h, w: size.width, h }, size, turn);
  return { ...bar, x: rect.x + bar.x, y: rect.y + bar.y };
}

/** The width at which a note wraps, and the matrix that puts its shaped text on the page. */
export function textFrame({ rects: [rect], turn = 0 }: Mark): { width: number; matrix: Affine } {
  const size = ownSize(rect, turn);
  const origin = turnPoint({ x: 0, y: 0 }, size, turn);
  const [across, down] = [
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ].map((step) => turnPoint(step, { width: 0, height: 0 }, turn));
  return {
    width: size.width,
    matrix: [across.x, across.y, down.x, down.y, rect.x + origin.x, rect.y + origin.y],
  };
}

const written = ({ x, y }: Point) => `${+x.toFixed(2)} ${+y.toFixed(2)}`;

/** Rounds each corner between the middles of its two sides. A lone point makes a dot. */
function strokePath(points: Point[]): string {
  const bends = points.slice(1, -1).map((corner, at) => {
    const [before, after] = [points[at], points[at + 2]];
    // A quadratic curve through the two middles, raised to the cubic that PDF has.
    const curve = [toward(corner, before, 1 / 6), toward(corner, after, 1 / 6)];
    return `C${[...curve, toward(corner, after, 1 / 2)].map(written).join(" ")}`;
  });
  return `M${written(points[0])}${bends.join("")}L${written(points[points.length - 1])}`;
}

/** The pen's lines where they lie on the page. */
export function inkStrokes({ ink, rects: [rect], turn = 0 }: InkMark): Point[][] {
  return ink.strokes.map((stroke) =>
    stroke.map((point) => {
      const { x, y } = turnPoint(point, { width: 1, height: 1 }, turn);
      return { x: rect.x + x * rect.w, y: rect.y + y * rect.h };
    }),
  );
}

/** SVG path data of absolute M, C and L commands, to stroke at `ink.width` with round ends. */
export function inkPath(mark: InkMark): string {
  return inkStrokes(mark).map(strokePath).join("");
}

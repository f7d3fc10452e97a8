// Four-cornered shapes, and the perspective that takes one to another.
import type { Point, Quad, Size } from "@/types/geometry";

/** Focal lengths over the photo's diagonal: a phone's main camera (26 mm) first, then zooms. */
const FOCAL_LENGTHS = [0.6, 0.55, 0.65, 0.7, 0.8, 0.9, 1, 1.1, 1.2];

/** A lens twice as long as the usual must square the page by this much more (a cosine: 2°). */
const ZOOM_DOUBT = 0.035;

export function wholeQuad({ width, height }: Size): Quad {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

export function mapQuad(quad: Quad, move: (corner: Point, index: number) => Point): Quad {
  "worklet";
  return [move(quad[0], 0), move(quad[1], 1), move(quad[2], 2), move(quad[3], 3)];
}

export function distance(a: Point, b: Point): number {
  "worklet";
  return Math.hypot(b.x - a.x, b.y - a.y);
}

/** Takes the unit square to the quad (Heckbert, Fundamentals of Texture Mapping, 1989). */
function fromSquare([a, b, c, d]: Quad): number[] {
  const [bendX, bendY] = [a.x - b.x + c.x - d.x, a.y - b.y + c.y - d.y];
  const span = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (bendX * (d.y - c.y) - bendY * (d.x - c.x)) / span;
  const h = (bendY * (b.x - c.x) - bendX * (b.y - c.y)) / span;
  const row = (axis: keyof Point) => [
    b[axis] * (1 + g) - a[axis],
    d[axis] * (1 + h) - a[axis],
    a[axis],
  ];
  return [...row("x"), ...row("y"), g, h, 1];
}

function matrixOf(cell: (row: number, column: number) => number): number[] {
  return Array.from({ length: 9 }, (_, at) => cell(Math.floor(at / 3), at % 3));
}

/** The inverse but for a factor, which a projection ignores. */
function adjugate(matrix: number[]): number[] {
  const at = (row: number, column: number) => matrix[3 * (row % 3) + (column % 3)];
  return matrixOf(
    (i, j) => at(j + 1, i + 1) * at(j + 2, i + 2) - at(j + 1, i + 2) * at(j + 2, i + 1),
  );
}

/** The 3×3 matrix, row by row, that takes each corner of `from` to the same corner of `to`. */
export function homography(from: Quad, to: Quad): number[] {
  const [a, b] = [fromSquare(to), adjugate(fromSquare(from))];
  const matrix = matrixOf(
    (i, j) => a[3 * i] * b[j] + a[3 * i + 1] * b[3 + j] + a[3 * i + 2] * b[6 + j],
  );
  // Skia clips what has a negative depth, so the depth is made 1 at a corner of the quad itself.
  const depth = matrix[6] * from[0].x + matrix[7] * from[0].y + matrix[8];
  return matrix.map((value) => value / depth);
}

export function project(matrix: number[], { x, y }: Point): Point {
  "worklet";
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}

/**
 * The flat shape that a camera of this focal length would show as the quad: its width over its
 * height, and the cosine of its corners, which is 0 for a rectangle.
 */
function shapeInSpace(corners: Quad, photo: Size, focalLength: number) {
  const centred = mapQuad(corners, ({ x, y }) => ({
    x: x - photo.width / 2,
    y: y - photo.height / 2,
  }));
  const [ax, bx, , ay, by, , g, h] = fromSquare(centred);
  const focus = focalLength * Math.hypot(photo.width, photo.height);
  const [across, down] = [Math.hypot(ax, ay, focus * g), Math.hypot(bx, by, focus * h)];
  const slant = (ax * bx + ay * by + focus * focus * g * h) / (across * down);
  return { aspect: across / down, slant };
}

/**
 * The flattened page's size in pixels. Sides that lean away from the camera look short, so the
 * proportions come from the lens that best explains the quad as a rectangle.
 */
export function trueSize(corners: Quad, photo: Size): Size {
  const { aspect } = FOCAL_LENGTHS.map((focalLength) => {
    const shape = shapeInSpace(corners, photo, focalLength);
    const doubt = ZOOM_DOUBT * Math.log2(focalLength / FOCAL_LENGTHS[0]);
    return { aspect: shape.aspect, misfit: Math.hypot(shape.slant, doubt) };
  }).reduce((best, next) => (next.misfit < best.misfit ? next : best));

  // As many pixels as the nearer sides have, so that their detail is kept.
  const [top, right, bottom, left] = corners.map((at, i) => distance(at, corners[(i + 1) % 4]));
  const height = Math.sqrt((Math.max(top, bottom) * Math.max(left, right)) / aspect);
  return { width: Math.round(height * aspect) || 1, height: Math.round(height) || 1 };
}

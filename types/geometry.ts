// Shapes shared by photos (in pixels) and pages (in points). The origin is always the top left.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Four corners, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

/** A clockwise turn, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

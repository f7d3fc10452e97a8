// What one point of a line says about the line being a side of the page. Each cue runs from 0 to 1.
// `here` is the line, moved to that point; the page would lie on its right.
import type { Size } from "@/types/geometry";

import { angleGap, type Edges } from "./edges";
import type { Line } from "./line";
import { type Plane, valueAt } from "./plane";
import { CELL, type Scene } from "./scene";

/** How far a real edge strays from the line, in pixels and in direction. */
const WANDER = { pixels: 2, angle: 0.3 };
/** An edge of this strength is beyond doubt. */
const SURE_EDGE = 0.62;
/** In pixels: clear of the edge's own blur, and still inside a narrow margin. */
const NEAR = 4;
/** Past a printed border or a cable. */
const FAR = 15;
/** Past two margins, to the next paragraph. */
const BEYOND = 64;
/** A difference of a tenth, in light or in tint, counts a half. */
const PLAIN_CONTRAST = 0.1;

function saturate(contrast: number): number {
  return contrast > 0 ? contrast / (contrast + PLAIN_CONTRAST) : 0;
}

export function beside(plane: Plane, { x, y, dx, dy }: Line, across: number, cell = 1): number {
  return valueAt(plane, (x - across * dy) / cell, (y + across * dx) / cell);
}

export function isSeen({ width, height }: Size, here: Line, across = 0): boolean {
  const x = here.x - across * here.dy;
  const y = here.y + across * here.dx;
  return x >= 0 && y >= 0 && x <= width && y <= height;
}

function crestAt({ strength, angle }: Edges, here: Line, normal: number): number {
  let best = 0;
  for (let across = -WANDER.pixels; across <= WANDER.pixels; across++) {
    const found = beside(strength, here, across);
    if (found > best && angleGap(beside(angle, here, across), normal) < WANDER.angle) best = found;
  }
  return best;
}

/** A step or a crease runs along the line. */
export function edgeAt({ steps, creases }: Scene, here: Line): number {
  const normal = Math.atan2(here.dx, -here.dy);
  const crest = Math.max(crestAt(steps, here, normal), crestAt(creases, here, normal));
  return Math.min(1, crest / SURE_EDGE);
}

/** It is darker outside, and stays so. Beyond a printed border the paper comes back. */
export function lighterAt({ ground: [light] }: Scene, here: Line): number {
  const outside = Math.max(beside(light, here, -NEAR), beside(light, here, -FAR));
  return saturate(beside(light, here, NEAR) - outside);
}

/** It is lighter outside, as around a tinted box or a picture. */
export function darkerAt({ ground: [light] }: Scene, here: Line): number {
  return saturate(beside(light, here, -NEAR) - beside(light, here, NEAR));
}

/** The two sides differ in tint, which they hardly do at a shadow or a fold. */
export function tintedAt({ ground }: Scene, here: Line): number {
  const redder = beside(ground[1], here, NEAR) - beside(ground[1], here, -NEAR);
  const bluer = beside(ground[2], here, NEAR) - beside(ground[2], here, -NEAR);
  return saturate(Math.sqrt(redder * redder + bluer * bluer));
}

/** The inner side is on the same sheet as the writing. */
export function sheetAt({ sheet }: Scene, here: Line): number {
  return beside(sheet, here, NEAR);
}

/** There is writing where the page's margin would be. */
export function marginInkAt({ writing }: Scene, here: Line): number {
  return beside(writing, here, NEAR, CELL);
}

/** There is writing outside. */
export function outerInkAt(scene: Scene, here: Line): number {
  let ink = 0;
  for (
    let across = NEAR + CELL / 2;
    across < BEYOND && isSeen(scene, here, -across);
    across += CELL
  ) {
    ink += beside(scene.writing, here, -across, CELL);
  }
  return (ink * CELL) / (BEYOND - NEAR);
}

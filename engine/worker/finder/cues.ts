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
/** A heading's band takes up to a quarter of the page. */
const TALLEST_BAND = 110;
/** Print takes more of the light than the shadow under a sheet's edge does. */
const STRIPE = { depth: 0.3, widest: 28 };
/** One paper differs by less than this over a stripe's width. */
const SAME_PAPER = { light: 0.1, tint: 0.04 };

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

function cellsOutside(scene: Scene, cells: Plane, here: Line, reach: number): number {
  let count = 0;
  for (let out = NEAR + CELL / 2; out < reach && isSeen(scene, here, -out); out += CELL) {
    count += beside(cells, here, -out, CELL);
  }
  return count;
}

/** There is writing outside. */
export function outerInkAt(scene: Scene, here: Line): number {
  return (cellsOutside(scene, scene.writing, here, BEYOND) * CELL) / (BEYOND - NEAR);
}

/** There are pale letters on a darker ground outside. This cue alone counts cells. */
export function paleInkAt(scene: Scene, here: Line): number {
  const darker = lighterAt(scene, here);
  return darker && darker * cellsOutside(scene, scene.reversed, here, TALLEST_BAND);
}

/** A dark stripe lies along the line, and the paper that is `near` it comes back on its far side. */
function stripeAt({ ground, light }: Scene, here: Line, near: number): number {
  const darkest = Math.min(beside(light, here, -2), beside(light, here, 0), beside(light, here, 2));
  if (beside(ground[0], here, near) - darkest < STRIPE.depth) return 0;
  for (let far = -2 * near; Math.abs(far) <= STRIPE.widest; far -= near) {
    const gap = (channel: Plane) => beside(channel, here, near) - beside(channel, here, far);
    if (Math.abs(gap(ground[0])) > SAME_PAPER.light) continue;
    if (Math.hypot(gap(ground[1]), gap(ground[2])) < SAME_PAPER.tint) return 1;
  }
  return 0;
}

export const outerStripeAt = (scene: Scene, here: Line) => stripeAt(scene, here, NEAR);
export const innerStripeAt = (scene: Scene, here: Line) => stripeAt(scene, here, -NEAR);

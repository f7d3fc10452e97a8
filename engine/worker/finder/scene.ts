// What the finder sees in a photo, before it looks for any shape.
import type { Size } from "@/types/geometry";

import { close, invert } from "../planes";
import { logsOf, shrinkColours } from "./colours";
import { type Edges, findEdges, findValleys } from "./edges";
import { emptyPlane, type Plane, soften, valueAt } from "./plane";
import { findMarks, findSheet } from "./sheet";
import { WRITING_CELL } from "./strokes";
import { favourMiddle, type Writing } from "./writing";

export interface Scene extends Size {
  /** The photo in grey, sharp and well blurred. */
  light: Plane;
  haze: Plane;
  /** Its light, redness and blueness with the writing wiped off. */
  ground: Plane[];
  /** Where one surface meets another. */
  steps: Edges;
  /** Thin dark lines: the shadow under white paper on a white desk, or a book's gutter. */
  creases: Edges;
  /** Broad dark lines, which may be a notebook's spiral. */
  bands: Edges;
  /** How surely each pixel is on the same sheet as the writing. */
  sheet: Plane;
  /** By cells: all writing, and the same weighted towards the photo's middle. */
  writing: Plane;
  subject: Plane;
  /** By cells: pale writing, and whatever is on the sheet, be it too large or too small to read. */
  reversed: Plane;
  marks: Plane;
}

/** Shapes are looked for at a third of the size that shows writing: about 400 by 300 pixels. */
export const SHRINK = 3;
export const CELL = WRITING_CELL / SHRINK;

/** Half the width of the boldest stroke, in pixels. */
const STROKE = 3;
/** Paper differs from a white desk more in tint than in light, yet only by a few hundredths. */
const TINT_GAIN = 1.5;
/** Half of each one's width in pixels, and the depth that is plain to see. */
const CREASE = { reach: 3, plain: 0.025 };
const BAND = { reach: 14, plain: 0.1 };
/** Amid writing as dense as this, a thin dark line is only a line of text. */
const AMID_WRITING = 0.4;

function lightAndTints([red, green, blue]: Plane[]): Plane[] {
  const [light, redness, blueness] = [emptyPlane(red), emptyPlane(red), emptyPlane(red)];
  for (let at = 0; at < light.data.length; at++) {
    light.data[at] = (red.data[at] + green.data[at] + blue.data[at]) / 3;
    redness.data[at] = TINT_GAIN * (red.data[at] - green.data[at]);
    blueness.data[at] = TINT_GAIN * (blue.data[at] - green.data[at]);
  }
  return [light, redness, blueness];
}

function findCreases(light: Plane, writing: Plane): Edges {
  const creases = findValleys(light, CREASE);
  const density = soften(writing);
  const { data, width } = creases.strength;
  for (let at = 0; at < data.length; at++) {
    if (data[at] === 0) continue;
    const amid = valueAt(density, (at % width) / CELL, at / width / CELL) / AMID_WRITING;
    data[at] *= Math.max(0, 1 - amid);
  }
  return creases;
}

/** A dark page with light letters is seen as its negative, so that paper is always light. */
export function surveyScene(
  pixels: ImageData,
  { cells: writing, reversed, negative }: Writing,
): Scene {
  const small = shrinkColours(pixels, SHRINK);
  const colours = negative ? small.channels.map(invert) : small.channels;
  const wiped = colours.map((levels) => soften(logsOf(close(levels, small, STROKE), small)));
  const ground = lightAndTints(wiped);
  const light = soften(logsOf(colours[1], small));
  const haze = soften(soften(light, 3), 6);
  const subject = favourMiddle(writing);
  const sheet = findSheet(ground, subject, CELL);
  return {
    width: light.width,
    height: light.height,
    light,
    haze,
    ground,
    steps: findEdges(ground),
    creases: findCreases(light, writing),
    bands: findValleys(haze, BAND),
    sheet,
    writing,
    subject,
    reversed,
    marks: favourMiddle(findMarks(sheet, wiped[1], light, CELL)),
  };
}

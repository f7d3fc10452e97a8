// From a photo's pixels to the corners of its page.
import { mapQuad, wholeQuad } from "@/core/geometry/quads";
import type { Quad } from "@/types/geometry";

import { isBlurred } from "./blur";
import { chooseCandidate } from "./choice";
import { isFlatCopy } from "./flatCopy";
import { levelCorners } from "./level";
import { cornersOf, type Line, lineThrough } from "./line";
import { lightOf, type Plane } from "./plane";
import { refineSide, squareOff } from "./refine";
import { SHRINK, surveyScene } from "./scene";
import { findWriting } from "./writing";

/** The top is the side that runs most nearly to the right, so that cropping turns nothing. */
function fromTop(sides: Line[]): Line[] {
  const top = sides.findIndex((side) => sides.every(({ dx }) => dx <= side.dx));
  return [...sides.slice(top), ...sides.slice(0, top)];
}

function findCorners(pixels: ImageData, light: Plane): Quad | null {
  const writing = findWriting(light);
  const scene = surveyScene(pixels, writing);
  const { tracks } = chooseCandidate(scene);
  const isFrame = tracks.map((track) => track.isFrame);
  if (isFrame.every(Boolean)) return null;

  const small = cornersOf(tracks.map((track) => track.line));
  const rough = mapQuad(small, ({ x, y }) => ({ x: x * SHRINK, y: y * SHRINK }));
  const sides = rough.map((from, at) => {
    const to = rough[(at + 1) % 4];
    return isFrame[at] ? lineThrough(from, to) : refineSide(pixels, from, to);
  });
  const corners = cornersOf(fromTop(squareOff(sides, isFrame)));
  return isFlatCopy(light, corners) ? null : levelCorners(corners, light, writing);
}

export function examinePhoto(pixels: ImageData) {
  const light = lightOf(pixels);
  const corners = findCorners(pixels, light);
  return { corners, blurred: isBlurred(light, corners ?? wholeQuad(light)) };
}

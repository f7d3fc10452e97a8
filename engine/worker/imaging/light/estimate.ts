// Works out the light on a page. Where paper is bare, its colour is the light. A tinted box shows
// how the light changes across it. Under a picture, the light is guessed from what lies around.
import type { Size } from "@/types/geometry";

import { ACROSS, findSurfaces } from "./surfaces";
import { couldBeShadow, isGrey, isOnRim, tintOf, tintOfMain } from "./tints";
import { dilate, erode, type Plane } from "../../planes";
import { fillGaps } from "../fill";

/** Tints are logarithms of a surface's colour over the paper's. Above this, it is paper. */
const PALEST_TINT = -0.05;

/** A smaller share of the page may be part of a picture, and its light is easy to guess. */
const SMALLEST_SURFACE = 0.015;

/** A box has writing in at least this share of its cells. A cheek or a sky has less. */
const WRITTEN_SHARE = 0.15;

export interface Ground extends Size {
  /** The page with its writing wiped out: red, green and blue. */
  channels: Float32Array[];
  /** Set where there was writing. */
  written: Plane;
}

const sum = (cells: number[], value: (at: number) => number) =>
  cells.reduce((total, at) => total + value(at), 0);

/** Gives the paper the cuts beside it that are no darker than it: creases and shadows' edges. */
function widenPaper(paper: Plane, ground: Ground, lit: Float32Array[]): void {
  // All of a cut with paper on both sides, but only the nearer half of one around a picture.
  const near = erode(dilate(paper, ground, ACROSS), ground, ACROSS / 2);
  const darkest = ground.channels.map((channel) =>
    erode(
      paper.map((bare, at) => (bare ? channel[at] : 255)),
      ground,
      ACROSS,
    ),
  );
  const asLight = Math.exp(PALEST_TINT / 2);
  for (let at = 0; at < paper.length; at++) {
    if (paper[at] || !near[at] || !isGrey(lit.map((channel) => channel[at]))) continue;
    if (ground.channels.every((channel, c) => channel[at] >= asLight * darkest[c][at]))
      paper[at] = 255;
  }
}

/** Gives the light's red, green and blue, and where the paper is bare. */
export function estimateLight(ground: Ground): { light: Float32Array[]; paper: Plane } {
  const colours = ground.channels.map((channel) => channel.map((value) => Math.log(value + 1)));
  const count = ground.written.length;
  const light = colours.map((colour) => colour.slice());
  const [paper, known] = [new Uint8Array(count), new Uint8Array(count)];

  function learn(cells: number[], tint?: number[]) {
    for (const at of cells) {
      known[at] = 255;
      paper[at] = tint ? 0 : 255;
      for (let c = 0; c < 3; c++) light[c][at] = colours[c][at] - (tint?.[c] ?? 0);
    }
  }
  const guessTheRest = () =>
    light.forEach((channel) => fillGaps(channel, known, ground, Math.log(256)));
  const overLight = () =>
    colours.map((colour, c) => colour.map((value, at) => value - light[c][at]));

  // The main surface is large and light, so that a dark table around a page is not taken for it.
  const [main = [], ...others] = findSurfaces(ground.channels, ground)
    .filter((cells) => cells.length >= SMALLEST_SURFACE * count)
    .map((cells) => ({
      cells,
      weight: sum(cells, (at) => Math.exp(colours[0][at] + colours[1][at] + colours[2][at])),
    }))
    .sort((a, b) => b.weight - a.weight)
    .map(({ cells }) => cells);
  learn(main);
  guessTheRest();
  const nearMain = dilate(known, ground, ACROSS + 2);
  const beside = [...known.keys()].filter((at) => nearMain[at] && !known[at]);
  const mainTint = tintOfMain(main, beside, overLight(), ground);
  if (mainTint) {
    learn(main, mainTint);
    guessTheRest();
  }

  const lit = overLight();
  for (const cells of others) {
    const shore = cells.filter((at) => nearMain[at]);
    const tint = tintOf(shore.length > 0 ? shore : cells, lit);
    // Whatever casts a shadow reaches in from outside, while a box keeps within the margins.
    const isShadow =
      cells.some((at) => isOnRim(at, ground)) && couldBeShadow(cells, tint, lit, ground);
    if (isShadow || Math.min(...tint) > PALEST_TINT) learn(cells);
    else if (sum(cells, (at) => ground.written[at]) >= WRITTEN_SHARE * cells.length)
      learn(cells, tint);
  }

  guessTheRest();
  widenPaper(paper, ground, overLight());
  learn([...paper.keys()].filter((at) => paper[at]));
  guessTheRest();
  return { light: light.map((channel) => channel.map((value) => Math.exp(value) - 1)), paper };
}

// Sorts the mask's pixels into the few inks of the page, so that a blue stamp stays blue.
import { hexOf } from "@/core/format/colour";
import { clamp } from "@/core/geometry/rects";

import { A_WORD, cellAt } from "./cells";
import { groupAlike } from "./groups";
import { eachInkPixel, type Mask } from "./mask";
import type { Survey } from "./survey";
import { blur, erode, luma, type Planes, quantile, sharesOf } from "../../planes";

/** Blur makes thin strokes paler than thick ones, so depth counts for less than hue. */
const DEPTH_WEIGHT = 0.45;

/** Of a cell's ink, what is within this of its darkest pixel shows the ink's own colour. */
const CORE = 32;

/** A thin stroke is paler than its ink, and JPEG bleeds its colour away. These give both back. */
const DEEPENING = 1.15;
const RICHENING = 1.3;

/** An ink that takes this much of every colour is grey, whatever tint has bled into it. */
const GREY = 0.88;

/** One colour serves all of an ink's cells, and must stand out on the darkest ground among them. */
const LEAST_CONTRAST = 70;

/** For each cell: the sums of red, green and blue over the core of its ink, and their count. */
function sumCores({ data }: ImageData, mask: Mask, { greys, cells }: Survey) {
  const sums = [0, 1, 2, 3].map(() => new Float32Array(cells.darkest.length));
  const darkest = erode(cells.darkest, cells, 1);
  const inked: number[] = [];
  eachInkPixel(mask, (at, x, y) => {
    const cell = cellAt(cells, x, y);
    if (sums[3][cell] === 0) inked.push(cell);
    // The fringe counts a little, so that no cell with ink is left without a colour.
    const weight = greys[at] < darkest[cell] + CORE ? 1 : 0.05;
    for (let c = 0; c < 3; c++) sums[c][cell] += weight * data[4 * at + c];
    sums[3][cell] += weight;
  });
  return { sums, inked };
}

function inkColour(seen: number[], darkestPaper: number): string {
  const grey = luma(seen[0], seen[1], seen[2]);
  const [red, green, blue] = seen
    .map((value) => clamp(grey + RICHENING * (value - grey), 0, 255))
    .map((value) => 255 * (value / 255) ** DEEPENING);
  const dimming = clamp((darkestPaper - LEAST_CONTRAST) / (luma(red, green, blue) + 1), 0, 1);
  return hexOf([red, green, blue].map((value) => dimming * value));
}

/** Numbers the mask's pixels by their ink, from 1, and gives the inks' colours. */
export function sortInks(pixels: ImageData, mask: Mask, survey: Survey, ground: Planes): string[] {
  const { cells } = survey;
  const { sums, inked } = sumCores(pixels, mask, survey);
  const around = sums.map((sum) => blur(sum, cells, 1));
  const [columns, rows] = [
    sharesOf(cells.width, ground.width),
    sharesOf(cells.height, ground.height),
  ];

  // An ink is known by what it takes from its ground, so black on a blue box is still black.
  const looks = inked.map((cell) => {
    const under = rows[Math.floor(cell / cells.width)] * ground.width + columns[cell % cells.width];
    const taken = ground.channels.map((paper, c) =>
      Math.max(0.01, 1 - around[c][cell] / around[3][cell] / (paper[under] + 1)),
    );
    const depth = Math.max(...taken);
    return [...taken.map((share) => share / depth), DEPTH_WEIGHT * depth];
  });
  const groups = groupAlike(looks);

  const numbers = new Uint8Array(sums[3].length);
  groups.forEach((group, index) => group.forEach((at) => (numbers[inked[at]] = index + 1)));
  eachInkPixel(mask, (at, x, y) => (mask.pixels[at] = numbers[cellAt(cells, x, y)]));

  return groups.map((group) => {
    const total = (value: (at: number) => number) => group.reduce((sum, at) => sum + value(at), 0);
    const [red, green, blue, weight] = sums.map((sum) => total((at) => sum[inked[at]]));
    const seen = [red, green, blue].map((sum) => sum / weight);
    const isGrey = seen.every((_, c) => total((at) => looks[at][c]) > GREY * group.length);
    const darkestPaper = quantile(
      group.map((at) => survey.paper[inked[at]]),
      Math.min(0.5, A_WORD / group.length),
    );
    return inkColour(isGrey ? seen.map(() => Math.min(...seen)) : seen, darkestPaper);
  });
}

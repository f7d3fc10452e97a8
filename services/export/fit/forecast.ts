// Guesses what each page would weigh on each rung from those that have been encoded, since encoding
// them all on every rung takes minutes.
import { KB } from "@/constants/limits";
import { clamp } from "@/core/geometry/rects";

import { STEP } from "./ladder";

export interface Guess {
  at: number;
  rung: number;
  bytes: number;
  /** Whether it has been encoded, and so is no guess. */
  known: boolean;
}

/** By rung. */
type Sizes = Map<number, number>;

/** How many times as large a page is on one rung as on another. */
type Change = (from: number, to: number) => number;

/** The least that a rung weighs beside the one below it, so that none is passed over untried. */
const STEP_UP = 1.12;

/** A full page of print on the rung that scans are saved on. */
const USUAL_PAGE = 80 * KB;

/** A page that is heavier as stored makes a heavier picture, but only up to this many times. */
const MOST_UNLIKE = 4;

/** The middle one, then the middle of each half, and so on: any first few are a fair sample. */
function spreadOut<Item>(sorted: Item[]): Item[] {
  const [runs, order] = [[sorted], [] as Item[]];
  for (const run of runs) {
    if (run.length === 0) continue;
    const middle = run.length >> 1;
    order.push(run[middle]);
    runs.push(run.slice(middle + 1), run.slice(0, middle));
  }
  return order;
}

/** The lesser of what the nearest known rungs above and below suggest. */
function sizeOn(rung: number, sizes: Sizes, change: Change): number {
  const known = [...sizes].sort(([a], [b]) => Math.abs(a - rung) - Math.abs(b - rung));
  const nearest = [known.find(([from]) => from <= rung), known.find(([from]) => from >= rung)];
  return Math.min(...nearest.map((one) => (one ? one[1] * change(one[0], rung) : Infinity)));
}

const bySteps: Change = (from, to) => (to > from ? STEP : STEP_UP) ** Math.abs(to - from);

/** `weights` are those of the pages as they are stored. */
export function createForecast(weights: number[], rungs: number, usualRung: number) {
  const sizes = weights.map((): Sizes => new Map());
  const ratio = (a: number, b: number) => weights[a] / weights[b] || 1;
  const gap = (a: number, b: number) => Math.abs(Math.log(ratio(a, b)));
  const order = spreadOut([...weights.keys()].sort((a, b) => ratio(a, b) - 1));
  /** For each page, the encoded one that is most like it in weight. */
  let likes: number[] = [];
  /** The page that goes first on each rung, and shows how the rungs compare. */
  let pilot: number | undefined;

  /** For each page that has been encoded, its size on every rung. */
  const curves: number[][] = [];

  function drawCurve(at: number, change: Change) {
    curves[at] = Array.from({ length: rungs }, (_, rung) => sizeOn(rung, sizes[at], change));
  }

  function bytesOf(at: number, rung: number): number {
    if (pilot === undefined) return Math.min(weights[at], USUAL_PAGE) * bySteps(usualRung, rung);
    return clamp(ratio(at, likes[at]), 1 / MOST_UNLIKE, MOST_UNLIKE) * curves[likes[at]][rung];
  }

  return {
    guess: (at: number, rung: number): Guess => ({
      at,
      rung,
      bytes: bytesOf(at, rung),
      known: sizes[at].has(rung),
    }),

    /** What to encode next, on the way to knowing all of these. */
    nextOf(guesses: (Guess | null)[]): Pick<Guess, "at" | "rung"> | undefined {
      const next = order.map((at) => guesses[at]).find((guess) => guess && !guess.known);
      if (!next) return undefined;
      return pilot === undefined || sizes[pilot].has(next.rung) ? next : { ...next, at: pilot };
    },

    learn(at: number, rung: number, bytes: number) {
      sizes[at].set(rung, Math.max(1, bytes));
      const isNearer = (page: number) => page === at || gap(page, at) < gap(page, likes[page]);
      likes = weights.map((_, page) => (pilot === undefined || isNearer(page) ? at : likes[page]));
      pilot ??= at;
      drawCurve(pilot, bySteps);
      const model = curves[pilot];
      for (const page of at === pilot ? new Set(likes) : [at]) {
        drawCurve(page, (from, to) => model[to] / model[from]);
      }
    },
  };
}

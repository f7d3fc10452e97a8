// Decides which way up a page is, from how one patch of it reads at each quarter turn.
import type { Rotation } from "@/types/geometry";
import type { RecognisedLine } from "@/types/recogniser";

import { lineScore } from "./plausible";
import { addTurn, ROTATIONS } from "../geometry/turns";

/** Mean confidences. Print that is upside down reads at 0.2 to 0.4, and upright at 0.55 to 0.9. */
const SURE = 0.7;
const LEGIBLE = 0.45;

/** As well as handwriting reads. It is enough for a page that is known to lie the wrong way. */
const FAINT = 0.25;

/** Counted as unread letters in every trial, so that a few lucky ones prove little. */
const DOUBT_LETTERS = 8;

/** About a line of writing. The specks of a diagram come to fewer letters. */
const MANY_LETTERS = 40;

/** Another turn must read this much better than the photo's own. Print gains 1.3 at the least. */
const LEAD = 1.2;

export interface Trial {
  turn: Rotation;
  /** The confidence summed over the letters. Android also reads turned lines: they add nothing. */
  total: number;
  mean: number;
  /** False on iOS, where plausibility stands in for confidence and even nonsense has much of it. */
  measured: boolean;
  letters: number;
  /** The way in which most of the letters ran. */
  heading: Rotation;
}

export function judgeTrial(turn: Rotation, lines: RecognisedLine[]): Trial {
  const running = { 0: 0, 90: 0, 180: 0, 270: 0 };
  let [total, letters] = [0, 0];
  for (const line of lines) {
    const { length } = line.words.map((word) => word.text).join("");
    const way = line.turn ?? 0;
    running[way] += length;
    letters += length;
    if (way === 0) total += length * lineScore(line);
  }
  return {
    turn,
    total,
    mean: total / (letters + DOUBT_LETTERS),
    measured: lines.every((line) => line.confidence !== null),
    letters,
    heading: ROTATIONS.reduce((most, way) => (running[way] > running[most] ? way : most)),
  };
}

/** Whether the recogniser is sure of these lines, whichever way they run. */
export function isSurelyRead(lines: RecognisedLine[]): boolean {
  const level = lines.map((line): RecognisedLine => ({ ...line, turn: 0 }));
  return isDecisive(judgeTrial(0, level), []);
}

/** Level lines that read badly are upside down, and a recogniser that sees none has them sideways. */
function hintOf({ turn, letters, heading }: Trial): Rotation {
  if (heading !== 0) return addTurn(turn, -heading);
  return addTurn(turn, letters >= MANY_LETTERS ? 180 : 90);
}

function isDecisive({ turn, total, mean, measured, letters }: Trial, trials: Trial[]): boolean {
  const opposite = trials.find((other) => other.turn === addTurn(turn, 180));
  const outreads = opposite !== undefined && total >= 2 * opposite.total;
  return measured && (mean >= SURE || (mean >= LEGIBLE && letters >= MANY_LETTERS && outreads));
}

/** The turn to try next, or undefined when no other could change the outcome. */
export function nextTurn(trials: Trial[]): Rotation | undefined {
  if (trials.some((trial) => isDecisive(trial, trials))) return undefined;
  const likeliest = [...trials.map(hintOf).reverse(), ...ROTATIONS];
  return likeliest.find((turn) => trials.every((trial) => trial.turn !== turn));
}

/** Every trial saw the same letters, so the highest total is the highest mean over all of them. */
export function bestTurn([asTaken, ...others]: Trial[]): Rotation {
  const liesWrong = asTaken.heading !== 0 && asTaken.letters >= MANY_LETTERS;
  return others
    .filter(
      ({ mean, total }) => mean >= (liesWrong ? FAINT : LEGIBLE) && total > LEAD * asTaken.total,
    )
    .reduce((best, trial) => (trial.total > best.total ? trial : best), asTaken).turn;
}

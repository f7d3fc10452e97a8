// Judges each shortlisted quad by what it holds and what it leaves out, and takes one.
import { type Candidate, findCandidates, findTracks } from "./candidates";
import { spanInside, turnBetween } from "./line";
import { type Plane, planeOf, valueAt } from "./plane";
import { judgePrint } from "./printed";
import { CELL, type Scene } from "./scene";

/** In the same log odds as the sides' scores. */
const WEIGHT = {
  /** The share of the quad that is one sheet. */
  sheet: 9,
  /** The root of the share of the writing that is cut off. */
  lostInk: -9,
  /** The share that is cut off of all that is on the sheet. */
  lostMarks: -8,
  /** Opposite sides are nearly parallel in most photos. */
  taper: -2.5,
  /**
   * By how many sides are the photo's own. One or two edges may well be printed; and paper
   * often fills the photo, and then has no edge to speak for it.
   */
  frames: [0, 0, -0.7, -1.5, 5],
};

/** Counted as kept in every photo, so that specks around a blank page are no great loss. */
const SPARE_CELLS = 10;

/** Too much table is a nuisance, but a cut is a loss: a much larger quad wins a close race. */
const CAUTION = { larger: 1.15, score: 0.15 };

function runningTotals({ data }: Plane): Float64Array {
  const totals = new Float64Array(data.length + 1);
  data.forEach((value, at) => (totals[at + 1] = totals[at] + value));
  return totals;
}

export function chooseCandidate(scene: Scene): Candidate {
  const { subject, sheet, marks } = scene;
  const all = findTracks(scene);
  const candidates = findCandidates(scene, all);
  const inkTotals = runningTotals(subject);
  const allInk = inkTotals[subject.data.length];
  const markTotals = runningTotals(marks);
  const allMarks = markTotals[marks.data.length];
  const sheetTotals = runningTotals(
    planeOf(subject, (_, x, y) => valueAt(sheet, (x + 0.5) * CELL, (y + 0.5) * CELL)),
  );

  function judge({ tracks, score }: Candidate) {
    const sides = tracks.map(({ line }) => ({ ...line, x: line.x / CELL, y: line.y / CELL }));
    let [area, onSheet, ink, marked] = [1, 0, 0, 0];
    for (let y = 0, row = 0; y < subject.height; y++, row += subject.width) {
      const { from, to } = spanInside(sides, y, subject.width);
      area += to - from;
      onSheet += sheetTotals[row + to] - sheetTotals[row + from];
      ink += inkTotals[row + to] - inkTotals[row + from];
      marked += markTotals[row + to] - markTotals[row + from];
    }
    const taper = (at: number) => Math.abs(turnBetween(sides[at], sides[at + 2]));
    const inside =
      WEIGHT.sheet * (onSheet / area) +
      WEIGHT.lostInk * Math.sqrt(Math.max(0, allInk - ink) / (allInk + SPARE_CELLS)) +
      (WEIGHT.lostMarks * (allMarks - marked)) / (allMarks + SPARE_CELLS) +
      WEIGHT.taper * (taper(0) + taper(1)) +
      WEIGHT.frames[tracks.filter((track) => track.isFrame).length];
    return { tracks, area, score: score + inside + judgePrint(tracks, all) };
  }

  const [best, ...rivals] = candidates.map(judge).sort((a, b) => b.score - a.score);
  const safer = rivals.find(
    ({ area, score }) => area > CAUTION.larger * best.area && score > best.score - CAUTION.score,
  );
  return safer ?? best;
}

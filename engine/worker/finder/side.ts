// Weighs the evidence that a stretch of a line is one side of the page.
import { lengthWith, type Track } from "./track";

/**
 * Scores are log odds: one more makes a quad about three times as likely. These and the weights in
 * choice.ts come from a logistic regression on photos with known corners, rounded and adjusted.
 */
const WEIGHT = {
  edge: 1.2,
  /** For what an edge lacks of half the side: most sides that cut a page are that faint. */
  faint: -1.5,
  /** A page's edge runs right up to both corners… */
  corners: 0.8,
  /** …and stops there, while a table's edge or a shadow runs on. */
  overrun: -1.7,
  /** Makes up for the two sides that run on past a binding, along the facing page. */
  binding: 2,
  lighter: 2.3,
  tinted: 1.4,
  unseen: -1.7,
  marginInk: -5,
  outerInk: -4.5,
  /** Writing on lighter paper outside means that this is a box on a page. */
  boxed: -7,
  /** The photo's own side is as good as a faint edge. */
  frame: 1,
};

/** In pixels: a tenth of the photo. */
const SHORTEST_SIDE = 40;
/** With an edge along less of it than this, a side is chance. */
const LEAST_EDGE = 0.15;
/** The stretch before and after a corner that is looked at, and the gap left for a rounded one. */
const CORNER = { length: 20, gap: 4 };
/** A binding runs through every part of a side, but bold print stops at the margins. */
const BINDING_PARTS = 7;

export function bindingShare({ binding }: Track, from: number, to: number): number {
  const part = (to - from) / BINDING_PARTS;
  let least = part;
  for (let at = 0; at < BINDING_PARTS && least > 0; at++) {
    least = Math.min(least, lengthWith(binding, from + at * part, from + (at + 1) * part));
  }
  return least / part;
}

function edgeFrom({ edge }: Track, start: number): number {
  return lengthWith(edge, start, start + CORNER.length) / CORNER.length;
}

/** How much of an edge the track has just short of a side's start, and just past its end. */
export const runsOnBefore = (track: Track, from: number) =>
  edgeFrom(track, from - CORNER.gap - CORNER.length);
export const runsOnAfter = (track: Track, to: number) => edgeFrom(track, to + CORNER.gap);

/** `from` and `to` are the corners, as distances along the track. */
export function judgeSide(track: Track, from: number, to: number): number {
  const seen = lengthWith(track.seen, from, to);
  if (seen < SHORTEST_SIDE) return -Infinity;
  const share = (cue: Float32Array) => lengthWith(cue, from, to) / seen;
  if (track.isFrame) return WEIGHT.frame + WEIGHT.marginInk * share(track.marginInk);

  // A binding stands in for an edge, and excuses the ink of its coils and of the facing page.
  const binding = bindingShare(track, from, to);
  const edge = Math.max(binding, share(track.edge));
  if (edge < LEAST_EDGE) return -Infinity;
  const corners = (edgeFrom(track, from) + edgeFrom(track, to - CORNER.length)) / 2;
  const outerInk = Math.sqrt(share(track.outerInk)) * (1 - binding);

  // By the square roots, the first trace of a contrast or of ink counts the most.
  return (
    WEIGHT.edge * edge +
    WEIGHT.faint * Math.max(0, 0.5 - edge) +
    WEIGHT.corners * Math.max(binding, corners) +
    WEIGHT.overrun * Math.max(runsOnBefore(track, from), runsOnAfter(track, to)) +
    WEIGHT.lighter * Math.max(binding, Math.sqrt(share(track.lighter))) +
    WEIGHT.binding * binding +
    WEIGHT.tinted * Math.sqrt(share(track.tinted)) +
    WEIGHT.unseen * (1 - seen / (to - from)) +
    WEIGHT.marginInk * share(track.marginInk) * (1 - binding) +
    WEIGHT.outerInk * outerInk +
    WEIGHT.boxed * outerInk * share(track.darker) ** 2
  );
}

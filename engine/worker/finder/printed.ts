// Looks for signs that a quad's sides are printed on the page, so that a crop would cut the page.
import type { Point } from "@/types/geometry";

import { annexeShare } from "./annexe";
import { cornersOf, distanceAlong } from "./line";
import { bindingShare, runsOnAfter, runsOnBefore } from "./side";
import { lengthWith, type Track } from "./track";

/** In the same log odds as the sides' scores. */
const WEIGHT = {
  /** A rule or a cable just outside a side, with the same paper beyond it. */
  outerStripe: -3,
  /** Just inside, it may as well be the paper's own dark edge on a white desk… */
  innerStripe: -1,
  /** …but stripes of either kind on two sides are a border. */
  border: -10,
  /** A page is bound on one side. On the others, coils are an ornament. */
  ornament: -4,
  /** A dark band with pale letters, along which the neighbouring sides run on. */
  heading: -2,
  /** One with no letters, around which they close. */
  annexe: -3,
};

/** A short title has about this many lettered cells for each cell of the band's length. */
const TITLE = 1 / 3;

const PHOTO_SIDE = { outer: 0, inner: 0, binding: 0, title: 0, before: 1, after: 1 };

function measureSide(track: Track, start: Point, end: Point) {
  const [from, to] = [distanceAlong(track.line, start), distanceAlong(track.line, end)];
  const share = (cue: Float32Array) => lengthWith(cue, from, to) / lengthWith(track.seen, from, to);
  return {
    outer: share(track.outerStripe),
    inner: share(track.innerStripe),
    binding: bindingShare(track, from, to),
    title: Math.min(1, share(track.paleInk) / TITLE),
    before: runsOnBefore(track, from),
    after: runsOnAfter(track, to),
  };
}

/** From 0 down. `all` are the scene's tracks. */
export function judgePrint(tracks: Track[], all: Track[]): number {
  const corners = cornersOf(tracks.map(({ line }) => line));
  const sides = tracks.map((track, at) =>
    track.isFrame ? PHOTO_SIDE : measureSide(track, corners[at], corners[(at + 1) % 4]),
  );
  const bound = sides.reduce((most, side) => (side.binding > most.binding ? side : most));
  const [, secondStripe] = sides
    .map(({ outer, inner }) => Math.max(outer, inner))
    .sort((a, b) => b - a);

  let score = WEIGHT.border * secondStripe ** 2;
  sides.forEach((side, at) => {
    const runOn = (sides[(at + 3) % 4].after + sides[(at + 1) % 4].before) / 2;
    const stripe = Math.min(WEIGHT.outerStripe * side.outer, WEIGHT.innerStripe * side.inner);
    const annexe = annexeShare(tracks[(at + 3) % 4], tracks[at], tracks[(at + 1) % 4], all);
    const print = stripe + WEIGHT.heading * side.title * runOn + WEIGHT.annexe * annexe ** 2;
    score += side === bound ? (1 - side.binding) * print : print + WEIGHT.ornament * side.binding;
  });
  return score;
}

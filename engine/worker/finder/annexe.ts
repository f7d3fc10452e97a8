// A band or a picture at the paper's edge can pass for the table. But the page's outline goes on
// past it, and closes again.
import { crossing, distanceAlong } from "./line";
import { lengthWith, type Track } from "./track";

/** The least depth in pixels, and the cosine of the most that its far side may slant: 6°. */
const ANNEXE = { depth: 24, parallel: 0.995 };

/** A cue that holds for this much of a stretch counts in full. */
const ENOUGH = 0.75;

function shareBetween(before: Track, track: Track, after: Track, cue = track.edge): number {
  const [from, to] = [before, after].map(({ line }) =>
    distanceAlong(track.line, crossing(track.line, line)),
  );
  const seen = lengthWith(track.seen, from, to);
  if (!(seen >= ANNEXE.depth)) return 0;
  return track.isFrame ? 1 : Math.min(1, lengthWith(cue, from, to) / (ENOUGH * seen));
}

/** How plainly one of `tracks` closes an outline around something darker beyond the side: 0 to 1. */
export function annexeShare(before: Track, side: Track, after: Track, tracks: Track[]): number {
  if (side.isFrame || (before.isFrame && after.isFrame)) return 0;
  const { dx, dy } = side.line;
  const outlines = tracks
    .filter(({ isFrame, line }) => !isFrame && line.dx * dx + line.dy * dy >= ANNEXE.parallel)
    .map((far) =>
      Math.min(
        shareBetween(side, before, far),
        shareBetween(before, far, after),
        shareBetween(far, after, side),
      ),
    );
  return shareBetween(before, side, after, side.lighter) * Math.max(0, ...outlines);
}

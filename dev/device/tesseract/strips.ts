// Cuts a page into strips of about equal ink, between its lines, so that several cores can read it.

export interface Strip {
  /** The rows whose lines belong to this strip. */
  top: number;
  bottom: number;
  /** The rows to read: more than its own, where a cut runs through print. */
  from: number;
  to: number;
}

/** About a hundred words, which take longer to read than a worker takes to start. */
const STROKES_PER_STRIP = 25_000;

/** Shares of the page's height: how far a cut moves to find a gap, and a tall line. */
const REACH = 0.04;
const OVERLAP = 0.025;

const INK = 140;

/** How many strokes each row of grey pixels crosses. */
function strokesByRow(grey: Uint8Array, width: number): number[] {
  return Array.from({ length: grey.length / width }, (_, row) => {
    let strokes = 0;
    for (let at = row * width + 1; at < (row + 1) * width; at++)
      if (grey[at] < INK && grey[at - 1] >= INK) strokes++;
    return strokes;
  });
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** Rows of clear paper that Tesseract wants on either side of a cut. */
const CLEARANCE = 4;

export function cutStrips(grey: Uint8Array, width: number, most: number): Strip[] {
  const rows = strokesByRow(grey, width);
  const [height, total] = [rows.length, sum(rows)];
  const count = Math.min(most, Math.max(1, Math.round(total / STROKES_PER_STRIP)));
  const inkNear = (row: number) => sum(rows.slice(Math.max(0, row - CLEARANCE), row + CLEARANCE));

  let passed = 0;
  const shares = rows.map((strokes) => (passed += strokes) / total);
  const cuts = Array.from({ length: count - 1 }, (_, at) => {
    const even = shares.findIndex((share) => share >= (at + 1) / count);
    const near = [...rows.keys()].filter((row) => Math.abs(row - even) <= REACH * height);
    return near.reduce((best, row) => (inkNear(row) < inkNear(best) ? row : best), even);
  });

  const edges = [...new Set([0, ...cuts, height])].sort((a, b) => a - b);
  const overlap = (row: number) => (inkNear(row) === 0 ? 0 : Math.round(OVERLAP * height));
  return edges.slice(1).map((bottom, at) => {
    const top = edges[at];
    const [from, to] = [top - overlap(top), bottom + overlap(bottom)];
    return { top, bottom, from: Math.max(0, from), to: Math.min(height, to) };
  });
}

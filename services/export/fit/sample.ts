// Judges a document by a few of its pages, since encoding all of them on each rung takes minutes.

/** Every fifth page is sampled, and at least five are. */
const STRIDE = 5;
const LEAST_PAGES = 5;

/**
 * Gives an estimate of the smallest size once the sampled pages alone are over the limit, so
 * nothing is refused on a guess. Gives null as soon as they are unlikely to get there.
 */
export async function estimateIfHopeless(
  pageCount: number,
  limit: number,
  leastOf: (at: number) => Promise<number>,
): Promise<number | null> {
  if (pageCount < STRIDE * LEAST_PAGES) return null;
  let bytes = 0;
  for (let at = 0, seen = 1; at < pageCount; at += STRIDE, seen++) {
    bytes += await leastOf(at);
    if (seen < LEAST_PAGES) continue;
    const estimate = Math.ceil((bytes / seen) * pageCount);
    if (bytes > limit) return estimate;
    if (estimate < STRIDE * limit) break;
  }
  return null;
}

/** A page stands in for this many of about its weight, or for a quarter of a long document. */
const GROUP = { pages: 5, most: 4 };

/** For each page, the one that is encoded in its place while the rung is searched for. */
export function standInsFor(weights: number[]): number[] {
  const byWeight = [...weights.keys()].sort((a, b) => weights[a] - weights[b] || a - b);
  const groups = Math.min(GROUP.most, Math.ceil(weights.length / GROUP.pages));
  const size = weights.length / groups;
  const standIns: number[] = [];
  for (const [rank, at] of byWeight.entries()) {
    standIns[at] = byWeight[Math.floor((Math.floor(rank / size) + 0.5) * size)];
  }
  return standIns;
}

// Sees early that a long document is far from fitting, which encoding every page takes minutes to.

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

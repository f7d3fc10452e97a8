// Chooses which pages stay as they are and which become pictures. It knows only their sizes.

interface Weight {
  bytes: number;
}

/** For each page its picture, or null to keep it as it is. */
type Plan<Picture> = (Picture | null)[];

/** No picture of a page with writing on it is smaller, so none is made of a lighter page. */
const LIGHTEST_PICTURE = 4000;

const total = (weights: Weight[]) => weights.reduce((sum, { bytes }) => sum + bytes, 0);

/** `weights` lists each page's parts. A part that pages share is the same object in each. */
export function createPlanner(weights: Weight[][]) {
  const users = new Map<Weight, number>();
  for (const part of weights.flat()) users.set(part, (users.get(part) ?? 0) + 1);
  const shareOf = (part: Weight) => ({ bytes: part.bytes / (users.get(part) ?? 1) });
  const own = weights.map((parts) => total(parts.filter((part) => users.get(part) === 1)));
  const fairShare = weights.map((parts) => total(parts.map(shareOf)));

  /** Less than the file will take, which also has its text, its marks and its frame. */
  function weigh(plan: Plan<Weight>): number {
    return total([...new Set(plan.flatMap((picture, at) => picture ?? weights[at]))]);
  }

  return {
    weigh,
    /** What a page takes at the least if it is kept. */
    own,
    mayShrink: (at: number) => fairShare[at] > LIGHTEST_PICTURE,

    /**
     * Plans that keep ever fewer pages as they are. A shared font goes only with the last page
     * that uses it, so a page is charged first for none of it, then its share, then all.
     */
    plansWith<Picture extends Weight>(pictures: Plan<Picture>): Plan<Picture>[] {
      const plans = [own, fairShare, weights.map(total)].map((costs) =>
        pictures.map((picture, at) => (picture && picture.bytes < costs[at] ? picture : null)),
      );
      return plans.filter((plan, at) =>
        plans.slice(0, at).every((one) => weigh(plan) < weigh(one)),
      );
    },

    /** Spends spare bytes on pages of the rung above, the fullest first: their print is smallest. */
    improve<Picture extends Weight>(plan: Plan<Picture>, better: Plan<Picture>, spare: number) {
      const improved = [...plan];
      const costOf = (at: number) =>
        (better[at]?.bytes ?? total(weights[at])) - (plan[at]?.bytes ?? 0);
      const pictured = [...plan.keys()].filter((at) => plan[at]);
      for (const at of pictured.sort((a, b) => costOf(b) - costOf(a))) {
        if (costOf(at) > spare) continue;
        spare -= costOf(at);
        improved[at] = better[at];
      }
      return improved;
    },
  };
}

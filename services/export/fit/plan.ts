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
  const full = weights.map(total);

  /** Less than the file will take, which also has its text, its marks and its frame. */
  function weigh(plan: Plan<Weight>): number {
    return total([...new Set(plan.flatMap((picture, at) => picture ?? weights[at]))]);
  }

  return {
    weigh,
    /** What a page takes at the least if it is kept. */
    own,
    fairShare,
    mayShrink: (at: number) => fairShare[at] > LIGHTEST_PICTURE,

    /**
     * Plans that keep ever fewer pages as they are. A shared font goes only with the last page
     * that uses it, so a page is charged first for none of it, then its share, then all.
     */
    plansWith<Picture extends Weight>(pictures: Plan<Picture>): Plan<Picture>[] {
      const plans = [own, fairShare, full].map((costs) =>
        pictures.map((picture, at) => (picture && picture.bytes < costs[at] ? picture : null)),
      );
      return plans.filter((plan, at) =>
        plans.slice(0, at).every((one) => weigh(plan) < weigh(one)),
      );
    },

    /**
     * Spends spare bytes on better pages, the fullest first: their print is smallest. None is
     * encoded that would cost too much if it grew as the last one did.
     */
    async improve<Picture extends Weight>(
      plan: Plan<Picture>,
      betterOf: (at: number) => Promise<Picture | null>,
      spare: number,
    ) {
      const improved = [...plan];
      const pictured = plan.flatMap((picture, at) =>
        picture ? [{ at, bytes: picture.bytes }] : [],
      );
      let growth = 0;
      for (const { at, bytes } of pictured.sort((a, b) => b.bytes - a.bytes)) {
        if (bytes * growth > spare) continue;
        const better = await betterOf(at);
        const cost = Math.min(better?.bytes ?? Infinity, full[at]) - bytes;
        growth = cost / bytes;
        if (cost > spare) continue;
        spare -= cost;
        improved[at] = better && better.bytes < full[at] ? better : null;
      }
      return improved;
    },
  };
}

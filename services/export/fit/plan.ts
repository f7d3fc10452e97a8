// Chooses which pages stay as they are and which become pictures. It knows only their sizes.
import type { Guess } from "./forecast";

interface Weight {
  bytes: number;
}

/** For each page its picture, or null to keep it as it is. */
export type Plan<Picture> = (Picture | null)[];

/** No picture of a page with writing on it is smaller, so none is made of a lighter page. */
const LIGHTEST_PICTURE = 4000;

/** No page is encoded again to use up less than this share of the room. */
const CRUMBS = 0.04;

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
    const kept = new Set(weights.filter((_, at) => !plan[at]).flat());
    return plan.reduce((sum, picture) => sum + (picture?.bytes ?? 0), total([...kept]));
  }

  return {
    weigh,
    fairShare,
    mayShrink: fairShare.map((bytes) => bytes > LIGHTEST_PICTURE),

    /**
     * Plans that keep ever fewer pages as they are, from all that can be. A shared font goes only
     * with the last page that uses it, so a page is charged for none of it, then its share, then all.
     */
    plansWith<Picture extends Weight>(pictures: Plan<Picture>): Plan<Picture>[] {
      const uncopiable = own.map((bytes) => (bytes < Infinity ? 0 : bytes));
      const plans = [uncopiable, own, fairShare, full].map((costs) =>
        pictures.map((picture, at) => (picture && picture.bytes < costs[at] ? picture : null)),
      );
      const sizes = plans.map(weigh);
      return plans.filter((_, at) => sizes[at] < Math.min(...sizes.slice(0, at)));
    },

    /**
     * Fills the room with `better` pictures, or with pages as they are. Those go first that waste no
     * encoding, and of them the fullest: their print is smallest.
     */
    improve(plan: Plan<Guess>, better: Plan<Guess>, room: number): Plan<Guess> {
      const improved = [...plan];
      const waste = ({ at, known }: Guess) => (better[at]?.known ? -1 : Number(known));
      const pictured = plan.filter((guess) => guess !== null);
      pictured.sort((a, b) => waste(a) - waste(b) || b.bytes - a.bytes);
      let spare = room - weigh(plan);
      for (const { at, bytes, known } of pictured) {
        const least = Math.min(better[at]?.bytes ?? Infinity, full[at]);
        const again = known && least < full[at] && !better[at]?.known;
        if (least - bytes > spare || (again && spare < CRUMBS * room)) continue;
        spare -= least - bytes;
        improved[at] = least < full[at] ? better[at] : null;
      }
      return improved;
    },
  };
}

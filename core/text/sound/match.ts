// Judges whether a Latin spelling can be a Devanagari word, by the cheapest way to line them up.
import { ANUSVARA, CONSONANTS, INHERENT, LAST_ANUSVARA, VOWELS } from "./spellings";

const COST = {
  loose: 2,
  /** A letter typed twice. */
  doubled: 1,
  /** An "a" inside a conjunct, an "h" or the silent "e" of English. */
  softExtra: 3,
  /** Any other letter too many, or a sound left out. */
  slip: 4,
};

/** Short words have close neighbours, so they must be spelled more exactly than long ones. */
const allowedCost = (spelling: string) => spelling.length - 1;

type Ways = { letters: string; cost: number }[];

function parse(ways: string): Ways {
  return ways.split("|").flatMap((group, loose) =>
    (group.match(/\S+/g) ?? []).map((way) => ({
      letters: way === "-" ? "" : way,
      cost: loose * COST.loose,
    })),
  );
}

const WAYS = new Map(
  Object.entries({
    ...CONSONANTS,
    ...VOWELS,
    "\u0902": ANUSVARA,
    a: INHERENT,
    n: LAST_ANUSVARA,
  }).map(([sound, ways]) => [sound, parse(ways)]),
);
const SOUND = new RegExp([...WAYS.keys()].join("|"), "g");

/** "a" stands for the inherent vowel and "n" for a last anusvara. A doubled consonant is one. */
function soundsOf(word: string): Ways[] {
  const spoken = word
    .replace(/([क-ह])्(?=\1)|च्(?=छ)|त्(?=थ)|द्(?=ध)|ट्(?=ठ)|क्(?=ख)/g, "")
    .replace(/[क-ह](?![\u093e-\u094d])/g, "$&a")
    .replace(/\u0902$/, "n");
  return (spoken.match(SOUND) ?? []).map((sound) => WAYS.get(sound) ?? []);
}

function extraCost(spelling: string, at: number): number {
  if (spelling[at] === spelling[at + 1] && !"eo".includes(spelling[at])) return COST.doubled;
  return "aehy".includes(spelling[at]) ? COST.softExtra : COST.slip;
}

export function spellingCost(spelling: string, word: string): number {
  const extras = [...spelling].map((_, at) => extraCost(spelling, at));
  const withExtras = (costs: number[]) => {
    extras.forEach((extra, at) => (costs[at + 1] = Math.min(costs[at + 1], costs[at] + extra)));
    return costs;
  };
  // The least cost of spelling the sounds so far with the first n letters, for each n.
  let costs = withExtras([0, ...extras.map(() => Infinity)]);
  for (const ways of soundsOf(word)) {
    const next = costs.map((cost) => cost + COST.slip);
    costs.forEach((before, at) => {
      for (const { letters, cost } of ways) {
        const end = at + letters.length;
        if (spelling.startsWith(letters, at)) next[end] = Math.min(next[end], before + cost);
      }
    });
    costs = withExtras(next);
  }
  return costs[spelling.length];
}

/** Both are folded. */
export function soundsLike(spelling: string, word: string): boolean {
  return spellingCost(spelling, word) <= allowedCost(spelling);
}

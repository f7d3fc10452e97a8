// Judges whether a Latin spelling can be a Devanagari word, by the cheapest way to line them up.
import { writesOut } from "./initials";
import { ANUSVARA, CONSONANTS, DIPHTHONGS, INHERENT, LAST_ANUSVARA, VOWELS } from "./spellings";

const COST = {
  loose: 2,
  /** A letter typed twice, or the "e" that ends "file" and "office". */
  silent: 1,
  /** An "a" or "e" inside a conjunct, a glide or an "h". */
  softExtra: 3,
  /** Any other letter too many, or a sound left out. */
  slip: 4,
};

/** Short words have close neighbours, so they must be spelled more exactly than long ones. */
const allowedCost = (spelling: string) => (spelling.length + 3) / 2;

type Ways = { letters: string; cost: number }[];

function parse(ways: string): Ways {
  return ways.split("|").flatMap((group, loose) =>
    (group.match(/\S+/g) ?? []).map((way) => ({
      letters: way === "-" ? "" : way,
      cost: loose * COST.loose,
    })),
  );
}

/** "a" stands for the inherent vowel and "n" for a last anusvara. */
const UNWRITTEN = { a: INHERENT, n: LAST_ANUSVARA };
const SOUNDS = { ...CONSONANTS, ...VOWELS, ...DIPHTHONGS, ...UNWRITTEN, "\u0902": ANUSVARA };
const WAYS = new Map(Object.entries(SOUNDS).map(([sound, ways]) => [sound, parse(ways)]));
const LONGEST_SOUND = Math.max(...Object.keys(SOUNDS).map((sound) => sound.length));

const VIRAMA = "\u094d";

/** The word with its unwritten sounds put in. A doubled consonant counts as one. */
const spoken = (word: string) =>
  word
    .replace(/([क-ह])्(?=\1)|च्(?=छ)|त्(?=थ)|द्(?=ध)|ट्(?=ठ)|क्(?=ख)/g, "")
    .replace(/[क-ह](?![\u093e-\u094d])/g, "$&a")
    .replace(/\u0902$/, "n");

const SILENT_E = /^[aiou][^aeiou]es?$/;

function extraCost(spelling: string, at: number): number {
  if (spelling[at] === spelling[at + 1] && !"eo".includes(spelling[at])) return COST.silent;
  if (SILENT_E.test(spelling.slice(Math.max(0, at - 2)))) return COST.silent;
  return "aehy".includes(spelling[at]) ? COST.softExtra : COST.slip;
}

/** Both are folded. */
export function soundsLike(spelling: string, word: string): boolean {
  const sounds = spoken(word);
  /** For each pair of places in the two, the largest budget that has proved too small. */
  const failed = new Map<number, number>();

  function restFits(heard: number, typed: number, budget: number): boolean {
    const pair = heard * (spelling.length + 1) + typed;
    if (budget < 0 || budget <= (failed.get(pair) ?? -1)) return false;
    if (heard === sounds.length && typed === spelling.length) return true;
    failed.set(pair, budget);
    for (let end = heard + 1; end <= Math.min(heard + LONGEST_SOUND, sounds.length); end++) {
      for (const { letters, cost } of WAYS.get(sounds.slice(heard, end)) ?? []) {
        if (!spelling.startsWith(letters, typed)) continue;
        if (restFits(end, typed + letters.length, budget - cost)) return true;
      }
    }
    const omission = sounds[heard] === VIRAMA ? 0 : COST.slip;
    return (
      (heard < sounds.length && restFits(heard + 1, typed, budget - omission)) ||
      (typed < spelling.length && restFits(heard, typed + 1, budget - extraCost(spelling, typed)))
    );
  }

  return writesOut(spelling, word) || restFits(0, 0, allowedCost(spelling));
}

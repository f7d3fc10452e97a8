// The one spelling in which text is compared: by the index, the query and the hit boxes alike.

const PLAIN = /^[a-z0-9]*$/i;

/** Joiners and all else that leaves no ink; Latin accents; the nukta, and with it eyelash ra. */
const IGNORED = /[\s\p{Cc}\p{Cf}\p{Cs}\u0300-\u036f\u093c\ufffe\uffff]/gu;

/** In order, on decomposed text. */
const RULES: [RegExp, string][] = [
  [IGNORED, ""],
  [/[‘’‚ʼ′]/g, "'"],
  [/[“”„]/g, '"'],
  [/[‐-―−]/g, "-"],
  // Visarga and the colon look alike, to typists and to OCR.
  [/\u0903/g, ":"],
  // Chandrabindu, also where it is typed as a chandra and a dot.
  [/\u0901|\u0945\u0902/g, "\u0902"],
  [/\u0949\u0902/g, "\u093e\u0902"],
  // A half nasal before a consonant of its own class. न् stands in for ङ्, ञ् and ण् too.
  [/ङ्(?=[क-घ])|ञ्(?=[च-झ])|ण्(?=[ट-ढ])|न्(?=[क-घच-झट-ढत-धशस])|म्(?=[प-म])/g, "\u0902"],
];

/** Vowels that keyboards and old fonts build from two signs, and the digits. */
const SAME: Record<string, string> = {
  "अ\u093e": "आ",
  "अ\u0945": "ॲ",
  "अ\u0949": "ऑ",
  "अ\u094b": "ओ",
  "अ\u094c": "औ",
  "आ\u0945": "ऑ",
  "आ\u0947": "ओ",
  "आ\u0948": "औ",
  "ए\u0945": "ॲ",
  "ए\u0947": "ऐ",
  ऍ: "ॲ",
  "\u093e\u0945": "\u0949",
  "\u093e\u0947": "\u094b",
  "\u093e\u0948": "\u094c",
  ...Object.fromEntries([..."०१२३४५६७८९"].map((digit, value) => [digit, String(value)])),
};
const HAS_SAME = new RegExp(Object.keys(SAME).join("|"), "g");
const unify = (text: string) => text.replace(HAS_SAME, (found) => SAME[found]);

const GROUPING_COMMA = /(\d),(?=\d)/g;

/** The result holds no space, and is empty for a word that shows nothing. */
export function fold(word: string): string {
  if (PLAIN.test(word)) return word.toLowerCase();
  let text = word.normalize("NFKD").toLowerCase();
  for (const [pattern, replacement] of RULES) text = text.replace(pattern, replacement);
  // Twice, since ओ can be built from three signs.
  return unify(unify(text)).replace(GROUPING_COMMA, "$1");
}

const SURELY_VISIBLE = /[!-~अ-ह]/;

export const isVisible = (word: string): boolean => SURELY_VISIBLE.test(word) || fold(word) !== "";

/** The folded words of a query or a name. */
export function termsOf(text: string): string[] {
  return text.split(/\s+/).map(fold).filter(Boolean);
}

// Initials are written out in Devanagari letter by letter, as in जीएसटी and आरटीओ.

/** Hindi's name for each letter, folded, then Marathi's and others where they differ. */
const NAMES: Record<string, string> = {
  a: "ए",
  b: "बी",
  c: "सी",
  d: "डी",
  e: "ई",
  f: "एफ",
  g: "जी",
  h: "एच",
  i: "आई आय आइ",
  j: "जे",
  k: "के",
  l: "एल",
  m: "एम",
  n: "एन",
  o: "ओ",
  p: "पी",
  q: "क्यू क्यु",
  r: "आर",
  s: "एस",
  t: "टी",
  u: "यू यु",
  v: "वी व्ही",
  w: "डब्ल्यू डब्लू डब्ल्यु",
  x: "एक्स",
  y: "वाई वाय",
  z: "जेड झेड",
};

const namesOf = (letter: string) => NAMES[letter].split(" ");

/** One way to write the letters out. All the ways have the same sound key. */
export const writeOut = (letters: string): string =>
  letters.replace(/./g, (letter) => namesOf(letter)[0]);

export function writesOut(letters: string, word: string): boolean {
  if (letters === "") return word === "";
  return namesOf(letters[0]).some(
    (name) => word.startsWith(name) && writesOut(letters.slice(1), word.slice(name.length)),
  );
}

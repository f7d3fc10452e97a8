// Finds Devanagari words by the way that people type them in Latin letters.
export { devanagariWords, isSpelling, keyOfWord, keysOfSpelling } from "./keys";
export { soundsLike } from "./match";

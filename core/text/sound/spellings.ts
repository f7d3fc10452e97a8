// How people spell each Devanagari sound in Latin letters: the usual ways, then after the bar the
// loose ones, which come from haste and from English words. "-" is no letter at all.

export const CONSONANTS: Record<string, string> = {
  क्ष: "ksh x ks | sh chh ksch cti",
  ज्ञ: "gy dny jn gn dn gny jny | ny",
  क्स: "ks x cs cks | cc xc xs kes ques",
  ग्ज: "gj gz x gs | xh",
  व्ह: "vh v wh w | bh",
  // The end of पेन्शन and स्टेशन, with its unwritten vowel.
  शaन: "| tion sion ssion",
  क: "k c q ck | kh ch que",
  ख: "kh | k",
  ग: "g | gh gue",
  घ: "gh | g",
  ङ: "n ng |",
  च: "ch | c chh tch t",
  छ: "chh ch | c",
  ज: "j z | g s jh dg zh",
  झ: "jh z zh | j s x",
  ञ: "n ny | y",
  ट: "t | th ght",
  ठ: "th | t",
  ड: "d | r dh",
  ढ: "dh | d rh r",
  ण: "n |",
  त: "t th |",
  थ: "th | t",
  द: "d | dh",
  ध: "dh | d",
  न: "n | gn",
  प: "p | ph",
  फ: "ph f | p",
  ब: "b | bh v",
  भ: "bh | b v",
  म: "m |",
  य: "y | i e -",
  र: "r | rh",
  ल: "l |",
  ळ: "l | d",
  व: "v w | u o b wh vh",
  श: "sh | s ti ch c ssi",
  ष: "sh | s",
  स: "s | c sh z sc",
  ह: "h | -",
};

/** Each vowel as a letter and as a sign. */
const VOWEL_FORMS: Record<string, string> = {
  अ: "a | u e aa o",
  "आ\u093e": "a aa | o ah e u au",
  "इ\u093f": "i | e ee y ii ie ea",
  "ई\u0940": "i ee ii y | e ea ie ey ei yi",
  "उ\u0941": "u | oo o ou uu",
  "ऊ\u0942": "u oo uu | o ou ew ue w",
  "ऋ\u0943": "ri ru | r ra hri hru ree ir",
  "ए\u0947": "e | a ay ai ae ei ey ee ea ye i eh",
  "ऐ\u0948": "ai ei ae | a e ay aai",
  "ओ\u094b": "o | oo ou oa ow u au oh",
  "औ\u094c": "au ou | o ow aw av ao oo",
  "ॲ\u0945": "a ae e | ai",
  "ऑ\u0949": "o au aw | a ou oa aa",
};

export const VOWELS = Object.fromEntries(
  Object.entries(VOWEL_FORMS).flatMap(([forms, ways]) => [...forms].map((form) => [form, ways])),
);

/** The long "i" of English, as in फाइल and लायसन्स, and the "gaon" that ends so many places. */
export const DIPHTHONGS: Record<string, string> = {
  "\u093eइ": "| i y igh",
  "\u093eई": "| i y igh",
  "\u093eय": "| i y igh",
  आइ: "| i",
  आई: "| i",
  आय: "| i",
  "\u093eव": "| aon",
  "\u093e\u0902व": "aon |",
};

/** The vowel that a consonant carries when it has no sign. */
export const INHERENT = "a - | e u o i aa";

export const ANUSVARA = "n m | ng -";
export const LAST_ANUSVARA = "n m - |";

// Turns a query's terms into the pattern that finds them, in a row, in folded text.

export interface Term {
  /** Folded. It may be any part of a word. */
  text: string;
  /** Devanagari words that sound like it. These match only as whole words. */
  alike: string[];
}

const DEVANAGARI_LETTER = "[\\u0900-\\u0963\\u0971-\\u097f]";

const escape = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");

function choicesFor({ text, alike }: Term): string {
  if (alike.length === 0) return escape(text);
  const whole = `(?<!${DEVANAGARI_LETTER})(?:${alike.join("|")})(?!${DEVANAGARI_LETTER})`;
  return `(?:${escape(text)}|${whole}[.,:]?)`;
}

export function phrasePattern(terms: Term[]): RegExp {
  return new RegExp(terms.map(choicesFor).join(" "), "g");
}

export const literal = (text: string): Term => ({ text, alike: [] });

// What a document may be called.
import { MAX_NAME_LENGTH } from "@/constants/limits";
import type { Message } from "@/types/messages";

const FORBIDDEN = /[/\\:*?"<>|]/g;

/** Marks that pasted text brings along unseen. Joiners stay, since they change how Marathi looks. */
const UNSEEN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** The name as it is stored: composed, trimmed and on one line. */
export function tidyName(typed: string): string {
  const name = typed
    .replace(UNSEEN, "")
    .replace(/[\p{Cc}\p{Cs}\u00A0\u2028\u2029]+/gu, " ")
    .normalize("NFC")
    .trim();
  return /[^\s\u200C\u200D]/.test(name) ? name : "";
}

/** Why a typed name is refused, if it is. An empty one is fine: the automatic name stands in. */
export function nameProblem(typed: string): Message | null {
  const name = tidyName(typed);
  const found = name.match(FORBIDDEN);
  if (found) return { key: "names.forbidden", values: { found: [...new Set(found)].join(" ") } };
  if ([...name].length > MAX_NAME_LENGTH) {
    return { key: "names.tooLong", values: { limit: MAX_NAME_LENGTH } };
  }
  return null;
}

/** The longest start of a name that fits, never parting a letter from its vowel signs. */
export function cutName(name: string, fits: (start: string) => boolean): string {
  let start = "";
  for (const syllable of name.match(/[^]\p{M}*/gu) ?? []) {
    if (!fits(start + syllable)) break;
    start += syllable;
  }
  return start.trimEnd();
}

function withEnding(name: string, ending: string): string {
  return cutName(name, (start) => [...start].length + ending.length <= MAX_NAME_LENGTH) + ending;
}

/** Makes a name that the user did not type, such as a file's, keep the rules. It may end up empty. */
export function mendName(name: string): string {
  return tidyName(withEnding(tidyName(name.replace(FORBIDDEN, " ")).replace(/ +/g, " "), ""));
}

/**
 * What names are compared and sorted by. Case is ignored, as in the folders that they are exported
 * to, and a number is led by its length, so that "Bill 2" comes before "Bill 10".
 */
export function nameKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/\d+/g, (digits) => String(digits.length).padStart(3, "0") + digits);
}

/** The name itself for the first of its kind, then "name (2)", "name (3)" and so on. */
export function numberedName(name: string, count: number): string {
  return count === 1 ? name : withEnding(name, ` (${count})`);
}

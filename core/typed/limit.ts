// A size limit as people type it, or paste it from a portal: "200", "1.5 MB", "max २०० केबी".
import { KB, MB } from "@/constants/limits";

import { plainly, type Understood } from "./plain";

/** A portal that means 1,024 bytes also takes a file that was counted in thousands. */
const UNITS: [RegExp, number][] = [
  [/^(ki?b?s?|k(ilo)?bytes?|केबी|किलोबाइट)$/, KB],
  [/^(mi?b?s?|m(ega)?bytes?|एमबी|मेगाबाइट)$/, MB],
  [/^(b|bytes?|बाइट)$/, 1],
];

const AT_MOST = /max(imum)?|up ?to|under|below|less than|अधिकतम|तक|कमाल|पर्यंत|[<≤=:()]/g;

/** A bare number is in KB. Below this range it may well mean MB, and above it bytes. */
const BARE = { min: 10, max: 9999 };

function numberIn(written: string): number {
  // Commas group digits, in thousands or in lakhs, unless one or two digits end the number.
  if (/^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/.test(written))
    return Number(written.replace(/,/g, ""));
  return Number(written.replace(",", "."));
}

/** In bytes. */
export function readLimit(typed: string): Understood<number> {
  const words = plainly(typed).replace(/max\./g, "").replace(AT_MOST, "").trim();
  const [, written = "", rest = ""] = /^([\d.,]+)(.*)$/.exec(words) ?? [];
  const [amount, unit] = [numberIn(written), rest.replace(/[ .]/g, "")];
  const factor = unit === "" ? KB : UNITS.find(([spelling]) => spelling.test(unit))?.[1];
  const value = Math.round(amount * (factor ?? NaN));
  if (!(value > 0 && Number.isSafeInteger(value))) return { problem: { key: "export.badLimit" } };
  const unclear = unit === "" && (amount < BARE.min || amount > BARE.max);
  return unclear ? { problem: { key: "export.needsUnit" } } : { value };
}

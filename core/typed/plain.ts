// What fields for numbers share: every keyboard's way of typing them reads the same.
import type { Message } from "@/types/messages";

export type Understood<Value> =
  { value: Value; problem?: never } | { value?: never; problem: Message };

const DEVANAGARI_ZERO = 0x0966;

/** In lower case, with Latin digits, plain dashes and single spaces. */
export function plainly(typed: string): string {
  return typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[०-९]/g, (digit) => `${digit.charCodeAt(0) - DEVANAGARI_ZERO}`)
    .replace(/[\p{Pd}\u2212]/gu, "-")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

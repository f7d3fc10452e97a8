// Skims content streams (7.8.2) for the few things that a copy must know of them.
import { PDFArray, type PDFDict, type PDFName, type PDFObject } from "pdf-lib";

import { nameOf } from "./parser";
import type { Reader } from "./reader";
import { type Stored, StoredStream } from "./source";
import { SLICE_BYTES } from "./streams";
import { entry } from "./values";

interface Skimmed {
  /** Every name that occurs, among them those of the resources in use. */
  names: PDFName[];
  /** How many more `q` than `Q` it has: at its end, and at its lowest. */
  depth: number;
  lowest: number;
}

/** A comment, the start of a string, a name, or one of three operators (7.2.2). */
const SKIMMED = /%[^\r\n]*|\(|\/[^\0\t\n\f\r ()<>[\]{}/%]*|(?:q|Q|ID)(?![^\0\s(<[/%])/g;
const IN_STRING = /\\[^]|[()]/g;
/** 8.9.7 gives no length, so an inline image ends at the first EI that plain text follows. */
const IMAGE_END = /EI(?=\s[\s -~]{10}|\s[\s -~]*$)/g;

function matchFrom(pattern: RegExp, text: string, from: number) {
  pattern.lastIndex = from;
  const token = pattern.exec(text)?.[0];
  return { token, end: token ? pattern.lastIndex : text.length };
}

/** 7.3.4.2: a string may hold balanced brackets. */
function stringEnd(text: string, from: number): number {
  let at = from;
  for (let open = 1; open > 0 && at < text.length;) {
    const { token, end } = matchFrom(IN_STRING, text, at);
    open += Number(token === "(") - Number(token === ")");
    at = end;
  }
  return at;
}

async function textOf(pdf: Reader, streams: Stored[]): Promise<string> {
  const parts = [];
  for (const item of streams) {
    const stream = await pdf.resolve(item);
    if (!(stream instanceof StoredStream)) continue;
    const data = await pdf.decoded(stream);
    for (let at = 0; at < data.length; at += SLICE_BYTES) {
      parts.push(Reflect.apply(String.fromCharCode, null, data.subarray(at, at + SLICE_BYTES)));
      await pdf.pace();
    }
    parts.push("\n");
  }
  return parts.join("");
}

/** Passes over strings and inline images, so `tokens` must match the `(` and the `ID` that open them. */
export async function scan(
  pdf: Reader,
  streams: Stored[],
  tokens: RegExp,
  take: (token: string) => void,
): Promise<void> {
  const text = await textOf(pdf, streams);
  for (let at = 0, paced = 0; at < text.length;) {
    const { token, end } = matchFrom(tokens, text, at);
    at = end;
    if (token === "(") at = stringEnd(text, at);
    else if (token === "ID") at = matchFrom(IMAGE_END, text, at).end;
    else if (token && !token.startsWith("%")) take(token);
    if (at - paced < SLICE_BYTES) continue;
    paced = at;
    await pdf.pace();
  }
}

export async function skim(pdf: Reader, streams: Stored[]): Promise<Skimmed> {
  const names = new Set<string>();
  let [depth, lowest] = [0, 0];
  await scan(pdf, streams, SKIMMED, (token) => {
    if (token === "q") depth++;
    else if (token === "Q") lowest = Math.min(lowest, --depth);
    else names.add(token.slice(1));
  });
  return { names: [...names].map(nameOf), depth, lowest };
}

/** Table 30: a page's content is one stream, an array of them, or nothing. */
export async function contentsOf(pdf: Reader, page: PDFDict): Promise<PDFObject[]> {
  const given = entry(page, "Contents");
  const contents = await pdf.resolve(given);
  if (contents instanceof PDFArray) return contents.asArray();
  return given && contents instanceof StoredStream ? [given] : [];
}

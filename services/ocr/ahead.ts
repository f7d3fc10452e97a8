// Readings that are made before their page is saved. They are kept in memory alone, so no text is
// stored unless OCR is asked for. A picture's file never changes, so its path names its reading.
import type { Turn } from "@/core/jobs";
import type { Language } from "@/types/library";
import type { RecognisedLine } from "@/types/recogniser";

import { type Context, perApp } from "../context";
import { withScratch } from "../storage";
import { recogniseLines } from "./recognise";

interface EarlyReading {
  /** Null while the picture is in the draft. */
  documentId: string | null;
  languages: Language[];
  /** Null if it failed. The page is then read again after Save, where a failure can be shown. */
  lines: Promise<RecognisedLine[] | null>;
}

const readingsOf = perApp(() => new Map<string, EarlyReading>());

const asSet = (languages: Language[]) => [...languages].sort().join();

export function isReadAhead(ctx: Context, path: string, languages: Language[]): boolean {
  const reading = readingsOf(ctx).get(path);
  return reading !== undefined && asSet(reading.languages) === asSet(languages);
}

export async function readAhead(ctx: Context, path: string, languages: Language[]): Promise<void> {
  // Save or an edit may remove the picture at any moment, which would crash ML Kit on iOS.
  const lines = withScratch(ctx, async (folder) => {
    await ctx.files.copy(path, `${folder}/page.jpg`);
    return recogniseLines(ctx, `${folder}/page.jpg`, languages, { priority: "background" });
  }).catch(() => null);
  readingsOf(ctx).set(path, { documentId: null, languages, lines });
  await lines;
}

/** Lets a draft picture's reading, finished or not, serve its copy in a document. */
export function passReadingOn(ctx: Context, from: string, to: string, documentId: string): void {
  const reading = readingsOf(ctx).get(from);
  if (reading) readingsOf(ctx).set(to, { ...reading, documentId });
}

export function forgetReadings(
  ctx: Context,
  isUnwanted: (documentId: string | null, path: string) => boolean,
): void {
  for (const [path, { documentId }] of readingsOf(ctx)) {
    if (isUnwanted(documentId, path)) readingsOf(ctx).delete(path);
  }
}

/** The picture's early reading in these languages, or else a new one. */
export async function recallOrRecognise(
  ctx: Context,
  path: string,
  languages: Language[],
  turn: Turn,
): Promise<RecognisedLine[]> {
  const early = isReadAhead(ctx, path, languages) ? readingsOf(ctx).get(path) : undefined;
  readingsOf(ctx).delete(path);
  return (await early?.lines) ?? recogniseLines(ctx, path, languages, turn);
}

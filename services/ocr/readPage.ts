// OCR of one page: from its picture to paragraphs in reading order, in points.
import { JpegEmbedder } from "pdf-lib";

import { carryRect, clamp, wholeOf } from "@/core/geometry/rects";
import type { Turn } from "@/core/jobs";
import { moveLines, paragraphsOf, spell, wordsOf } from "@/core/text/lines";
import { inReadingOrder } from "@/core/text/order";
import { hasDevanagari, lineScore } from "@/core/text/plausible";
import type { Size } from "@/types/geometry";
import type { Document, Language, Page } from "@/types/library";
import type { RecognisedLine } from "@/types/recogniser";
import type { Paragraph } from "@/types/text";

import type { Context } from "../context";
import { withScratch } from "../storage";
import { recogniseLines } from "./recognise";

/** Pixels on a page's longer side: A4 at 240 dpi, where 9 pt vowel signs still stand apart. */
const RENDERED_SIDE = 2800;
const QUALITY = 0.9;

interface Picture {
  path: string;
  size: Size;
}

async function pictureOf(
  ctx: Context,
  { filePath }: Document,
  page: Page,
  to: string,
  turn: Turn,
): Promise<Picture> {
  if (page.imagePath) {
    const { width, height } = await JpegEmbedder.for(await ctx.files.read(page.imagePath));
    return { path: page.imagePath, size: { width, height } };
  }
  const scale = RENDERED_SIDE / Math.max(page.width, page.height);
  const view = { path: filePath, index: page.index, scale, to, quality: QUALITY };
  return { path: to, size: await ctx.engine.call("renderPage", view, turn) };
}

/** ळ, and the commonest words and endings that Marathi has and Hindi lacks. */
const MARATHI = /ळ|च्या|ण्या|आहे|आणि/;

function languageOf(text: string, chosen: Language[]): Language {
  if (!hasDevanagari(text)) return "en";
  if (!chosen.includes("hi")) return "mr";
  return chosen.includes("mr") && MARATHI.test(text) ? "mr" : "hi";
}

const meanScore = (lines: RecognisedLine[]) =>
  lines.reduce((sum, line) => sum + lineScore(line), 0) / lines.length;

export function readPage(
  ctx: Context,
  document: Document,
  page: Page,
  turn: Turn,
): Promise<Paragraph[]> {
  return withScratch(ctx, async (folder) => {
    const { path, size } = await pictureOf(ctx, document, page, `${folder}/page.jpg`, turn);
    const found = await recogniseLines(ctx, path, document.ocrLanguages, turn);
    const [pixels, points] = [wholeOf(size), page.picture ?? wholeOf(page)];
    return paragraphsOf(inReadingOrder(found)).map((lines) => ({
      lang: languageOf(spell(wordsOf(lines)), document.ocrLanguages),
      confidence: clamp(meanScore(lines), 0, 1),
      lines: moveLines(lines, (box) => carryRect(box, pixels, points), 0),
    }));
  });
}

// OCR of one page: from its picture to paragraphs in reading order, in points.
import { JpegEmbedder } from "pdf-lib";

import { carryRect, clamp, wholeOf } from "@/core/geometry/rects";
import { addTurn, turnRect, turnSize } from "@/core/geometry/turns";
import type { Turn } from "@/core/jobs";
import { languageOf } from "@/core/text/languages";
import { moveLines, paragraphsOf, spell, wordsOf } from "@/core/text/lines";
import { inReadingOrder } from "@/core/text/order";
import { lineScore, withoutScraps } from "@/core/text/plausible";
import type { Rect, Rotation, Size } from "@/types/geometry";
import type { Language, Page } from "@/types/library";
import type { RecognisedLine } from "@/types/recogniser";
import type { Paragraph } from "@/types/text";

import type { Context } from "../context";
import { withScratch } from "../storage";
import { recallOrRecognise } from "./ahead";
import { recogniseLines } from "./recognise";
import { findUprightTurn } from "./upright";

interface Request {
  filePath: string;
  page: Page;
  languages: Language[];
  turn: Turn;
}

interface Seen {
  lines: RecognisedLine[];
  /** Of the picture that was read, after the turn that righted it. */
  size: Size;
  righted: Rotation;
}

/**
 * A4 at 240 dpi, where 9 pt vowel signs still stand apart. It is an area, so that a long receipt
 * stays wide enough to read.
 */
const RENDERED_PIXELS = 1979 * 2800;
const QUALITY = 0.9;

/** Print that is the right way up scores more than this, even in a poor scan. */
const UPRIGHT = 0.65;

const totalScore = (lines: RecognisedLine[]) =>
  lines.reduce((sum, line) => sum + lineScore(line), 0);

async function seeScan(ctx: Context, path: string, { languages, turn }: Request): Promise<Seen> {
  const { width, height } = await JpegEmbedder.for(await ctx.files.read(path));
  const lines = await recallOrRecognise(ctx, path, languages, turn);
  return { lines, size: { width, height }, righted: 0 };
}

/** An imported scan may lie sideways in its file. The page stays so, but is read upright. */
function seeImport(ctx: Context, { filePath, page, languages, turn }: Request): Promise<Seen> {
  return withScratch(ctx, async (folder) => {
    const [shown, turned] = [`${folder}/shown.jpg`, `${folder}/turned.jpg`];
    const scale = Math.sqrt(RENDERED_PIXELS / (page.width * page.height));
    const view = { path: filePath, index: page.index, scale, to: shown, quality: QUALITY };
    const size = await ctx.engine.call("renderPage", view, turn);
    const lines = await recogniseLines(ctx, shown, languages, turn);

    const readsWell = totalScore(lines.filter((line) => !line.turn)) > UPRIGHT * lines.length;
    const righted = readsWell ? 0 : await findUprightTurn(ctx, shown, turn);
    if (righted === 0) return { lines, size, righted };
    return {
      size: await ctx.device.images.redraw(shown, turned, { turn: righted, quality: QUALITY }),
      lines: await recogniseLines(ctx, turned, languages, turn),
      righted,
    };
  });
}

export async function readPage(ctx: Context, request: Request): Promise<Paragraph[]> {
  const { page, languages } = request;
  const seen = await (page.imagePath
    ? seeScan(ctx, page.imagePath, request)
    : seeImport(ctx, request));
  const back = addTurn(0, -seen.righted);
  const [pixels, points] = [wholeOf(turnSize(seen.size, back)), page.picture ?? wholeOf(page)];
  const toPage = (box: Rect) => carryRect(turnRect(box, seen.size, back), pixels, points);
  return paragraphsOf(inReadingOrder(withoutScraps(seen.lines))).map((lines) => ({
    lang: languageOf(spell(wordsOf(lines)), languages),
    confidence: clamp(totalScore(lines) / lines.length, 0, 1),
    lines: moveLines(lines, toPage, back),
  }));
}

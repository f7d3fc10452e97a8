// Reads and writes a page's text. The search index is written with it, and goes with it.
import { isVisible } from "@/core/text/fold";
import { indexText } from "@/core/text/hits";
import { boxOf, keepWords, plainText, wordsOf } from "@/core/text/lines";
import { bestReading, missingFromFile, NO_TEXT, searchedReadings } from "@/core/text/readings";
import type { Line, OcrBlock, PageTextRecord } from "@/types/text";

import { defineTable, type Queries } from "../database";
import { addToIndex } from "./indexing";
import { packLines, unpackLines } from "./packing";

type StoredBlock = Omit<OcrBlock, "id" | "lines"> & { lines: string };

const ocrBlocks = defineTable<StoredBlock>("ocrBlocks", {
  pageId: "plain",
  text: "plain",
  x: "plain",
  y: "plain",
  w: "plain",
  h: "plain",
  lang: "plain",
  confidence: "plain",
  lines: "plain",
});

export interface TextRow {
  sound: number;
  recognised: number;
  correctedText: string | null;
  correctedLines: string;
  layer: string;
  blocks: string;
}

/** Selects a `TextRow`. Being one statement, it never sees half of a write. */
export const TEXT_COLUMNS = `sound, recognised, correctedText, correctedLines, layer, (
  SELECT json_group_array(json_object('lang', lang, 'confidence', confidence, 'lines', lines)
    ORDER BY rowid)
  FROM ocrBlocks WHERE ocrBlocks.pageId = pageTexts.pageId) AS blocks`;

export function recordOf(row: TextRow): PageTextRecord {
  const blocks: Pick<StoredBlock, "lang" | "confidence" | "lines">[] = JSON.parse(row.blocks);
  const paragraphs = blocks.map((block) => ({ ...block, lines: unpackLines(block.lines) }));
  const text = row.correctedText;
  return {
    layer: unpackLines(row.layer),
    sound: row.sound === 1,
    recognised: row.recognised ? paragraphs : null,
    correction: text === null ? null : { text, lines: unpackLines(row.correctedLines) },
  };
}

/** Null for a page that has been neither indexed nor read. */
export async function readPageText(db: Queries, pageId: string): Promise<PageTextRecord | null> {
  const [row] = await db.all<TextRow>(`SELECT ${TEXT_COLUMNS} FROM pageTexts WHERE pageId = ?`, [
    pageId,
  ]);
  return row ? recordOf(row) : null;
}

/** Drops the words that show nothing, which the index could not count. */
function tidy({ layer, sound, recognised, correction }: PageTextRecord): PageTextRecord {
  const visible = (lines: Line[]) => keepWords(lines, ({ text }) => isVisible(text));
  const paragraphs = recognised?.map((block) => ({ ...block, lines: visible(block.lines) }));
  return {
    layer: visible(layer),
    sound,
    recognised: paragraphs?.filter(({ lines }) => lines.length > 0) ?? null,
    correction: correction && { ...correction, lines: visible(correction.lines) },
  };
}

/** Replaces all of a page's text. Null leaves the page as if it had never been read. */
export async function writePageText(
  tx: Queries,
  pageId: string,
  given: PageTextRecord | null,
): Promise<void> {
  await tx.run("DELETE FROM pageTexts WHERE pageId = ?", [pageId]);
  if (!given) return;
  const record = tidy(given);
  const { layer, sound, recognised, correction } = record;
  await tx.run("INSERT INTO pageTexts VALUES (?, ?, ?, ?, ?, ?)", [
    pageId,
    Number(sound),
    Number(recognised !== null),
    correction?.text ?? null,
    packLines(correction?.lines ?? []),
    packLines(layer),
  ]);
  await ocrBlocks.insert(
    tx,
    (recognised ?? []).map(({ lines, ...facts }) => ({
      ...facts,
      ...boxOf(wordsOf(lines)),
      pageId,
      text: plainText(lines),
      lines: packLines(lines),
    })),
  );
  const text = indexText(searchedReadings(record));
  if (text) await addToIndex(tx, pageId, text);
}

/** How many of a document's pages have neither a sound text layer nor OCR. */
export async function countUnread(db: Queries, documentId: string): Promise<number> {
  return (await db.all("SELECT 1 FROM unreadPages WHERE documentId = ?", [documentId])).length;
}

/** The page's one reading, for snapping and headings. */
export async function shownLines(db: Queries, pageId: string): Promise<Line[]> {
  return bestReading((await readPageText(db, pageId)) ?? NO_TEXT);
}

/** The ids of the only pages that can have `hiddenLines`, found with no text unpacked. */
export async function pagesWithHiddenText(db: Queries, documentId: string): Promise<Set<string>> {
  const rows = await db.all<{ id: string }>(
    `SELECT id FROM pages JOIN pageTexts ON pageId = id
     WHERE documentId = ? AND (recognised OR correctedText IS NOT NULL)`,
    [documentId],
  );
  return new Set(rows.map(({ id }) => id));
}

/** What a shared copy adds to the page as invisible text. */
export async function hiddenLines(db: Queries, pageId: string): Promise<Line[]> {
  return missingFromFile((await readPageText(db, pageId)) ?? NO_TEXT);
}

// The pages that wait to be read. The queue is a table, so it survives a restart, and a page's
// ticket goes when the page does.
import type { Language } from "@/types/library";

import type { Queries } from "../database";
import { updateDocument } from "../library";

/** "again" reads a page whatever it holds; "afresh" also gives up the user's correction. */
type OcrWish = "never" | "ifNeeded" | "again" | "afresh";

export interface Ticket {
  ticket: number;
  pageId: string;
  documentId: string;
  index: number;
  ocr: OcrWish;
  /** 1 where the user asked for it, and so waits for it. */
  asked: number;
  /** 1 for an imported page whose own text has yet to be taken out. */
  lacksLayer: number;
  /** How often the page was begun and never finished. */
  tries: number;
}

export interface Focus {
  documentId: string;
  index: number;
}

const OF_DOCUMENT = "pageId IN (SELECT id FROM pages WHERE documentId = ?)";

const WAITING = "readingQueue JOIN pages ON pages.id = pageId WHERE NOT stopped";

/** Text layers, which are quick, then what the user asked for, then from the page on screen on. */
export function nextTickets(
  db: Queries,
  focus: Focus,
  except: string[],
  limit: number,
): Promise<Ticket[]> {
  return db.all<Ticket>(
    `SELECT ticket, pageId, documentId, "index", ocr, asked, tries, documentId = ? AS inView,
       imagePath IS NULL AND NOT EXISTS (SELECT 1 FROM pageTexts WHERE pageId = pages.id)
         AS lacksLayer
     FROM ${WAITING} AND documentId NOT IN (SELECT value FROM json_each(?))
     ORDER BY lacksLayer DESC, asked DESC, inView DESC, inView AND "index" >= ? DESC, ticket
     LIMIT ?`,
    [focus.documentId, JSON.stringify(except), focus.index, limit],
  );
}

export function countWaiting(db: Queries) {
  return db.all<{ documentId: string; waiting: number; first: number; total: number }>(
    `SELECT documentId, count(*) AS waiting, min("index") AS first,
       (SELECT pageCount FROM documents WHERE id = documentId) AS total
     FROM ${WAITING} GROUP BY +documentId`,
  );
}

/** Gives its final state to each document that is "running" with no page left to wait for. */
export async function settleStates(db: Queries): Promise<void> {
  const ended = `ocrState = 'running'
    AND NOT EXISTS (SELECT 1 FROM ${WAITING} AND documentId = documents.id)`;
  // Asking first spares the screens a change that changes nothing.
  if ((await db.all(`SELECT 1 FROM documents WHERE ${ended}`)).length === 0) return;
  await db.run(
    `UPDATE documents SET ocrState = CASE
       WHEN EXISTS (SELECT 1 FROM unreadPages WHERE documentId = documents.id) THEN 'failed'
       WHEN EXISTS (SELECT 1 FROM pages JOIN readingQueue ON pageId = pages.id
         WHERE documentId = documents.id) THEN 'failed'
       WHEN EXISTS (SELECT 1 FROM pages JOIN pageTexts ON pageId = pages.id
         WHERE documentId = documents.id AND recognised) THEN 'done'
       ELSE 'none' END
     WHERE ${ended}`,
  );
}

/**
 * Marks the document's pages that lack text, to be indexed and, with `ocr`, recognised where they
 * need it. The work starts by itself once `tx` is committed.
 */
export async function queueReading(
  tx: Queries,
  documentId: string,
  { ocr, languages }: { ocr: boolean; languages: Language[] },
): Promise<void> {
  await tx.run(
    `INSERT INTO readingQueue (pageId, ocr, asked)
     SELECT id, ?, imagePath IS NOT NULL FROM unreadPages
     WHERE documentId = ? AND (? OR lacksLayer) ORDER BY "index"
     ON CONFLICT (pageId) DO UPDATE SET ocr = excluded.ocr WHERE ocr = 'never'`,
    [ocr ? "ifNeeded" : "never", documentId, Number(ocr)],
  );
  const ocrState = ocr ? "running" : undefined;
  await updateDocument(tx, documentId, { ocrLanguages: languages, ocrState });
  await settleStates(tx);
}

export async function queuePages(tx: Queries, pageIds: string[], ocr: OcrWish): Promise<void> {
  await tx.run(
    "INSERT OR REPLACE INTO readingQueue (pageId, ocr, asked) SELECT value, ?, 1 FROM json_each(?)",
    [ocr, JSON.stringify(pageIds)],
  );
}

/** So that a page which always fails does not keep those after it from being read. */
export async function sendToBack(db: Queries, ticket: number): Promise<void> {
  await db.run(
    `INSERT OR REPLACE INTO readingQueue (pageId, ocr, asked, stopped)
     SELECT pageId, ocr, asked, stopped FROM readingQueue WHERE ticket = ?`,
    [ticket],
  );
}

/** The tickets stay, so that only `restartTickets` takes the run up again, where it stopped. */
export async function stopTickets(tx: Queries, documentId: string): Promise<void> {
  const stopped = await tx.run(
    `UPDATE readingQueue SET stopped = 1 WHERE NOT stopped AND ${OF_DOCUMENT}`,
    [documentId],
  );
  if (stopped > 0) await updateDocument(tx, documentId, { ocrState: "failed" });
}

export async function restartTickets(tx: Queries, documentId: string): Promise<void> {
  await tx.run(`UPDATE readingQueue SET stopped = 0, tries = 0, asked = 1 WHERE ${OF_DOCUMENT}`, [
    documentId,
  ]);
}

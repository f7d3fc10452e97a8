// Loads an indexed page and finds a pattern on it.
import { findHits } from "@/core/text/hits";
import { searchedReadings } from "@/core/text/readings";

import type { Queries } from "../database";
import { recordOf, TEXT_COLUMNS, type TextRow } from "../text/records";

/** A page that has been deleted meanwhile has no hits. */
export async function hitsOnPage(db: Queries, pageId: string, pattern: RegExp) {
  const [row] = await db.all<TextRow & { text: string }>(
    `SELECT ${TEXT_COLUMNS}, text FROM pageTexts JOIN indexedPages USING (pageId)
     CROSS JOIN searchIndex ON searchIndex.rowid = entry WHERE pageTexts.pageId = ?`,
    [pageId],
  );
  return row ? findHits(searchedReadings(recordOf(row)), row.text, pattern) : [];
}

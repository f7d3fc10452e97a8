// Offers a document's heading as its name.
import { mendName } from "@/core/names";
import { findHeading } from "@/core/text/heading";

import type { Queries } from "../database";
import { shownLines } from "./records";

/** Follows the naming rules. Null while the first page is unread, as its layer may be garbled. */
export async function headingOf(db: Queries, documentId: string): Promise<string | null> {
  const [page] = await db.all<{ id: string }>(
    `SELECT id FROM pages WHERE documentId = ? AND "index" = 0
     AND NOT EXISTS (SELECT 1 FROM unreadPages WHERE unreadPages.id = pages.id)`,
    [documentId],
  );
  const heading = page && findHeading(await shownLines(db, page.id));
  return heading ? mendName(heading) : null;
}

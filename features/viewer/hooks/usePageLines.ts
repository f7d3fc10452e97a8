import { useStored } from "@/hooks/useStored";
import { shownLines, TEXT_TABLES } from "@/services/text";

/** A page's text, from its own layer or from OCR. */
export function usePageLines(pageId: string, enabled = true) {
  return useStored({
    key: ["shownLines", pageId],
    tables: TEXT_TABLES,
    enabled,
    read: ({ db }) => shownLines(db, pageId),
  });
}

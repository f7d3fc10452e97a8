// Follows the page that the user is on: OCR reads it first, and the document reopens at it.
import { useEffect } from "react";

import { updateDocument } from "@/services/library";
import { readFirst } from "@/services/ocr";

import type { Visit } from "../store/visit";

/** Pages that only fly past are not written down. */
const DWELL_MS = 600;

export function useBookmark({ ctx, document, state }: Visit): void {
  useEffect(() => {
    let noted = document.lastPage;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function note() {
      const { page } = state.getState();
      readFirst(ctx, document.id, page);
      // A lost bookmark is not worth interrupting the reading for, even on a full disk.
      if (page !== noted) updateDocument(ctx.db, document.id, { lastPage: page }).catch(() => {});
      noted = page;
    }

    note();
    const unsubscribe = state.subscribe((now, before) => {
      if (now.page === before.page) return;
      clearTimeout(timer);
      timer = setTimeout(note, DWELL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      note();
    };
  }, [ctx, document, state]);
}

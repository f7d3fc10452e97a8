// Follows the pages that are scanned but not saved yet.
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import { draftStore, pagesOf } from "@/services/draft";
import type { DraftPage } from "@/types/draft";

import { useApp } from "./useApp";

/** The pages of the new scan, or those being added to one saved document. */
export function useDraftPages(documentId: string | null = null): DraftPage[] {
  return useStore(
    draftStore(useApp()),
    useShallow((draft) => pagesOf(draft, documentId)),
  );
}

/** Undefined once the page is saved or deleted. */
export function useDraftPage(id: string): DraftPage | undefined {
  return useStore(draftStore(useApp()), ({ pages }) => pages.find((page) => page.id === id));
}

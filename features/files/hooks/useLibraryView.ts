// Turns the library, the chosen shelf and the typed query into what Files shows.
import { useDeferredValue, useState } from "react";

import { useSetting } from "@/hooks/useSetting";
import { useStored } from "@/hooks/useStored";
import { countDocuments, type Entry, listDocuments, type Shelf } from "@/services/catalogue";
import { canSearch, SEARCH_TABLES, searchLibrary } from "@/services/search";
import type { Place } from "@/types/text";

import { idOf, useShelves } from "./useShelves";
import { useBrowsing } from "../store/browsing";

export interface Item {
  document: Entry;
  /** Where a search found its words. */
  place?: Place | null;
}

/** `id` changes when the list is a new one, which starts from its top. */
export type Listed = { id: string; items: Item[]; total: number } & (
  { phase: "shelf"; shelf: Shelf; showMore(): void } | { phase: "found"; unread: boolean }
);

export type LibraryView =
  | { phase: "loading" }
  | { phase: "empty" }
  | { phase: "failed"; error: unknown; retry(): void }
  | Listed;

/** Rows for three screens. Each further read doubles it, so a long scroll needs few. */
const FIRST_ROWS = 30;

function useListing() {
  const { shelf } = useShelves();
  const sortBy = useSetting("sortBy");
  const id = `${idOf(shelf)} by ${sortBy}`;
  const [grown, setGrown] = useState({ id, limit: FIRST_ROWS });
  const limit = grown.id === id ? grown.limit : FIRST_ROWS;
  const listing = useStored({
    key: ["listing", id, limit],
    tables: ["documents"],
    keepPrevious: true,
    async read({ db }) {
      const entries = await listDocuments(db, { shelf, sortBy, limit });
      const total = entries.length < limit ? entries.length : await countDocuments(db, shelf);
      const nothingAtAll = total === 0 && (await countDocuments(db, "all")) === 0;
      return { id, shelf, total, nothingAtAll, items: entries.map((document) => ({ document })) };
    },
  });
  function showMore() {
    if (listing.data?.items.length === limit) setGrown({ id, limit: 2 * limit });
  }
  return { listing, showMore };
}

export function useLibraryView(): LibraryView {
  const query = useDeferredValue(useBrowsing((browsing) => browsing.query.trim()));
  const searching = canSearch(query);
  const { listing, showMore } = useListing();
  const search = useStored({
    key: ["librarySearch", query],
    tables: SEARCH_TABLES,
    keepPrevious: true,
    read: async (ctx, signal) =>
      searching ? { id: query, ...(await searchLibrary(ctx, query, { signal })) } : null,
  });

  const failed = [listing, search].find(({ isError }) => isError);
  if (failed) return { phase: "failed", error: failed.error, retry: () => void failed.refetch() };
  if (!listing.data) return { phase: "loading" };
  if (listing.data.nothingAtAll) return { phase: "empty" };
  if (searching && search.data) return { phase: "found", ...search.data, items: search.data.hits };
  return { phase: "shelf", ...listing.data, id: listing.data.id + query, showMore };
}

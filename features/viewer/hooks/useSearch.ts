// Keeps the visit's hits in step with a query, and with the pages as OCR reads them.
import { useEffect, useState } from "react";

import { MIN_QUERY_LENGTH } from "@/constants/limits";
import { explain } from "@/core/jobs";
import { useStored } from "@/hooks/useStored";
import { canSearch, searchDocument } from "@/services/search";
import { TEXT_TABLES } from "@/services/text";
import type { Message } from "@/types/messages";

import { useVisit } from "./useVisit";
import { showHits } from "../store/visit";

/** The pages do not jump about for every letter of a word that is still being typed. */
const PAUSE_MS = 250;

/** Gives what there is to say beside the count, if anything. */
export function useSearch(typed: string): Message | null {
  const visit = useVisit();
  const { id } = visit.document;
  const [query, setQuery] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(typed), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data, error, isPlaceholderData } = useStored({
    key: ["searchDocument", id, query],
    tables: TEXT_TABLES,
    keepPrevious: true,
    read: (ctx, signal) => searchDocument(ctx, id, query, signal),
  });
  const hits = data?.hits;
  useEffect(() => showHits(visit, hits ?? []), [visit, hits]);

  if (!canSearch(typed)) return { key: "common.tooShort", values: { least: MIN_QUERY_LENGTH } };
  if (error) return explain(error);
  if (data?.unread) return { key: "viewer.search.unread", values: { count: data.unread } };
  if (hits?.length) return null;
  const settled = data && !isPlaceholderData && query === typed;
  return { key: settled ? "viewer.search.none" : "viewer.search.searching" };
}

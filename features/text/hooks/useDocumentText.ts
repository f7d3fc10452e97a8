// The document whose text is shown, and how much of it is still unread.
import { useStored } from "@/hooks/useStored";
import { getDocument, getPages } from "@/services/library";
import { countUnread, TEXT_TABLES } from "@/services/text";
import type { Document, Page } from "@/types/library";

export interface DocumentText {
  document: Document;
  pages: Page[];
  unread: number;
}

type State =
  | { state: "loading" }
  | { state: "failed"; error: unknown; retry(): void }
  | ({ state: "ready" } & DocumentText);

export function useDocumentText(documentId: string): State {
  const { data, error, refetch } = useStored({
    key: ["documentText", documentId],
    tables: ["documents", ...TEXT_TABLES],
    read: async ({ db }) => ({
      document: await getDocument(db, documentId),
      pages: await getPages(db, documentId),
      unread: await countUnread(db, documentId),
    }),
  });
  if (error) return { state: "failed", error, retry: () => void refetch() };
  return data ? { state: "ready", ...data } : { state: "loading" };
}

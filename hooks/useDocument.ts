import { getDocument } from "@/services/library";

import { useStored } from "./useStored";

/** A document's row as it is now. Undefined until it has been read. */
export function useDocument(id: string) {
  return useStored({
    key: ["document", id],
    tables: ["documents"],
    read: ({ db }) => getDocument(db, id),
  }).data;
}

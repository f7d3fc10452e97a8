import { storageUsed } from "@/services/library";

import { useStored } from "./useStored";

/** How many documents there are, and their bytes. Undefined until it has been read. */
export function useStorageUsed() {
  return useStored({
    key: ["storageUsed"],
    tables: ["documents"],
    read: ({ db }) => storageUsed(db),
  }).data;
}

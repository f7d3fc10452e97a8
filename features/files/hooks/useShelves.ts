// The user's folders, and the part of the library that is in view.
import { useStored } from "@/hooks/useStored";
import { type Folder, listFolders, type Shelf } from "@/services/catalogue";

import { useBrowsing } from "../store/browsing";

export function idOf(shelf: Shelf): string {
  return typeof shelf === "string" ? shelf : shelf.id;
}

/** A folder that has been deleted gives way to the whole library. */
export function useShelves(): { folders: Folder[]; shelf: Shelf; folder?: Folder } {
  const shelfId = useBrowsing((browsing) => browsing.shelfId);
  const { data: folders = [] } = useStored({
    key: ["folders"],
    tables: ["folders"],
    read: ({ db }) => listFolders(db),
  });
  const folder = folders.find(({ id }) => id === shelfId);
  return { folders, folder, shelf: folder ?? (shelfId === "favourites" ? shelfId : "all") };
}

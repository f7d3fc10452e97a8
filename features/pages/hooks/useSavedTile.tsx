// How a saved page shows in the grid. A scanned one can be edited again or retaken.
import { type Tile, usePageActions } from "@/components/pageGrid";
import { useApp } from "@/hooks/useApp";
import { reopenPage } from "@/services/draft";
import { isCardSheet } from "@/services/pages";
import type { Document } from "@/types/library";

import type { Entry } from "./usePlan";
import { SavedPicture } from "../components/SavedPicture";

export function useSavedTile(document: Document): (entry: Entry) => Pick<Tile, "picture" | "menu"> {
  const ctx = useApp();
  const actionsFor = usePageActions();

  return ({ saved, turn }) => {
    const picture = {
      image: saved && <SavedPicture path={document.filePath} page={saved} />,
      turn,
    };
    if (!saved?.imagePath) return { picture, menu: [] };
    const scan = { ...saved, imagePath: saved.imagePath };
    const place = { slot: saved.id, documentId: document.id };
    const { edit, crop, retake } = actionsFor(place, () => reopenPage(ctx, scan, turn));
    // One shot cannot stand in for both sides of a card.
    return { picture, menu: isCardSheet(saved) ? [edit, crop] : [edit, crop, retake] };
  };
}

// A saved page, drawn small by the engine.

import { UncachedImage } from "@/components/UncachedImage";
import { longerSide } from "@/core/geometry/sizes";
import { useStored } from "@/hooks/useStored";
import { THUMBNAIL_SIDE } from "@/services/thumbnails";
import type { Page } from "@/types/library";

export function SavedPicture({ path, page }: { path: string; page: Page }) {
  const view = { path, index: page.index, scale: THUMBNAIL_SIDE / longerSide(page) };
  const { data: uri } = useStored({
    key: ["savedPicture", view],
    tables: [],
    read: ({ engine }, signal) => engine.call("showPage", view, { priority: "screen", signal }),
  });
  return uri ? <UncachedImage uri={uri} contentFit="contain" /> : null;
}

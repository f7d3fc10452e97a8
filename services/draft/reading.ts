// Has the new scan's pages read while the recogniser would idle, so that little is left after Save.
import type { DraftPage } from "@/types/draft";

import type { Context } from "../context";
import { forgetReadings, isReadAhead, readAhead } from "../ocr";
import { getSettings } from "../settings";
import { type Draft, pagesOf } from "./store";

/** A card's sides are read only once they lie on one sheet. */
function finalPictureOf({ kind, steps, drawing }: DraftPage): string[] {
  const isFinal = kind === "paper" && steps.every((step) => step === "encode");
  return isFinal && drawing ? [drawing.path] : [];
}

/** Also forgets the readings of pictures that have been changed or removed. */
export function readNextPage(ctx: Context, draft: Draft): Promise<void> | undefined {
  const pictures = pagesOf(draft).flatMap(finalPictureOf);
  forgetReadings(ctx, (documentId, path) => documentId === null && !pictures.includes(path));

  const languages = draft.savingIn ?? getSettings(ctx).defaultLangs;
  if (languages.length === 0) return undefined;
  const unread = pictures.find((path) => !isReadAhead(ctx, path, languages));
  return unread ? readAhead(ctx, unread, languages) : undefined;
}

// A page as a JPEG, to encode anew or to send as it is.
import { ENCODINGS } from "@/constants/encodings";
import { longerSide } from "@/core/geometry/sizes";
import type { Page } from "@/types/library";

import type { Context } from "../context";

/** High enough to leave no trace in whatever is made of it. */
const QUALITY = 0.92;
/** Pixels to the point: 400 dpi, past which a card or a receipt shows nothing more. */
const MAX_SCALE = 400 / 72;

interface Drawing {
  path: string;
  page: Page;
  to: string;
}

export async function drawPage(
  { engine }: Context,
  { path, page, to }: Drawing,
  signal?: AbortSignal,
) {
  const scale = Math.min(MAX_SCALE, ENCODINGS[0].maskSide / longerSide(page));
  await engine.call(
    "renderPage",
    { path, index: page.index, scale, to, quality: QUALITY },
    { signal },
  );
  return to;
}

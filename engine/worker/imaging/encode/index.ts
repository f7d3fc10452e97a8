// Encodes a page as 1-bit masks of ink over a small JPEG, or as one JPEG where masks would harm it.
import type { Encoding } from "@/constants/encodings";
import { longerSide, scaleTo, shrinkTo } from "@/core/geometry/sizes";
import type { Size } from "@/types/geometry";

import { A_LETTER, A_WORD } from "./cells";
import { encodeG4 } from "./g4";
import { isBlank, liftInk } from "./ground";
import { sortInks } from "./inks";
import { cutMask } from "./mask";
import { type Survey, surveyPage } from "./survey";
import { type Drawable, encodeJpeg, readPixels } from "../../pixels";
import { interleave } from "../../planes";

/** Below this share of `plainSide`, strokes are a pixel wide and need their greys to be read. */
const TOO_SMALL = 0.7;

/** A smallish page is enlarged this much for its mask, so that its letters keep their curves. */
const ENLARGING = 1.5;

/** Enlarging by less than this gains nothing, and takes a third of the encoder's time. */
const WORTH_ENLARGING = 1.1;

/** A page with more inks than this is a picture. Each also costs a reader time to draw. */
const MOST_INKS = 8;

/** With more faint writing than this to its strong writing, a masked page would look patchy. */
const MOST_FAINT = 0.4;

export interface Layers {
  ground: (Size & { bytes: Uint8Array }) | null;
  inks: (Size & { bytes: Uint8Array; color: string })[];
}

function maskSideFor(side: number, { maskSide }: Encoding): number {
  return Math.min(maskSide, maskSide < WORTH_ENLARGING * side ? side : ENLARGING * side);
}

/** The more that the mask leaves to the ground, the sharper the ground is kept. */
function groundSideFor({ counts }: Survey, encoding: Encoding): number {
  if (counts.faint > A_WORD) return encoding.plainSide;
  return counts.detail > A_LETTER ? encoding.detailSide : encoding.groundSide;
}

export async function encodePlain(
  page: Drawable,
  { plainSide, quality }: Encoding,
): Promise<Layers> {
  const size = shrinkTo(page, plainSide);
  return {
    ground: { ...size, bytes: await encodeJpeg(readPixels(page, size), quality) },
    inks: [],
  };
}

export async function encodeLayers(page: Drawable, encoding: Encoding): Promise<Layers> {
  if (longerSide(page) < TOO_SMALL * encoding.plainSide) return encodePlain(page, encoding);
  const size = scaleTo(page, maskSideFor(longerSide(page), encoding));
  const pixels = readPixels(page, size);
  const survey = surveyPage(pixels);
  const { strong, faint } = survey.counts;
  if (faint > MOST_FAINT * strong) return encodePlain(page, encoding);

  const mask = cutMask(survey, size);
  const groundSize = shrinkTo(page, groundSideFor(survey, encoding));
  const under = liftInk(readPixels(page, groundSize), mask);
  const colours = sortInks(pixels, mask, survey, under);
  if (colours.length > MOST_INKS) return encodePlain(page, encoding);

  const inks = colours.map((color, index) => ({
    ...size,
    color,
    bytes: encodeG4(mask.pixels, size, index + 1),
  }));
  if (isBlank(under)) return { ground: null, inks };
  const ground = new ImageData(interleave(under.channels), under.width, under.height);
  return { ground: { ...groundSize, bytes: await encodeJpeg(ground, encoding.quality) }, inks };
}

// Encodes a page as 1-bit masks of ink over a small JPEG, or as one JPEG where masks would harm it.
import type { Encoding } from "@/constants/encodings";
import { longerSide, scaleTo, shrinkTo } from "@/core/geometry/sizes";
import type { Size } from "@/types/geometry";

import { encodeJpeg, readPixels } from "../../pixels";
import { interleave } from "../planes";
import { encodeG4 } from "./g4";
import { isBlank, liftInk } from "./ground";
import { sortInks } from "./inks";
import { cutMask } from "./mask";
import { surveyPage } from "./survey";

/** A small page is enlarged this much for its mask, so that its letters keep their curves. */
const ENLARGING = 1.5;

/** A page with more inks than this is a picture. Each also costs a reader time to draw. */
const MOST_INKS = 8;

/** Cells of detail, about a word's worth, for which the ground is kept sharp. */
const A_WORD = 40;

export interface Layers {
  ground: (Size & { bytes: Uint8Array }) | null;
  inks: (Size & { bytes: Uint8Array; color: string })[];
}

export async function encodePlain(
  page: ImageBitmap,
  { plainSide, quality }: Encoding,
): Promise<Layers> {
  const size = shrinkTo(page, plainSide);
  return {
    ground: { ...size, bytes: await encodeJpeg(readPixels(page, size), quality) },
    inks: [],
  };
}

export async function encodeLayers(page: ImageBitmap, encoding: Encoding): Promise<Layers> {
  const size = scaleTo(page, Math.min(encoding.maskSide, ENLARGING * longerSide(page)));
  const pixels = readPixels(page, size);
  const survey = surveyPage(pixels);
  const { strong, faint, detail } = survey.counts;
  if (faint > encoding.faintShare * strong) return encodePlain(page, encoding);

  const mask = cutMask(survey, size);
  const groundSize = shrinkTo(page, detail > A_WORD ? encoding.detailSide : encoding.groundSide);
  const under = liftInk(readPixels(page, groundSize), mask, size);
  const colours = sortInks(pixels, mask, survey, under);
  if (colours.length > MOST_INKS) return encodePlain(page, encoding);

  const inks = colours.map((color, index) => ({
    ...size,
    color,
    bytes: encodeG4(mask, size, index + 1),
  }));
  if (isBlank(under)) return { ground: null, inks };
  const ground = new ImageData(interleave(under.channels), under.width, under.height);
  return { ground: { ...groundSize, bytes: await encodeJpeg(ground, encoding.quality) }, inks };
}

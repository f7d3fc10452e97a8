// Engine calls that work on a page's pixels.
import type { Size } from "../geometry";

/** A JPEG file. */
export interface PictureLayer extends Size {
  path: string;
}

/** A file of CCITT G4 data (K -1, BlackIs1 false) whose black pixels are painted in one colour. */
export interface InkLayer extends Size {
  path: string;
  /** As #RRGGBB. */
  color: string;
}

/** Layers that each cover the whole picture: the ground first, then each ink over it. */
export interface EncodedPage {
  size: Size;
  /** Null for plain white paper. */
  ground: PictureLayer | null;
  inks: InkLayer[];
}

export interface ImagingCalls {
  /** Encodes a finished page into files whose paths start with `to`. `plain` keeps it one JPEG. */
  encodePage(input: { path: string; to: string; plain: boolean }): EncodedPage;
}

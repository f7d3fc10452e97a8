// Engine calls that work on a page's pixels.
import type { Quad, Size } from "../geometry";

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
  /** The size of all the layers' files. */
  bytes: number;
}

/** How a flattened page is lit, as a small picture that covers it. */
export interface Lighting extends Size {
  /** RGBA as base64: the colour that bare paper would have here, and in A how bare it is. */
  cells: string;
  /** The share of the light that the page's darkest ink gives back, from 0 to 1. */
  ink: number;
}

export interface EncodeInput {
  /** A finished page. */
  path: string;
  /** What the paths of the layers' files start with. */
  to: string;
  /** Keeps the page one JPEG. */
  plain: boolean;
  /** A rung of ENCODINGS; the first by default. */
  level?: number;
  /** Goes down the rungs, and past the last if it must, until the page is no larger than this. */
  maxBytes?: number;
}

export interface ImagingCalls {
  measureLight(input: { path: string; corners: Quad | null }): Lighting;
  encodePage(input: EncodeInput): EncodedPage;
}

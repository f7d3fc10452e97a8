// Pages that are scanned but not saved yet. Paths are relative to the data folder.
import type { EncodedPage } from "./calls/imaging";
import type { Quad, Size } from "./geometry";
import type { Recipe } from "./recipe";

/** What the app does to a new shot, in this order. */
export type Step = "normalise" | "crop" | "draw" | "turn" | "encode";

/** A recipe as it was last drawn. */
export interface Drawing {
  path: string;
  /** A small copy, for the strip and the grid. */
  previewPath: string;
  size: Size;
  recipe: Recipe;
}

export interface DraftPage {
  id: string;
  /** The saved document that the page is being added to; null in a new scan. */
  documentId: string | null;
  /** The id that the page has, or will have, in its document. A retake keeps it. */
  slot: string;
  /** A photo of paper, one side of an ID card, or a saved page that was opened again. */
  kind: "paper" | "card" | "saved";
  /** Whether the photo is a page that has been through a filter already. */
  cleaned: boolean;
  photoPath: string;
  /** Null until the shot has been normalised. Nothing can be drawn from it before that. */
  photoSize: Size | null;
  /** A large photo at half its size, from the "crop" step on. */
  halfPath: string | null;
  /** The size of the file as it came, which the page must not outgrow. */
  photoBytes: number;
  recipe: Recipe;
  /** The parts of the recipe that the user has set, which no late result may change. */
  chosen: (keyof Recipe)[];
  /** Where the finder saw the page; null when it was unsure, or has not looked yet. */
  foundCorners: Quad | null;
  blurred: boolean;
  /** The steps still to do. */
  steps: Step[];
  drawing: Drawing | null;
  /** The drawing as a PDF holds it, made ahead so that Save is quick. */
  encoded: EncodedPage | null;
}

export type FinishedPage = DraftPage & { photoSize: Size; drawing: Drawing };

/** Where a new photo goes: by default, to the end of the new scan. */
export interface Placement {
  documentId?: string | null;
  /** Takes the place of this page. */
  slot?: string;
  card?: boolean;
}

// One visit to a document: where the user is in it, what they are doing, and its marks.
import { createStore, type StoreApi } from "zustand/vanilla";

import { INK_SWATCHES, MARKER_SWATCHES } from "@/constants/swatches";
import { middleOf } from "@/core/geometry/boxes";
import { clamp, wholeOf } from "@/core/geometry/rects";
import { atSamePlace } from "@/core/text/lines";
import { type Change, createMarkHistory, type MarkHistory } from "@/services/annotations";
import type { Context } from "@/services/context";
import type { Annotation, Mark } from "@/types/annotations";
import type { Point, Rect } from "@/types/geometry";
import type { Document, Page } from "@/types/library";
import type { MessageKey } from "@/types/messages";
import type { StackRoutes } from "@/types/routes";
import type { Hit } from "@/types/text";

export type Tool = Mark["kind"] | "eraser";

/** A page's top, or with `rect` a place on it. */
export interface Spot {
  page: number;
  rect?: Rect;
}

export interface PagePoint {
  page: Page;
  at: Point;
}

export interface VisitState {
  /** Whether the app's own page list shows, rather than the phone's reader. It stays once it has. */
  listed: boolean;
  page: number;
  zoom: number;
  /** The part of that page that is on screen, in its points. The reader does not tell. */
  inView: Rect | null;
  /** For whichever view shows the pages, which clears it once it is done. */
  request: Spot | { zoom: number } | null;
  mode: Tool | "search" | null;
  colors: Record<Exclude<Mark["kind"], "signature">, string>;
  fontSize: number;
  /** The note or signature that has the drag box. */
  chosenId: string | null;
  /** What the drag under way would change if it ended now. */
  draft: Change | null;
  hits: Hit[];
  hit: Hit | null;
  /** Why the file cannot be shown, once that is known. */
  broken: MessageKey | null;
}

export interface Opened {
  document: Document;
  pages: Page[];
  annotations: Annotation[];
}

export interface Visit extends Omit<Opened, "annotations"> {
  ctx: Context;
  state: StoreApi<VisitState>;
  marks: MarkHistory;
}

export function startVisit(
  ctx: Context,
  { document, pages, annotations }: Opened,
  { page: asked, query }: StackRoutes["Viewer"],
): Visit {
  const page = clamp(asked ?? document.lastPage, 0, pages.length - 1);
  const [yellow, , blue] = MARKER_SWATCHES;
  const [black, blueInk] = INK_SWATCHES;
  const state = createStore<VisitState>(() => ({
    listed: !ctx.device.Reader || annotations.length > 0 || Boolean(query),
    page,
    zoom: 1,
    inView: null,
    request: null,
    mode: query ? "search" : null,
    colors: {
      highlight: yellow.color,
      underline: blue.color,
      text: black.color,
      pen: blueInk.color,
    },
    fontSize: 14,
    chosenId: null,
    draft: null,
    hits: [],
    hit: null,
    broken: null,
  }));
  return { ctx, document, pages, state, marks: createMarkHistory(ctx, document.id, annotations) };
}

export function setMode({ state }: Visit, mode: VisitState["mode"]): void {
  state.setState({ mode, listed: true, chosenId: null, draft: null, hits: [], hit: null });
}

export function goTo({ state }: Visit, spot: Spot): void {
  state.setState({ request: spot, page: spot.page });
}

/** Where a button puts what a tap would have placed. */
export function middleOfView({ pages, state }: Visit): PagePoint {
  const { page, inView } = state.getState();
  return { page: pages[page], at: middleOf(inView ?? wholeOf(pages[page])) };
}

export function marksOn({ marks }: Visit, page: Page): Annotation[] {
  return marks.store.getState().annotations.filter(({ pageId }) => pageId === page.id);
}

/** Notes and signatures can be chosen, moved and resized. */
export function isMovable(kind: VisitState["mode"]): kind is "text" | "signature" {
  return kind === "text" || kind === "signature";
}

export function chooseMark({ state }: Visit, { id, kind }: Annotation): void {
  state.setState({ mode: kind, chosenId: id });
}

export function showMark(visit: Visit, { pageId, rects }: Annotation): void {
  goTo(visit, { page: visit.pages.findIndex(({ id }) => id === pageId), rect: rects[0] });
}

export function showHit(visit: Visit, hit: Hit): void {
  visit.state.setState({ hit });
  goTo(visit, { page: hit.page, rect: hit.rects[0] });
}

/** Stays on the same place as more is typed or more pages are read; else starts from this page. */
export function showHits(visit: Visit, hits: Hit[]): void {
  const { hit: old, page } = visit.state.getState();
  const same = hits.find(
    (hit) => hit.page === old?.page && atSamePlace(hit.rects[0], old.rects[0]),
  );
  visit.state.setState({ hits, hit: same ?? null });
  if (!same && hits.length > 0) showHit(visit, hits.find((hit) => hit.page >= page) ?? hits[0]);
}

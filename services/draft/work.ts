// Works through the draft's steps in the background, the first page first, whatever is on screen.
import { Cancelled, explain, Refusal } from "@/core/jobs";
import type { DraftPage, FinishedPage, Step } from "@/types/draft";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { readNextPage } from "./reading";
import { groupBySheet } from "./sheets";
import { doNextStep } from "./steps";
import { type Draft, draftStore, mirrorDraft, pagesOf } from "./store";

/**
 * Each lane takes one page at a time. They keep different threads busy, so they run together.
 * With two for a step, the engine measures one page while Skia or the recogniser has another.
 */
const LANES: Step[][] = [["normalise", "crop"], ["draw"], ["draw"], ["turn"], ["turn"], ["encode"]];

const taskOf = ({ id, steps }: DraftPage) => `${steps[0]} ${id}`;

async function advance(ctx: Context, page: DraftPage): Promise<void> {
  const store = draftStore(ctx);
  try {
    await doNextStep(ctx, page).finally(() => mirrorDraft(ctx));
  } catch (error) {
    // A page that changed meanwhile may have lost the very files that the step was reading.
    if (error instanceof Cancelled || !store.getState().pages.includes(page)) return;
    store.setState(({ problems }) => ({ problems: { ...problems, [page.id]: explain(error) } }));
  }
}

/** At each change of the draft, begins one piece of work after another until `begin` finds none. */
function keepWorking(ctx: Context, begin: (draft: Draft) => Promise<void> | undefined): void {
  const { getState, subscribe } = draftStore(ctx);
  let busy = false;
  subscribe(async () => {
    if (busy) return;
    busy = true;
    for (let work = begin(getState()); work; work = begin(getState())) await work;
    busy = false;
  });
}

/** From now on, each change of the draft sets the lanes going. */
export function startWork(ctx: Context): void {
  const inHand = new Set<string>();
  async function take(page: DraftPage) {
    inHand.add(taskOf(page));
    await advance(ctx, page);
    inHand.delete(taskOf(page));
  }
  for (const lane of LANES) {
    keepWorking(ctx, ({ pages, problems }) => {
      const next = pages.find(
        (page) => lane.includes(page.steps[0]) && !problems[page.id] && !inHand.has(taskOf(page)),
      );
      return next && take(next);
    });
  }
  keepWorking(ctx, (draft) => readNextPage(ctx, draft));
}

/** Takes up the pages on which work had stopped, by a failure or by a restart. */
export function retryPages(ctx: Context): void {
  draftStore(ctx).setState({ problems: {} });
}

function isFinished(page: DraftPage): page is FinishedPage {
  return page.steps.length === 0;
}

function refusalOf(pages: DraftPage[], { problems }: Draft): Refusal | undefined {
  for (const [at, sides] of groupBySheet(pages).entries()) {
    const problem = sides.map(({ id }) => problems[id]).find(Boolean);
    if (problem?.key === "errors.unreadablePicture")
      return new Refusal("scan.badShot", { page: at + 1 });
    if (problem) return new Refusal(problem.key, problem.values);
  }
}

/** Waits for the pages of the new scan, or of one document. Refuses if one cannot be finished. */
export function finishedPages(
  ctx: Context,
  documentId: string | null,
  { signal, onProgress }: Job = {},
): Promise<FinishedPage[]> {
  const store = draftStore(ctx);
  let unsubscribe = () => {};
  return new Promise<FinishedPage[]>((resolve, reject) => {
    signal?.addEventListener("abort", () => reject(new Cancelled()));
    unsubscribe = store.subscribe((draft) => {
      const pages = pagesOf(draft, documentId);
      const finished = pages.filter(isFinished);
      const refusal = refusalOf(pages, draft);
      if (refusal) reject(refusal);
      else if (finished.length === pages.length) resolve(finished);
      else onProgress?.({ done: finished.length, total: pages.length });
    });
    retryPages(ctx);
  }).finally(() => unsubscribe());
}

// Works through the draft's steps in the background, the first page first, whatever is on screen.
import { Cancelled, explain, Refusal } from "@/core/jobs";
import type { DraftPage, FinishedPage, Step } from "@/types/draft";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { nextReading } from "./reading";
import { groupBySheet } from "./sheets";
import { doNextStep } from "./steps";
import { type Draft, draftStore, mirrorDraft, pagesOf } from "./store";

/** Each lane takes one page at a time. They keep different threads busy, so they run together. */
const LANES: Step[][] = [["normalise", "crop"], ["draw"], ["turn"], ["encode"]];

function nextIn(lane: Step[], { pages, problems }: Draft): DraftPage | undefined {
  return pages.find(({ id, steps }) => lane.includes(steps[0]) && !problems[id]);
}

async function advance(ctx: Context, lane: Step[]): Promise<void> {
  const store = draftStore(ctx);
  const page = nextIn(lane, store.getState());
  if (!page) return;
  try {
    await doNextStep(ctx, page).finally(() => mirrorDraft(ctx));
  } catch (error) {
    // A page that changed meanwhile may have lost the very files that the step was reading.
    if (error instanceof Cancelled || !store.getState().pages.includes(page)) return;
    store.setState(({ problems }) => ({ problems: { ...problems, [page.id]: explain(error) } }));
  }
}

/** At each change of the draft, does what `next` gives, a piece at a time, until nothing is left. */
function keepWorking(ctx: Context, next: () => (() => Promise<void>) | undefined): void {
  let busy = false;
  draftStore(ctx).subscribe(async () => {
    if (busy) return;
    busy = true;
    for (let work = next(); work; work = next()) await work();
    busy = false;
  });
}

/** From now on, each change of the draft sets the lanes going. */
export function startWork(ctx: Context): void {
  for (const lane of LANES) {
    const work = () => advance(ctx, lane);
    keepWorking(ctx, () => nextIn(lane, draftStore(ctx).getState()) && work);
  }
  keepWorking(ctx, () => nextReading(ctx));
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

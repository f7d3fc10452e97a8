// What screens and waiting jobs can see of the reading queue.
import { createStore } from "zustand/vanilla";

import { Cancelled, explain } from "@/core/jobs";
import type { Job, Progress } from "@/types/jobs";
import type { Message } from "@/types/messages";

import { type Context, perApp } from "../context";
import { forgetReadings } from "./ahead";
import { countWaiting, type Focus } from "./queue";

interface ReadingProgress extends Progress {
  /** The page in hand or next in line, from 0. */
  page: number;
}

/** By document. One that no page waits for is absent. */
export const readingStore = perApp(() =>
  createStore<Partial<Record<string, ReadingProgress>>>(() => ({})),
);

/** Why a document's run stopped, where the user did not stop it. */
export const failureStore = perApp(() => createStore<Partial<Record<string, Message>>>(() => ({})));

interface Desk {
  /** The page on screen. */
  focus: Focus;
  inHand: (Focus & { stop: AbortController }) | null;
  /** Stopped documents whose tickets could not be marked so, as on a full disk. */
  halted: Set<string>;
}

export const deskOf = perApp<Desk>(() => ({
  focus: { documentId: "", index: 0 },
  inHand: null,
  halted: new Set(),
}));

export async function publishProgress(ctx: Context): Promise<void> {
  const counts = await countWaiting(ctx.db);
  const { inHand, halted } = deskOf(ctx);
  const entries = counts
    .filter(({ documentId }) => !halted.has(documentId))
    .map(({ documentId, waiting, first, total }) => {
      const page = inHand?.documentId === documentId ? inHand.index : first;
      return [documentId, { page, done: total - waiting, total }];
    });
  const running = Object.fromEntries(entries);
  forgetReadings(ctx, (documentId) => documentId !== null && !running[documentId]);
  readingStore(ctx).setState(running, true);
  failureStore(ctx).setState(Object.fromEntries(entries.map(([id]) => [id, undefined])));
}

/** For a failure of the database itself. The tickets stay, but nobody waits for them in vain. */
export function failAll(ctx: Context, error: unknown): void {
  const waiting = Object.keys(readingStore(ctx).getState());
  failureStore(ctx).setState(Object.fromEntries(waiting.map((id) => [id, explain(error)])));
  readingStore(ctx).setState({}, true);
}

/** Of the pages that wait, this one and those after it go first. */
export function readFirst(ctx: Context, documentId: string, index: number): void {
  deskOf(ctx).focus = { documentId, index };
}

/** Waits until the document's run has ended, well or not. Cancelling ends only the wait. */
export async function whenRead(ctx: Context, documentId: string, job: Job = {}): Promise<void> {
  await publishProgress(ctx);
  const store = readingStore(ctx);
  return new Promise((resolve, reject) => {
    const look = () => {
      const progress = store.getState()[documentId];
      if (progress && !job.signal?.aborted) return job.onProgress?.(progress);
      unsubscribe();
      job.signal?.removeEventListener("abort", look);
      return job.signal?.aborted ? reject(new Cancelled()) : resolve();
    };
    const unsubscribe = store.subscribe(look);
    job.signal?.addEventListener("abort", look);
    look();
  });
}

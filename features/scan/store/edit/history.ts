// The changes of one visit to Smart Edit, over all the pages seen. Nothing is stored before Apply.
import { createStore } from "zustand/vanilla";

import { UNDO_STEPS } from "@/constants/limits";
import type { Recipe } from "@/types/recipe";

export type Edit = Partial<Pick<Recipe, "filter" | "threshold" | "strokes">>;

/** By page id. */
type Edits = Record<string, Edit>;

/** A step remembers its page, so that undoing it shows what was undone. */
interface Step {
  edits: Edits;
  pageId: string;
}

export interface History extends Step {
  past: Step[];
  future: Step[];
  /** Shown on the page while a slider is held, and no step yet. */
  trial: Edit;
  turnTo(pageId: string): void;
  tryOut(edit: Edit): void;
  /** One step, on the page shown or on all of `pageIds`. */
  change(edit: Edit, pageIds?: string[]): void;
  undo(): void;
  redo(): void;
}

/** A screen reader moves a slider without ever letting go of it, so a trial is kept too. */
export function withTrial({
  edits,
  pageId,
  trial,
}: Pick<History, "edits" | "pageId" | "trial">): Edits {
  return Object.keys(trial).length > 0
    ? { ...edits, [pageId]: { ...edits[pageId], ...trial } }
    : edits;
}

export function createHistory(firstPageId: string) {
  return createStore<History>((set) => {
    const travel = (from: "past" | "future", to: "past" | "future") => () =>
      set((now) => {
        const step = now[from].at(-1);
        if (!step) return now;
        return {
          ...step,
          [from]: now[from].slice(0, -1),
          [to]: [...now[to], { ...step, edits: now.edits }],
          trial: {},
        };
      });

    return {
      pageId: firstPageId,
      edits: {},
      past: [],
      future: [],
      trial: {},
      turnTo: (pageId) => set((now) => ({ pageId, edits: withTrial(now), trial: {} })),
      tryOut: (trial) => set({ trial }),
      change: (edit, pageIds) =>
        set(({ edits, pageId, trial, past }) => {
          const changed = (pageIds ?? [pageId]).map((id) => [
            id,
            { ...edits[id], ...trial, ...edit },
          ]);
          return {
            edits: { ...edits, ...Object.fromEntries(changed) },
            past: [...past, { edits, pageId }].slice(-UNDO_STEPS),
            future: [],
            trial: {},
          };
        }),
      undo: travel("past", "future"),
      redo: travel("future", "past"),
    };
  });
}

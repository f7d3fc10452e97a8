// A document's marks while it is open. Each change shows at once, is stored at once, and can be
// undone; one that cannot be stored is taken back.
import { createStore } from "zustand/vanilla";

import type { Annotation } from "@/types/annotations";

import type { Context } from "../context";
import { applyChange, type Change, storeChange } from "./change";
import { annotationsOfDocument } from "./records";

interface Steps {
  done: Change[];
  undone: Change[];
}

export interface Marks extends Steps {
  annotations: Annotation[];
}

export type MarkHistory = ReturnType<typeof createMarkHistory>;

const reversed = ({ before, after }: Change): Change => ({ before: after, after: before });

export function createMarkHistory(ctx: Context, documentId: string, annotations: Annotation[]) {
  const store = createStore<Marks>(() => ({ annotations, done: [], undone: [] }));

  async function commit(change: Change, steps: Steps): Promise<void> {
    const earlier = store.getState();
    store.setState({ ...steps, annotations: applyChange(earlier.annotations, change) });
    try {
      await storeChange(ctx, documentId, change);
    } catch (error) {
      store.setState({ ...earlier, annotations: await annotationsOfDocument(ctx.db, documentId) });
      throw error;
    }
  }

  return {
    store,
    async make(change: Change): Promise<void> {
      if (change.before.length + change.after.length === 0) return;
      await commit(change, { done: [...store.getState().done, change], undone: [] });
    },
    async undo(): Promise<void> {
      const { done, undone } = store.getState();
      const last = done.at(-1);
      if (last)
        await commit(reversed(last), { done: done.slice(0, -1), undone: [...undone, last] });
    },
    async redo(): Promise<void> {
      const { done, undone } = store.getState();
      const next = undone.at(-1);
      if (next) await commit(next, { done: [...done, next], undone: undone.slice(0, -1) });
    },
  };
}

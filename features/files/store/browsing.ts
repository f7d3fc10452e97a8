// What the user is looking at in Files, and which documents are ticked.
import { createStore, useStore } from "zustand";

import { useApp } from "@/hooks/useApp";
import { type Context, perApp } from "@/services/context";

interface Browsing {
  query: string;
  /** "all", "favourites" or a folder's id. */
  shelfId: string;
  /** In the order ticked, which is the order of a merge. Empty outside selection. */
  selected: string[];
}

const browsingStore = perApp(() =>
  createStore<Browsing>(() => ({ query: "", shelfId: "all", selected: [] })),
);

export function useBrowsing<Part>(pick: (browsing: Browsing) => Part): Part {
  return useStore(browsingStore(useApp()), pick);
}

export function browse(ctx: Context, changes: Partial<Browsing>): void {
  browsingStore(ctx).setState(changes);
}

export function toggleSelected(ctx: Context, id: string): void {
  browsingStore(ctx).setState(({ selected }) => ({
    selected: selected.includes(id) ? selected.filter((other) => other !== id) : [...selected, id],
  }));
}

export function endSelection(ctx: Context): void {
  browse(ctx, { selected: [] });
}

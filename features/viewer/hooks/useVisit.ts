// Gives the Viewer's parts the visit that they belong to.
import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { Marks } from "@/services/annotations";

import type { Visit, VisitState } from "../store/visit";

export const VisitContext = createContext<Visit | null>(null);

export function useVisit(): Visit {
  const visit = useContext(VisitContext);
  if (!visit) throw new Error("No document is open");
  return visit;
}

export function useVisitState<Key extends keyof VisitState>(key: Key): VisitState[Key] {
  return useStore(useVisit().state, (state) => state[key]);
}

export function useMarks<Key extends keyof Marks>(key: Key): Marks[Key] {
  return useStore(useVisit().marks.store, (marks) => marks[key]);
}

// Where the reading of a document's text stands.
import { useStore } from "zustand";

import { failureStore, readingStore } from "@/services/ocr";
import type { Progress } from "@/types/jobs";
import type { Message } from "@/types/messages";

import { useApp } from "./useApp";
import { useDocument } from "./useDocument";

type Reading =
  | { state: "idle" }
  | ({ state: "running"; page: number } & Progress)
  | { state: "stopped"; reason?: Message };

export function useReading(documentId: string): Reading {
  const ctx = useApp();
  const progress = useStore(readingStore(ctx), (all) => all[documentId]);
  const reason = useStore(failureStore(ctx), (all) => all[documentId]);
  const ocrState = useDocument(documentId)?.ocrState;
  if (progress) return { state: "running", ...progress };
  return reason || ocrState === "failed" ? { state: "stopped", reason } : { state: "idle" };
}

// The part that every host page shares: it passes strings on and fetches files for the worker.
import type { EngineEvents, EngineLink } from "@/types/engine";

export interface FileQuestion {
  ticket: number;
  path: string;
}

export interface FileAnswer {
  ticket: number;
  /** Null when the file is missing. */
  blob: Blob | null;
}

export function relay(
  worker: Worker,
  openFile: (path: string) => Promise<Blob>,
  events: EngineEvents,
): EngineLink {
  worker.onerror = () => events.onDeath();
  worker.onmessage = async ({ data }: MessageEvent<string | FileQuestion>) => {
    if (typeof data === "string") return events.onMessage(data);
    const blob = await openFile(data.path).catch(() => null);
    worker.postMessage({ ticket: data.ticket, blob } satisfies FileAnswer);
  };
  return { send: (text) => worker.postMessage(text), stop: () => worker.terminate() };
}

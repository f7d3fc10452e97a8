// Work that must run one piece at a time, the most urgent first.
import { Cancelled } from "./errors";

/** What is on screen, then what the user waits for, then the rest. */
const PRIORITIES = ["screen", "user", "background"] as const;

export type Priority = (typeof PRIORITIES)[number];

export interface Turn {
  priority?: Priority;
  /** Gives up the place in line. Work that has begun must watch the signal itself. */
  signal?: AbortSignal;
}

export type TakeTurn = <Result>(work: () => Promise<Result>, turn?: Turn) => Promise<Result>;

export function createTurns(): TakeTurn {
  const lines = PRIORITIES.map(() => new Set<() => void>());
  let busy = false;

  function callNext() {
    const [begin] = lines.find((line) => line.size > 0) ?? [];
    busy = begin !== undefined;
    begin?.();
  }

  return (work, { priority = "user", signal } = {}) =>
    new Promise((resolve, reject) => {
      const line = lines[PRIORITIES.indexOf(priority)];
      const giveUp = () => {
        line.delete(begin);
        reject(new Cancelled());
      };
      const begin = () => {
        line.delete(begin);
        signal?.removeEventListener("abort", giveUp);
        Promise.resolve().then(work).then(resolve, reject).finally(callNext);
      };
      if (signal?.aborted) return giveUp();
      signal?.addEventListener("abort", giveUp);
      line.add(begin);
      if (!busy) callNext();
    });
}

import type { Job } from "@/types/jobs";

/** One of `count` stages of a job, each of which fills an equal share of its progress bar. */
export function stageOf({ signal, onProgress }: Job, at: number, count: number): Job {
  return {
    signal,
    onProgress: ({ done, total }) => onProgress?.({ done: at + done / total, total: count }),
  };
}

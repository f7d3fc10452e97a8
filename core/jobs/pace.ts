// Long loops on the JS thread stop now and then, so that touches are answered.
import { throwIfCancelled } from "./errors";

/** A third of the 100 ms after which a touch feels ignored; a step may overrun it. */
const SLICE_MS = 30;

/** Gives a function to await between steps. It also ends the loop once the job is cancelled. */
export function createPacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Math.abs(Date.now() - sliceStart) >= SLICE_MS) {
      await new Promise((resume) => setTimeout(resume, 0));
      sliceStart = Date.now();
    }
    throwIfCancelled(signal);
  };
}

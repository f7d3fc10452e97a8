// Typed calls to the worker. They take turns, so each should be about a page's worth of work.
import { Cancelled, createTurns, type Turn } from "@/core/jobs";
import type { CallInput, CallName, CallOutput } from "@/types/engine";
import type { Job } from "@/types/jobs";

import { type EngineNeeds, type Session, startSession } from "./session";

export { EngineDown } from "./session";

/** A cancelled call gets this long to end by itself, since a restart costs more than most calls. */
const CANCEL_GRACE_MS = 1500;

export interface Engine {
  /** Settles only after the last of the call's files is written, so its folder can be removed. */
  call<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    options?: Job & Turn,
  ): Promise<CallOutput<Name>>;
  /** Ends the worker, and with it every file that it holds open. The next call starts another. */
  release(): Promise<void>;
}

export function createEngine(needs: EngineNeeds): Engine {
  const takeTurn = createTurns();
  let current: Session | undefined;

  async function ask(name: CallName, input: unknown, { signal, onProgress }: Job) {
    const session = current?.isAlive() ? current : (current = startSession(needs));
    let grace: ReturnType<typeof setTimeout> | undefined;
    const endSoon = () => (grace = setTimeout(session.end, CANCEL_GRACE_MS));
    signal?.addEventListener("abort", endSoon);
    const [outcome] = await Promise.allSettled([session.ask({ name, input }, onProgress)]);
    signal?.removeEventListener("abort", endSoon);
    clearTimeout(grace);
    if (signal?.aborted) throw new Cancelled();
    if (outcome.status === "rejected") throw outcome.reason;
    return outcome.value;
  }

  return {
    call: <Name extends CallName>(name: Name, input: CallInput<Name>, options = {}) =>
      takeTurn(() => ask(name, input, options), options) as Promise<CallOutput<Name>>,
    release: () => takeTurn(async () => current?.end(), { priority: "screen" }),
  };
}

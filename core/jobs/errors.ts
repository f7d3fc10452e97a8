// The two ways in which work stops on purpose. Any other error is a fault.
import type { Message, MessageKey } from "@/types/messages";

/** Stops work with words that tell the user why. */
export class Refusal extends Error implements Message {
  constructor(
    readonly key: MessageKey,
    readonly values?: Message["values"],
  ) {
    super(key);
  }
}

/** The user, or the screen that asked, no longer wants the result. */
export class Cancelled extends Error {
  constructor() {
    super("Cancelled");
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Cancelled();
}

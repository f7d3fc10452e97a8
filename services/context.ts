// What every service is called with.
import type { Engine } from "@/engine/client";
import type { Device } from "@/types/device";
import type { FileStore } from "@/types/files";

import type { Database } from "./database";

export interface Context {
  device: Device;
  db: Database;
  files: FileStore;
  engine: Engine;
}

/** State that outlives screens, such as a queue: made on first use, once for each running app. */
export function perApp<State>(create: (ctx: Context) => State): (ctx: Context) => State {
  const states = new WeakMap<Context, State>();
  return (ctx) => {
    const state = states.get(ctx) ?? create(ctx);
    states.set(ctx, state);
    return state;
  };
}

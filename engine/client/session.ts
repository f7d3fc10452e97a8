// One life of the worker: its messages, the files that it sends back, and its death.
import { toByteArray } from "base64-js";

import { Refusal } from "@/core/jobs";
import type { EngineHost, EngineReply, EngineRequest } from "@/types/engine";
import type { FileStore } from "@/types/files";
import type { Job } from "@/types/jobs";

import { startWatchdog } from "./watchdog";
import { SIGNALS } from "../host/signals";

export interface EngineNeeds {
  host: EngineHost;
  files: Pick<FileStore, "write" | "append">;
  inForeground(): boolean;
}

export interface Session {
  isAlive(): boolean;
  /** One request at a time. */
  ask(request: EngineRequest, onProgress: Job["onProgress"]): Promise<unknown>;
  end(): void;
}

/** The worker died, hung or could not start. */
export class EngineDown extends Refusal {
  constructor() {
    super("errors.engineDown");
  }
}

type Ending = Extract<EngineReply, { type: "done" | "failed" }> | { type: "died" };

export function startSession({ host, files, inForeground }: EngineNeeds): Session {
  let alive = true;
  let listener: ((reply: EngineReply | Ending) => void) | undefined;
  const link = host.start({
    onMessage: (text) => alive && listener?.(JSON.parse(text)),
    onDeath: end,
  });

  function end() {
    if (!alive) return;
    alive = false;
    listener?.({ type: "died" });
    link.then(
      (started) => started.stop(),
      () => {}, // It never started, so there is nothing to stop.
    );
  }

  async function store({ path, first, base64 }: Extract<EngineReply, { type: "chunk" }>) {
    await files[first ? "write" : "append"](path, toByteArray(base64));
    if (alive) (await link).send(SIGNALS.stored);
  }

  async function ask(request: EngineRequest, onProgress: Job["onProgress"]) {
    const watchdog = startWatchdog(inForeground, end);
    let written = Promise.resolve();
    const ending = await new Promise<Ending>((resolve) => {
      listener = (reply) => {
        watchdog.feed();
        if (reply.type === "alive") return;
        if (reply.type === "progress") return onProgress?.(reply);
        if (reply.type !== "chunk") return resolve(reply);
        written = written.then(() => store(reply));
        written.catch(end);
      };
      link.then((started) => started.send(JSON.stringify(request))).catch(end);
    });
    listener = undefined;
    watchdog.stop();
    await written;

    if (ending.type === "done") return ending.output;
    if (ending.type === "died") throw new EngineDown();
    if (ending.message) throw new Refusal(ending.message.key, ending.message.values);
    // After a fault of its own, the worker's wasm heap cannot be trusted.
    end();
    throw new Error(`${request.name}: ${ending.reason}`);
  }

  return { isAlive: () => alive, ask, end };
}

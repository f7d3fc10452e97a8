// The worker's end of the wire: strings to and from the app, and Blobs from the host page.
import { Refusal } from "@/core/jobs";
import type { EngineCalls, EngineReply, EngineRequest } from "@/types/engine";

import { chunkStored, createOutput } from "./output";
import { rangesInPlace, rangesOf } from "./ranges";
import type { Handlers, Task } from "./task";
import type { FileAnswer, FileQuestion } from "../host/relay";
import { SIGNALS } from "../host/signals";

const waitingFiles = new Map<number, (blob: Blob | null) => void>();
let nextTicket = 0;

function reply(message: EngineReply): void {
  postMessage(JSON.stringify(message));
}

async function open(path: string): Promise<Blob> {
  const ticket = nextTicket++;
  const blob = await new Promise<Blob | null>((resolve) => {
    waitingFiles.set(ticket, resolve);
    postMessage({ ticket, path } satisfies FileQuestion);
  });
  waitingFiles.delete(ticket);
  if (!blob) throw new Refusal("errors.missingFile");
  return blob;
}

async function answer(handlers: Handlers<EngineCalls>, { name, input }: EngineRequest) {
  const { write, send } = createOutput(reply);
  const task: Task = {
    open,
    openRanges: async (path) => (await rangesInPlace(path)) ?? rangesOf(await open(path)),
    write,
    progress: (done, total) => reply({ type: "progress", done, total }),
  };
  try {
    const output = await handlers[name](input as never, task);
    await send();
    reply({ type: "done", output });
  } catch (error) {
    const message = error instanceof Refusal ? { key: error.key, values: error.values } : undefined;
    reply({ type: "failed", reason: String(error), message });
  }
}

export function serve(handlers: Handlers<EngineCalls>): void {
  addEventListener("message", ({ data }: MessageEvent<string | FileAnswer>) => {
    if (typeof data !== "string") waitingFiles.get(data.ticket)?.(data.blob);
    else if (data === SIGNALS.stored) chunkStored();
    else void answer(handlers, JSON.parse(data));
  });
}

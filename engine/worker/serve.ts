// The worker's end of the wire: strings to and from the app, and Blobs from the host page.
import { fromByteArray } from "base64-js";

import { Refusal } from "@/core/jobs";
import type { EngineCalls, EngineReply, EngineRequest } from "@/types/engine";

import type { Handlers, Task } from "./task";
import type { FileAnswer, FileQuestion } from "../host/relay";

/** Small enough for a phone's JS thread to decode between two frames. */
const CHUNK_BYTES = 192 * 1024;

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

function createTask(): Task {
  const begun = new Set<string>();
  return {
    open,
    write(path, bytes) {
      for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
        const base64 = fromByteArray(bytes.subarray(at, at + CHUNK_BYTES));
        reply({ type: "chunk", path, first: !begun.has(path), base64 });
        begun.add(path);
      }
    },
    progress: (done, total) => reply({ type: "progress", done, total }),
  };
}

export function serve(handlers: Handlers<EngineCalls>): void {
  addEventListener("message", async ({ data }: MessageEvent<string | FileAnswer>) => {
    if (typeof data !== "string") return waitingFiles.get(data.ticket)?.(data.blob);
    const { name, input }: EngineRequest = JSON.parse(data);
    try {
      reply({ type: "done", output: await handlers[name](input as never, createTask()) });
    } catch (error) {
      const message =
        error instanceof Refusal ? { key: error.key, values: error.values } : undefined;
      reply({ type: "failed", reason: String(error), message });
    }
  });
}

// The files that a call makes. They are held until it has succeeded, and then sent no faster than
// the app stores them, so that a 200 MB result never piles up on the phone's JS thread.
import { fromByteArray } from "base64-js";

import type { EngineReply } from "@/types/engine";

/** Small enough for a phone's JS thread to decode between two frames. */
const CHUNK_BYTES = 192 * 1024;

/** Enough that the app never waits for the next one. */
const CHUNKS_IN_FLIGHT = 4;

/** Past this, bytes go into a Blob, which the browser may keep on disk. */
const LOOSE_BYTES = 16 * CHUNK_BYTES;

interface Held {
  blobs: Blob[];
  loose: Uint8Array<ArrayBuffer>[];
  looseBytes: number;
}

let inFlight = 0;
let wake: (() => void) | undefined;

export function chunkStored(): void {
  inFlight--;
  wake?.();
}

function joined({ loose, looseBytes }: Held): Uint8Array {
  const bytes = new Uint8Array(looseBytes);
  let at = 0;
  for (const piece of loose) {
    bytes.set(piece, at);
    at += piece.length;
  }
  return bytes;
}

export function createOutput(reply: (message: EngineReply) => void) {
  const files = new Map<string, Held>();

  function write(path: string, bytes: Uint8Array): void {
    const held = files.get(path) ?? { blobs: [], loose: [], looseBytes: 0 };
    files.set(path, held);
    held.loose.push(bytes.slice());
    held.looseBytes += bytes.length;
    if (held.looseBytes < LOOSE_BYTES) return;
    held.blobs.push(new Blob(held.loose.splice(0)));
    held.looseBytes = 0;
    reply({ type: "alive" });
  }

  async function send(): Promise<void> {
    for (const [path, held] of files) {
      let first = true;
      for (const part of [...held.blobs, joined(held)]) {
        const bytes = part instanceof Blob ? new Uint8Array(await part.arrayBuffer()) : part;
        for (let at = 0; at < bytes.length; at += CHUNK_BYTES, first = false) {
          if (inFlight >= CHUNKS_IN_FLIGHT) await new Promise<void>((resolve) => (wake = resolve));
          inFlight++;
          const base64 = fromByteArray(bytes.subarray(at, at + CHUNK_BYTES));
          reply({ type: "chunk", path, first, base64 });
        }
      }
    }
  }

  return { write, send };
}

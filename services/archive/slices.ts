// How a file's bytes pass through on their way into or out of an archive.
import { checksum } from "@/core/archive/checksum";
import { createPacer } from "@/core/jobs";
import { EngineDown } from "@/engine/client";

import type { Context } from "../context";

export const SLICE_BYTES = 512 * 1024;

/** Below this, asking the engine takes longer than the sum. */
const SMALL_BYTES = 16 * 1024;

/** The engine is far quicker at it, but a backup must be possible without the engine. */
export async function checksumOf(
  { engine, files }: Context,
  path: string,
  size: number,
  signal?: AbortSignal,
) {
  try {
    if (size > SMALL_BYTES) return await engine.call("checksumFile", { path }, { signal });
  } catch (error) {
    if (!(error instanceof EngineDown)) throw error;
  }
  const pace = createPacer(signal);
  return checksum(size, (offset, length) =>
    pace().then(() => files.read(path, { offset, length })),
  );
}

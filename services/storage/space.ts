// Refuses a large job before it starts, where the disk cannot hold its result.
import { MB } from "@/constants/limits";
import { Refusal } from "@/core/jobs";

import type { Context } from "../context";

/** Left free for SQLite's journal, so that the user can still delete something. */
const RESERVE = 2 * MB;

export async function requireSpace({ files }: Context, bytes: number): Promise<void> {
  if ((await files.freeBytes()) < bytes + RESERVE) throw new Refusal("errors.noSpace");
}

// Finds the best rung of a ladder of encodings that keeps under a limit, in few tries.
import { formatBytes } from "@/core/format/bytes";
import { clamp } from "@/core/geometry/rects";
import { Refusal } from "@/core/jobs";

/** About what a rung weighs beside the one above it. */
export const STEP = 0.8;

export interface Sized {
  path: string;
  bytes: number;
}

/** Even the last legible rung is over the limit. */
export class TooLarge extends Refusal {
  constructor(
    name: string,
    readonly smallest: number,
    key: "export.tooLarge" | "export.farTooLarge" = "export.tooLarge",
  ) {
    super(key, { name, smallest: formatBytes(smallest) });
  }
}

interface Ladder<Try> {
  rungs: number;
  limit: number;
  /** A guess at the size on the top rung. */
  topBytes: number;
  tryRung(rung: number): Promise<Try>;
}

/** Gives the highest rung that fits, or else the last, each with what came of it. */
export async function climbDown<Try extends { bytes: number }>(ladder: Ladder<Try>) {
  const { rungs, limit, topBytes, tryRung } = ladder;
  const tries: Try[] = [];
  let [over, under] = [-1, rungs];
  for (let [rung, bytes] = [0, topBytes]; under - over > 1;) {
    rung = clamp(rung + Math.ceil(Math.log(limit / bytes) / Math.log(STEP)), over + 1, under - 1);
    ({ bytes } = tries[rung] = await tryRung(rung));
    if (bytes <= limit) under = rung;
    else over = rung;
  }
  const rung = Math.min(under, rungs - 1);
  return { ...tries[rung], rung };
}

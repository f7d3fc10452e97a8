// Some of a document's pages as a PDF, with nothing of its other pages and nothing added.
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { AS_IT_IS, startTries } from "./fit/tries";
import { readOrder } from "./order";

interface Wanted {
  id: string;
  pages: number[];
  /** A scratch folder, which the caller removes. */
  folder: string;
}

/** Gives its path. The pages keep the document's order. */
export async function writeExcerpt(ctx: Context, { id, pages, folder }: Wanted, job: Job) {
  const order = { ...(await readOrder(ctx, id, { pages })), annotations: [] };
  const tries = await startTries(ctx, order, folder, job);
  const [plan] = await tries.plansOn(AS_IT_IS);
  return (await tries.write(plan, { recognised: false })).path;
}

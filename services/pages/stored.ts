// Reads the pages that are taken from stored PDFs as they are.
import { stageOf } from "@/core/jobs";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { readExcerpt } from "../export";
import type { Composed } from "../pdf";
import type { Part } from "./parts";

/** Each document's stored pages are read in one go, so that its fonts come only once. */
export async function readStored(ctx: Context, parts: Part[], scratch: string, job: Job) {
  const composed = parts.map(({ page, stored }): Composed =>
    stored ? { turn: stored.turn } : { picture: { ...page, sheet: page } },
  );
  const documents = [...new Set(parts.flatMap(({ stored }) => stored?.document ?? []))];
  for (const [done, document] of documents.entries()) {
    const own = parts.flatMap(({ stored }, at) =>
      stored?.document === document ? { at, index: stored.index } : [],
    );
    const wanted = {
      id: document.id,
      pages: own.map(({ index }) => index),
      folder: `${scratch}/${done}`,
    };
    const excerpt = await readExcerpt(ctx, wanted, stageOf(job, done, documents.length));
    for (const { at, index } of own) composed[at].original = excerpt.get(index);
  }
  return composed;
}

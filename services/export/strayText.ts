// A page that was cut from a longer one often holds the text of the rest, out of sight. Copied as
// it is, it would give away what the pages that are left out say.
import { createPacer } from "@/core/jobs";
import { spell } from "@/core/text/lines";
import type { Job } from "@/types/jobs";
import type { Page } from "@/types/library";
import type { Line } from "@/types/text";

import type { Context } from "../context";
import { getPages } from "../library";
import { readPageText } from "../text";
import type { Order } from "./order";

/** A shorter phrase, as of a printer's note beside the page, could match another page by chance. */
const TELLING_LENGTH = 6;

/** Each two neighbouring words, and a word that stands alone. */
function phrasesIn(lines: Line[]): string[] {
  return lines
    .flatMap(({ words }) =>
      words.length > 1 ? words.slice(1).map((word, at) => spell([words[at], word])) : spell(words),
    )
    .filter((phrase) => phrase.length >= TELLING_LENGTH);
}

/** For each of the order's pages, whether it hides words that only a page left out shows. */
export async function findStrayText(ctx: Context, { document, pages }: Order, { signal }: Job) {
  if (document.source === "scan" || pages.length === document.pageCount) return [];
  const path = document.filePath;

  async function shownOn({ id, index }: Page): Promise<Line[]> {
    const indexed = await readPageText(ctx.db, id);
    if (indexed) return indexed.layer;
    const [read] = await ctx.engine.call("readTextLayer", { path, indexes: [index] }, { signal });
    return read.lines;
  }

  const hidden = new Map<string, string[]>();
  for (const { id, index } of pages) {
    hidden.set(id, phrasesIn(await ctx.engine.call("readCutText", { path, index }, { signal })));
  }
  const [unseen, theirs] = [new Set([...hidden.values()].flat()), new Set<string>()];
  const pace = createPacer(signal);
  for (const page of await getPages(ctx.db, document.id)) {
    if (unseen.size === 0) break;
    await pace();
    for (const phrase of phrasesIn(await shownOn(page))) {
      if (hidden.has(page.id)) unseen.delete(phrase);
      else if (unseen.has(phrase)) theirs.add(phrase);
    }
  }
  return [...hidden.values()].map((own) => own.some((one) => unseen.has(one) && theirs.has(one)));
}

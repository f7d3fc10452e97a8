// Where in the document links and bookmarks lead (12.3.2).
import { PDFName, type PDFObject } from "pdf-lib";

import type { Leaf } from "./pages";
import type { Reader } from "./reader";
import type { Stored } from "./source";
import { dictOf, itemsOf, numberOf, textOf } from "./values";

/**
 * Gives the page and the view of it: empty where they are missing, and undefined for what does not
 * lead into the document at all.
 */
export type Locate = (link: Stored) => Promise<PDFObject[] | undefined>;

/** 12.3.2.3: names are kept in a dictionary, or in a tree (7.9.6). */
async function readNamed(pdf: Reader) {
  const root = await pdf.get(pdf.trailer, "Root");
  const listed = dictOf(await pdf.get(root, "Dests"))?.entries() ?? [];
  const named = new Map(listed.map(([name, place]) => [textOf(name), place]));
  const nodes = new Set([await pdf.get(root, "Names", "Dests")]);
  for (const node of nodes) {
    for (const kid of itemsOf(await pdf.get(node, "Kids"))) nodes.add(kid);
    const pairs = itemsOf(await pdf.get(node, "Names"));
    for (let at = 0; at < pairs.length; at += 2) {
      await pdf.pace();
      named.set(textOf(await pdf.resolve(pairs[at])), pairs[at + 1]);
    }
  }
  return named;
}

export function createLocator(pdf: Reader, pages: Leaf[]): Locate {
  let named: Awaited<ReturnType<typeof readNamed>> | undefined;

  return async (link) => {
    const goes = (await pdf.get(link, "A", "S")) === PDFName.of("GoTo");
    const given = await (goes ? pdf.get(link, "A", "D") : pdf.get(link, "Dest"));
    if (!given) return undefined;
    const name = textOf(given);
    const place = name ? (named ??= await readNamed(pdf)).get(name) : given;
    const [page, ...view] = itemsOf((await pdf.get(place, "D")) ?? (await pdf.resolve(place)));
    // Some writers give the page's number, as is right only for a page of another file.
    return page ? [pages[numberOf(page)]?.ref ?? page, ...view] : [];
  };
}

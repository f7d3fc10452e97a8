// Many writers give all pages one list of resources (7.8.3). Copied whole, it would bring along
// the pictures of pages that are left out.
import { type PDFDict, PDFName, type PDFObject } from "pdf-lib";

import { skim } from "../read/content";
import type { Reader } from "../read/reader";
import { type Stored, StoredStream } from "../read/source";
import { dictOf, entry } from "../read/values";
import { make } from "../write/objects";

const CATEGORIES = [
  "XObject",
  "Font",
  "Pattern",
  "ExtGState",
  "Shading",
  "ColorSpace",
  "Properties",
];

/** 8.6.5.6: these apply without being named. */
const IMPLIED = ["DefaultGray", "DefaultRGB", "DefaultCMYK"].map(PDFName.of);

/** The content of a form, a tiling pattern or a Type 3 font. */
export async function drawingsOf(pdf: Reader, value?: Stored): Promise<Stored[]> {
  if (value instanceof StoredStream)
    return entry(value, "BBox") && !entry(value, "ShadingType") ? [value] : [];
  return dictOf(await pdf.get(value, "CharProcs"))?.values() ?? [];
}

async function listsOf(pdf: Reader, owner?: Stored): Promise<[string, PDFDict][]> {
  const lists: [string, PDFDict][] = [];
  const resources = await pdf.get(owner, "Resources");
  for (const category of CATEGORIES.filter((key) => entry(resources, key))) {
    const list = dictOf(await pdf.get(resources, category));
    if (list) lists.push([category, list]);
  }
  return lists;
}

/** Gives the resources that a copy of a page or a form is to have. */
export type Prune = (owner: PDFDict, contents: Stored[]) => Promise<PDFObject | undefined>;

/** Will do where every page is copied, and reads nothing. */
export const keepAll: Prune = async (owner) => entry(owner, "Resources");

/** Keeps the resources that the content names. */
export function createPruner(pdf: Reader): Prune {
  const borrowings = new Map<Stored | undefined, PDFName[]>();

  /** 7.8.3: what a form or a font lacks of its own, it takes from the page. */
  async function borrowedBy(resource?: Stored): Promise<PDFName[]> {
    const { names } = await skim(pdf, await drawingsOf(pdf, resource));
    const own = await listsOf(pdf, resource);
    return names.filter((name) => !own.some(([, list]) => list.has(name)));
  }

  return async (owner, contents) => {
    const lists = await listsOf(pdf, owner);
    const used: Record<string, PDFDict> = {};
    const names = new Set([...IMPLIED, ...(await skim(pdf, contents)).names]);
    for (const name of names) {
      for (const [category, list] of lists) {
        const given = list.get(name);
        if (!given) continue;
        (used[category] ??= make.obj({})).set(name, given);
        const resource = await pdf.resolve(given);
        const borrowed = borrowings.get(resource) ?? (await borrowedBy(resource));
        borrowings.set(resource, borrowed);
        for (const further of borrowed) names.add(further);
      }
    }
    return make.obj(used);
  };
}

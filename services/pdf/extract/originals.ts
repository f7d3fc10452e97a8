// Reads some pages of a PDF, to be copied into a new one. Unlike an update, such a copy leaves no
// trace of what it drops.
import { type PDFDict, PDFRef } from "pdf-lib";

import type { Job } from "@/types/jobs";

import { keptCatalog } from "./catalog";
import { leaveOut } from "./leaveOut";
import { type Bookmark, readOutline } from "./outline";
import { createGatherer, type Gather } from "./parts";
import { createPruner, keepAll } from "./resources";
import { findSplitPages } from "./splitPages";
import type { Context } from "../../context";
import { contentsOf } from "../read/content";
import { createLocator } from "../read/destinations";
import { INHERITED, readPages } from "../read/pages";
import { openReader, type Reader } from "../read/reader";
import { itemsOf, pick } from "../read/values";
import { make } from "../write/objects";

interface Wanted {
  path: string;
  pageCount: number;
  indexes: number[];
  dropsFooter?: boolean;
  /** Whether each page's weight is wanted, which takes reading its content. */
  weighs?: boolean;
}

export interface Origin {
  pdf: Reader;
  gather: Gather;
  outline: Bookmark[];
  /** All of its pages. */
  refs: PDFRef[];
}

export interface Original {
  origin: Origin;
  ref: PDFRef;
  dict: PDFDict;
  /** Its parts. Where pages are weighed, one that they share is the same object in each. */
  weight: { bytes: number }[];
  /** Whether it would carry along, unseen, some of a page that is left out. */
  leaks: boolean;
}

/** The entries of Table 30 that bear on how a page looks. */
const SHOWN = [...INHERITED, "Contents", "Group", "UserUnit"];

export async function readOriginals(ctx: Context, wanted: Wanted, job: Job): Promise<Original[]> {
  const pdf = await openReader(ctx.files, wanted.path, job.signal);
  const all = await readPages(pdf, wanted.pageCount);
  const leaves = wanted.indexes.map((index) => all[index]);
  const locate = createLocator(pdf, all);
  const swaps = await leaveOut(pdf, { all, wanted: leaves, locate }, !wanted.dropsFooter);
  const prune = wanted.weighs || leaves.length < all.length ? createPruner(pdf) : keepAll;
  const gather = createGatherer(pdf, swaps, prune);
  const outline = await readOutline(pdf, locate);
  const origin = { pdf, gather, outline, refs: all.map(({ ref }) => ref) };
  const split = await findSplitPages(pdf, all, leaves);

  // All is read now, so that any damage shows while the file can still be rewritten.
  const originals: Original[] = [];
  const read = new Set<PDFRef>();
  for (const leaf of leaves) {
    job.onProgress?.({ done: originals.length, total: leaves.length });
    const Resources = await prune(leaf.dict, await contentsOf(pdf, leaf.dict));
    const Annots = itemsOf(await pdf.get(leaf.dict, "Annots"))
      .filter((one) => swaps.get(one) !== null)
      .map((one) => (one instanceof PDFRef ? one : (swaps.get(one) ?? one)));
    const dict = make.obj({ Type: "Page", ...pick(leaf.dict, SHOWN), Resources, Annots });
    const weight = await gather(dict, wanted.weighs ? new Set() : read);
    originals.push({ origin, ref: leaf.ref, dict, weight, leaks: split.has(leaf) });
  }
  const parts = await gather(make.obj(originals.map(({ dict }) => dict)));
  await gather(await keptCatalog(pdf, parts, true));
  return originals;
}

// Writes a new PDF from some pages of an old one, each as it is or as a picture. Unlike an
// update, this leaves no trace of what it drops.
import type { PDFDict } from "pdf-lib";

import type { Size } from "@/types/geometry";
import type { Job } from "@/types/jobs";

import { keptCatalog } from "./catalog";
import { leaveOut } from "./leaveOut";
import { copyParts, createGatherer, type Part } from "./parts";
import { createPruner } from "./resources";
import { findSplitPages } from "./splitPages";
import type { Context } from "../../context";
import { contentsOf } from "../read/content";
import { INHERITED, readPages } from "../read/pages";
import { openReader } from "../read/reader";
import { itemsOf, pick } from "../read/values";
import { type ScanPage, startPdf } from "../write/newPdf";
import { make } from "../write/objects";

interface Wanted {
  path: string;
  pageCount: number;
  indexes: number[];
  footer: boolean;
  date: string;
}

export type PicturePage = ScanPage & { sheet: Size };

export interface Extract {
  /**
   * For each page, what it takes as it is: infinitely much if it can go only as a picture. A part
   * that pages share is the same object in each.
   */
  weights: { bytes: number }[][];
  /** `pictures` has an item for each page: null keeps it as it is. */
  write(to: string, pictures: (PicturePage | null)[]): Promise<void>;
}

/** The entries of Table 30 that bear on how a page looks. */
const SHOWN = [...INHERITED, "Contents", "Group", "UserUnit"];

const uncopiable = () => [{ bytes: Infinity }];

export async function openExtract(
  ctx: Context,
  wanted: Wanted,
  { signal, onProgress }: Job = {},
): Promise<Extract> {
  const pdf = await openReader(ctx.files, wanted.path, signal);
  const all = await readPages(pdf, wanted.pageCount);
  const leaves = wanted.indexes.map((index) => all[index]);
  const swaps = await leaveOut(pdf, all, leaves, wanted.footer);
  const [gather, prune] = [createGatherer(pdf, swaps), createPruner(pdf)];

  const pages: { dict: PDFDict; parts: Part[] }[] = [];
  for (const { dict: old } of leaves) {
    onProgress?.({ done: pages.length, total: leaves.length });
    const Resources = await prune(old, await contentsOf(pdf, old));
    const Annots = itemsOf(await pdf.get(old, "Annots")).filter((one) => !swaps.has(one));
    const dict = make.obj({ Type: "Page", ...pick(old, SHOWN), Resources, Annots });
    pages.push({ dict, parts: await gather(dict) });
  }

  const [weights, whole] = [pages.map(({ parts }) => parts), leaves.length === all.length];
  // Read now, so that any damage shows while the file can still be rewritten.
  await gather(await keptCatalog(pdf, weights.flat(), whole));
  const split = await findSplitPages(pdf, all, leaves);

  return {
    weights: weights.map((parts, at) => (split.has(leaves[at]) ? uncopiable() : parts)),
    async write(to, pictures) {
      const parts = pages.flatMap((page, at) => (pictures[at] ? [] : page.parts));
      // Where every page had to become a picture, there is no room for an outline either.
      const catalog = await keptCatalog(pdf, parts, whole && parts.length > 0);
      const copy = await startPdf(ctx, to, wanted.date);
      const refs = leaves.map(() => copy.writer.reserve());
      const renumber = await copyParts(
        pdf,
        copy.writer,
        new Set([...parts, ...(await gather(catalog))]),
        new Map(leaves.map(({ ref }, at) => [ref, refs[at]])),
      );
      for (const [at, picture] of pictures.entries()) {
        await pdf.pace();
        if (picture) await copy.addPicture(picture, picture.sheet, refs[at]);
        else await copy.addPage(renumber(pages[at].dict), refs[at]);
      }
      await copy.finish(renumber(catalog));
    },
  };
}

/** For a file that PDFium can draw but we cannot take apart: no page can be kept as it is. */
export function picturesOnly(ctx: Context, { indexes, date }: Wanted): Extract {
  return {
    weights: indexes.map(uncopiable),
    async write(to, pictures) {
      const copy = await startPdf(ctx, to, date);
      for (const picture of pictures) if (picture) await copy.addPicture(picture, picture.sheet);
      await copy.finish();
    },
  };
}

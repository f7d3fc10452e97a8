// What the user asks of a copy, and the same worked out for one document.
import { Refusal } from "@/core/jobs";
import type { Annotation } from "@/types/annotations";
import type { Document, Page } from "@/types/library";

import { annotationsOfDocument } from "../annotations";
import type { Context } from "../context";
import { getDocument, getPages } from "../library";
import { readingStore } from "../ocr";
import { fileSize } from "../storage";

/** Finite, so that a page of infinite weight, which cannot be copied at all, is still over it. */
export const NO_LIMIT = Number.MAX_SAFE_INTEGER;

export type Format = "pdf" | "jpeg";

export interface CopyOptions {
  /** PDF by default. */
  format?: Format;
  /** For each file. */
  maxBytes?: number;
  /** From 0; all by default. */
  pages?: number[];
  withoutFooter?: boolean;
}

export interface Order {
  document: Document;
  /** The size of the stored PDF. */
  storedBytes: number;
  pages: Page[];
  /** Those on the pages asked for. */
  annotations: Annotation[];
  dropsFooter: boolean;
  /** Whether the copy is to hold all that the stored PDF does. */
  whole: boolean;
  limit: number;
}

export async function readOrder(ctx: Context, id: string, options: CopyOptions): Promise<Order> {
  const document = await getDocument(ctx.db, id);
  const all = await getPages(ctx.db, id);
  const pages = all.filter(({ index }) => options.pages?.includes(index) ?? true);
  if (pages.length === 0) throw new Refusal("export.noSuchPage", { count: all.length });
  const ids = new Set(pages.map((page) => page.id));
  // The footer is a link, which a JPEG cannot hold.
  const unwanted = options.withoutFooter || options.format === "jpeg";
  const dropsFooter = unwanted && pages.some(({ footer }) => footer);
  return {
    document,
    storedBytes: await fileSize(ctx.files, document.filePath),
    pages,
    annotations: (await annotationsOfDocument(ctx.db, id)).filter(({ pageId }) => ids.has(pageId)),
    dropsFooter,
    whole: pages.length === all.length && !dropsFooter,
    limit: options.maxBytes ?? NO_LIMIT,
  };
}

/** A signed PDF that the user has asked no change of goes byte for byte, without even its OCR. */
export function keepsSignature({ document, annotations, whole, storedBytes, limit }: Order) {
  return document.signed && annotations.length === 0 && whole && storedBytes <= limit;
}

export async function breaksSignature(ctx: Context, id: string, options: CopyOptions) {
  const order = await readOrder(ctx, id, options);
  return order.document.signed && (options.format === "jpeg" || !keepsSignature(order));
}

/** Whether text that is still being read would be in the copy, if the user waited for it. */
export async function gainsText(ctx: Context, id: string, options: CopyOptions) {
  if (options.format === "jpeg" || !readingStore(ctx).getState()[id]) return false;
  const order = await readOrder(ctx, id, options);
  // Without OCR the file's own text is being indexed, which only pages made into pictures need.
  const needsText = order.document.ocrState === "running" || order.storedBytes > order.limit;
  return needsText && !keepsSignature(order);
}

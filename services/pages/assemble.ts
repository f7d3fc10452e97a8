// Fills a document's folder from its sources, and has each page's marks and text follow it.
import { MAX_PDF_BYTES, MAX_PDF_PAGES } from "@/constants/limits";
import { formatBytes } from "@/core/format/bytes";
import { overlapShare, wholeOf } from "@/core/geometry/rects";
import { createPacer, Refusal, stageOf } from "@/core/jobs";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import type { Queries } from "../database";
import type { Edition } from "../library";
import {
  movePageContent,
  type PageContent,
  readPageContent,
  writePageContent,
} from "../pageContent";
import { composePdf } from "../pdf";
import { requireSpace } from "../storage";
import { writeThumbnail } from "../thumbnails";
import { type Assembly, type Part, preparePart } from "./parts";
import type { Source } from "./sources";
import { readStored } from "./stored";

type Heir = NonNullable<Part["heirOf"]> & Pick<Part, "page">;

export async function refuseIfTooLarge({ files }: Context, pdfPaths: string[]): Promise<void> {
  let bytes = 0;
  for (const path of pdfPaths) bytes += (await files.size(path)) ?? 0;
  if (bytes > MAX_PDF_BYTES) {
    throw new Refusal("pages.tooLarge", { limit: formatBytes(MAX_PDF_BYTES) });
  }
}

async function checkLimits(ctx: Context, sources: Source[]): Promise<void> {
  if (sources.length === 0) throw new Refusal("pages.keepOne");
  if (sources.length > MAX_PDF_PAGES) throw new Refusal("pages.tooMany", { limit: MAX_PDF_PAGES });
  const share = ({ document }: Source) => document.sizeBytes / document.pageCount;
  await requireSpace(
    ctx,
    sources.reduce((bytes, source) => bytes + share(source), 0),
  );
}

async function inherit(ctx: Context, tx: Queries, { page, move, reread }: Heir, held: PageContent) {
  const { text, annotations } = move ? movePageContent(held, move.moveRect, move.turn) : held;
  await writePageContent(ctx, tx, page.id, {
    text: reread ? null : text,
    // A mark on what was cropped away goes with it.
    annotations: annotations.filter(({ rects }) =>
      rects.some((rect) => !reread || overlapShare(rect, wholeOf(page)) > 0),
    ),
  });
}

/** The first source's document gives the date. */
export async function assemble(
  ctx: Context,
  sources: Source[],
  into: Assembly,
  job: Job,
): Promise<Required<Omit<Edition, "signed">>> {
  await checkLimits(ctx, sources);
  const pace = createPacer(job.signal);
  const [preparing, reading, writing] = [0, 1, 2].map((at) => stageOf(job, at, 3));
  const parts: Part[] = [];
  for (const source of sources) {
    await pace();
    preparing.onProgress?.({ done: parts.length, total: sources.length });
    parts.push(await preparePart(ctx, source, into));
  }

  const [filePath, thumbPath] = [`${into.folder}/document.pdf`, `${into.folder}/thumbnail.jpg`];
  const pages = await readStored(ctx, parts, into.scratch, reading);
  await composePdf(ctx, { to: filePath, date: sources[0].document.docDate, pages }, writing);
  await refuseIfTooLarge(ctx, [filePath]);
  await writeThumbnail(ctx, filePath, parts[0].page, thumbPath);

  const heirs = parts.flatMap(({ page, heirOf }) =>
    heirOf && heirOf.pageId !== page.id ? [{ ...heirOf, page }] : [],
  );
  // A rebuild deletes the pages that it replaces, so what they hold is read ahead.
  const ahead = new Map<string, PageContent>();
  for (const { pageId } of into.keepIds ? heirs : []) {
    ahead.set(pageId, await readPageContent(ctx.db, pageId));
  }
  return {
    filePath,
    thumbPath,
    pages: parts.map(({ page }) => page),
    async alongside(tx) {
      for (const heir of heirs) {
        await pace();
        const held = ahead.get(heir.pageId) ?? (await readPageContent(tx, heir.pageId));
        await inherit(ctx, tx, heir, held);
      }
    },
  };
}

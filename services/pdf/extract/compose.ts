// Writes a new PDF from pages of any number of others, and from pictures.
import type { PDFDict, PDFRef } from "pdf-lib";

import { addTurn } from "@/core/geometry/turns";
import { createPacer, stageOf } from "@/core/jobs";
import type { Rotation, Size } from "@/types/geometry";
import type { Job } from "@/types/jobs";

import { createFieldNamer, joinCatalogs, keptCatalog } from "./catalog";
import { copyParts } from "./copyParts";
import type { Origin, Original } from "./originals";
import { followPages, putOutline } from "./outline";
import type { Context } from "../../context";
import { rotationOf } from "../read/boxes";
import { type ScanPage, startPdf } from "../write/newPdf";
import { changed, make } from "../write/objects";

export type PicturePage = ScanPage & { sheet: Size };

/** A picture that takes an original's place takes over the links and bookmarks that lead to it. */
export interface Composed {
  original?: Original;
  picture?: PicturePage | null;
  /** A further turn for the original. */
  turn?: Rotation;
}

export async function composePdf(
  ctx: Context,
  { to, date, pages }: { to: string; date: string; pages: Composed[] },
  job: Job,
): Promise<void> {
  const copy = await startPdf(ctx, to, date);
  const { writer } = copy;
  const placed = pages.map((page) => ({ ...page, ref: writer.reserve() }));
  const [nameFields, pace] = [createFieldNamer(), createPacer(job.signal)];
  const copied = new Map<PDFRef, PDFDict>();

  async function copyFrom(origin: Origin, stage: Job) {
    const { pdf, gather, outline, refs } = origin;
    const own = placed.flatMap(({ original, ...page }) =>
      original?.origin === origin ? { ...page, original } : [],
    );
    const kept = own.filter(({ picture }) => !picture);
    const inPlace =
      refs.length === pages.length && refs.every((ref, at) => ref === own[at]?.original.ref);
    const passed = new Set<PDFRef>();
    const drawn = await gather(make.obj(kept.map(({ original }) => original.dict)), passed);
    const catalog = await keptCatalog(pdf, drawn, inPlace);
    const parts = await nameFields(pdf, [...drawn, ...(await gather(catalog, passed))]);
    const moved = new Map(own.map(({ original, ref }) => [original.ref, ref]));
    const renumber = await copyParts(pdf, writer, parts, moved, stage);
    for (const { original, ref, turn = 0 } of kept) {
      const Rotate = addTurn(turn, await rotationOf(pdf, original.dict)) || undefined;
      copied.set(ref, changed(renumber(original.dict), { Rotate }));
    }
    // Where every page had to become a picture, there is no room for an outline either.
    const bookmarks = kept.length > 0 ? followPages(outline, moved) : [];
    return { catalog: renumber(catalog), bookmarks };
  }

  const origins = [...new Set(pages.flatMap(({ original }) => original?.origin ?? []))];
  const brought = [];
  for (const [at, origin] of origins.entries()) {
    brought.push(await copyFrom(origin, stageOf(job, at, origins.length)));
  }
  for (const { picture, ref } of placed) {
    await pace();
    const dict = copied.get(ref);
    if (dict) await copy.addPage(dict, ref);
    if (picture) await copy.addPicture(picture, picture.sheet, ref);
  }
  const Outlines = await putOutline(
    writer,
    brought.flatMap(({ bookmarks }) => bookmarks),
  );
  await copy.finish(
    brought.map(({ catalog }) => catalog).reduce(joinCatalogs, make.obj({ Outlines })),
  );
}

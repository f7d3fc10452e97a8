// Makes the files that Share and Export hand over.
import { stageOf, throwIfCancelled } from "@/core/jobs";
import { createFileNamer } from "@/core/names";
import type { Size } from "@/types/geometry";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import type { Parcel } from "./deliver";
import { jpegCopies } from "./jpegCopies";
import { type CopyOptions, type Format, type Order, readOrder } from "./order";
import { pdfCopy } from "./pdfCopy";

export interface Copy extends Parcel {
  bytes: number;
  /** The shape of each page. */
  pages: Size[];
}

interface Request extends CopyOptions {
  ids: string[];
  /** A scratch folder, which the caller removes. */
  folder: string;
}

async function filesFor(ctx: Context, order: Order, format: Format, folder: string, job: Job) {
  if (format === "pdf") {
    return [{ ...(await pdfCopy(ctx, order, folder, job)), pages: order.pages, ending: ".pdf" }];
  }
  const { pageCount } = order.document;
  return (await jpegCopies(ctx, order, folder, job)).map(({ page, size, path, bytes }) => {
    // Padded, so that a gallery lists them in order.
    const number = `${page.index + 1}`.padStart(`${pageCount}`.length, "0");
    return { path, bytes, pages: [size], ending: pageCount > 1 ? ` - ${number}.jpg` : ".jpg" };
  });
}

export async function makeCopies(ctx: Context, request: Request, job: Job = {}): Promise<Copy[]> {
  const { ids, folder, format = "pdf" } = request;
  const copies: Copy[] = [];
  const nameFile = createFileNamer();
  for (const [at, id] of ids.entries()) {
    const order = await readOrder(ctx, id, request);
    const documentName = order.document.name;
    const bench = `${folder}/${at}`;
    const made = await filesFor(ctx, order, format, bench, stageOf(job, at, ids.length));
    for (const { ending, ...file } of made) {
      const fileName = nameFile(documentName, ending);
      const path = `${folder}/named/${fileName}`;
      await ctx.files.move(file.path, path);
      copies.push({ ...file, path, fileName, documentName, format });
    }
    await ctx.files.remove(bench);
    throwIfCancelled(job.signal);
  }
  return copies;
}

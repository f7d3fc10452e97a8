// An order's pages as they are in the stored PDF.
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { ifSound, type Original, readOriginals, writeMended } from "../pdf";
import { NO_LIMIT, type Order } from "./order";
import { findStrayText } from "./strayText";

/** None, for a file that PDFium can draw but we cannot take apart. */
export async function originalsOf(
  ctx: Context,
  order: Order,
  folder: string,
  job: Job,
): Promise<Original[]> {
  const { document, pages, dropsFooter, limit } = order;
  const { filePath, pageCount } = document;
  const [indexes, weighs] = [pages.map(({ index }) => index), limit !== NO_LIMIT];
  const read = (path: string) =>
    readOriginals(ctx, { path, pageCount, indexes, dropsFooter, weighs }, job);
  const originals =
    (await ifSound(read(filePath))) ??
    (await ifSound(writeMended(ctx, filePath, `${folder}/mended.pdf`, job).then(read))) ??
    [];
  const strays = await findStrayText(ctx, order, job);
  return originals.map((original, at) => (strays[at] ? { ...original, leaks: true } : original));
}

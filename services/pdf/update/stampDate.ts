import type { Context } from "../../context";
import { openReader } from "../read/reader";
import { pick } from "../read/values";
import { infoFor } from "../write/newPdf";
import { startWriter } from "../write/writer";

/** Gives a PDF that PDFium has just written the document's own creation date. */
export async function stampDate({ files }: Context, path: string, date: string | Date) {
  const { tail, trailer } = await openReader(files, path);
  const writer = await startWriter(files, path, tail);
  await writer.finish({ ...pick(trailer, ["Root", "ID"]), Info: await writer.put(infoFor(date)) });
}

// Takes a document in, marks it and shares it, through the services that the screens call.
import { newAnnotation, putAnnotations } from "@/services/annotations";
import { makeCopies, sendParcel, wrapUp } from "@/services/export";
import { encodeScan } from "@/services/imaging";
import { importPdf } from "@/services/import";
import { addDocument, getPages } from "@/services/library";
import { whenRead } from "@/services/ocr";
import { placePicture, writeScanPdf } from "@/services/pdf";
import { withScratch } from "@/services/storage";
import { writePageText } from "@/services/text";

export const HIGHLIGHT = {
  kind: "highlight",
  color: "#FF00FF",
  rects: [{ x: 20, y: 30, w: 60, h: 14 }],
};

/** White under that highlight. */
export const highlighted = ([r, g, b]) => r > 250 && Math.abs(g - 166) < 4 && b > 250;

export const inked = (pixel) => Math.min(...pixel) < 200;

export async function importBytes(ctx, bytes, name = "Paper") {
  const document = await importPdf(ctx, ctx.device.outside(`${name}.pdf`, bytes), { ocr: false });
  await whenRead(ctx, document.id);
  return document;
}

/** Stores finished JPEGs as a scan, without the cost of cleaning them. */
export function storeScan(ctx, jpegs, { name = "Scan", footer = true } = {}) {
  const date = "2026-03-04T05:06:07.000Z";
  return addDocument(ctx, { name, docDate: date, source: "scan" }, async (folder) => {
    const pages = [];
    for (const [at, jpeg] of jpegs.entries()) {
      const [photo, path] = [`${folder}/${at}-photo.jpg`, `${folder}/${at}.jpg`];
      await ctx.files.write(photo, jpeg);
      const size = await ctx.device.images.redraw(photo, path, { quality: 0.9 });
      const encoded = await encodeScan(ctx, {
        path,
        size,
        to: `${folder}/${at}-layer`,
        plain: true,
      });
      const page = { id: ctx.device.system.newId(), imagePath: path, rotation: 0, edited: false };
      pages.push({
        ...page,
        width: 595,
        height: 842,
        encoded,
        picture: placePicture(size, footer),
        footer,
      });
    }
    await writeScanPdf(ctx, { to: `${folder}/scan.pdf`, date, pages });
    return { filePath: `${folder}/scan.pdf`, thumbPath: pages[0].imagePath, pages };
  });
}

export async function mark(ctx, { id }, index, ...marks) {
  const page = (await getPages(ctx.db, id))[index];
  await putAnnotations(
    ctx.db,
    marks.map((one) => newAnnotation(ctx, page.id, one)),
  );
}

/** Gives a page these lines as its OCR. */
export async function setRecognised(ctx, { id }, index, lines) {
  const page = (await getPages(ctx.db, id))[index];
  const recognised = [{ lang: "mr", confidence: 0.9, lines }];
  await writePageText(ctx.db, page.id, { layer: [], sound: false, recognised, correction: null });
}

/** A line of words in 12-point boxes that touch each other. */
export function lineOf(text, y = 100) {
  const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }, at) => ({
    text: word,
    box: { x: 30 + 6 * (index - at), y, w: 6 * word.length, h: 12 },
  }));
  return { words };
}

/** Gives the path of the file that the other app received. */
export async function share(ctx, documents, options = {}, job = {}) {
  const ids = [documents].flat().map(({ id }) => id);
  await withScratch(ctx, async (folder) => {
    const copies = await makeCopies(ctx, { ...options, ids, folder }, job);
    await sendParcel(ctx, await wrapUp(ctx, copies, folder));
  });
  return ctx.device.sent.at(-1);
}

// A small library with some of everything, and a way to compare two libraries.
import { createHash } from "node:crypto";

import { photograph } from "@/dev/samples/photo";
import { flatSheet } from "@/dev/samples/sheet";
import { INVOICE } from "@/dev/samples/texts";
import { keepSignature, keptSignature, newAnnotation, storeChange } from "@/services/annotations";
import { listFolders, moveDocuments, saveFolder } from "@/services/catalogue";
import { makeCopies, sendParcel, wrapUp } from "@/services/export";
import { importPdf } from "@/services/import";
import { getDocument, getPages, updateDocument } from "@/services/library";
import { whenRead } from "@/services/ocr";
import { readPageContent } from "@/services/pageContent";
import { changeSettings } from "@/services/settings";
import { withScratch } from "@/services/storage";
import { correctPage } from "@/services/text";

import { sample } from "./device";
import { scanDocument } from "./scan";

const BOX = { x: 60, y: 90, w: 200, h: 30 };
const INK = {
  strokes: [
    [
      { x: 0, y: 1 },
      { x: 1, y: 0 },
    ],
  ],
  width: 2,
};
const SIGNATURE = { kind: "signature", rects: [BOX], color: "#1A1A2E", ink: INK };

export const smallPhoto = (device, side = 240) =>
  device.outside("page.jpg", photograph(flatSheet(INVOICE, side), { side }));

export async function annotate(ctx, documentId) {
  const [page] = await getPages(ctx.db, documentId);
  const marks = [
    { kind: "highlight", rects: [BOX], color: "#FFD600" },
    { kind: "text", rects: [BOX], color: "#1A1A2E", text: "प्रार्थना", fontSize: 12 },
    SIGNATURE,
  ];
  const after = marks.map((mark) => newAnnotation(ctx, page.id, mark));
  await storeChange(ctx, documentId, { before: [], after });
}

export const share = (ctx, id, options = {}) =>
  withScratch(ctx, async (folder) =>
    sendParcel(
      ctx,
      await wrapUp(ctx, await makeCopies(ctx, { ids: [id], folder, ...options }), folder),
    ),
  );

export async function fillLibrary(ctx) {
  const photos = [smallPhoto(ctx.device), smallPhoto(ctx.device, 500)];
  const scan = await scanDocument(ctx, photos, { name: "fax 7 पावती" });
  const imported = await importPdf(ctx, sample("Office papers.pdf"), { ocr: true });
  await whenRead(ctx, imported.id);

  await correctPage(ctx, (await getPages(ctx.db, scan.id))[1].id, "Tax receipt\nक्षेत्र किंमत");
  await annotate(ctx, imported.id);
  await keepSignature(ctx.db, SIGNATURE);
  await moveDocuments(ctx.db, [scan.id], (await saveFolder(ctx, "Bills")).id);
  await saveFolder(ctx, "रिकामे");
  await updateDocument(ctx.db, imported.id, { favourite: true, lastPage: 2 });
  await changeSettings(ctx, { theme: "dark", namePattern: "Bill dd-MM" });
  return { scan, imported };
}

const without = (record, ...keys) =>
  Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));

/** All that a user could tell about a library: no paths and no ids, but each file's digest. */
export async function describeLibrary({ db, files }) {
  const digest = async (path) =>
    path &&
    createHash("sha1")
      .update(await files.read(path))
      .digest("hex");
  const folders = await listFolders(db);

  async function describePage(page) {
    const { text, annotations } = await readPageContent(db, page.id);
    return {
      ...without(page, "id", "documentId", "imagePath"),
      image: await digest(page.imagePath),
      text,
      annotations: annotations.map((mark) => without(mark, "id", "pageId")),
    };
  }

  async function describeDocument({ id }) {
    const document = await getDocument(db, id);
    return {
      ...without(document, "id", "filePath", "thumbPath", "folderId"),
      folder: folders.find((folder) => folder.id === document.folderId)?.name ?? null,
      pdf: await digest(document.filePath),
      thumbnail: await digest(document.thumbPath),
      pages: await Promise.all((await getPages(db, id)).map(describePage)),
    };
  }

  return {
    folders: folders.map(({ name }) => name),
    signature: await keptSignature(db),
    documents: await Promise.all(
      (await db.all("SELECT id FROM documents ORDER BY name")).map(describeDocument),
    ),
  };
}

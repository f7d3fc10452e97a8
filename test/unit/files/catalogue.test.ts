import { Cancelled } from "@/core/jobs";
import { annotationsOfDocument, newAnnotation, putAnnotations } from "@/services/annotations";
import {
  countDocuments,
  deleteFolder,
  duplicateDocument,
  listDocuments,
  listFolders,
  moveDocuments,
  renameDocument,
  saveFolder,
} from "@/services/catalogue";
import { importPdf } from "@/services/import";
import { sayError } from "@/services/language";
import {
  addDocument,
  deleteDocuments,
  getDocument,
  getPages,
  updateDocument,
} from "@/services/library";
import { whenRead } from "@/services/ocr";
import { searchLibrary } from "@/services/search";
import { sample, startApp } from "@/test/support/device";

let ctx;
beforeEach(async () => (ctx = await startApp()));

/** A scan whose files each hold their own name. */
function addScan(name, docDate = "2026-03-12T12:00:00.000Z") {
  return addDocument(ctx, { name, docDate, source: "scan" }, async (folder) => {
    const names = ["document.pdf", "thumbnail.jpg", "pages/1.jpg"];
    for (const file of names) await ctx.files.write(`${folder}/${file}`, Buffer.from(file));
    const [filePath, thumbPath, imagePath] = names.map((file) => `${folder}/${file}`);
    const page = {
      rotation: 0,
      width: 595,
      height: 842,
      edited: true,
      picture: null,
      footer: true,
    };
    return { filePath, thumbPath, pages: [{ ...page, id: folder, imagePath }] };
  });
}

const namesOn = async (shelf, sortBy = "name", limit) =>
  (await listDocuments(ctx.db, { shelf, sortBy, limit })).map(({ name }) => name);

const found = async (query) =>
  (await searchLibrary(ctx, query)).hits.map(({ document }) => document.name);

test("the list runs newest first, or by name with numbers in their order", async () => {
  await addScan("bill 10", "2026-02-01T00:00:00.000Z");
  await addScan("पावती", "2026-03-01T00:00:00.000Z");
  await addScan("Bill 9", "2026-01-01T00:00:00.000Z");
  expect(await namesOn("all", "date")).toEqual(["पावती", "bill 10", "Bill 9"]);
  expect(await namesOn("all", "name", 2)).toEqual(["Bill 9", "bill 10"]);
});

test.each(["date", "name"])(
  "the first rows by %s need no sorting of the library",
  async (sortBy) => {
    const all = jest.spyOn(ctx.device.sql, "all");
    await namesOn("all", sortBy, 30);
    const [statement, values] = all.mock.calls.find(([sql]) => sql.includes("thumbPath"));
    const plan = JSON.stringify(await ctx.db.all(`EXPLAIN QUERY PLAN ${statement}`, values));
    expect(plan).toContain("USING INDEX");
    expect(plan).not.toContain("TEMP B-TREE");
  },
);

test("renaming keeps the naming rules, and search follows", async () => {
  await addScan("Bill");
  const { id } = await addScan("Receipt");
  expect(await renameDocument(ctx, id, "RECEIPT")).toBe("RECEIPT");
  expect(await renameDocument(ctx, id, "bill")).toBe("bill (2)");
  expect(await renameDocument(ctx, id, "  ")).toMatch(/^Scan 2026-03-1\d /);
  expect(await renameDocument(ctx, id, " fax 7 पावती ")).toBe("fax 7 पावती");
  expect(await renameDocument(ctx, id, "12:30").catch(sayError)).toBe("A name can't contain :");
  expect(await found("पावती")).toEqual(["fax 7 पावती"]);
  expect(await found("receipt")).toEqual([]);
});

test("folders and favourites narrow the list, and deleting a folder keeps its documents", async () => {
  const [a, b, c] = [await addScan("A"), await addScan("B"), await addScan("C")];
  const bills = await saveFolder(ctx, "Bills");
  await moveDocuments(ctx.db, [a.id, b.id, c.id], bills.id);
  await moveDocuments(ctx.db, [c.id], null);
  await updateDocument(ctx.db, c.id, { favourite: true });
  expect(await namesOn(bills)).toEqual(["A", "B"]);
  expect(await namesOn("favourites")).toEqual(["C"]);

  await saveFolder(ctx, "बिले '26", bills.id);
  expect(await listFolders(ctx.db)).toEqual([{ id: bills.id, name: "बिले '26" }]);
  expect(await countDocuments(ctx.db, bills)).toBe(2);

  await deleteFolder(ctx.db, bills.id);
  expect(await namesOn("all")).toEqual(["A", "B", "C"]);
  expect((await getDocument(ctx.db, a.id)).folderId).toBeNull();
});

test.each([
  [" bills ", "There is already a folder with this name"],
  [" ", "Give the folder a name"],
  ["a/b", "A name can't contain /"],
])("the folder name “%s” is refused", async (name, message) => {
  await saveFolder(ctx, "Bills");
  expect(await saveFolder(ctx, name).catch(sayError)).toBe(message);
});

test("a scan's duplicate has files of its own, and the same date and folder", async () => {
  const { id, docDate, sizeBytes } = await addScan("Bill");
  const folder = await saveFolder(ctx, "Bills");
  await moveDocuments(ctx.db, [id], folder.id);
  const copy = await duplicateDocument(ctx, id);
  await deleteDocuments(ctx, [id]);

  expect(copy).toMatchObject({ name: "Bill (2)", docDate, sizeBytes, folderId: folder.id });
  const [page] = await getPages(ctx.db, copy.id);
  expect(page).toMatchObject({ footer: true, edited: true });
  expect(Buffer.from(await ctx.files.read(page.imagePath)).toString()).toBe("pages/1.jpg");
});

test("a duplicate has the annotations and the text, with no second reading", async () => {
  const { id } = await importPdf(ctx, sample("Scanned notice.pdf"), { ocr: true });
  await whenRead(ctx, id);
  const [page] = await getPages(ctx.db, id);
  const mark = { kind: "highlight", color: "#FFD600", rects: [{ x: 1, y: 2, w: 30, h: 10 }] };
  await putAnnotations(ctx.db, [newAnnotation(ctx, page.id, mark)]);
  ctx.device.recogniser.read.mockClear();

  const copy = await duplicateDocument(ctx, id);
  await whenRead(ctx, copy.id);
  expect(await annotationsOfDocument(ctx.db, id)).toMatchObject([mark]);
  await deleteDocuments(ctx, [id]);

  expect(copy.ocrState).toBe("done");
  expect(await annotationsOfDocument(ctx.db, copy.id)).toMatchObject([mark]);
  expect(await found("किंमत")).toEqual(["Scanned notice (2)"]);
  expect(ctx.device.recogniser.read).not.toHaveBeenCalled();
});

test("a duplicate made before its original is read gets read too", async () => {
  const { id } = await importPdf(ctx, sample("Scanned notice.pdf"), { ocr: true });
  const copy = await duplicateDocument(ctx, id);
  expect(copy.ocrState).toBe("running");
  await Promise.all([whenRead(ctx, id), whenRead(ctx, copy.id)]);
  expect(await found("किंमत")).toHaveLength(2);
});

test("a cancelled duplicate leaves nothing", async () => {
  const { id } = await addScan("Bill");
  const before = await ctx.files.list("");
  const control = new AbortController();
  const job = { signal: control.signal, onProgress: ({ done }) => done === 1 && control.abort() };
  await expect(duplicateDocument(ctx, id, job)).rejects.toBeInstanceOf(Cancelled);
  expect(await namesOn("all")).toEqual(["Bill"]);
  expect(await ctx.files.list("")).toEqual(before);
});

import fs from "node:fs";

import { overlapShare } from "@/core/geometry/rects";
import { annotationsOfPage, newAnnotation, putAnnotations } from "@/services/annotations";
import {
  addPhotos,
  addShot,
  changeRecipes,
  draftStore,
  finishedPages,
  reopenPage,
  saveDraft,
} from "@/services/draft";
import { importPdf } from "@/services/import";
import { deleteDocuments, getDocument, getPages } from "@/services/library";
import { whenRead } from "@/services/ocr";
import { extractPages, mergeDocuments, rearrangeDocument, warningsFor } from "@/services/pages";
import { searchDocument } from "@/services/search";
import { changeSettings } from "@/services/settings";
import { readPageText, writePageText } from "@/services/text";
import { restartApp, sample } from "@/test/support/device";
import { lookAtPdf } from "@/test/support/numbered";
import { pdfFaults, pdfInfo, pdfPixels, pdfText } from "@/test/support/readers";
import { saveChoices, startScanner } from "@/test/support/scan";

const date = new Date("2020-06-15T12:00:00Z");
const planOf = (pages, turn = 0) => pages.map(({ id }) => ({ id, turn }));
const footersIn = (file) => pdfText(file).map((text) => text.includes("Tipan"));
const hitsOf = async (ctx, { id }, query) => (await searchDocument(ctx, id, query)).hits;

async function highlight(ctx, document, query) {
  const [{ page, rects }] = await hitsOf(ctx, document, query);
  const { id } = (await getPages(ctx.db, document.id))[page];
  const mark = { kind: "highlight", rects, color: "#FFD600" };
  await putAnnotations(ctx.db, [newAnnotation(ctx, id, mark)]);
}

/** The boxes of a page's one highlight and of the query's first hit, which must be on that page. */
async function boxesOn(ctx, document, page, query) {
  const [mark] = await annotationsOfPage(ctx.db, (await getPages(ctx.db, document.id))[page].id);
  const [hit] = await hitsOf(ctx, document, query);
  expect(hit.page).toBe(page);
  return [mark.rects[0], hit.rects[0]];
}

async function importPapers(ctx) {
  const document = await importPdf(ctx, sample("Office papers.pdf"), { ocr: false });
  await whenRead(ctx, document.id);
  return document;
}

test("a rebuilt scan keeps its date and footer, and marks and text follow their pages", async () => {
  const { ctx, photo, scan, fileOf } = await startScanner();
  const old = await scan([1, 2, 3, 4], { name: "Notes", date });
  await highlight(ctx, old, "thirdpage");
  await changeSettings(ctx, { footerLink: false });
  const [one, , three, four] = await getPages(ctx.db, old.id);
  await addShot(ctx, photo(5), { documentId: old.id });
  await addShot(ctx, photo(6), { documentId: old.id, slot: four.id });
  const [five] = draftStore(ctx).getState().pages;

  const plan = [...planOf([three], 180), ...planOf([one, five, four])];
  const rebuilt = await rearrangeDocument(ctx, old.id, plan);
  await whenRead(ctx, old.id);

  const file = fileOf(rebuilt);
  const seen = lookAtPdf(file);
  expect(rebuilt).toMatchObject({ id: old.id, name: "Notes", docDate: date.toISOString() });
  expect(seen.map(({ number, angle }) => `${number} at ${angle}`)).toEqual([
    "3 at 180",
    "1 at 0",
    "5 at 0",
    "6 at 0",
  ]);
  expect(footersIn(file)).toEqual([true, true, true, true]);
  expect(pdfInfo(file)).toMatch(/CreationDate: +2020-06-15/);
  expect(pdfFaults(file)).toBe("");
  for (const box of await boxesOn(ctx, rebuilt, 0, "thirdpage")) {
    expect(overlapShare(box, seen[0].box)).toBeGreaterThan(0.8);
  }
  const found = await hitsOf(ctx, rebuilt, "page");
  expect(found.map(({ excerpt }) => Object.values(excerpt).join("").trim())).toEqual([
    "thirdpage",
    "firstpage",
    "fifthpage",
    "sixthpage",
  ]);
  expect(await ctx.files.list("draft")).toEqual([]);
  expect(fs.existsSync(fileOf(old))).toBe(false);
});

test("Smart Edit again: an erased word is gone, and a mark follows a crop", async () => {
  const { ctx, scan, fileOf } = await startScanner();
  const old = await scan([1, 2]);
  await highlight(ctx, old, "secondpage");
  const pages = await getPages(ctx.db, old.id);
  const text = await readPageText(ctx.db, pages[0].id);
  const correction = { text: "firstpage", lines: text.recognised[0].lines };
  await writePageText(ctx.db, pages[0].id, { ...text, correction });

  const at = (x, y) => ({ x, y });
  await changeRecipes(ctx, {
    [await reopenPage(ctx, pages[0], 0)]: {
      strokes: [{ points: [at(20, 60), at(130, 60)], width: 40, color: "#FFFFFF" }],
    },
  });
  await changeRecipes(ctx, {
    [await reopenPage(ctx, pages[1], 0)]: {
      corners: [at(20, 40), at(200, 40), at(200, 300), at(20, 300)],
    },
  });
  expect(await warningsFor(ctx, old, planOf(pages))).toEqual([
    { key: "pages.losesCorrection", values: { page: 1 } },
  ]);
  const rebuilt = await rearrangeDocument(ctx, old.id, planOf(pages));
  await whenRead(ctx, old.id);

  const [erased, cropped] = lookAtPdf(fileOf(rebuilt));
  expect(erased).toMatchObject({ number: 1, box: null });
  expect(await hitsOf(ctx, rebuilt, "first")).toEqual([]);
  for (const box of await boxesOn(ctx, rebuilt, 1, "secondpage")) {
    expect(overlapShare(box, cropped.box)).toBeGreaterThan(0.8);
  }
});

test("an import is never changed, and its pages get no footer in what is made from them", async () => {
  const { ctx, scan, fileOf } = await startScanner();
  const original = await importPapers(ctx);
  await highlight(ctx, original, "Stationery");
  const bytes = fs.readFileSync(fileOf(original));
  const [invoice, , letter] = await getPages(ctx.db, original.id);

  const copy = await rearrangeDocument(ctx, original.id, [
    ...planOf([letter]),
    ...planOf([invoice], 90),
  ]);
  expect(copy).toMatchObject({ name: "Office papers (2)", pageCount: 2, source: "import" });
  const turned = pdfPixels(fileOf(copy), 2);
  expect([turned.width, turned.height]).toEqual([842, 595]);
  for (const box of await boxesOn(ctx, copy, 1, "Stationery")) {
    expect(turned.share(([red]) => red < 128, box)).toBeGreaterThan(0.1);
  }

  const bill = await scan([1], { name: "Bill", date });
  const merged = await mergeDocuments(ctx, [bill.id, copy.id]);
  expect(merged).toMatchObject({ name: "Bill - merged", docDate: date.toISOString() });
  expect(footersIn(fileOf(merged))).toEqual([true, false, false]);
  expect(await hitsOf(ctx, merged, "firstpage")).toMatchObject([{ page: 0 }]);
  expect(await boxesOn(ctx, merged, 2, "Stationery")).toEqual(
    await boxesOn(ctx, copy, 1, "Stationery"),
  );

  const extract = await extractPages(ctx, original.id, planOf([invoice]));
  expect(pdfText(fileOf(extract))).toEqual([expect.stringContaining("Stationery")]);
  expect(fs.readFileSync(fileOf(original)).equals(bytes)).toBe(true);
  await boxesOn(ctx, original, 0, "Stationery");
  await Promise.all([copy, merged, extract].map(({ id }) => whenRead(ctx, id)));
});

test("an ID card stays at true size when its page is turned", async () => {
  const { ctx, photo } = await startScanner();
  await addPhotos(ctx, [1, 2].map(photo), { card: true });
  const [{ id }] = await saveDraft(ctx, saveChoices({ ocr: false }));
  const [before] = await getPages(ctx.db, id);
  await rearrangeDocument(ctx, id, planOf([before], 90));

  const [{ picture }] = await getPages(ctx.db, id);
  expect(picture.h).toBeCloseTo(before.picture.w, 0);
  expect(picture.w).toBeCloseTo(before.picture.h, 0);
});

test("a job that is cancelled or past a limit changes nothing", async () => {
  const { ctx } = await startScanner();
  const { id } = await importPapers(ctx);
  const before = [await getDocument(ctx.db, id), await ctx.files.list("documents")];
  const control = new AbortController();
  const job = { signal: control.signal, onProgress: () => control.abort() };

  await expect(mergeDocuments(ctx, [id, id], job)).rejects.toThrow("Cancelled");
  await expect(mergeDocuments(ctx, Array(167).fill(id))).rejects.toThrow("pages.tooMany");
  await expect(rearrangeDocument(ctx, id, [])).rejects.toThrow("pages.keepOne");
  jest.spyOn(ctx.files, "size").mockResolvedValue(100_000_001);
  await expect(mergeDocuments(ctx, [id, id])).rejects.toThrow("pages.tooLarge");
  expect([await getDocument(ctx.db, id), await ctx.files.list("documents")]).toEqual(before);
});

test("pages on their way into a document outlive a restart, but not the document", async () => {
  const { ctx, device, photo, scan } = await startScanner();
  const { id } = await scan([1], { ocr: false });
  await addShot(ctx, photo(2), { documentId: id });
  await finishedPages(ctx, id);

  const restarted = await restartApp(ctx);
  expect(await finishedPages(restarted, id)).toHaveLength(1);
  const dropped = new Promise((resolve) => draftStore(restarted).subscribe(resolve));
  await deleteDocuments(restarted, [id]);
  await dropped;
  expect(await device.files.list("draft")).toEqual([]);
});

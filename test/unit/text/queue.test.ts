import { PDFDocument } from "pdf-lib";

import { importPdf } from "@/services/import";
import { deleteDocuments, getDocument, getPages, rebuildDocument } from "@/services/library";
import {
  continueReading,
  failureStore,
  readDocument,
  readFirst,
  readingStore,
  readPageAgain,
  stopReading,
  whenRead,
} from "@/services/ocr";
import { correctPage, plainPage } from "@/services/text";
import { recognised, restartApp, startApp } from "@/test/support/device";

let ctx;
/** The recogniser's calls for whole pages, which wait until the test answers them. */
let calls;

beforeAll(async () => void (ctx = await startApp()));
beforeEach(() => {
  calls = [];
  ctx.device.recogniser.read = async (path, script) =>
    script === "latin" || !path.endsWith("shown.jpg")
      ? []
      : new Promise((resolve, reject) => calls.push({ resolve, reject }));
});

const tick = () => new Promise((resume) => setTimeout(resume, 10));

async function nextCall() {
  while (calls.length === 0) await tick();
  return calls.shift();
}

async function answer(...texts) {
  for (const text of texts) (await nextCall()).resolve(recognised([text]));
}

/** Narrow pages, which are quick to draw. An empty text gives a page that needs OCR. */
async function importPages(...texts) {
  const pdf = await PDFDocument.create();
  for (const text of texts) pdf.addPage([400, 40]).drawText(text, { x: 10, y: 16, size: 10 });
  return (await importPdf(ctx, ctx.device.outside("a.pdf", await pdf.save()), { ocr: true })).id;
}

async function outcome(id) {
  await whenRead(ctx, id);
  const textOf = async (page) => (await plainPage(ctx.db, page.id))?.text ?? null;
  const texts = await Promise.all((await getPages(ctx.db, id)).map(textOf));
  return [(await getDocument(ctx.db, id)).ocrState, ...texts];
}

async function restart() {
  ctx = await restartApp(ctx);
}

test("a sound layer needs no OCR and earns no badge", async () => {
  expect(await outcome(await importPages("Tax invoice"))).toEqual(["none", "Tax invoice"]);
});

test("pages that need OCR get it, from the one on screen on, with the screen awake", async () => {
  let awake = 0;
  ctx.device.system.keepAwake = () => (awake++, () => awake--);
  const id = await importPages("", "Tax invoice", "", "");
  const first = await nextCall();
  expect([readingStore(ctx).getState()[id], awake]).toEqual([{ page: 0, done: 1, total: 4 }, 1]);

  readFirst(ctx, id, 3);
  first.resolve([]);
  await answer("दोन", "तीन");
  expect(await outcome(id)).toEqual(["done", "", "Tax invoice", "तीन", "दोन"]);
  await tick();
  expect(awake).toBe(0);
});

test("a new import's own text does not wait for the rest of a run", async () => {
  const id = await importPages("", "");
  const inHand = await nextCall();
  await continueReading(ctx, id);
  const typed = await importPages("Tax invoice");
  inHand.resolve([]);
  expect(await outcome(typed)).toEqual(["none", "Tax invoice"]);
  await answer("दोन");
  await whenRead(ctx, id);
});

test("a cancelled run keeps its pages, and goes on only when asked", async () => {
  const id = await importPages("", "");
  await answer("एक");
  const late = await nextCall();
  await stopReading(ctx, id);
  late.resolve(recognised(["उशीर"]));
  await restart();
  expect(await outcome(id)).toEqual(["failed", "एक", null]);

  await continueReading(ctx, id);
  await answer("दोन");
  expect(await outcome(id)).toEqual(["done", "एक", "दोन"]);
});

test("an error fails that document alone, and says why", async () => {
  const [id, other] = [await importPages("", ""), await importPages("")];
  await answer("एक");
  (await nextCall()).reject(new Error("ENOSPC"));
  await answer("दोन");
  expect([await outcome(id), await outcome(other)]).toEqual([
    ["failed", "एक", null],
    ["done", "दोन"],
  ]);
  expect(failureStore(ctx).getState()[id]).toEqual({ key: "errors.noSpace" });
});

test("Continue leaves the page that failed until last", async () => {
  const id = await importPages("", "");
  (await nextCall()).reject(new Error("Unreadable"));
  await whenRead(ctx, id);
  await continueReading(ctx, id);
  await answer("दोन");
  (await nextCall()).reject(new Error("Unreadable"));
  expect(await outcome(id)).toEqual(["failed", null, "दोन"]);
});

test("a run goes on after a restart, but not on a page that keeps killing the app", async () => {
  const id = await importPages("", "");
  await nextCall().then(restart);
  await answer("एक");
  for (let kills = 0; kills < 3; kills++) await nextCall().then(restart);
  expect(await outcome(id)).toEqual(["failed", "एक", null]);
});

test("deleting a document during its OCR leaves nothing, and the queue goes on", async () => {
  const [id, other] = [await importPages("", ""), await importPages("")];
  const late = await nextCall();
  await deleteDocuments(ctx, [id]);
  await whenRead(ctx, id);
  late.resolve(recognised(["गुपित"]));
  await answer("दोन");
  expect(await outcome(other)).toEqual(["done", "दोन"]);
  expect(await ctx.db.all("SELECT 1 FROM searchIndex('गुपित')")).toEqual([]);
  expect(await ctx.files.list("scratch")).toEqual([]);
});

test("a page whose document is rebuilt meanwhile is read again", async () => {
  const id = await importPages("", "");
  const stale = await nextCall();
  const [old, [kept]] = [await getDocument(ctx.db, id), await getPages(ctx.db, id)];
  await rebuildDocument(ctx, id, async (folder) => {
    await ctx.files.copy(old.filePath, `${folder}/a.pdf`);
    return { filePath: `${folder}/a.pdf`, thumbPath: `${folder}/a.jpg`, pages: [kept] };
  });
  stale.reject(new Error("ENOENT"));
  await answer("एक");
  expect(await outcome(id)).toEqual(["done", "एक"]);
});

test("only reading that very page again replaces a correction", async () => {
  const id = await importPages("", "");
  await answer("एक", "दोन");
  await whenRead(ctx, id);
  const [page] = await getPages(ctx.db, id);
  await correctPage(ctx, page.id, "माझे");

  await readDocument(ctx, id, ["mr"]);
  await answer("नवे");
  expect(await outcome(id)).toEqual(["done", "माझे", "नवे"]);

  await readPageAgain(ctx, page, ["mr"]);
  const overtaken = await nextCall();
  await correctPage(ctx, page.id, "माझेच");
  overtaken.resolve(recognised(["जुने"]));
  await tick();
  expect(await outcome(id)).toEqual(["done", "माझेच", "नवे"]);

  await readPageAgain(ctx, page, ["mr"]);
  await answer("पुन्हा");
  expect(await outcome(id)).toEqual(["done", "पुन्हा", "नवे"]);
});

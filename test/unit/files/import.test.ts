import fs from "node:fs";

import { Cancelled } from "@/core/jobs";
import { importPdf, importPdfs, sortReceived } from "@/services/import";
import { say, sayError } from "@/services/language";
import { getPages } from "@/services/library";
import { whenRead } from "@/services/ocr";
import { searchLibrary } from "@/services/search";
import { startApp } from "@/test/support/device";

import { onDisk, pdfOf, saying, withOwnerPassword } from "./pdfs";

let ctx;
beforeAll(async () => (ctx = await startApp()));

const outside = async (bytes, facts) => ({
  ...ctx.device.outside("Order.pdf", await bytes),
  ...facts,
});
const take = async (bytes, facts, job) =>
  importPdf(ctx, await outside(bytes, facts), { ocr: false }, job);
const blankPages = (count) => pdfOf(Array(count).fill({}));

const traces = async () => [
  await ctx.files.list(""),
  await ctx.db.all(
    "SELECT id FROM documents UNION SELECT id FROM pages UNION SELECT * FROM looseFiles",
  ),
];

test("an import is kept byte for byte, with its pages, a thumbnail and searchable text", async () => {
  const bytes = await pdfOf([saying("Transfer order"), { ...saying("Annexure"), Rotate: 90 }]);
  const document = await take(bytes);
  await whenRead(ctx, document.id);

  expect(document).toMatchObject({ name: "Order", source: "import", pageCount: 2, signed: false });
  expect(fs.readFileSync(onDisk(ctx, document.filePath)).equals(bytes)).toBe(true);
  expect(await ctx.files.size(document.thumbPath)).toBe(document.sizeBytes - bytes.length);
  expect(await getPages(ctx.db, document.id)).toMatchObject([
    { width: 300, height: 400, rotation: 0, imagePath: null },
    { width: 400, height: 300, rotation: 90, footer: false },
  ]);
  expect((await searchLibrary(ctx, "ANNEX")).hits).toMatchObject([{ place: { page: 1 } }]);
});

test.each([
  [
    "This PDF is protected and can't be opened.",
    () => fs.readFileSync("dev/public/samples/Protected.pdf"),
    {},
  ],
  ["This file is not a PDF.", () => "<html>Session expired</html>", {}],
  ["This file is empty.", () => "", {}],
  ["This PDF is damaged and can't be opened.", () => "%PDF-1.7\n1 0 obj <<", {}],
  ["This PDF has no pages.", () => blankPages(0), {}],
  ["This PDF has 501 pages. The limit is 500.", () => blankPages(501), {}],
  ["This PDF is 200.1 MB. The limit is 200 MB.", () => blankPages(1), { size: 200_000_001 }],
  [
    "This file can't be read. Save it to the phone and try again.",
    () => "",
    { uri: "file:///gone.pdf" },
  ],
])("“%s” leaves no row or file", async (message, make, facts) => {
  const before = await traces();
  expect(await take(make(), facts).catch(sayError)).toBe(message);
  expect(await traces()).toEqual(before);
});

test("a file of untold size is measured once it is copied", async () => {
  jest.spyOn(ctx.files, "size").mockResolvedValueOnce(250_000_000);
  await expect(take(blankPages(1), { size: null })).rejects.toMatchObject({
    key: "import.tooLarge",
  });
  expect(await take(blankPages(1), { size: 0 })).toMatchObject({ pageCount: 1 });
});

test("500 pages, an owner's password and bytes before the header are all accepted", async () => {
  const stored = await take(blankPages(1));
  const locked = withOwnerPassword(onDisk(ctx, stored.filePath));
  expect((await take(locked)).pageCount).toBe(1);
  expect((await take(Buffer.concat([Buffer.alloc(900, " "), await blankPages(2)]))).pageCount).toBe(
    2,
  );
  const longest = await take(blankPages(500));
  expect(longest.pageCount).toBe(500);
  await whenRead(ctx, longest.id);
});

test.each([
  ["Bill 12/03: final?.PDF", "Bill 12 03 final"],
  ["fax 7 पावती.pdf", "fax 7 पावती"],
  [`${"कि".repeat(90)}.pdf`, "कि".repeat(60)],
  ["???.pdf", expect.stringMatching(/^Scan \d{4}-/)],
])("the name %s is mended, not refused", async (name, mended) => {
  expect((await take(blankPages(1), { name })).name).toEqual(mended);
});

test.each([0, 1, 2])("cancelling in step %i leaves nothing", async (step) => {
  const before = await traces();
  const control = new AbortController();
  const job = {
    signal: control.signal,
    onProgress: ({ done }) => done === step && control.abort(),
  };
  await expect(take(blankPages(1), {}, job)).rejects.toBeInstanceOf(Cancelled);
  expect(await traces()).toEqual(before);
});

test("a bad file among several is named, and the rest come in", async () => {
  const files = [
    await outside(blankPages(1), { name: "first.pdf" }),
    await outside("plain words", { name: "notes.txt" }),
    await outside(blankPages(1), { name: "last.pdf" }),
  ];
  const { imported, refused } = await importPdfs(ctx, files, null);
  expect(imported.map(({ name }) => name)).toEqual(["first", "last"]);
  expect(refused.map(({ name, why }) => [name, say(why)])).toEqual([
    ["notes.txt", "This file is not a PDF."],
  ]);
  for (const { id } of imported) await whenRead(ctx, id);
});

test("what other apps send is parted into photos and PDFs, and a link is dropped", async () => {
  const sent = (name, mimeType, uri = `content://chat/${name}`) => ({
    name,
    mimeType,
    uri,
    size: null,
  });
  const photos = [sent("1234", "image/heic"), sent("IMG.JPG", "application/octet-stream")];
  const pdfs = [
    sent("photo.jpg.pdf", null),
    sent("photo.jpg", "application/pdf"),
    sent("5678", null),
  ];
  const link = sent("form.pdf", "application/pdf", "https://example.com/form.pdf");
  expect(await sortReceived(ctx, [...photos, link, ...pdfs], "scratch")).toEqual({ photos, pdfs });
});

test("a file with no type and no ending is known by its bytes", async () => {
  const bare = (name, bytes) => outside(bytes, { name, mimeType: null });
  const sent = [await bare("1", Buffer.from([0xff, 0xd8, 0xff])), await bare("2", blankPages(2))];
  const { photos, pdfs } = await sortReceived(ctx, sent, "scratch");
  expect(photos).toMatchObject([{ name: "1" }]);
  const { id, pageCount } = await importPdf(ctx, pdfs[0], { ocr: false });
  expect(pageCount).toBe(2);
  await whenRead(ctx, id);
});

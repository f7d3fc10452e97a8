import fs from "node:fs";
import path from "node:path";

import { unzipSync } from "fflate";

import { Cancelled, explain } from "@/core/jobs";
import { addPhotos, changeRecipes, draftStore } from "@/services/draft";
import { breaksSignature } from "@/services/export";
import { startApp } from "@/test/support/device";
import {
  HIGHLIGHT,
  highlighted,
  importBytes,
  lineOf,
  mark,
  setRecognised,
  share,
  storeScan,
} from "@/test/support/exports";
import { lookAtPdf } from "@/test/support/numbered";
import { PAPERS, shoot } from "@/test/support/papers";
import { pagesOf, rawPdf, signedPdf, simplePdf, throughQpdf, words } from "@/test/support/rawPdf";
import { pdfInfo, pdfPixels, pdfText } from "@/test/support/readers";
import { scanDocument, startScanner } from "@/test/support/scan";

const letter = shoot(PAPERS.letter, { width: 200, lamp: "white", shadow: 0, grain: 0 });
const paper = simplePdf([{ content: words("Hello") }]);

let ctx;
beforeAll(async () => (ctx = await startApp()));

test("a file is shared with the PDF type, under the document's name", async () => {
  const file = await share(ctx, await importBytes(ctx, paper, "fax 7 पावती"));
  expect(ctx.device.sharing.send).toHaveBeenLastCalledWith(
    expect.stringMatching(/^outbox\/.+\/fax 7 पावती\.pdf$/),
    "application/pdf",
  );
  expect(fs.readFileSync(file).equals(paper)).toBe(true);
});

test("two copies under one name both survive, and so does the original", async () => {
  const document = await importBytes(ctx, paper, "Twice");
  await share(ctx, document);
  await mark(ctx, document, 0, HIGHLIGHT);
  await share(ctx, document);
  const kept = (await ctx.files.list("outbox")).filter((file) => file.endsWith("/Twice.pdf"));
  expect(new Set(await Promise.all(kept.map(ctx.files.size))).size).toBe(2);
  expect(paper.equals(await ctx.files.read(document.filePath))).toBe(true);
});

test("an erased word is in neither the pixels nor the text of what is shared", async () => {
  const { ctx, photo } = await startScanner();
  await addPhotos(ctx, [photo(1), photo(2)]);
  const points = [20, 130].map((x) => ({ x, y: 60 }));
  const [first] = draftStore(ctx).getState().pages;
  await changeRecipes(ctx, { [first.id]: { strokes: [{ points, width: 40, color: "#FFFFFF" }] } });
  const file = await share(ctx, await scanDocument(ctx, []));
  expect(lookAtPdf(file).map(({ box }) => box !== null)).toEqual([false, true]);
  expect(
    pdfText(file)
      .join()
      .match(/\w+page/g),
  ).toEqual(["secondpage"]);
});

test("several documents go as one ZIP, even when their names are cut alike", async () => {
  const documents = [];
  for (const end of "१२")
    documents.push(await storeScan(ctx, [letter], { name: "क".repeat(100) + end }));
  const file = await share(ctx, documents);
  expect(path.basename(file)).toBe("2 documents.zip");
  expect(Object.keys(unzipSync(fs.readFileSync(file)))).toEqual([
    `${"क".repeat(83)}.pdf`,
    `${"क".repeat(82)} (2).pdf`,
  ]);
});

test("a marked copy keeps its links, its form and its outline", async () => {
  const objects = {
    ...pagesOf([{ entries: "/Annots [4 0 R 5 0 R]" }], {
      catalog: "/AcroForm << /Fields [5 0 R] >> /Outlines 6 0 R",
    }),
    4: "<< /Subtype /Link /Rect [0 0 9 9] /A << /S /URI /URI (https://example.org/) >> >>",
    5: "<< /Subtype /Widget /Rect [9 9 90 30] /FT /Tx /T (town) /V (Nashik) >>",
    6: "<< /First 7 0 R /Last 7 0 R /Count 1 >>",
    7: "<< /Title (Annexure) /Parent 6 0 R /Dest [10 0 R /Fit] >>",
  };
  const document = await importBytes(ctx, rawPdf({ objects, kind: "stream" }));
  await mark(ctx, document, 0, HIGHLIGHT);
  const file = await share(ctx, document);
  expect(pdfInfo(file, "-url")).toContain("https://example.org/");
  expect(JSON.parse(throughQpdf(file, "--json"))).toMatchObject({
    acroform: { fields: [{ fullname: "town", value: "u:Nashik", pageposfrom1: 1 }] },
    outlines: [{ title: "Annexure", destpageposfrom1: 1 }],
  });
});

test("a signed PDF goes byte for byte, OCR or not, and any change to it is announced", async () => {
  const document = await importBytes(ctx, signedPdf);
  await setRecognised(ctx, document, 0, [lineOf("शासन निर्णय")]);
  expect(fs.readFileSync(await share(ctx, document)).equals(signedPdf)).toBe(true);

  const breaks = (options) => breaksSignature(ctx, document.id, options);
  const harmless = [{}, { maxBytes: signedPdf.length }, { pages: [0, 1], withoutFooter: true }];
  expect(await Promise.all(harmless.map(breaks))).toEqual([false, false, false]);
  const changing = [{ maxBytes: signedPdf.length - 1 }, { pages: [0] }, { format: "jpeg" }];
  expect(await Promise.all(changing.map(breaks))).toEqual([true, true, true]);
  await mark(ctx, document, 1, HIGHLIGHT);
  expect(await breaks({})).toBe(true);
});

test("a scan is shared with a dead engine: whole, in part, or as a JPEG", async () => {
  const ctx = await startApp();
  ctx.device.engine.start = () => Promise.reject(new Error("No WebView"));
  const document = await storeScan(ctx, [letter, letter]);
  await setRecognised(ctx, document, 1, [lineOf("क्षेत्र किंमत")]);
  await mark(ctx, document, 1, HIGHLIGHT);

  const whole = await share(ctx, document);
  expect(pdfText(whole)[1]).toContain("क्षेत्र किंमत");
  expect(pdfPixels(whole, 2).share(highlighted, HIGHLIGHT.rects[0])).toBe(1);
  const part = await share(ctx, document, { pages: [1], withoutFooter: true });
  expect(pdfText(part).map((text) => text.trim())).toEqual(["क्षेत्र किंमत"]);
  expect(await share(ctx, document, { pages: [0], format: "jpeg" })).toMatch(/ - 1\.jpg$/);
});

test("a failed write, a full disk or a cancel sends nothing and leaves no file", async () => {
  const document = await importBytes(ctx, paper);
  await mark(ctx, document, 0, HIGHLIGHT);
  const [files, sent] = [await ctx.files.list(""), ctx.device.sent.length];

  jest.spyOn(ctx.files, "append").mockRejectedValueOnce(new Error("ENOSPC"));
  expect(await share(ctx, document).catch(explain)).toMatchObject({ key: "errors.noSpace" });
  jest.spyOn(ctx.files, "freeBytes").mockResolvedValueOnce(100);
  expect(await share(ctx, document).catch(explain)).toMatchObject({ key: "errors.noSpace" });
  const stop = new AbortController();
  const job = { signal: stop.signal, onProgress: () => stop.abort() };
  await expect(share(ctx, document, {}, job)).rejects.toBeInstanceOf(Cancelled);

  expect([await ctx.files.list(""), ctx.device.sent.length]).toEqual([files, sent]);
});

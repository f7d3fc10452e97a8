import { createCanvas, loadImage } from "@napi-rs/canvas";
import { PDFHexString, PDFName, PDFString } from "pdf-lib";

import { startApp } from "@/test/support/device";
import { pagesOf, rawPdf, words } from "@/test/support/rawPdf";
import { pdfFaults, pdfInfo, pdfText } from "@/test/support/readers";

import { onDisk, pdfOf, saying, store, withOwnerPassword } from "./pdfs";

let ctx;
beforeAll(async () => (ctx = await startApp()));

async function show(view) {
  const picture = await loadImage(
    await ctx.engine.call("showPage", { index: 0, scale: 1, ...view }),
  );
  const context = createCanvas(picture.width, picture.height).getContext("2d");
  context.drawImage(picture, 0, 0);
  return {
    size: [picture.width, picture.height],
    /** The nearest pure colour, as 0 or 1 for red, green and blue. */
    at: (x, y) => [...context.getImageData(x, y, 1, 1).data.slice(0, 3)].map((level) => level >> 7),
    darkest: (...box) => Math.min(...context.getImageData(...box).data),
  };
}

function withField(field, { nested = false } = {}) {
  return pdfOf([{}], (pdf) => {
    const add = (entries) => pdf.context.register(pdf.context.obj(entries));
    const placed = { Type: "Annot", Subtype: "Widget", F: 4, Rect: [50, 300, 250, 330] };
    const widget = add({ ...placed, T: PDFString.of("field"), ...field });
    const Fields = [nested ? add({ T: PDFString.of("group"), Kids: [widget] }) : widget];
    const DR = { Font: { Helv: add({ Type: "Font", Subtype: "Type1", BaseFont: "Helvetica" }) } };
    const form = { Fields, DR, DA: PDFString.of("/Helv 20 Tf 0 g") };
    pdf.getPage(0).node.addAnnot(widget);
    pdf.catalog.set(PDFName.of("AcroForm"), add(form));
  });
}

test("a page, or a part of it, is drawn as shown and with its own annotations", async () => {
  const Annots = [{ Type: "Annot", Subtype: "Square", Rect: [200, 300, 300, 400], IC: [0, 0, 1] }];
  const path = await store(
    ctx,
    pdfOf([{ content: "1 0 0 rg 0 0 100 100 re f", Rotate: 90, Annots }]),
  );

  const whole = await show({ path });
  expect(whole.size).toEqual([400, 300]);
  expect(whole.at(50, 50)).toEqual([1, 0, 0]);
  expect(whole.at(350, 250)).toEqual([0, 0, 1]);

  const part = await show({ path, scale: 4, area: { x: 80, y: 80, w: 40, h: 30 } });
  expect(part.size).toEqual([160, 120]);
  expect(part.at(74, 74)).toEqual([1, 0, 0]);
  expect(part.at(86, 86)).toEqual([1, 1, 1]);
});

test("a filled field with no appearance is drawn", async () => {
  const path = await store(ctx, withField({ FT: "Tx", V: PDFString.of("Filled in") }));
  expect((await show({ path })).darkest(50, 70, 200, 30)).toBeLessThan(100);
});

test("a signature counts once it is filled in, wherever in the form it lies", async () => {
  const signed = async (bytes) =>
    (await ctx.engine.call("inspectPdf", { path: await store(ctx, bytes) })).signed;
  const V = { Type: "Sig", Contents: PDFHexString.of("3082") };
  expect(await signed(withField({ FT: "Sig", V }))).toBe(true);
  expect(await signed(withField({ FT: "Sig", V }, { nested: true }))).toBe(true);
  expect(await signed(withField({ FT: "Sig" }))).toBe(false);
  expect(await signed(withField({ FT: "Tx", V: PDFString.of("Filled in") }))).toBe(false);
});

test("a file with only an owner's password is rewritten as a plain one", async () => {
  const plain = await store(ctx, pdfOf([saying("Circular")]));
  const path = await store(ctx, withOwnerPassword(onDisk(ctx, plain)));
  await ctx.engine.call("rewritePdf", { path, to: "scratch/plain.pdf" });
  const copy = onDisk(ctx, "scratch/plain.pdf");
  expect(pdfInfo(copy)).toMatch(/Encrypted: +no/);
  expect(pdfFaults(copy)).toBe("");
  expect(pdfText(copy).join()).toContain("Circular");
});

test("lost pages are blank, and the others stay in place in whatever order they are read", async () => {
  const objects = pagesOf([..."abcdef"].map((letter) => ({ content: words(letter) })));
  const path = await store(ctx, rawPdf({ objects: { ...objects, 12: null, 16: null } }));
  const pages = await ctx.engine.call("readTextLayer", { path, indexes: [3, 1, 3, 4, 2, 5, 0] });
  expect(pages.map(({ lines }) => lines[0]?.words[0].text ?? "-").join("")).toBe("---ecfa");
});

test("a scratch file that is written again is read afresh", async () => {
  const path = "scratch/again.pdf";
  for (const pages of [[{}], [{}, {}]]) {
    await ctx.files.write(path, await pdfOf(pages));
    expect((await ctx.engine.call("inspectPdf", { path })).pages).toHaveLength(pages.length);
  }
});

test("more files than stay open, one too heavy to stay open, are each read right", async () => {
  const heavy = (word) => ({ content: Buffer.from(saying(word).content.padEnd(9_000_000)) });
  const words = [["a", "b", "c"], ["d"], ["e"]];
  const paths = [await store(ctx, pdfOf(words[0].map(heavy)))];
  for (const [word] of words.slice(1)) paths.push(await store(ctx, pdfOf([saying(word)])));

  for (const at of [0, 1, 2, 1, 0]) {
    const indexes = [...words[at].keys()];
    const pages = await ctx.engine.call("readTextLayer", { path: paths[at], indexes });
    expect(pages.map(({ lines }) => lines[0].words[0].text)).toEqual(words[at]);
  }
});

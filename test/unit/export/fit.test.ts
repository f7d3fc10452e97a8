import { execFileSync } from "node:child_process";
import fs from "node:fs";

import { createCanvas, loadImage } from "@napi-rs/canvas";
import { unzipSync } from "fflate";
import { PDFDocument } from "pdf-lib";

import { sayError } from "@/services/language";
import { startApp } from "@/test/support/device";
import {
  HIGHLIGHT,
  highlighted,
  importBytes,
  inked,
  lineOf,
  mark,
  setRecognised,
  share,
  storeScan,
} from "@/test/support/exports";
import { PAPERS, shoot } from "@/test/support/papers";
import { pdfFaults, pdfInfo, pdfPixels, pdfText } from "@/test/support/readers";

const clean = (paper) => shoot(paper, { width: 800, lamp: "white", shadow: 0, grain: 0 });
const [letter, form] = [clean(PAPERS.letter), clean(PAPERS.form)];
const sizeOf = (file) => fs.statSync(file).size;
const PRINT = { x: 50, y: 100, w: 300, h: 100 };

let ctx, scan;
beforeAll(async () => {
  ctx = await startApp();
  scan = await storeScan(ctx, [letter, form]);
  await setRecognised(ctx, scan, 0, [lineOf("पावती क्रमांक")]);
  await mark(ctx, scan, 0, HIGHLIGHT);
});

test("a copy that already fits is left as it is", async () => {
  const plain = await share(ctx, scan);
  const limited = await share(ctx, scan, { maxBytes: sizeOf(plain) });
  expect(fs.readFileSync(limited).equals(fs.readFileSync(plain))).toBe(true);
});

test("a scan that cannot fit names its smallest size, and at that size keeps all it had", async () => {
  const refusal = await share(ctx, scan, { maxBytes: 3000 }).catch((error) => error);
  expect(sayError(refusal)).toContain(
    `can still be read is ${Math.ceil(refusal.smallest / 1000)} KB`,
  );

  const file = await share(ctx, scan, { maxBytes: refusal.smallest });
  expect(sizeOf(file)).toBeLessThanOrEqual(refusal.smallest);
  expect(sizeOf(file)).toBeLessThan(0.7 * (await ctx.files.size(scan.filePath)));
  expect(pdfFaults(file)).toBe("");
  expect(pdfInfo(file)).toContain("2026-03-04T05:06:07Z");
  expect(pdfText(file)[0]).toMatch(/पावती क्रमांक\s+Scanned with Tipan/);
  expect(pdfPixels(file).share(highlighted, HIGHLIGHT.rects[0])).toBe(1);
  expect(pdfPixels(file, 2).share(inked, PRINT)).toBeGreaterThan(0.1);
});

describe("an import", () => {
  let bytes;
  beforeAll(async () => {
    const pdf = await PDFDocument.create();
    pdf.addPage([100, 141]).drawText("Covering letter", { x: 10, y: 100, size: 12 });
    const heavy = pdf.addPage([100, 141]);
    heavy.drawImage(await pdf.embedJpg(Uint8Array.from(letter)), { width: 100, height: 141 });
    heavy.drawText("Enclosure", { x: 20, y: 10, size: 12 });
    bytes = Buffer.from(await pdf.save());
  });

  test("has only its heavy pages made into pictures, and they keep their text", async () => {
    const maxBytes = Math.round(0.7 * bytes.length);
    const file = await share(ctx, await importBytes(ctx, bytes), { maxBytes });
    expect(sizeOf(file)).toBeLessThanOrEqual(maxBytes);
    expect(pdfFaults(file)).toBe("");
    expect(pdfText(file).map((text) => text.trim())).toEqual(["Covering letter", "Enclosure"]);
    const pictured = execFileSync("pdfimages", ["-list", file])
      .toString()
      .match(/^ +\d+/gm);
    expect(new Set(pictured.map(Number))).toEqual(new Set([2]));
    expect(pdfPixels(file, 2)).toMatchObject({ width: 100, height: 141 });
  });

  test("that fits only without our OCR goes untouched", async () => {
    const document = await importBytes(ctx, bytes);
    await setRecognised(ctx, document, 1, [lineOf("पावती")]);
    expect(
      fs.readFileSync(await share(ctx, document, { maxBytes: bytes.length })).equals(bytes),
    ).toBe(true);
  });
});

test("pages go as JPEGs, each under the limit and with its marks", async () => {
  const zip = unzipSync(
    fs.readFileSync(await share(ctx, scan, { format: "jpeg", maxBytes: 90_000 })),
  );
  expect(Object.keys(zip)).toEqual(["Scan - 1.jpg", "Scan - 2.jpg"]);
  expect(Math.max(...Object.values(zip).map((jpeg) => jpeg.length))).toBeLessThanOrEqual(90_000);
  const pictures = await Promise.all(
    Object.values(zip).map((jpeg) => loadImage(Buffer.from(jpeg))),
  );
  expect(Math.min(...pictures.map(({ height }) => height))).toBeGreaterThanOrEqual(1000);
  const pen = createCanvas(595, 842).getContext("2d");
  pen.drawImage(pictures[0], 0, 0, 595, 842);
  const [red, green] = pen.getImageData(50, 37, 1, 1).data;
  expect(red - green).toBeGreaterThan(60);
});

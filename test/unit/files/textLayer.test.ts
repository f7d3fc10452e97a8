import fs from "node:fs";

import { PDFName } from "pdf-lib";

import { turnRect } from "@/core/geometry/turns";
import { gatherLines } from "@/engine/worker/pdf/lines";
import { startApp } from "@/test/support/device";
import { fc } from "@/test/support/property";
import { pdfPixels } from "@/test/support/readers";

import { onDisk, pdfOf, saying, store } from "./pdfs";

let ctx;
beforeAll(async () => (ctx = await startApp()));

const linesOf = async (path, index = 0) =>
  (await ctx.engine.call("readTextLayer", { path, indexes: [index] }))[0].lines;
const textOf = (lines) => lines.map(({ words }) => words.map(({ text }) => text).join(" "));
const read = async (page) => textOf(await linesOf(await store(ctx, pdfOf([page]))));
const isInk = ([red]) => red < 128;

test.each([0, 90, 180, 270, -90])(
  "a word's box holds its ink on a page turned %i°",
  async (Rotate) => {
    const boxes = { MediaBox: [-50, 20, 350, 520], CropBox: [30, 100, 330, 480], UserUnit: 2 };
    const content = saying("Invoice").content + saying("cropped", 60, 40).content;
    const path = await store(ctx, pdfOf([{ content, Rotate, ...boxes }]));
    const lines = await linesOf(path);
    const { width, height, share } = pdfPixels(onDisk(ctx, path));
    const rotation = (Rotate + 360) % 360;

    expect((await ctx.engine.call("inspectPdf", { path })).pages).toEqual([
      { width, height, rotation },
    ]);
    expect(textOf(lines)).toEqual(["Invoice"]);
    expect(lines[0].turn ?? 0).toBe(rotation);
    const { box } = lines[0].words[0];
    expect((share(isInk, box) * box.w * box.h) / (share(isInk) * width * height)).toBeGreaterThan(
      0.9,
    );
    expect(box.w * box.h).toBeLessThan(70 * 26);
  },
);

test("glyphs that a font maps to no letter stay in the text, as signs of damage", async () => {
  const path = await store(ctx, fs.readFileSync("dev/public/samples/Office papers.pdf"));
  const lines = textOf(await linesOf(path, 1));
  expect(lines).toContain("जाहीर सूचना");
  expect(lines[0]).toBe("\uFFFDामपंचायत काया\uFFFDलय");
});

test("a cluster drawn in parts is read once, and only a real gap ends its word", async () => {
  const cluster = "/Span <</ActualText <FEFF0915093F>>> BDC (i) Tj 4 0 Td (k) Tj EMC";
  const content = `BT /F 20 Tf 60 300 Td ${cluster} 10 0 Td ${cluster} 18 0 Td ${cluster} ET`;
  expect(await read({ content })).toEqual(["किकि कि"]);
});

test("a line in several pieces keeps its order on an upside-down page", async () => {
  const content = "BT /F 20 Tf 60 300 Td (one) Tj 45 0 Td (two) Tj 45 0 Td (three) Tj ET";
  expect(await read({ content, Rotate: 180 })).toEqual(["one two three"]);
});

test("a hyphen at a line's end stays a hyphen, and the lines stay apart", async () => {
  const content = "BT /F 20 Tf 60 300 Td (the govern-) Tj 0 -24 Td (ment order) Tj ET";
  expect(await read({ content })).toEqual(["the govern-", "ment order"]);
});

test("text that a clip hides is not read, and text that it only trims is", async () => {
  const lines = [saying("trimmed"), saying("below", 60, 278), saying("beside", 200)];
  const content = `2 0 0 2 0 0 cm 25 149 70 7 re W n .5 0 0 .5 0 0 cm ${lines.map((one) => one.content).join("")}`;
  expect(await read({ content, Rotate: 90 })).toEqual(["trimmed"]);
});

test("a page tells how much of it is pictures", async () => {
  const strip = (y) => `q 300 0 0 100 0 ${y} cm BI /W 1 /H 1 /CS /G /BPC 8 ID a EI Q\n`;
  const path = await store(ctx, pdfOf([{ content: strip(0) + strip(100) }, saying("Words")]));
  const pages = await ctx.engine.call("readTextLayer", { path, indexes: [0, 1] });
  expect(pages.map(({ pictureShare }) => pictureShare)).toEqual([0.5, 0]);
});

test("a page gives its text font by font, and counts outlines but not rules", async () => {
  const letter = `10 10 m ${Array.from({ length: 29 }, (_, at) => `${11 + at} ${at % 2} l`).join(" ")} f`;
  const content = `BT /F 9 Tf 9 99 Td (Name ) Tj /G 9 Tf (uke ) Tj /F 9 Tf (Age) Tj ET 0 0 99 1 re f ${letter}`;
  const bytes = pdfOf([{ content }], (pdf) =>
    pdf.getPage(0).node.setFontDictionary(PDFName.of("G"), pdf.embedStandardFont("Courier").ref),
  );
  const view = { path: await store(ctx, bytes), indexes: [0] };
  expect(await ctx.engine.call("readTextLayer", view)).toMatchObject([
    { byFont: ["Name Age", "uke"], outlines: 30 },
  ]);
});

const PAGE = { width: 900, height: 600 };

function set(lines, turn) {
  return lines.flatMap((line, row) =>
    [...line.matchAll(/\S/g)].map(({ 0: text, index }) => ({
      text,
      box: turnRect({ x: 10 * index, y: 20 * row, w: 10, h: 16 }, PAGE, turn),
      turn,
      clustered: false,
      space: index === 0 || line[index - 1] === " " ? "guessed" : "none",
    })),
  );
}

test("a vowel sign drawn after the rest of its line goes back to its letter", () => {
  const glyphs = set(["आयुष्य सेवा"], 0);
  glyphs.push({ ...glyphs.splice(2, 1)[0], space: "guessed" });
  expect(textOf(gatherLines(glyphs))).toEqual(["आयुष्य सेवा"]);
});

test("any lines come back as they were set, whichever way they are turned", () => {
  const word = fc.stringMatching(/^[a-zक-न][a-z0-9क-ना-ौ]{0,6}$/);
  const line = fc.array(word, { minLength: 1, maxLength: 8 }).map((words) => words.join(" "));
  fc.assert(
    fc.property(fc.array(line), fc.constantFrom(0, 90, 180, 270), (lines, turn) => {
      expect(textOf(gatherLines(set(lines, turn)))).toEqual(lines);
    }),
  );
});

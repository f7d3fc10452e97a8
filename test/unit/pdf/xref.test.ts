import { spawnSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

import { PDFRef } from "pdf-lib";

import { appendAdditions, ifSound } from "@/services/pdf";
import { openReader } from "@/services/pdf/read/reader";
import { startApp } from "@/test/support/device";
import { HIGHLIGHT, highlighted, importBytes, mark, share } from "@/test/support/exports";
import { fc } from "@/test/support/property";
import { pagesOf, rawPdf, stream, throughQpdf, words } from "@/test/support/rawPdf";
import { pdfFaults, pdfPixels, pdfText } from "@/test/support/readers";

const KINDS = ["table", "stream", "hybrid"];
const objects = pagesOf([{ content: words("First") }, { content: words("Second") }]);
const plain = rawPdf({ objects });
const edited = (from, to) => Buffer.from(plain.toString("latin1").replace(from, to), "latin1");

let ctx;
beforeAll(async () => (ctx = await startApp()));

function viaQpdf(...options) {
  const file = path.join(ctx.device.root, "plain.pdf");
  fs.writeFileSync(file, plain);
  return throughQpdf(file, ...options);
}

/** Highlights the second page with no help from the engine. */
async function appendTo(bytes) {
  await ctx.files.write("direct.pdf", bytes);
  const additionsOf = async (index) => ({ marks: index === 1 ? [HIGHLIGHT] : [], hidden: [] });
  await appendAdditions(ctx, { path: "direct.pdf", pageCount: 2, additionsOf });
  return path.join(ctx.device.root, "direct.pdf");
}

function expectMarked(file) {
  expect(pdfFaults(file)).toBe("");
  expect(pdfText(file).map((text) => text.trim())).toEqual(["First", "Second"]);
  expect(pdfPixels(file, 2).share(highlighted, HIGHLIGHT.rects[0])).toBe(1);
}

test.each([
  ...KINDS.map((kind) => [kind, () => rawPdf({ objects, kind })]),
  [
    "updated",
    () =>
      rawPdf(
        { objects: { ...objects, 13: stream("") } },
        { objects: { 13: objects[13] }, kind: "stream" },
      ),
  ],
  ["linearised", () => viaQpdf("--linearize")],
  ["linearised, packed", () => viaQpdf("--linearize", "--object-streams=generate")],
  ["undersized", () => edited("/Size 100", "/Size 11")],
])("appends to %s cross-references, and changes no byte before its own", async (_, make) => {
  const bytes = make();
  const file = await appendTo(bytes);
  expect(fs.readFileSync(file).subarray(0, bytes.length).equals(bytes)).toBe(true);
  expectMarked(file);
});

test.each([
  ["an owner password", () => viaQpdf("--encrypt", "", "owner", "256", "--")],
  ["bytes before the header", () => edited(/^/, "HTTP/1.1 200 OK\n\n")],
  ["shifted offsets", () => edited("1 0 obj", "% moved\n1 0 obj")],
  ["entries of 19 bytes", () => edited(/ ([nf]) \n/g, " $1\n")],
  ["no startxref", () => edited(/startxref[^]*/, "")],
  ["a Prev that loops", () => edited(/>>\nstartxref\n(\d+)/, "/Prev $1 $&")],
])("a file with %s is rewritten first", async (_, make) => {
  await expect(appendTo(make())).rejects.toMatchObject({ key: "export.damaged" });
  const document = await importBytes(ctx, make());
  await mark(ctx, document, 1, HIGHLIGHT);
  expectMarked(await share(ctx, document));
});

test.each([
  ["a page tree that holds itself", { 2: "<< /Type /Pages /Kids [10 0 R 2 0 R] /Count 2 >>" }],
  ["a reference to itself", { 3: "3 0 R" }],
  ["a string that never ends", { 3: `(${"x".repeat(300_000)}` }],
  ["arrays nested without end", { 3: "[".repeat(100_000) }],
])("refuses %s", async (_, changes) => {
  const bytes = rawPdf({ objects: { ...objects, ...changes } });
  await expect(appendTo(bytes)).rejects.toMatchObject({ key: "export.damaged" });
});

test("reads little of a large file", async () => {
  const read = jest.spyOn(ctx.files, "read");
  await appendTo(rawPdf({ objects: { ...objects, 5: stream("x".repeat(5_000_000)) } }));
  expect(read.mock.calls.reduce((sum, [, range]) => sum + range.length, 0)).toBeLessThan(50_000);
  read.mockRestore();
});

test("any mix of revisions gives each object its latest value", async () => {
  const body = fc.option(
    fc.nat(6000).map((length) => `[(${"x".repeat(length)}) 12 0 R ${length}]`),
  );
  const revision = fc.record({
    kind: fc.constantFrom(...KINDS),
    listsPacked: fc.boolean(),
    objects: fc.dictionary(fc.integer({ min: 2, max: 12 }).map(String), body),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(revision, { minLength: 1, maxLength: 5 }), async (revisions) => {
      await ctx.files.write("mixed.pdf", rawPdf(...revisions));
      const pdf = await openReader(ctx.files, "mixed.pdf");
      const latest = Object.assign({}, ...revisions.map((one) => one.objects));
      for (let number = 2; number <= 13; number++) {
        const found = await pdf.resolve(PDFRef.of(number));
        expect(found?.toString().replace(/ /g, "")).toBe(latest[number]?.replace(/ /g, ""));
      }
    }),
    { numRuns: 40 },
  );
});

describe("mutated files", () => {
  const seeds = KINDS.map((kind) =>
    rawPdf({ objects, kind }, { objects: { 12: objects[12] }, kind }),
  );
  const junk = fc.constantFrom(..."0179 \n\0/<>[]()-.Rf", "99999999999", "-1", "null", "");
  const mutant = fc
    .tuple(
      fc.constantFrom(...seeds),
      fc.array(fc.tuple(fc.noBias(fc.nat()), junk), { minLength: 1, maxLength: 3 }),
    )
    .map(([seed, changes]) => {
      let text = seed.toString("latin1");
      for (const [place, put] of changes) {
        const at = place % text.length;
        text = text.slice(0, at) + put + text.slice(at + (put.length || 1));
      }
      return Buffer.from(text, "latin1");
    });
  const numRuns = Number(process.env.FUZZ_RUNS ?? 12);

  test("are appended to or refused, and never fail in another way", async () => {
    const outcomes = new Set();
    const tryOne = async (bytes) => void outcomes.add(typeof (await ifSound(appendTo(bytes))));
    await fc.assert(fc.asyncProperty(mutant, tryOne), { numRuns: 10 * numRuns });
    expect(outcomes).toEqual(new Set(["string", "undefined"]));
  });

  test("that can be imported are exported with their mark and all the text that they showed", async () => {
    const textOf = async (stored, index) => {
      const [{ lines }] = await ctx.engine.call("readTextLayer", {
        path: stored,
        indexes: [index],
      });
      return lines.flatMap((line) => line.words.map(({ text }) => text));
    };
    const exportOne = async (bytes, alone) => {
      const document = await importBytes(ctx, bytes, ctx.device.system.newId()).catch(() => null);
      fc.pre(document !== null);
      const last = document.pageCount - 1;
      await mark(ctx, document, last, HIGHLIGHT);
      const file = await share(ctx, document, alone ? { pages: [last] } : {});
      await ctx.files.write("sent.pdf", fs.readFileSync(file));
      const at = alone ? 0 : last;
      expect(await textOf("sent.pdf", at)).toEqual(
        expect.arrayContaining(await textOf(document.filePath, last)),
      );
      // Other readers may refuse the copy only for a fault that the original has too.
      const original = path.join(ctx.device.root, document.filePath);
      if (pdfFaults(original) || spawnSync("pdftotext", [original, "-"]).stderr.length) return;
      expect(pdfFaults(file)).toBe("");
      expect(pdfPixels(file, at + 1).share(highlighted, HIGHLIGHT.rects[0])).toBe(1);
    };
    await fc.assert(fc.asyncProperty(mutant, fc.boolean(), exportOne), {
      numRuns,
      endOnFailure: true,
    });
  });
});

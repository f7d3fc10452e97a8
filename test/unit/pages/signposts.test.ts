import fs from "node:fs";

import { getPages } from "@/services/library";
import { extractPages, mergeDocuments, rearrangeDocument } from "@/services/pages";
import { startApp } from "@/test/support/device";
import { HIGHLIGHT, highlighted, importBytes, inked, mark, share } from "@/test/support/exports";
import { HELVETICA, pagesOf, rawPdf, throughQpdf, words } from "@/test/support/rawPdf";
import { pdfFaults, pdfInfo, pdfPixels, pdfText } from "@/test/support/readers";

import { onDisk, withOwnerPassword } from "../files/pdfs";

let ctx;
beforeAll(async () => (ctx = await startApp()));

const FIELD = { x: 10, y: 370, w: 80, h: 20 };
const HIDDEN_LAYER = { x: 200, y: 0, w: 100, h: 100 };

/** Three pages with bookmarks, links of each kind, a filled field and a layer that is off. */
const bookletOf = (owner) => ({
  ...pagesOf(
    [
      {
        content: `${words("Contents")} /OC /Draft BDC 200 300 100 100 re f EMC`,
        entries:
          "/Annots [20 0 R << /Subtype /Link /Rect [0 60 9 69] /Dest /rules >> 21 0 R 22 0 R]",
      },
      { content: words("Rules") },
      { content: words("Fees"), entries: "/Rotate 270" },
    ],
    {
      resources: `${HELVETICA} /Properties << /Draft 8 0 R >>`,
      catalog: `/Outlines 4 0 R /Dests << /rules [12 0 R /Fit] >> /Names << /Dests << /Kids [9 0 R] >> >>
        /AcroForm << /Fields [22 0 R] /DR 3 0 R /DA (/F 12 Tf 0 g) /NeedAppearances true >>
        /OCProperties << /OCGs [8 0 R] /D << /OFF [8 0 R] >> >>`,
    },
  ),
  4: "<< /First 5 0 R /Last 7 0 R >>",
  5: "<< /Title (Rules) /Parent 4 0 R /Next 7 0 R /First 6 0 R /Last 6 0 R /Count 1 /Dest /rules >>",
  6: "<< /Title <FEFF092B0940> /Parent 5 0 R /A << /S /GoTo /D (fees) >> >>",
  7: "<< /Title (Back) /Parent 4 0 R /Prev 5 0 R /Dest [0 /Fit] >>",
  8: "<< /Type /OCG /Name (Draft) >>",
  9: "<< /Limits [(fees) (fees)] /Names [(fees) << /D [14 0 R /XYZ 0 400 null] >>] >>",
  20: "<< /Subtype /Link /Rect [0 50 9 59] /A << /S /GoTo /D (fees) >> >>",
  21: "<< /Subtype /Link /Rect [0 70 9 79] /A << /S /URI /URI (https://example.org/) >> >>",
  22: `<< /Subtype /Widget /Rect [10 10 90 30] /F 4 /FT /Tx /T (name) /V (${owner}) >>`,
});

const booklet = (owner, changes) =>
  importBytes(ctx, rawPdf({ objects: { ...bookletOf(owner), ...changes } }));

/** As qpdf and Poppler find them, with pages counted from 1. */
function signpostsIn(file) {
  expect(pdfFaults(file)).toBe("");
  const { outlines, acroform, pages, qpdf } = JSON.parse(throughQpdf(file, "--json"));
  const valueOf = (given) => qpdf[1][`obj:${given}`]?.value ?? given;
  const spell = ({ title, destpageposfrom1: page, kids }) =>
    [`${title} ${page}`, ...kids.map(spell)].join(" > ");
  return {
    pages: pdfText(file).map((text) => text.match(/Contents|Rules|Fees/)?.[0]),
    outline: outlines.map(spell),
    fields: acroform.fields.map((field) => `${field.fullname}=${field.value.slice(2)}`),
    links: pages
      .flatMap(({ object }) => valueOf(object)["/Annots"] ?? [])
      .flatMap((link) => valueOf(link)["/Dest"]?.[0] ?? [])
      .map((page) => pages.findIndex(({ object }) => object === page) + 1),
  };
}

const fileOf = ({ filePath }) => onDisk(ctx, filePath);

async function planOf({ id }, indexes, turn = 0) {
  const pages = await getPages(ctx.db, id);
  return indexes.map((index) => ({ id: pages[index].id, turn }));
}

test("bookmarks, links and fields follow rearranged pages, also out of a locked file", async () => {
  const locked = await importBytes(ctx, withOwnerPassword(fileOf(await booklet("Asha"))));
  const file = fileOf(
    await rearrangeDocument(ctx, locked.id, await planOf(locked, [2, 0, 1], 180)),
  );
  expect(signpostsIn(file)).toMatchObject({
    outline: ["Rules 3 > फी 1", "Back 2"],
    fields: ["name=Asha"],
    links: [1, 3],
  });
  expect(pdfInfo(file, "-l", 3).match(/(?<=rot: +)\d+/g)).toEqual(["90", "180", "180"]);
  expect(pdfInfo(file, "-url")).toContain("https://example.org/");
});

test("an extract and a range keep those that lead to their pages, and no word of the rest", async () => {
  const document = await booklet("Asha");
  const extract = await extractPages(ctx, document.id, await planOf(document, [0, 2]));
  for (const file of [fileOf(extract), await share(ctx, document, { pages: [0, 2] })]) {
    expect(signpostsIn(file)).toMatchObject({ outline: ["फी 2", "Back 1"], links: [2] });
    expect(fs.readFileSync(file, "latin1")).not.toMatch(/rules/i);
  }
});

test("merged copies of one form keep their own values, links and hidden layers", async () => {
  const [asha, ravi, uma] = [await booklet("Asha"), await booklet("Ravi"), await booklet("Uma")];
  const pair = await mergeDocuments(ctx, [asha.id, ravi.id]);
  const file = fileOf(await mergeDocuments(ctx, [pair.id, uma.id]));
  expect(signpostsIn(file)).toMatchObject({
    outline: ["Rules 2 > फी 3", "Back 1", "Rules 5 > फी 6", "Back 4", "Rules 8 > फी 9", "Back 7"],
    fields: ["name=Asha", "name (2)=Ravi", "name (3)=Uma"],
    links: [3, 2, 6, 5, 9, 8],
  });
  for (const page of [1, 7]) {
    expect(pdfPixels(file, page).share(inked, FIELD)).toBeGreaterThan(0.03);
    expect(pdfPixels(file, page).share(inked, HIDDEN_LAYER)).toBe(0);
  }
});

test("an outline that runs in a circle is copied once", async () => {
  const document = await booklet("Asha", { 7: "<< /Title (Back) /Next 5 0 R /First 4 0 R >>" });
  const file = await share(ctx, document, { pages: [1, 2] });
  expect(signpostsIn(file).outline).toEqual(["Rules 1 > फी 2"]);
});

test.each([
  ["lacks a page", "10 0 R 40 0 R 12 0 R", ["Contents", undefined, "Rules"]],
  ["lacks its first page", "null 12 0 R", [undefined, "Rules"]],
  ["counts too many", "10 0 R 12 0 R", ["Contents", "Rules", undefined]],
  ["counts too few", "10 0 R 12 0 R 14 0 R", ["Contents", "Rules"]],
  ["lists a page twice", "12 0 R 10 0 R 12 0 R", ["Rules", "Contents", "Rules"]],
])("a PDF whose page tree %s is imported, marked and rearranged", async (_, kids, pages) => {
  const document = await booklet("Asha", {
    2: `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} /MediaBox [0 0 300 400] /Resources 3 0 R >>`,
  });
  const lostPages = pages.filter((text) => !text).length;
  expect(document).toMatchObject({ pageCount: pages.length, lostPages });

  await mark(ctx, document, pages.length - 1, HIGHLIGHT);
  const file = await share(ctx, document);
  const bookmark = expect.stringContaining(`Rules ${pages.indexOf("Rules") + 1}`);
  expect(signpostsIn(file)).toMatchObject({ pages, outline: expect.arrayContaining([bookmark]) });
  const markOn = (page) => pdfPixels(file, page).share(highlighted, HIGHLIGHT.rects[0]);
  expect([markOn(1), markOn(pages.length)]).toEqual([0, 1]);

  const swapped = await rearrangeDocument(ctx, document.id, await planOf(document, [1, 0]));
  expect(signpostsIn(fileOf(swapped)).pages).toEqual([pages[1], pages[0]]);
});

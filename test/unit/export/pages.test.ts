import fs from "node:fs";

import { getPages } from "@/services/library";
import { whenRead } from "@/services/ocr";
import { extractPages, mergeDocuments } from "@/services/pages";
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
import {
  HELVETICA,
  pagesOf,
  rawPdf,
  simplePdf,
  stream,
  throughQpdf,
  words,
} from "@/test/support/rawPdf";
import { pdfFaults, pdfInfo, pdfPixels, pdfText } from "@/test/support/readers";

let ctx;
beforeAll(async () => (ctx = await startApp()));

/** Every byte of the file, and every object in it decoded, whether or not a page uses it. */
const insides = (file) =>
  `${fs.readFileSync(file)}${throughQpdf(file, "--qdf", "--preserve-unreferenced")}`;

test.each(["table", "stream"])(
  "nothing of a page that is left out stays in the file (%s)",
  async (kind) => {
    const form = (content, entries = "") =>
      stream(content, `/Subtype /Form /BBox [0 0 300 400] ${entries}`);
    const pages = [
      {
        content: "/Outer Do",
        entries: "/Annots [20 0 R 22 0 R] /PieceInfo << /Editor (SECRET draft) >>",
      },
      { content: `${words("SECRET text")} /Private Do`, entries: "/Annots [23 0 R]" },
    ];
    const objects = {
      ...pagesOf(pages, {
        resources: `${HELVETICA} /XObject << /Outer 4 0 R /Inner 5 0 R /Private 6 0 R >>`,
        catalog: "/AcroForm << /Fields [21 0 R] /DR 3 0 R /XFA (SECRET data) >> /Outlines 7 0 R",
      }),
      4: form("/Inner Do", "/Resources 3 0 R"),
      5: form(words("Wanted")),
      6: form(words("SECRET picture")),
      7: "<< /First 8 0 R /Last 8 0 R >>",
      8: "<< /Title (SECRET heading) /Parent 7 0 R /Dest [12 0 R /Fit] >>",
      20: "<< /Subtype /Link /Rect [0 0 9 9] /Dest [12 0 R /Fit] >>",
      21: "<< /T (person) /Kids [22 0 R 23 0 R] >>",
      22: "<< /Subtype /Widget /Rect [9 9 90 30] /Parent 21 0 R /FT /Tx /T (town) /V (Nashik) /P 10 0 R >>",
      23: "<< /Subtype /Widget /Rect [9 9 90 30] /Parent 21 0 R /FT /Tx /T (pay) /V (SECRET pay) /P 12 0 R >>",
    };
    const document = await importBytes(ctx, rawPdf({ objects, kind }));
    await mark(ctx, document, 0, HIGHLIGHT);
    await setRecognised(ctx, document, 1, [lineOf("SECRET reading")]);

    const file = await share(ctx, document, { pages: [0] });
    expect(pdfFaults(file)).toBe("");
    expect(pdfText(file)).toEqual([expect.stringContaining("Wanted")]);
    expect(pdfPixels(file).share(highlighted, HIGHLIGHT.rects[0])).toBe(1);
    expect(insides(file).match(/SECRET \w+|TipanHidden/g)).toBeNull();
    expect(JSON.parse(throughQpdf(file, "--json")).acroform.fields).toMatchObject([
      { fullname: "person.town", value: "u:Nashik" },
    ]);

    const [{ id }] = await getPages(ctx.db, document.id);
    const extracted = await share(ctx, await extractPages(ctx, document.id, [{ id, turn: 0 }]));
    expect(pdfText(extracted)).toEqual([expect.stringContaining("Wanted")]);
    expect(insides(extracted)).not.toContain("SECRET");
  },
);

describe("two pages that share one drawing", () => {
  const SHEET = "BT /F 9 Tf 5 20 Td (Wanted) Tj 60 0 Td (SECRET half) Tj ET";
  const [LEFT, RIGHT] = ["/MediaBox [0 0 60 40]", "/MediaBox [60 0 120 40]"];
  const BOTH = "/MediaBox [0 0 120 40]";

  async function firstOf(pages) {
    const objects = {
      ...pagesOf(pages, {
        resources: `${HELVETICA} /XObject << /Sheet 4 0 R /Moved 5 0 R /Photo 6 0 R >>`,
      }),
      4: stream(SHEET, "/Subtype /Form /BBox [0 0 120 40]"),
      5: stream("/Sheet Do", "/Subtype /Form /BBox [60 0 120 40] /Matrix [1 0 0 1 -60 0]"),
      6: stream(
        "WantedSECRET",
        "/Subtype /Image /Width 12 /Height 1 /BitsPerComponent 8 /ColorSpace /DeviceGray",
      ),
    };
    if (!pages[1].content) objects[12] = objects[12].replace("13 0 R", "11 0 R");
    return share(ctx, await importBytes(ctx, rawPdf({ objects })), { pages: [0] });
  }

  test.each([
    ["their boxes", { content: SHEET, entries: LEFT }, { entries: RIGHT }],
    ["a form", { content: "/Sheet Do", entries: LEFT }, { content: "/Moved Do", entries: LEFT }],
    [
      "a clip",
      {
        content: "q 60 0 0 9 0 0 cm 0 0 .5 1 re W n /Photo Do Q BT /F 9 Tf 5 20 Td (Wanted) Tj ET",
        entries: LEFT,
      },
      { content: "30 0 m 60 0 l 60 40 l 30 40 l h W* n 60 0 0 9 0 0 cm /Photo Do", entries: LEFT },
    ],
    [
      "a clip on its form",
      { content: "0 0 60 40 re W n /Sheet Do", entries: BOTH },
      { content: "/Moved Do", entries: BOTH },
    ],
    ["boxes on a copy each", { content: SHEET, entries: LEFT }, { content: SHEET, entries: RIGHT }],
    [
      "clips on a copy each",
      { content: `0 0 60 40 re W n ${SHEET}`, entries: BOTH },
      { content: `60 0 60 40 re W n ${SHEET}`, entries: BOTH },
    ],
  ])("cut in half by %s: one does not carry the other", async (_, ...pages) => {
    const file = await firstOf(pages);
    expect(insides(file)).not.toContain("SECRET");
    expect(pdfText(file).map((text) => text.trim())).toEqual(["Wanted"]);
    expect(pdfPixels(file).share(inked)).toBeGreaterThan(0.01);
  });

  test("and show the same part of it stay as they are", async () => {
    const page = { content: "/Sheet Do", entries: LEFT };
    expect(insides(await firstOf([page, page]))).toContain(SHEET);
  });
});

test("a page that cannot be taken apart goes as a picture, with its text", async () => {
  const objects = {
    ...pagesOf([{ entries: "/MediaBox [90 190 150 220]" }, {}]),
    11: stream(`${Buffer.from(words("Odd")).toString("hex")}>`, "/Filter /AHx"),
  };
  const file = await share(ctx, await importBytes(ctx, rawPdf({ objects })), { pages: [0] });
  expect(pdfText(file).map((text) => text.trim())).toEqual(["Odd"]);
  expect(pdfPixels(file).share(inked, { x: 10, y: 10, w: 25, h: 10 })).toBeGreaterThan(0.2);
});

test("the footer can be left off a scan that was merged into another PDF", async () => {
  const scan = await storeScan(ctx, [shoot(PAPERS.cover, { width: 200 })]);
  const form = await importBytes(ctx, simplePdf([{ content: words("Form") }]));
  ctx.device.recogniser.read.mockResolvedValue([]);
  const merged = await mergeDocuments(ctx, [form.id, scan.id]);
  await whenRead(ctx, merged.id);
  const kept = await share(ctx, merged, { pages: [1] });
  expect(pdfText(kept)[0]).toContain("Scanned with Tipan");
  expect(pdfInfo(kept, "-url")).toContain("app.tipan");

  const file = await share(ctx, merged, { withoutFooter: true });
  expect(pdfFaults(file)).toBe("");
  expect(pdfText(file).map((text) => text.trim())).toEqual(["Form", ""]);
  expect(insides(file)).not.toContain("app.tipan");
  expect(pdfPixels(file, 2).share(inked, { x: 20, y: 20, w: 100, h: 100 })).toBe(1);
});

import { execFileSync } from "node:child_process";
import fs from "node:fs";

import { createCanvas, GlobalFonts } from "@napi-rs/canvas";

import { ROTATIONS, turnRect } from "@/core/geometry/turns";
import { getPages } from "@/services/library";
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
} from "@/test/support/exports";
import { pdfjsWords } from "@/test/support/pdfjs";
import {
  HELVETICA,
  pagesOf,
  rawPdf,
  simplePdf,
  stream,
  throughQpdf,
  words,
} from "@/test/support/rawPdf";
import { pdfFaults, pdfPixels, pdfText } from "@/test/support/readers";

let ctx;
beforeAll(async () => (ctx = await startApp()));

const note = (text, rect, more) => ({
  kind: "text",
  text,
  fontSize: 12,
  color: "#000000",
  rects: [rect],
  ...more,
});

async function exported(pages, marks, options) {
  const document = await importBytes(ctx, simplePdf(pages, options));
  await mark(ctx, document, 0, ...marks);
  return share(ctx, document);
}

test("a mark in each corner stays there, under four rotations and offset boxes", async () => {
  const boxes = [
    "/MediaBox [-50 100 250 500]",
    "/MediaBox [30 40 330 440] /CropBox [60 90 300 400]",
    "/CropBox [320 380 40 -10]",
  ];
  const pages = [0, 90, 180, -90].flatMap((turn) =>
    boxes.map((box) => ({ entries: `/Rotate ${turn} ${box}` })),
  );
  const document = await importBytes(ctx, simplePdf(pages));
  // Each of its own size, so that a mirrored page fails too.
  const corners = ({ width, height }) => [
    { x: 0, y: 0, w: 10, h: 20 },
    { x: width - 20, y: 0, w: 20, h: 30 },
    { x: width - 30, y: height - 40, w: 30, h: 40 },
    { x: 0, y: height - 50, w: 40, h: 50 },
  ];
  const stored = await getPages(ctx.db, document.id);
  for (const page of stored)
    await mark(ctx, document, page.index, { ...HIGHLIGHT, rects: corners(page) });

  const file = await share(ctx, document);
  for (const page of stored) {
    const shown = pdfPixels(file, page.index + 1);
    expect(corners(page).map((corner) => shown.share(highlighted, corner))).toEqual([1, 1, 1, 1]);
  }
});

test.each([
  ["a matrix and a clip left open", "0.5 0 0 0.5 40 40 cm q 0 0 5 5 re W n q"],
  ["Q inside strings, names and comments", `2 0 0 2 0 0 cm q ${words("a (Q) \\) Q ")} /Q MP % Q Q`],
  ["Q inside an inline image", "2 0 0 2 0 0 cm q BI /W 5 /H 1 /BPC 8 /CS /G ID  Q Q  EI"],
])("a page with %s does not move its marks", async (_, content) => {
  const file = await exported([{ content }], [HIGHLIGHT]);
  expect(pdfPixels(file).share(highlighted, HIGHLIGHT.rects[0])).toBe(1);
});

test("a mark shows over tinted fields and a stamp, and the fields can still be filled", async () => {
  const field = (more) =>
    `<< /Subtype /Widget /F 4 /FT /Tx /MK << /BG [1 1 0] >> /DA (/F 9 Tf) ${more} >>`;
  const objects = {
    ...pagesOf([{ entries: "/Annots [4 0 R 6 0 R 7 0 R]" }], {
      catalog: "/AcroForm << /Fields [4 0 R 6 0 R] /DR 3 0 R >>",
    }),
    4: field("/T (town) /V (Nashik) /Rect [10 350 210 390] /AP << /N 5 0 R >>"),
    5: stream("1 1 0 rg 5 5 100 20 re f 0 g 85 10 10 10 re f", "/Subtype /Form /BBox [5 5 105 25]"),
    6: field("/T (sign) /Rect [10 250 210 290]"),
    7: "<< /Subtype /Stamp /Rect [10 150 210 190] /AP << /N 5 0 R >> >>",
  };
  const document = await importBytes(ctx, rawPdf({ objects }));
  const rects = [20, 120, 220].map((y) => ({ x: 20, y, w: 100, h: 20 }));
  await mark(ctx, document, 0, { kind: "underline", color: "#FF0000", rects });
  const file = await share(ctx, document);
  const { at } = pdfPixels(file);
  const [red, tint, black] = ["255,0,0", "255,255,0", "0,0,0"];
  expect(
    rects.map(({ y }) => [at(70, y + 19), at(205, y + 25), at(180, y + 10)].map(String)),
  ).toEqual([
    [red, tint, black],
    [red, tint, tint],
    [red, tint, black],
  ]);
  expect(JSON.parse(throughQpdf(file, "--json")).acroform.fields).toMatchObject([
    { value: "u:Nashik", annotation: { annotationflags: 4 } },
    { annotation: { annotationflags: 4 } },
  ]);
});

test("a highlight shows on a dark ground, as it does on the screen", async () => {
  const file = await exported([{ content: "0 0 300 400 re f" }], [HIGHLIGHT]);
  expect(pdfPixels(file).at(50, 37)).toEqual([89, 0, 89]);
});

test("a page that is listed twice is marked only where the mark was made", async () => {
  const objects = pagesOf([{}, {}]);
  const document = await importBytes(
    ctx,
    rawPdf({ objects: { ...objects, 2: objects[2].replace("12 0 R", "10 0 R") } }),
  );
  await mark(ctx, document, 1, HIGHLIGHT);
  const file = await share(ctx, document);
  expect(
    [1, 2].map((page) => pdfPixels(file, page).share(highlighted, HIGHLIGHT.rects[0])),
  ).toEqual([0, 1]);
});

test("a font whose name has escapes is still found after a note is added", async () => {
  const [content, resources] = [words("Printed"), HELVETICA].map((text) =>
    text.replace("/F ", "/F#e0#2b "),
  );
  const file = await exported([{ content }], [note("Seen", { x: 10, y: 10, w: 90, h: 20 })], {
    resources,
  });
  expect(pdfText(file)[0].match(/\S+/g)).toEqual(["Printed", "Seen"]);
});

test("underlines, pen lines and signatures are vectors, and follow their turn", async () => {
  const alongTheTop = [0, 1].map((x) => ({ x, y: 0 }));
  const ink = { strokes: [alongTheTop], width: 4 };
  const file = await exported(
    [{}],
    [
      { kind: "underline", color: "#FF0000", rects: [{ x: 20, y: 20, w: 100, h: 20 }] },
      { kind: "underline", color: "#FF0000", rects: [{ x: 200, y: 20, w: 20, h: 100 }], turn: 90 },
      { kind: "pen", color: "#0000FF", ink, rects: [{ x: 20, y: 200, w: 80, h: 80 }] },
      {
        kind: "signature",
        color: "#00FF00",
        ink,
        rects: [{ x: 150, y: 200, w: 80, h: 80 }],
        turn: 90,
      },
    ],
  );
  const { at } = pdfPixels(file);
  expect([at(70, 39), at(201, 70), at(60, 200), at(230, 240)]).toEqual([
    [255, 0, 0],
    [255, 0, 0],
    [0, 0, 255],
    [0, 255, 0],
  ]);
  expect([at(70, 30), at(219, 70), at(60, 240), at(190, 200)].some(inked)).toBe(false);
  expect(execFileSync("pdfimages", ["-list", file]).toString().trim().split("\n")).toHaveLength(2);
});

test("the note प्रार्थना is shaped as HarfBuzz shapes it, and can be copied", async () => {
  const file = await exported(
    [{}],
    [note("प्रार्थना", { x: 10, y: 10, w: 200, h: 70 }, { fontSize: 48 })],
  );
  expect(pdfFaults(file)).toBe("");
  expect(pdfText(file)[0].trim()).toBe("प्रार्थना");

  GlobalFonts.registerFromPath("assets/engine/devanagari.ttf", "Reference");
  const pen = createCanvas(600, 300).getContext("2d");
  pen.font = "192px Reference";
  pen.fillText("प्रार्थना", 40, 232);
  const [{ data }, shown] = [pen.getImageData(0, 0, 600, 300), pdfPixels(file, 1, 288)];
  let [both, either] = [0, 0];
  for (let at = 0; at < 600 * 300; at += 7) {
    const [wanted, drawn] = [data[4 * at + 3] > 127, shown.at(at % 600, at / 600)[0] < 128];
    both += wanted && drawn;
    either += wanted || drawn;
  }
  expect(both / either).toBeGreaterThan(0.9);
});

test("a character that no font has is shown as a box and kept in the text", async () => {
  const rect = { x: 10, y: 10, w: 40, h: 20 };
  const file = await exported([{}], [note("த 👍", rect)]);
  expect(pdfText(file)[0].trim()).toBe("த 👍");
  expect(pdfPixels(file).share(inked, rect)).toBeGreaterThan(0.03);
});

test("an export that comes back can be marked again, and keeps both notes", async () => {
  const first = await exported([{}], [note("पहिली नोंद", { x: 10, y: 10, w: 200, h: 20 })]);
  const document = await importBytes(ctx, fs.readFileSync(first));
  await mark(ctx, document, 0, note("Second note", { x: 10, y: 60, w: 200, h: 20 }));
  expect(pdfText(await share(ctx, document))[0].trim()).toBe("पहिली नोंद\nSecond note");
});

describe("recognised text", () => {
  const LINES = ["क्षेत्र किंमत कार्यालय ₹1,250.00", "दुसर्\u200Dया (a\\b) व I उद्धृत"];
  const all = LINES.join(" ").split(" ");
  const frame = { width: 300, height: 300 };
  const linesAt = (turn) =>
    LINES.map((text, row) => ({
      turn,
      words: lineOf(text, 100 + 16 * row).words.map((word) => ({
        ...word,
        box: turnRect(word.box, frame, turn),
      })),
    }));
  let file;

  beforeAll(async () => {
    const document = await importBytes(
      ctx,
      simplePdf(ROTATIONS.map(() => ({ entries: "/Rotate 90" }))),
    );
    for (const [at, turn] of ROTATIONS.entries())
      await setRecognised(ctx, document, at, linesAt(turn));
    file = await share(ctx, document);
  });

  test("cannot be seen, and can be copied out in other readers", () => {
    expect(pdfFaults(file)).toBe("");
    expect(pdfPixels(file).share(inked, { x: 30, y: 95, w: 200, h: 40 })).toBe(0);
    expect(pdfText(file).map((text) => text.match(/\S+/g))).toEqual([all, all, all, all]);
    expect(pdfjsWords(file)).toEqual(all);
  });

  test("lies on its words, whichever way they run", async () => {
    await ctx.files.write("sent.pdf", fs.readFileSync(file));
    const pages = await ctx.engine.call("readTextLayer", {
      path: "sent.pdf",
      indexes: [0, 1, 2, 3],
    });
    for (const { index, lines } of pages) {
      const found = lines.flatMap((line) => line.words);
      for (const { text, box } of linesAt(ROTATIONS[index]).flatMap((line) => line.words)) {
        const other = found.find((word) => word.text === text).box;
        expect(Math.max(...[..."xywh"].map((key) => Math.abs(other[key] - box[key])))).toBeLessThan(
          3,
        );
      }
    }
  });
});

// Our G4 coder against poppler's decoder.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import { fileURLToPath } from "node:url";

import { PDFDocument, PDFName } from "pdf-lib";

import { encodeG4 } from "@/engine/worker/imaging/encode/g4";
import { testDevice } from "@/test/support/device";
import { fc } from "@/test/support/property";

/** `rows` hold the lengths of runs, white first. One more run fills the rest of each row. */
function bitmapOf(width, rows) {
  const pixels = new Uint8Array(width * rows.length);
  rows.forEach((runs, y) => {
    const row = pixels.subarray(y * width, (y + 1) * width);
    let x = 0;
    runs.forEach((run, at) => row.fill(1 - (at % 2), (x += run)));
  });
  return { width, height: rows.length, pixels };
}

function isSame(pbm, { width, height, pixels }) {
  const rows = pbm.subarray(`P4\n${width} ${height}\n`.length);
  const stride = Math.ceil(width / 8);
  const isBlack = (x, y) => (rows[y * stride + (x >> 3)] & (128 >> (x & 7))) > 0;
  return (
    rows.length === stride * height &&
    pixels.every((value, at) => (value === 1) === isBlack(at % width, (at / width) | 0))
  );
}

/** The indexes of the bitmaps that do not come back as they were. */
async function spoiled(bitmaps) {
  const pdf = await PDFDocument.create();
  const { node } = pdf.addPage();
  const add = (...parts) => pdf.context.register(pdf.context.stream(...parts));
  bitmaps.forEach(({ width, height, pixels }, at) => {
    const image = add(encodeG4(pixels, { width, height }, 1), {
      Subtype: "Image",
      Width: width,
      Height: height,
      ColorSpace: "DeviceGray",
      BitsPerComponent: 1,
      Filter: "CCITTFaxDecode",
      DecodeParms: { K: -1, Columns: width },
    });
    node.setXObject(PDFName.of(`I${at}`), image);
  });
  node.set(PDFName.Contents, add(bitmaps.map((_, at) => `/I${at} Do`).join("\n")));
  const file = fileURLToPath(testDevice().outside("bitmaps.pdf", await pdf.save()).uri);
  execFileSync("pdfimages", [file, file]);
  const decoded = (at) => fs.readFileSync(`${file}-${String(at).padStart(3, "0")}.pbm`);
  return [...bitmaps.keys()].filter((at) => !isSame(decoded(at), bitmaps[at]));
}

test("any bitmap is decoded pixel for pixel", async () => {
  const runs = fc.array(fc.oneof(fc.nat(4), fc.nat(80), fc.nat(3000)), {
    maxLength: 30,
    size: "max",
  });
  const width = fc.oneof(fc.integer({ min: 1, max: 40 }), fc.integer({ min: 1, max: 6000 }));
  const bitmap = fc
    .tuple(width, fc.array(runs, { minLength: 1 }))
    .map((parts) => bitmapOf(...parts));
  expect(await spoiled(fc.sample(bitmap, 300))).toEqual([]);
});

test("only the asked ink is black", async () => {
  const noise = fc.uint8Array({ min: 0, max: 2, minLength: 221, maxLength: 221 });
  expect(
    await spoiled(fc.sample(noise, 100).map((pixels) => ({ width: 17, height: 13, pixels }))),
  ).toEqual([]);
});

test("every code word of both colours is right", async () => {
  const lengths = Array.from({ length: 84 }, (_, at) => [at, 64 * at + 1]).flat();
  // Under a blank row, a pair of runs is spelt out. The runs of 5 lead a short white one in.
  const rows = lengths.flatMap((length) => [[length, length], [], [5, 5, length, 5], []]);
  expect(await spoiled([bitmapOf(10_700, rows)])).toEqual([]);
});

// Encoded pages, as poppler renders them from the PDF.
import path from "node:path";

import { ENCODINGS } from "@/constants/encodings";
import { A4, KB } from "@/constants/limits";
import { wholeOf } from "@/core/geometry/rects";
import { encodeScan } from "@/services/imaging";
import { writeScanPdf } from "@/services/pdf";
import { startApp } from "@/test/support/device";
import { PAPERS, PLACES, shoot } from "@/test/support/papers";
import { black, blue, near, pixelsOf, red, white } from "@/test/support/pixels";
import { pdfPixels } from "@/test/support/readers";

/** Pixels to the point, in the finished page and in the rendering. */
const SCALE = 2;

let ctx;
beforeAll(async () => void (ctx = await startApp()));

const finished = (paper) =>
  shoot(paper, { width: SCALE * A4.width, lamp: "white", shadow: 0, grain: 0 });

async function encode(paper, app = ctx) {
  const jpeg = finished(paper);
  await app.files.write("page.jpg", jpeg);
  const page = await pixelsOf(jpeg, A4.width);
  const encoded = await encodeScan(app, {
    path: "page.jpg",
    size: page,
    to: "layer",
    plain: false,
  });
  const to = `${app.device.system.newId()}.pdf`;
  await writeScanPdf(app, {
    to,
    date: new Date().toISOString(),
    pages: [{ encoded, picture: wholeOf(A4), footer: false }],
  });
  const shown = pdfPixels(path.join(app.device.root, to), 1, 72 * SCALE);

  /** How much of a box passes the test in the PDF, over how much does in the page. */
  function kept(passes, { x, y, w, h }) {
    const box = { x: SCALE * x, y: SCALE * y, w: SCALE * w, h: SCALE * h };
    return shown.share(passes, box) / page.share(passes, { x, y, w, h });
  }
  return { ...encoded, jpeg, kept };
}

function expectAsMuch(share) {
  expect(share).toBeGreaterThan(0.7);
  expect(share).toBeLessThan(1.4);
}

const darkerThan = (limit) => (pixel) => pixel[1] < limit;

test("plain print is one mask, in a seventh of its JPEG", async () => {
  const { ground, inks, bytes, jpeg, kept } = await encode(PAPERS.letter);
  expect([ground, inks.length]).toEqual([null, 1]);
  expect(bytes).toBeLessThan(jpeg.length / 7);
  expectAsMuch(kept(darkerThan(150), PLACES.print));
});

test("coloured inks, a tinted box, a face and white lettering are kept", async () => {
  const { inks, kept } = await encode(PAPERS.form);
  expect(inks.length).toBeGreaterThanOrEqual(4);
  expectAsMuch(kept(red, PLACES.red));
  expectAsMuch(kept(blue, PLACES.stamp));
  expectAsMuch(kept(near([255, 233, 168]), PLACES.box));
  expectAsMuch(kept(darkerThan(140), PLACES.box));
  expectAsMuch(kept(([r]) => r > 210, { ...PLACES.band, h: 60 }));
  expect(kept(black, PLACES.dark)).toBeCloseTo(1, 1);
  expect(kept(near([160, 72, 72]), { x: 285, y: 566, w: 10, h: 2 })).toBeCloseTo(1, 1);
  expect(kept(white, PLACES.blank)).toBe(1);
});

test.each([
  ["pencil", 225, { x: 50, y: 370, w: 200, h: 120 }],
  ["thermal", 232, { x: 430, y: 60, w: 90, h: 200 }],
  ["marksheet", 130, { x: 90, y: 50, w: 200, h: 120 }],
])("the %s page stays as legible, and gets the bytes for it", async (name, limit, box) => {
  const { ground, kept } = await encode(PAPERS[name]);
  expect(ground.height).toBeGreaterThanOrEqual(ENCODINGS[0].detailSide);
  expectAsMuch(kept(darkerThan(limit), box));
});

test("each rung of the ladder is smaller, and a limit finds the first that fits", async () => {
  await ctx.files.write("page.jpg", finished(PAPERS.form));
  const input = { path: "page.jpg", to: "rung/page", plain: false };
  const bytesOf = async (options) =>
    (await ctx.engine.call("encodePage", { ...input, ...options })).bytes;
  const sizes = [];
  for (const level of [3, 4, 5, 6]) sizes.push(await bytesOf({ level }));
  expect(sizes.slice(1).map((size, at) => size < sizes[at])).toEqual([true, true, true]);

  await ctx.files.remove("rung");
  expect(await bytesOf({ level: 4, maxBytes: sizes[1] - 1 })).toBe(sizes[2]);
  const stored = await Promise.all((await ctx.files.list("rung")).map(ctx.files.size));
  expect(stored.reduce((sum, size) => sum + size)).toBe(sizes[2]);
});

test("a blank page costs next to nothing", async () => {
  const { bytes, kept } = await encode(() => {});
  expect(bytes).toBeLessThan(KB);
  expect(kept(white, PLACES.stamp)).toBe(1);
});

test("without the engine, a page is one JPEG", async () => {
  const app = await startApp();
  app.device.engine.start = () => Promise.reject(new Error("No WebView"));
  const { inks, kept } = await encode(PAPERS.letter, app);
  expect(inks).toEqual([]);
  expectAsMuch(kept(darkerThan(150), PLACES.print));
});

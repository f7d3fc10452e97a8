import { createCanvas } from "@napi-rs/canvas";

import { overlapShare } from "@/core/geometry/rects";
import { addTurn, ROTATIONS, turnSize } from "@/core/geometry/turns";
import { getPages } from "@/services/library";
import { searchDocument } from "@/services/search";
import { recognised } from "@/test/support/device";
import { lookAtPdf, numberedPage } from "@/test/support/numbered";
import { scanDocument, startScanner } from "@/test/support/scan";

/** How a viewer shows each EXIF orientation: mirrored left to right or not, then turned. */
const EXIF = {
  1: [1, 0],
  2: [-1, 0],
  3: [1, 180],
  4: [-1, 180],
  5: [-1, 270],
  6: [1, 90],
  7: [-1, 90],
  8: [1, 270],
};

/** A photo that shows the page turned, once its EXIF orientation has been applied. */
function photoOf(turn, orientation) {
  const [mirror, shown] = EXIF[orientation];
  const page = numberedPage(1);
  const stored = addTurn(turn, -shown);
  const { width, height } = turnSize(page, stored);
  const pen = createCanvas(width, height).getContext("2d");
  pen.translate(width / 2, height / 2);
  pen.scale(mirror, 1);
  pen.rotate((stored * Math.PI) / 180);
  pen.drawImage(page, -page.width / 2, -page.height / 2);
  const tag = `ffd8ffe10022457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  const jpeg = pen.canvas.encodeSync("jpeg", 95).subarray(2);
  return Buffer.concat([Buffer.from(tag.replaceAll(" ", ""), "hex"), jpeg]);
}

test.each([
  ["android", Object.keys(EXIF)],
  ["ios", [6]],
])(
  "on %s, each turn under each EXIF value ends upright, with its box on its word",
  async (platform, orientations) => {
    const { ctx, device, fileOf } = await startScanner(platform);
    const cases = orientations.flatMap((orientation) =>
      ROTATIONS.map((turn) => [turn, orientation]),
    );
    const photos = cases.map((one) => device.outside("photo.jpg", photoOf(...one)));
    const document = await scanDocument(ctx, photos);

    const pages = await getPages(ctx.db, document.id);
    expect(pages.map(({ rotation }) => rotation)).toEqual(cases.map(([turn]) => addTurn(0, -turn)));
    const { hits } = await searchDocument(ctx, document.id, "firstpage");
    lookAtPdf(fileOf(document)).forEach(({ angle, box }, page) => {
      expect({ page, angle }).toEqual({ page, angle: 0 });
      expect(overlapShare(hits[page].rects[0], box)).toBeGreaterThan(0.8);
    });
  },
  240_000,
);

test("a page on which nothing reads as text keeps its EXIF orientation", async () => {
  const { ctx, device, fileOf } = await startScanner();
  let calls = 0;
  // Handwriting and diagrams give scraps, a little surer at one turn than at another.
  device.recogniser.read = async () =>
    recognised(["| oe ww", "= 1 Ve", "oo"], { confidence: 0.25 + 0.03 * calls++ });
  const document = await scanDocument(ctx, [device.outside("a.jpg", photoOf(90, 6))], {
    ocr: false,
  });

  expect(lookAtPdf(fileOf(document))).toMatchObject([{ angle: 90 }]);
});

test("upright print costs one look", async () => {
  const { device, scan } = await startScanner();
  const print = Array(6).fill("Goods can be exchanged within seven days");
  device.recogniser.read = jest.fn(async () => recognised(print));
  await scan([1], { ocr: false });

  expect(new Set(device.recogniser.read.mock.calls.map(([path]) => path)).size).toBe(1);
});

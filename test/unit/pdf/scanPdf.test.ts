import path from "node:path";

import { placePicture } from "@/services/pdf";
import { startApp } from "@/test/support/device";
import { inked, storeScan } from "@/test/support/exports";
import { PAPERS, shoot } from "@/test/support/papers";
import { fc } from "@/test/support/property";
import { pdfFaults, pdfInfo, pdfPixels, pdfText } from "@/test/support/readers";

const cover = shoot(PAPERS.cover, { width: 200 });

let ctx;
beforeAll(async () => (ctx = await startApp()));

const onDisk = (stored) => path.join(ctx.device.root, stored);

test("a scan is A4, dated, and has a linked footer clear of each picture", async () => {
  const file = onDisk((await storeScan(ctx, [cover, cover])).filePath);
  expect(pdfFaults(file)).toBe("");
  expect(pdfInfo(file)).toMatch(/CreationDate: +2026-03-04T05:06:07Z[^]*595 x 842 pts/);
  expect(pdfInfo(file, "-url").split(ctx.device.system.appLink)).toHaveLength(3);
  expect(pdfText(file)[1]).toContain("Scanned with Tipan");
  const { share } = pdfPixels(file, 2);
  expect(share(inked, { x: 20, y: 810, w: 550, h: 7 })).toBe(1);
  expect(share(inked, { x: 0, y: 819, w: 595, h: 4 })).toBe(0);
  expect(share(inked, { x: 180, y: 824, w: 230, h: 7 })).toBeGreaterThan(0.05);
});

test("a picture of any shape keeps its proportions, on the page and above the footer", () => {
  const side = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const { x, y, w, h } = placePicture({ width, height }, true);
      expect(w / h / (width / height)).toBeCloseTo(1);
      expect(Math.min(x, y, 595 - x - w, 820 - y - h)).toBeGreaterThan(-1e-9);
    }),
  );
});

// Smart Edit with real touches, judged on the screen's pixels and on the shared PDF.
import { slideFingers } from "@/bench/support/fingers";
import { A4 } from "@/constants/limits";
import { carryRect, wholeOf } from "@/core/geometry/rects";
import { PAPERS, PLACES, shoot } from "@/test/support/papers";
import { black, blue, near, red, white } from "@/test/support/pixels";
import { pdfPixels } from "@/test/support/readers";

import { scannerOf } from "./support/scanner";
import { expect, onDisk, test } from "./support/test";

test.use({ hasTouch: true });

const IN_BOX = { x: 450, y: 350, w: 80, h: 80 };
const tint = near([255, 231, 161]);
const around = (x, y) => ({ x: x - 6, y: y - 6, w: 12, h: 12 });

/** Opens the first of some photos of a form. Places are then given in the form's own points. */
async function openEditor(page, app, pages) {
  const photo = onDisk("form.jpg", shoot(PAPERS.form));
  await app.step({ do: "settings", changes: { footerLink: false, reduceMotion: true } });
  await app.step({ do: "draft", photo, pages });
  await app.openTab("Scan");
  await app.tap("Done");
  await app.tap("Page 1");

  const sheet = page.getByRole("img", { name: "The page as it will be saved" });
  async function onScreen(box) {
    const { x, y, width: w, height: h } = await sheet.boundingBox();
    return carryRect({ w: 0, h: 0, ...box }, wholeOf(A4), { x, y, w, h });
  }
  const wayOf = (points) => Promise.all(points.map(([x, y]) => onScreen({ x, y })));
  return {
    slide: async (...ways) => slideFingers(page, ...(await Promise.all(ways.map(wayOf)))),
    async touch(...point) {
      const [{ x, y }] = await wayOf([point]);
      await page.touchscreen.tap(x, y);
    },
    expectAll: (passes, box) =>
      expect
        .poll(async () => {
          const place = await onScreen(box);
          return (await app.pixels()).share(passes, place);
        })
        .toBeGreaterThan(0.95),
  };
}

async function saveAndShare(page, app) {
  const { save, skipOcr, share } = scannerOf(app, page);
  await save(skipOcr);
  return (await share()).file;
}

test("erasing, painting and picking colours reach the shared PDF", async ({ page, app }) => {
  const { slide, touch, expectAll } = await openEditor(page, app, 1);
  await expectAll(black, around(135, 545));
  await app.expectAccessible();

  await app.choose("Eraser");
  await slide([
    [40, 545],
    [220, 545],
  ]);
  await expectAll(white, around(135, 545));
  await app.tap("Undo");
  await expectAll(black, around(135, 545));
  await app.tap("Redo");

  await app.choose("Colour");
  await app.choose("Red");
  await touch(100, 750);
  await app.tap("Pick a colour from the page");
  await touch(500, 400);
  await expect(app.button("Pick a colour from the page")).toBeVisible();
  await touch(200, 750);
  await expectAll(tint, around(200, 750));
  await app.expectAccessible();

  await app.choose("Red");
  await app.tap("Choose any colour");
  const hue = page.getByLabel("Hue");
  await hue.tap({ position: { x: (await hue.boundingBox()).width * 0.64, y: 20 } });
  await app.expectAccessible();
  await app.tap("Use this colour");

  // Two fingers zoom threefold and paint nothing. The brush is then a third as wide on the page.
  await slide(
    [
      [350, 680],
      [250, 680],
    ],
    [
      [450, 680],
      [550, 680],
    ],
  );
  await touch(400, 680);
  await app.tap("Apply");

  const pdf = pdfPixels(await saveAndShare(page, app));
  expect(pdf.share(white, around(135, 545))).toBeGreaterThan(0.95);
  expect(pdf.share(black, around(135, 505))).toBe(1);
  expect(pdf.share(red, around(100, 750))).toBe(1);
  expect(pdf.share(tint, around(200, 750))).toBe(1);
  const dot = 330 * 60 * pdf.share(blue, { x: 240, y: 650, w: 330, h: 60 });
  expect(dot).toBeGreaterThan(80);
  expect(dot).toBeLessThan(200);
});

test("filters go on one page or all, and only Apply keeps them", async ({ page, app }) => {
  const { expectAll } = await openEditor(page, app, 2);
  await app.choose("Black & White");
  await expectAll(white, IN_BOX);
  const { x, y, width } = await page.getByRole("slider", { name: "Threshold" }).boundingBox();
  await slideFingers(
    page,
    [0.55, 0.96].map((share) => ({ x: x + share * width, y: y + 22 })),
  );
  await expectAll(black, IN_BOX);
  await app.tap("Undo");
  await expect(page.getByText("140", { exact: true })).toBeVisible();
  await app.tap("Back");
  await app.tap("Discard");

  await app.tap("Page 1");
  await expectAll(tint, IN_BOX);
  await app.choose("Original");
  await app.tap("Cancel");

  await app.tap("Page 1");
  await expectAll(tint, IN_BOX);
  await app.choose("Greyscale");
  await app.tap("Apply this filter to all pages");
  await app.choose("Enhance");
  await app.tap("Next page");
  await app.tap("Crop");
  await app.tap("Cancel");
  await expect(page.getByText("Page 2 of 2")).toBeVisible();
  await expectAll(near([230, 230, 230], 10), IN_BOX);
  await app.tap("Apply");

  const file = await saveAndShare(page, app);
  expect([1, 2].map((number) => pdfPixels(file, number).share(blue, PLACES.stamp) > 0)).toEqual([
    true,
    false,
  ]);
});

import { readFileSync } from "node:fs";

import { slideFingers } from "@/bench/support/fingers";
import { middleOf } from "@/core/geometry/boxes";
import { pdfFaults, pdfPixels, pdfText } from "@/test/support/readers";

import { expect, test } from "./support/test";
import { PAPERS, storedPdf, viewerOf, wordBox, yellow } from "./support/viewer";

test.use({ hasTouch: true, contextOptions: { reducedMotion: "reduce" } });

const inked = (colour) => Math.min(colour[0], colour[1], colour[2]) < 200;
const red = ([r, g, b]) => r - g > 60 && r - b > 60;
const blue = ([r, , b]) => b - r > 60;

let viewer;

test.beforeEach(async ({ app, page }) => {
  viewer = viewerOf(app, page);
  await app.step({ do: "import", file: PAPERS, ocr: false });
  await viewer.open();
});

async function exported(app) {
  await app.tap("Export");
  const { file } = await app.sentBy(() => app.tap("Save to Downloads"));
  expect(pdfFaults(file)).toBe("");
  return file;
}

test("acceptance 7: Annotate and export", async ({ app, page }) => {
  const line = ["Tax", "invoice", "number", "4821"].map((word) => wordBox(word));
  await app.tap("Highlight");
  await app.expectAccessible();

  // Two fingers zoom and scroll with the tool on, and mark nothing.
  await slideFingers(
    page,
    [
      { x: 60, y: 200 },
      { x: 50, y: 180 },
    ],
    [
      { x: 160, y: 200 },
      { x: 250, y: 180 },
    ],
  );
  await expect.poll(viewer.zoom).toBeCloseTo(2, 1);
  await expect(app.button("Undo")).toBeDisabled();

  await viewer.drag(middleOf(line[0]), middleOf(line[3]));
  await expect.poll(() => viewer.share(yellow, line[3])).toBeGreaterThan(0.5);

  const pixels = pdfPixels(await exported(app));
  for (const word of line) expect(pixels.share(yellow, word)).toBeGreaterThan(0.5);
  expect(pixels.share(yellow, wordBox("March"))).toBe(0);
  const original = await (
    await storedPdf(page)
  ).evaluate(async (file) => [...new Uint8Array(await (await file.getFile()).arrayBuffer())]);
  expect(Buffer.from(original).equals(readFileSync(PAPERS))).toBe(true);
});

test("a note is typed, moved and edited, and exports as the screen shows it", async ({
  app,
  page,
}) => {
  const [first, moved] = [
    { x: 60, y: 600, w: 160, h: 50 },
    { x: 60, y: 730, w: 160, h: 70 },
  ];
  await app.tap("Text");
  await viewer.tap({ x: 70, y: 615 });
  await page.getByRole("textbox").fill("प्रार्थना 🙂");
  await expect(page.getByRole("alert")).toContainText("can't write 🙂");
  await app.expectAccessible();
  await page.getByRole("textbox").fill("प्रार्थना मंजूर");
  await app.tap("Save");
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect.poll(() => viewer.share(inked, first)).toBeGreaterThan(0.02);

  await viewer.drag({ x: 90, y: 615 }, { x: 90, y: 750 });
  await viewer.tap({ x: 90, y: 750 });
  await page.getByRole("textbox").fill("प्रार्थना मंजूर\nApproved");
  await app.choose("Red");
  await app.tap("More: Size");
  await app.tap("Cancel");
  await expect(page.getByText("Discard what you typed?")).toBeVisible();
  await app.tap("Cancel");
  await app.tap("Save");
  await expect.poll(() => viewer.share(red, moved)).toBeGreaterThan(0.03);

  const file = await exported(app);
  expect(pdfText(file)[0]).toContain("प्रार्थना मंजूर\nApproved");
  expect(pdfPixels(file).share(red, moved)).toBeGreaterThan(0.03);
  expect(pdfPixels(file).share(inked, first)).toBe(0);
});

test("marks are erased, undone and redone, and each step is stored at once", async ({
  app,
  page,
}) => {
  const blank = { x: 80, y: 620, w: 150, h: 80 };
  await app.tap("Underline");
  await viewer.drag(middleOf(wordBox("your")), middleOf(wordBox("can")));
  await app.tap("Highlight");
  await viewer.drag(blank, { x: blank.x + blank.w, y: blank.y + blank.h });
  await app.tap("Choose lines");
  await page.getByRole("switch", { name: "Date: 12 March 2026" }).click();
  await app.tap("Close");

  await app.tap("Eraser");
  await viewer.tap(middleOf(blank));
  await expect.poll(() => viewer.share(yellow, blank)).toBe(0);
  await app.tap("Undo");
  await expect.poll(() => viewer.share(yellow, blank)).toBeGreaterThan(0.9);
  await app.tap("Redo");
  await expect.poll(() => viewer.share(yellow, blank)).toBe(0);

  await page.reload();
  await viewer.open();
  await app.tap("Eraser");
  await app.tap("List of marks");
  await expect(page.getByRole("button", { name: /^Remove/ })).toHaveCount(2);
  await app.expectAccessible();
  await app.tap("Remove: Underline, your records. Goods can");
  await app.tap("Remove: Highlight, Date: 12 March 2026");
  await expect(page.getByText("You haven't marked this page.")).toBeVisible();
});

test("a signature is drawn once, placed, moved, resized and forgotten, beside a pen line", async ({
  app,
  page,
}) => {
  await app.tap("More");
  await app.tap("Pen");
  await viewer.drag({ x: 60, y: 40 }, { x: 160, y: 60 }, { x: 260, y: 40 });

  await app.tap("More");
  await app.tap("Sign");
  const pad = await page.getByRole("img", { name: "Signing area" }).boundingBox();
  await slideFingers(
    page,
    [40, 100, 160, 220, 280].map((x, at) => ({ x: pad.x + x, y: pad.y + 80 + 60 * (at % 2) })),
  );
  await app.expectAccessible();
  await app.tap("Place on page");
  await app.tap("Delete");

  // It is 149 points wide and 38 high, about the tap.
  const placed = { x: 60, y: 610, w: 180, h: 60 };
  await viewer.tap(middleOf(placed));
  await expect.poll(() => viewer.share(inked, placed)).toBeGreaterThan(0.01);
  await viewer.drag(middleOf(placed), { x: 100, y: 750 });
  await viewer.drag({ x: 185, y: 780 }, { x: 305, y: 810 });
  await app.tap("Move right");

  await app.tap("More");
  await app.tap("Sign");
  await app.tap("Forget signature");
  await page
    .getByRole("dialog", { name: "Forget your signature?" })
    .getByText("Forget signature")
    .click();
  await app.tap("More");
  await app.tap("Sign");
  await expect(app.button("Place on page")).toBeDisabled();
  await app.tap("Back");

  const pixels = pdfPixels(await exported(app));
  expect(pixels.share(blue, { x: 60, y: 35, w: 200, h: 30 })).toBeGreaterThan(0.04);
  const across = (x, w) => pixels.share(inked, { x, y: 725, w, h: 85 }) > 0;
  expect([across(0, 33), across(35, 20), across(280, 25), across(320, 40)]).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(pixels.share(inked, placed)).toBe(0);
});

import { slideFingers } from "@/bench/support/fingers";
import { middleOf } from "@/core/geometry/boxes";

import { expect, test } from "./support/test";
import { PAPERS, storedPdf, viewerOf, wordBox, yellow } from "./support/viewer";

test.use({ hasTouch: true });

const orange = ([r, g, b]) => r > 230 && g < 215 && b < 190;

test("reading: zoom, scroll, jump, and come back to the same page", async ({ app, page }) => {
  const viewer = viewerOf(app, page);
  await app.step({ do: "import", file: PAPERS, ocr: false });
  await viewer.open();
  await expect(viewer.sheet()).toHaveAccessibleName(/Tax invoice number 4821/);
  await app.expectAccessible();

  // Stretched five times, no stroke of this small print would be black.
  const word = wordBox("Ruled");
  const { x, y } = await viewer.onScreen(middleOf(word));
  for (const stop of [2.5, 5]) {
    await page.mouse.dblclick(x, y);
    await expect.poll(viewer.zoom).toBeCloseTo(stop);
  }
  await expect.poll(() => viewer.share(([red]) => red < 45, word)).toBeGreaterThan(0.1);

  await page.keyboard.down("Control");
  await page.mouse.wheel(0, 100);
  await page.keyboard.up("Control");
  await expect.poll(viewer.zoom).toBeCloseTo(3.35);
  await app.tap("Zoom out");
  await expect.poll(viewer.zoom).toBeCloseTo(2.23);
  await slideFingers(
    page,
    [
      { x: 40, y: 300 },
      { x: 160, y: 300 },
    ],
    [
      { x: 320, y: 300 },
      { x: 200, y: 300 },
    ],
  );
  await expect(app.button("Zoom out")).toBeDisabled();

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText("Page 3 of 3")).toBeVisible();
  await slideFingers(page, [
    { x: 60, y: 150 },
    { x: 60, y: 600 },
  ]);
  await expect(page.getByText("Page 2 of 3")).toBeVisible();

  await app.tap("Thumbnails");
  await expect(app.button("Page 3").locator("img")).toBeVisible();
  await app.expectAccessible();
  await app.tap("Page 1");
  await expect(page.getByText("Page 1 of 3")).toBeVisible();

  await app.tap("Go to page");
  await page.getByRole("textbox").fill("4");
  await expect(page.getByRole("alert")).toHaveText("Type a number from 1 to 3");
  await page.getByRole("textbox").fill("३");
  await app.tap("Go");
  await app.tap("Back");
  await viewer.open();
  await expect(viewer.sheet(3)).toBeInViewport({ ratio: 0.9 });
});

test("search boxes each hit, and does not deny words on pages that are unread", async ({
  app,
  page,
}) => {
  const viewer = viewerOf(app, page);
  await app.step({ do: "import", file: PAPERS, ocr: false });
  await page.getByRole("searchbox").fill("invoice");
  await page.getByText("number 4821").waitFor();
  await viewer.open();

  await expect(page.getByText("1 of 2", { exact: true })).toBeVisible();
  await expect.poll(() => viewer.share(orange, wordBox("invoice"))).toBeGreaterThan(0.3);
  await app.tap("Next match");
  await expect(page.getByText("2 of 2", { exact: true })).toBeVisible();
  await expect.poll(() => viewer.share(yellow, wordBox("invoice"))).toBeGreaterThan(0.3);
  await app.tap("List of matches");
  await page.getByRole("button", { name: /Tax invoice number/ }).click();
  await expect(page.getByText("1 of 2", { exact: true })).toBeVisible();
  await app.expectAccessible();

  await page.getByRole("searchbox").fill("passport");
  await expect(app.button("Next match")).toBeDisabled();
  await expect(page.getByText("2 pages still unread")).toBeVisible();
  await expect(page.getByText("No matches")).toBeHidden();
});

test("a damaged or missing file shows the error card, whose entry can be deleted", async ({
  app,
  page,
}) => {
  await app.step({ do: "import", file: PAPERS, ocr: false });
  await (
    await storedPdf(page)
  ).evaluate(async (file) => {
    const writer = await file.createWritable({ keepExistingData: true });
    await writer.truncate(200);
    await writer.close();
  });
  await page.reload();
  await page.getByText("Office papers").click();
  await expect(page.getByRole("alert")).toContainText("Its file is damaged.");
  await app.expectAccessible();
  await app.tap("Back");

  await (await storedPdf(page)).evaluate((file) => file.remove());
  await page.getByText("Office papers").click();
  await expect(page.getByRole("alert")).toContainText("Its file is no longer on this phone.");
  await app.tap("Delete entry");
  await app.tap("Delete");
  await expect(page.getByText("No documents yet")).toBeVisible();
});

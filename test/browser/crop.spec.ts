import { distance } from "@/core/geometry/quads";
import { photograph } from "@/dev/samples/photo";
import { flatSheet } from "@/dev/samples/sheet";
import { near } from "@/test/support/pixels";

import { scannerOf } from "./support/scanner";
import { expect, test } from "./support/test";

/** Blank, so that auto-rotate has nothing to read. */
const PHOTO = photograph(flatSheet({ heading: "", lines: [] }, 600), { side: 750 });

const DIAGONALS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];

/** From the middle of a corner's dot to its rim, along each axis. */
const DOT = 11.5 * Math.SQRT1_2;

const cropBlue = near([0x25, 0x63, 0xeb], 0);

async function shownCorners(app) {
  const bluePoints = async () => (await app.pixels()).where(cropBlue);
  await expect.poll(async () => (await bluePoints()).length).toBeGreaterThan(500);
  const points = await bluePoints();
  return DIAGONALS.map(([dx, dy]) => {
    const far = points.reduce((a, b) => (dx * (b.x - a.x) + dy * (b.y - a.y) > 0 ? b : a));
    return { x: far.x - dx * DOT, y: far.y - dy * DOT };
  });
}

const expectCorner = (app, corner, at) =>
  expect.poll(async () => distance((await shownCorners(app))[corner], at)).toBeLessThan(8);

async function drag(page, from, to, whileHeld = async () => {}) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 4 });
  await whileHeld();
  await page.mouse.up();
}

test("a crop is corrected by dragging and by buttons", async ({ app, page }) => {
  const { capture, settle } = scannerOf(app, page);
  const picture = app.button("Page 1").locator("img").last();
  const expectProportions = (wanted) =>
    expect
      .poll(() => picture.evaluate((image) => image.naturalWidth / image.naturalHeight))
      .toBeCloseTo(wanted, 1);

  await capture(PHOTO);
  await expectProportions(210 / 297);
  await settle();
  await app.tap("Options: Page 1");
  await app.tap("Crop");
  await expect(app.radio("Auto")).toBeChecked();
  const [topLeft, topRight, bottomRight, bottomLeft] = await shownCorners(app);
  await app.expectAccessible();

  await test.step("a corner follows the finger, under a loupe", async () => {
    const to = { x: topLeft.x + 40, y: topLeft.y + 50 };
    const desk = await page.getByRole("img", { name: /outline/ }).boundingBox();
    const abovePhoto = () => page.screenshot({ clip: { ...desk, height: 20 } });
    const bare = await abovePhoto();
    const showsLoupe = async () => !bare.equals(await abovePhoto());
    await drag(page, topLeft, to, () => expect.poll(showsLoupe).toBe(true));
    await expectCorner(app, 0, to);
    await expect.poll(showsLoupe).toBe(false);
    await expect(app.radio("Auto")).not.toBeChecked();
    await app.choose("Auto");
    await expectCorner(app, 0, topLeft);
  });

  await test.step("a corner cannot cross to the other side", async () => {
    await drag(page, topLeft, { x: bottomRight.x + 30, y: bottomRight.y + 30 });
    await expect(app.radio("Auto")).not.toBeChecked();
    await expectCorner(app, 2, bottomRight);
    await app.choose("Auto");
  });

  await test.step("the arrows move the chosen corner", async () => {
    await app.tap("The arrows move: Top left corner");
    await app.choose("Top right corner");
    await app.button("Move down").click({ clickCount: 6 });
    await expectCorner(app, 1, { x: topRight.x, y: topRight.y + 18 });
    await app.tap("Back");
    await app.answer("Cancel");
    await app.choose("Auto");
    await expectCorner(app, 1, topRight);
  });

  await test.step("a side dragged halfway up leaves half the page", async () => {
    const foot = { x: (bottomLeft.x + bottomRight.x) / 2, y: (bottomLeft.y + bottomRight.y) / 2 };
    const head = (topLeft.y + topRight.y) / 2;
    // The far half of a leaning page looks the smaller.
    await drag(page, foot, { x: foot.x, y: head + 0.476 * (foot.y - head) });
    await app.tap("Apply");
    await expectProportions(297 / 210);
  });

  await test.step("from Smart Edit, Cancel keeps the crop and Whole photo undoes it", async () => {
    await app.tap("Page 1");
    for (const leave of ["Cancel", "Apply"]) {
      await app.tap("Crop");
      await expect(app.radio("Whole photo")).not.toBeChecked();
      await app.choose("Whole photo");
      await app.tap(leave);
    }
    await expect(page.getByRole("heading", { name: "Smart Edit" })).toBeVisible();
    await app.tap("Apply");
    await expectProportions(3 / 4);
  });
});

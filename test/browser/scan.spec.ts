import { photograph } from "@/dev/samples/photo";
import { flatSheet } from "@/dev/samples/sheet";
import { CARD_BACK, CARD_FRONT, LETTER, NOTICE } from "@/dev/samples/texts";
import { lookAtPdf, numberedPhoto, numbersIn } from "@/test/support/numbered";
import { pdfFaults, pdfInfo, pdfPixels, pdfText } from "@/test/support/readers";

import { scannerOf } from "./support/scanner";
import { expect, test } from "./support/test";

const photoOf = (sheet, shot) => photograph(flatSheet(sheet, 1000), { side: 1000, ...shot });

test("acceptance 2: Scan and save", async ({ app, page }) => {
  const { shoot, save } = scannerOf(app, page);
  await app.step({ do: "settings", changes: { reduceMotion: true } });
  await app.openTab("Scan");
  await test.step("the shutter flashes, unless animations are reduced", async () => {
    await page.getByTestId("shutter-flash").evaluate((flash) => {
      const note = () => (window.flashed ||= flash.style.opacity > 0);
      new MutationObserver(note).observe(flash, { attributes: true });
    });
    await shoot(1, 2);
    await expect(page.getByText("2 pages", { exact: true })).toBeVisible();
    expect(await page.evaluate(() => window.flashed)).toBeFalsy();
    await app.step({ do: "settings", changes: { reduceMotion: false } });
    await shoot(3);
    await page.waitForFunction(() => window.flashed);
  });
  await expect(page.getByText("3 pages", { exact: true })).toBeVisible();
  await app.expectAccessible();
  await app.tap("Done");
  await expect(page.getByText("Webcam")).not.toBeAttached();
  await app.expectAccessible();
  await save(app.expectAccessible);

  await app.tap("Back");
  await expect(page.getByText(/^Scan \d{4}-\d\d-\d\d \d\d\.\d\d$/)).toBeVisible();
  await expect(page.getByText("3 pages")).toBeVisible();
});

test("acceptance 3: Auto-rotate", async ({ app, page }) => {
  const { capture, settle } = scannerOf(app, page);
  await capture(photoOf({ ...LETTER, lines: LETTER.lines.slice(0, 8), stamp: "" }, { turn: 180 }));
  const picture = app.button("Page 1").locator("img");
  await picture.waitFor();
  await settle();

  // The letter fills only the upper half of its page.
  const inkInUpperHalf = async (image) => {
    await image.decode();
    const pen = new OffscreenCanvas(200, 300).getContext("2d");
    pen.drawImage(image, -20, -20, 240, 340);
    const ink = (top) => pen.getImageData(0, top, 200, 150).data.filter((v) => v < 160).length;
    return ink(0) / (ink(0) + ink(150));
  };
  await expect.poll(() => picture.last().evaluate(inkInUpperHalf)).toBeGreaterThan(0.9);
});

test("acceptance 4: Duplicate names", async ({ app, page }) => {
  const { capture, save, skipOcr } = scannerOf(app, page);
  for (const stored of ["Bill", "Bill (2)"]) {
    await capture(1);
    await save(() => page.getByLabel("Name", { exact: true }).fill("Bill").then(skipOcr));
    await expect(page.getByRole("heading", { name: stored, exact: true })).toBeVisible();
    await app.tap("Back");
  }
});

test("acceptance 8: Footer switch", async ({ app, page }) => {
  const { capture, save, share, skipOcr } = scannerOf(app, page);
  await app.openTab("Settings");
  await page.getByRole("switch", { name: "App link footer on scans" }).click();
  await capture(1);
  await save(skipOcr);
  const bare = await share();
  expect(pdfText(bare.file)[0].trim()).toBe("");
  expect(pdfPixels(bare.file).share(([r]) => r < 220, { x: 0, y: 815, w: 595, h: 25 })).toBe(0);
});

test("acceptance 10: Camera permission denied", async ({ app, page, context }) => {
  await context.grantPermissions([]);
  await app.openTab("Scan");
  await expect(page.getByText("Tipan can't use the camera")).toBeVisible();
  await expect(app.button("Open settings")).toBeVisible();
  await app.expectAccessible();

  await app.tap("Pick photos instead");
  const file = (name, buffer) => ({ name, buffer, mimeType: "image/jpeg" });
  await app.pickFiles(file("empty.jpg", Buffer.of()), file("one.jpg", numberedPhoto(1)));
  await expect(page.getByText("“empty.jpg” can't be read.")).toBeVisible();
  await app.tap("OK");
  await expect(app.button("No edges found. Crop: Page 1")).toBeVisible();

  await app.tap("Add pages");
  await expect(app.button("Open settings")).toBeVisible();
  await context.grantPermissions(["camera"]);
  await page.evaluate(() =>
    document.dispatchEvent(new Event("visibilitychange", { bubbles: true })),
  );
  await expect(app.button("Take photo")).toBeEnabled();
});

test("acceptance 12: Offline", async ({ app, page, context }) => {
  await context.route(
    ({ protocol, hostname }) => protocol.startsWith("http") && hostname !== "localhost",
    (route) => route.abort("internetdisconnected"),
  );
  const { capture, save, share } = scannerOf(app, page);
  await capture(photoOf({ ...NOTICE, lines: [...NOTICE.lines.slice(5, 10), "Tax invoice 4821"] }));
  await save();
  const { file } = await share();

  expect(pdfText(file)[0]).toMatch(/क्षेत्र आणि किंमत[^]*Tax invoice/);
  expect(pdfText(file)[0]).toContain("Tipan");
  expect(pdfInfo(file, "-url")).toContain("id=app.tipan");
  expect(pdfFaults(file)).toBe("");
});

test("a scan outlives a restart, and is saved as it was arranged, named and dated", async ({
  app,
  page,
}) => {
  const { capture, drag, save, settle, share, shoot, skipOcr } = scannerOf(app, page);
  await capture(1, 2, 3, 6, 5);
  await page.reload();
  await app.tap("Continue");
  await app.tap("Options: Page 4");
  await app.tap("Retake");
  await shoot(4);
  await app.tap("Delete: Page 1");
  await app.tap("Undo");
  await app.button("Page 5").waitFor();
  await app.tap("Delete: Page 2");
  await expect(app.button("Page 5")).toBeHidden();
  await settle();
  await app.tap("Rotate: Page 2");
  await app.tap("Rotate: Page 2");
  await drag("Page 4", "Page 1");

  await save(async () => {
    const name = page.getByLabel("Name", { exact: true });
    await name.fill("fax 7: पावती");
    await expect(page.getByText("A name can't contain :")).toBeVisible();
    await expect(app.inDialog("Save")).toBeDisabled();
    await name.fill(" fax 7 पावती ");
    await page.getByText("Date and time").click();
    await app.answer("Previous year");
    const february = page.getByText(/^February/);
    while (!(await february.isVisible())) await app.answer("Next month");
    await app.answer("14");
    await app.expectAccessible();
    await app.tap("Done");
    await skipOcr();
  });
  const { name, file } = await share();

  expect(name).toBe("fax 7 पावती.pdf");
  expect(numbersIn(file)).toEqual([5, 1, 3, 4]);
  expect(lookAtPdf(file).map(({ angle }) => angle)).toEqual([0, 0, 180, 0]);
  expect(pdfInfo(file)).toMatch(/CreationDate: +\d{4}-02-1[34]T/);
});

test("an ID card's front and back come out at true size on one page", async ({ app, page }) => {
  const { save, share, shoot, skipOcr } = scannerOf(app, page);
  await app.openTab("Scan");
  await app.choose("ID card");
  await shoot(photoOf(CARD_FRONT));
  await expect(page.getByText("Now the back of the card")).toBeVisible();
  await shoot(photoOf(CARD_BACK));
  await app.tap("Done");
  await expect(app.button("Page 1, back")).toBeVisible();
  await save(skipOcr);
  const { file } = await share();

  expect(pdfText(file)).toHaveLength(1);
  // At this resolution a pixel is a millimetre.
  const { share: covered } = pdfPixels(file, 1, 25.4);
  const isCard = ([, , blue]) => blue < 230;
  expect(Math.abs(210 * covered(isCard, { x: 0, y: 60, w: 210, h: 1 }) - 85.6)).toBeLessThan(2);
  expect(Math.abs(280 * covered(isCard, { x: 105, y: 0, w: 1, h: 280 }) - 2 * 54)).toBeLessThan(3);
});

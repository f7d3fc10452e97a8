// Real OCR of the sample photos, from the first tap to the text that leaves the app.
import { readFileSync } from "node:fs";

import { pdfText } from "../support/readers";
import { expect, samplePath, test } from "./support/test";

const READING = { timeout: 120_000 };

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

test("acceptance 5: Devanagari OCR", async ({ page, app }, info) => {
  await app.step({ do: "scan", name: "सूचना", photos: [samplePath("notice.jpg")], ocr: false });
  const row = page.getByRole("link", { name: /सूचना/ });
  await expect(row).not.toContainText("OCR");
  await row.click();
  await app.tap("OCR");
  await expect(page.getByText("Not read yet")).toBeVisible();
  for (const name of ["Hindi", "English"]) await page.getByRole("checkbox", { name }).click();
  await app.tap("Run OCR");
  await expect(page.getByRole("progressbar", { name: "Reading the text" })).toBeVisible();
  await app.tap("Cancel");
  await app.tap("Continue");
  await expect(page.getByText(/महिला बचत गटांनी आपले अर्ज/)).toBeVisible(READING);
  await app.expectAccessible();

  await test.step("a correction reaches the clipboard, the .txt and a shared copy", async () => {
    await app.tap("Edit page 1");
    const editor = page.getByRole("textbox", { name: "Text of page 1" });
    await editor.fill((await editor.inputValue()).replace("सोमवारी", "मंगळवारी"));
    await page.keyboard.press("Escape");
    const question = page.getByRole("dialog", { name: "Discard your changes?" });
    await question.getByRole("button", { name: "Cancel" }).click();
    await app.tap("Save");
    await expect(page.getByText("Corrected by you")).toBeVisible();

    await app.tap("Copy all");
    await expect(page.getByText("Text copied")).toBeVisible();
    const copied = await page.evaluate(() => navigator.clipboard.readText());
    expect(copied).toContain("पुढील मंगळवारी\nसकाळी");
    await app.tap("Export .txt");
    const { name, file } = await app.sentBy(() => app.tap("Save to Downloads"));
    expect([name, readFileSync(file, "utf8")]).toEqual(["सूचना.txt", `${copied}\n`]);
    await app.step({ do: "export", to: info.outputPath("copy.pdf") });
    expect(pdfText(info.outputPath("copy.pdf"))[0]).toContain("पुढील मंगळवारी");
  });

  await app.tap("Back");
  await expect(page.getByRole("toolbar")).toBeVisible();
  await app.tap("Back");
  await expect(row.getByText("OCR", { exact: true })).toBeVisible();
  await page.getByRole("searchbox").fill("mangalvari");
  await expect(row).toContainText("पुढील मंगळवारी");
});

test("acceptance 6: Search inside a PDF", async ({ page, app }) => {
  await app.step({ do: "scan", name: "Bill", photos: [samplePath("invoice.jpg")], ocr: true });
  await page.getByRole("link", { name: /Bill/ }).click();
  await app.tap("Search");
  const sheet = page.getByRole("img", { name: /^Page 1/ });
  await page.getByRole("searchbox", { name: "Search this document" }).fill("INVOICE");
  await expect(page.getByText("1 of 2", { exact: true })).toBeVisible();
  await app.tap("Next match");
  await expect(page.getByText("2 of 2", { exact: true })).toBeVisible();

  const { hits } = await app.step({ do: "find", query: "INVOICE" });
  await expect(async () => {
    const [pixels, shown] = [await app.pixels(), await sheet.boundingBox()];
    for (const { rects } of hits) {
      const [x, y, w, h] = rects[0].map((points) => (points * shown.width) / 595);
      const box = { x: shown.x + x, y: shown.y + y, w, h };
      // Yellow and orange both lack blue, which paper and ink have as much of as red.
      expect(pixels.share(([red, , blue]) => red - blue > 30, box)).toBeGreaterThan(0.7);
    }
  }).toPass({ timeout: 20_000 });
});

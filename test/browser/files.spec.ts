import fs from "node:fs";

import { pdfText } from "@/test/support/readers";

import { expect, samplePath, test } from "./support/test";

const OFFICE = samplePath("Office papers.pdf");

const rows = (page) => page.getByRole("link");
const row = (page, name) => rows(page).filter({ has: page.getByText(name, { exact: true }) });

async function fromMenu(app, name, item) {
  await app.tap(`Options for ${name}`);
  await app.answer(item);
}

/** The list reuses its views, so only their places on the screen tell the order. */
const namesInOrder = (page) =>
  rows(page).evaluateAll((links) =>
    links
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((link) => link.ariaLabel.split(",")[0]),
  );

function drop(page, name) {
  return page.evaluate(async (name) => {
    const blob = await (await fetch(`/samples/${name}`)).blob();
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([blob], name, { type: blob.type }));
    document.body.dispatchEvent(new DragEvent("drop", { dataTransfer, bubbles: true }));
  }, name);
}

/** A page for each line, as a browser prints Devanagari: syllable by syllable. */
async function print(context, path, lines) {
  const font = fs.readFileSync("assets/engine/devanagari.ttf", "base64");
  const sheet = await context.newPage();
  await sheet.setContent(
    `<style>@font-face{font-family:face;src:url(data:font/ttf;base64,${font})}
     p{font:16pt face;padding:4em 1em}p+p{break-before:page}</style><p>${lines.join("<p>")}`,
  );
  await sheet.evaluate(() => document.fonts.ready);
  await sheet.pdf({ path });
  await sheet.close();
  return path;
}

test("acceptance 1: Empty state", async ({ app, page }) => {
  await expect(page.getByRole("tab", { name: "Files", selected: true })).toBeVisible();
  await expect(page.getByText("No documents yet")).toBeVisible();
  await expect(page.getByRole("button")).toHaveText([/Scan/, /Import/]);
  await expect(page.getByRole("searchbox")).toBeHidden();
  await app.expectAccessible();

  await app.tap("Scan");
  await expect(page.getByRole("tab", { name: "Scan", selected: true })).toBeVisible();
});

test("acceptance 11: Protected PDF", async ({ app, page }) => {
  await app.tap("Import");
  await app.pickFiles(samplePath("Protected.pdf"));
  await expect(page.getByText("This PDF is protected and can't be opened.")).toBeVisible();
  await app.tap("OK");
  await expect(page.getByText("No documents yet")).toBeVisible();
});

test("a PDF is imported, renamed, copied, sorted, shared and deleted", async ({ app, page }) => {
  await app.tap("Import");
  await app.pickFiles(OFFICE);
  await expect(row(page, "Office papers")).toContainText("3 pages");
  await expect(row(page, "Office papers").locator("img")).toHaveJSProperty("naturalHeight", 420);

  await row(page, "Office papers").click({ delay: 900 });
  await app.expectAccessible();
  await app.answer("Duplicate");

  await fromMenu(app, "Office papers (2)", "Rename");
  await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
  await page.keyboard.insertText("12:30");
  await expect(page.getByText("A name can't contain :")).toBeVisible();
  await expect(app.button("Save")).toBeDisabled();
  await app.answer("Sample Stationery Mart");
  await app.answer("Save");
  await expect.poll(() => namesInOrder(page)).toEqual(["Sample Stationery Mart", "Office papers"]);

  await app.tap("By date");
  await app.choose(/^Name/);
  await expect.poll(() => namesInOrder(page)).toEqual(["Office papers", "Sample Stationery Mart"]);

  await fromMenu(app, "Office papers", "Delete");
  await app.answer("Cancel");
  await fromMenu(app, "Office papers", "Details");
  await expect(page.getByText("Imported • 3 pages")).toBeVisible();
  await app.expectAccessible();
  await app.answer("Delete");
  await app.answer("Delete");
  await expect(rows(page)).toHaveText([/Sample Stationery Mart.*OCR$/], { timeout: 120_000 });

  await fromMenu(app, "Sample Stationery Mart", "Share");
  const { name } = await app.sentBy(() => app.answer("Share"));
  expect(name).toBe("Sample Stationery Mart.pdf");

  await page.getByRole("searchbox").fill("Office papers");
  await expect(page.getByText("No matches")).toBeVisible();
});

test("a long library scrolls to its end, and a search opens on its hit", async ({
  app,
  page,
  context,
}, info) => {
  const lines = ["जाहीर सूचना", "अर्जात जमिनीचे क्षेत्र आणि किंमत स्पष्ट लिहावी"];
  await app.step({
    do: "import",
    file: await print(context, info.outputPath("Notice.pdf"), lines),
    ocr: false,
  });
  await app.step({ do: "fill", size: 80 });
  await expect(page.getByText("80 documents")).toBeVisible();
  await row(page, "Notice").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(page, "Bill 79")).toBeInViewport({ timeout: 300 });
  }).toPass();

  const search = page.getByRole("searchbox", { name: "Search names and text" });
  await search.fill("b");
  await expect(page.getByText("Type at least 2 characters")).toBeInViewport();
  await search.fill("42 BILL");
  await expect(rows(page)).toHaveText([/Bill 42/]);
  await search.fill("zebra");
  await expect(page.getByText("Nothing found so far")).toBeVisible();
  await search.fill("किंमत");
  await expect(rows(page)).toHaveText([/Notice.*Page 2.*क्षेत्र आणि किंमत स्पष्ट लिहावी/]);
  await app.expectAccessible();

  await row(page, "Notice").click();
  await expect(page.getByRole("searchbox", { name: "Search this document" })).toHaveValue("किंमत");
  await expect(page.getByText("1 of 1", { exact: true })).toBeVisible();
});

test("documents are starred, filed, merged and deleted together", async ({
  app,
  page,
  context,
}, info) => {
  const tick = (name) => page.getByRole("checkbox", { name }).click();
  for (const [name, ...lines] of [
    ["Report", "The first page of the yearly report", "The last page of the yearly report"],
    ["Cover", "Dear madam, here is the report that you asked for"],
  ]) {
    const file = await print(context, info.outputPath(`${name}.pdf`), lines);
    await app.step({ do: "import", file, ocr: false });
  }
  await app.tap("Show as a grid");

  await fromMenu(app, "Cover", "Add to favourites");
  await app.choose("Favourites");
  await expect(rows(page)).toHaveText([/Cover/]);
  await page.keyboard.press("Escape");

  await fromMenu(app, "Cover", "Select");
  await expect(app.button("Merge")).toBeDisabled();
  await tick("Report");
  await app.expectAccessible();
  await app.tap("Merge");
  await expect(row(page, "Cover - merged")).not.toContainText("Reading");
  await fromMenu(app, "Cover - merged", "Select");
  await app.tap("Share");
  const pages = pdfText((await app.sentBy(() => app.answer("Share"))).file);
  expect(pages).toHaveLength(3);
  expect(pages[0]).toContain("Dear madam");

  await tick("Report");
  await app.tap("Move");
  await page.getByRole("textbox", { name: "Name" }).fill("Bills");
  await app.answer("Save");
  await app.choose("Bills");
  await expect(rows(page)).toHaveCount(2);
  await fromMenu(app, "Bills", "Delete folder");
  await app.answer("Delete");
  await expect(rows(page)).toHaveCount(3);

  await fromMenu(app, "Cover", "Select");
  await app.tap("Select all");
  await app.tap("Delete");
  await expect(page.getByText("Delete 3 documents?")).toBeVisible();
  await app.answer("Delete");
  await expect(page.getByText("No documents yet")).toBeVisible();
});

test("another app's PDF opens, and its photo waits as an unfinished scan", async ({
  app,
  page,
}) => {
  await expect(page.getByText("No documents yet")).toBeVisible();
  await drop(page, "card-front.jpg");
  await expect(page.getByRole("heading", { name: "Review" })).toBeVisible();

  await page.reload();
  await expect(page.getByText("1 page is not saved yet")).toBeVisible();
  await app.tap("Continue");
  await expect(page.getByRole("heading", { name: "Review" })).toBeVisible();

  await drop(page, "Office papers.pdf");
  await expect(page.getByRole("heading", { name: "Office papers" })).toBeVisible();
});

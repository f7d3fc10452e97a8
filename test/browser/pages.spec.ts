import { PDFDocument } from "pdf-lib";

import { lookAtPdf, numbersIn } from "@/test/support/numbered";
import { pdfFaults, pdfInfo, pdfPixels } from "@/test/support/readers";

import { scannerOf } from "./support/scanner";
import { expect, test } from "./support/test";

test("a pile of bills is saved apart, merged, rearranged and extracted from", async ({
  app,
  page,
}) => {
  const { capture, share, shoot, skipOcr } = scannerOf(app, page);
  async function manage(name) {
    await app.tap(`Options for ${name}`);
    await app.tap("Manage pages");
  }
  async function choose(action, number) {
    await app.tap(`Options: Page ${number}`);
    await app.tap(action);
  }

  await capture(1, 2, 3);
  await app.tap("Save");
  await page.getByLabel("Name", { exact: true }).fill("Bill");
  await page.getByRole("switch", { name: "One document per page" }).click();
  await skipOcr();
  await app.inDialog("Save").dblclick();
  await app.button("Options for Bill").click({ timeout: 180_000 });
  await app.tap("Select");
  await page.getByText("Bill (2)", { exact: true }).click();
  await page.getByText("Bill (3)", { exact: true }).click();
  await expect(page.getByText("Bill (4)")).toBeHidden();
  await app.tap("Merge");

  await manage("Bill - merged");
  await app.tap("Delete: Page 2");
  await app.tap("Back");
  await app.answer("Cancel");
  await app.tap("Add pages");
  await shoot(4);
  await app.tap("Done");
  await choose("Move earlier", 3);
  await choose("Retake", 1);
  await shoot(5);
  await choose("Smart Edit", 3);
  await app.choose("Greyscale");
  await app.tap("Apply");
  await page.getByRole("checkbox", { name: "Page 3" }).click();
  await app.tap("Rotate");
  await app.tap("Rotate");
  await app.expectAccessible();
  await app.tap("Save");

  const { file } = await share();
  expect(lookAtPdf(file)).toMatchObject([{ number: 5 }, { number: 4 }, { number: 3, angle: 180 }]);
  expect(pdfPixels(file, 3).share(([red, , blue]) => Math.abs(red - blue) > 20)).toBe(0);
  expect(pdfFaults(file)).toBe("");

  await app.tap("Back");
  await manage("Bill - merged");
  await page.getByRole("checkbox", { name: "Page 2" }).click();
  await app.tap("Extract");
  await app.tap("Open");
  const extract = await share();
  expect([extract.name, numbersIn(extract.file)]).toEqual(["Bill - merged - extract.pdf", [4]]);
});

test("a long PDF is rearranged within a batch and across two, and renamed in the Viewer", async ({
  app,
  page,
}) => {
  const { drag, share } = scannerOf(app, page);
  const pdf = await PDFDocument.create();
  const numbers = Array.from({ length: 53 }, (_, at) => at + 1);
  for (const number of numbers)
    pdf
      .addPage([200 + number, 300])
      .drawText("This is one of the pages in the report", { x: 10, y: 150, size: 9 });
  await app.tap("Import");
  await app.pickFiles({
    name: "Long.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from(await pdf.save()),
  });
  await app.tap("Options for Long");
  await app.tap("Manage pages");
  await app.choose("Pages 51 to 53");
  await drag("Page 52", "Page 51");
  await app.tap("Options: Page 53");
  await app.answer("Move to position");
  await app.answer("First");
  await app.tap("Save as new");
  await page.getByRole("heading", { name: /^Long/ }).click();
  await page.getByLabel("Name", { exact: true }).fill("Sorted");
  await app.answer("Save");
  await expect(page.getByRole("heading", { name: "Sorted" })).toBeVisible();

  const { name, file } = await share();
  const widths = [...pdfInfo(file, "-l", "53").matchAll(/Page +\d+ size: +(\d+)/g)];
  expect(name).toBe("Sorted.pdf");
  expect(widths.map(([, width]) => width - 200)).toEqual([53, ...numbers.slice(0, 50), 52, 51]);
});

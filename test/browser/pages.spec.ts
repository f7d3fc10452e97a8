import { lookAtPdf, numbersIn } from "@/test/support/numbered";
import { pdfFaults, pdfPixels } from "@/test/support/readers";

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

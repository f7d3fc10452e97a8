import fs from "node:fs";

import { createCanvas, GlobalFonts } from "@napi-rs/canvas";
import { unzipSync } from "fflate";
import { PDFDocument } from "pdf-lib";

import { numberedPhoto, numbersIn } from "@/test/support/numbered";
import { signedPdf } from "@/test/support/rawPdf";
import { pdfFaults, pdfInfo, pdfPixels, pdfText } from "@/test/support/readers";

import { expect, onDisk, samplePath, test } from "./support/test";

test.use({ contextOptions: { reducedMotion: "reduce" } });

async function openSheet(page, name, action) {
  await page.getByRole("button", { name: `Options for ${name}` }).click();
  await page.getByRole("dialog").getByText(action, { exact: true }).click();
}

const type = (page, name, text) => page.getByRole("textbox", { name }).fill(text);
const dark = (pixel) => Math.max(...pixel) < 160;

/** A scan of one line, which is quick to read. */
async function slipSaying(text) {
  GlobalFonts.registerFromPath("assets/engine/devanagari.ttf", "Print");
  const pen = createCanvas(900, 200).getContext("2d");
  pen.font = "48px Print";
  pen.fillText(text, 60, 115);
  const pdf = await PDFDocument.create();
  const picture = await pdf.embedPng(pen.canvas.toDataURL());
  pdf.addPage([225, 50]).drawImage(picture, { width: 225, height: 50 });
  return pdf.save();
}

test("a scan is shared whole, as some pages without the footer, and as JPEGs", async ({
  page,
  app,
}) => {
  const photos = [1, 2].map((number) => onDisk(`${number}.jpg`, numberedPhoto(number)));
  await app.step({ do: "scan", photos, name: "Bills", languages: ["en"], ocr: false });

  await openSheet(page, "Bills", "Share");
  await app.expectAccessible();
  const whole = await app.sentBy(() => app.tap("Share"));
  expect(whole.name).toBe("Bills.pdf");
  expect(pdfText(whole.file)).toEqual(Array(2).fill(expect.stringContaining("Scanned with Tipan")));

  await openSheet(page, "Bills", "Share");
  await type(page, "Pages", "3");
  await app.tap("Share");
  await expect(page.getByRole("alert")).toHaveText("This document has pages 1 to 2");
  await type(page, "Pages", "२");
  await page.getByRole("switch", { name: "App link footer" }).click();
  const { file } = await app.sentBy(() => app.tap("Share"));
  expect([pdfFaults(file), pdfText(file)]).toEqual(["", [""]]);
  expect(pdfInfo(file, "-url")).not.toContain("tipan");
  expect(numbersIn(file)).toEqual([2]);

  await openSheet(page, "Bills", "Share");
  await app.choose("JPEG pictures");
  await app.choose("100 KB");
  await app.tap("Fit and preview");
  await app.tap("Next page");
  await expect(page.getByRole("img", { name: "Page 2 of 2" })).toBeVisible();
  const zip = unzipSync(fs.readFileSync((await app.sentBy(() => app.tap("Share"))).file));
  expect(Object.keys(zip)).toEqual(["Bills - 1.jpg", "Bills - 2.jpg"]);
});

test("an import that cannot fit a typed limit is offered its smallest size, to look at first", async ({
  page,
  app,
}) => {
  await app.step({ do: "import", file: samplePath("Scanned notice.pdf"), ocr: false });
  await openSheet(page, "Scanned notice", "Export");
  await app.choose("Other");
  await type(page, "Largest size", "2");
  await app.tap("Fit and preview");
  await expect(page.getByRole("alert")).toHaveText("Add KB or MB after the number");
  await type(page, "Largest size", "2kb");
  await app.tap("Fit and preview");

  await expect(page.getByRole("heading", { name: "It won't fit in 2 KB" })).toBeVisible();
  const offer = page.getByRole("button", { name: /^Use \d+ KB$/ });
  const smallest = Number((await offer.textContent()).match(/\d+/));
  await offer.click();
  await expect(page.getByText(`${smallest} KB, within ${smallest} KB`)).toBeVisible();
  const preview = page.getByRole("img", { name: "Page 1 of 1" });
  const { width } = await preview.boundingBox();
  await app.tap("Zoom in");
  await expect.poll(async () => (await preview.boundingBox()).width).toBeGreaterThan(1.2 * width);
  await app.expectAccessible();

  const { file } = await app.sentBy(() => app.tap("Save to Downloads"));
  await expect(page.getByText("Saved to Downloads as “Scanned notice.pdf”")).toBeVisible();
  expect(Math.ceil(fs.statSync(file).size / 1000)).toBe(smallest);
  expect(pdfFaults(file)).toBe("");
  expect(pdfPixels(file).share(dark)).toBeGreaterThan(0.01);
});

test("sharing asks first while OCR runs, and before it changes a signed PDF", async ({
  page,
  app,
}) => {
  const releaseOcr = await page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest) {
      const send = () => post.call(this, message, ...rest);
      const recognises = ["latin", "devanagari"].includes(message?.argumentList?.[1]?.value);
      return recognises ? promise.then(send) : send();
    };
    return resolve;
  });
  const slip = onDisk("Slip.pdf", await slipSaying("सर्व पालकांना सूचना देण्यात येते"));
  const imported = app.step({ do: "import", file: slip, ocr: true });

  await openSheet(page, "Slip", "Share");
  await app.tap("Share");
  expect(pdfText((await app.sentBy(() => app.tap("Send now"))).file)).toEqual([""]);

  await openSheet(page, "Slip", "Share");
  await app.tap("Share");
  await app.tap("Wait for the text");
  const read = await app.sentBy(() => releaseOcr.evaluate((release) => release()));
  expect(pdfText(read.file)[0]).toContain("सूचना");
  await imported;

  const file = onDisk("Order.pdf", signedPdf);
  await app.step({ do: "import", file, ocr: false });
  await openSheet(page, "Order", "Share");
  expect(fs.readFileSync((await app.sentBy(() => app.tap("Share"))).file)).toEqual(signedPdf);

  await app.step({
    do: "mark",
    page: 1,
    kind: "underline",
    rects: [[20, 20, 90, 20]],
    color: "#000000",
  });
  await openSheet(page, "Order", "Export");
  await app.tap("Choose folder");
  await expect(page.getByText("its signature may no longer verify")).toBeVisible();
  expect(pdfPixels((await app.sentBy(() => app.tap("Continue"))).file).at(50, 39)).toEqual([
    0, 0, 0,
  ]);
});

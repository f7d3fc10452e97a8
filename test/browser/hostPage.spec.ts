// The phone's host page, loaded from file:// with the real worker.
import fs from "node:fs";
import { createServer } from "node:http";
import path from "node:path";

import { writeHeavyPdf } from "@/bench/support/heavyPdf";
import { engineIn, webViewOptions } from "@/bench/support/hostPage";

import { expect, samplePath, test } from "./support/test";
import { pdfFaults, pdfInfo } from "../support/readers";

test.use({ launchOptions: webViewOptions() });

function dataFolder() {
  const folder = test.info().outputPath("app data");
  fs.mkdirSync(folder, { recursive: true });
  return folder;
}

test("the host page serves the worker from the data folder, and from nowhere else", async ({
  context,
}) => {
  const folder = dataFolder();
  const name = "पावती #7 [50%].pdf";
  fs.copyFileSync(samplePath("Office papers.pdf"), path.join(folder, name));
  fs.copyFileSync(samplePath("Office papers.pdf"), path.join(folder, "../outside.pdf"));
  fs.copyFileSync(samplePath("invoice.jpg"), path.join(folder, "photo.jpg"));
  const engine = engineIn(context, folder, "document");

  const [{ lines }] = await engine.call("readTextLayer", { path: name, indexes: [0] });
  expect(lines.length).toBeGreaterThan(3);
  expect(await engine.call("showPage", { path: name, index: 0, scale: 1 })).toMatch(/^data:image/);
  expect(await engine.call("findInk", { path: "photo.jpg" })).not.toBeNull();
  await expect(engine.call("inspectPdf", { path: "gone.pdf" })).rejects.toThrow("missingFile");
  await expect(engine.call("inspectPdf", { path: "../outside.pdf" })).rejects.toThrow("leaves");
  await expect(engine.call("findInk", { path: "../outside.pdf" })).rejects.toThrow("missingFile");

  let reached = 0;
  const server = createServer((_, response) => response.end(String(++reached)));
  await new Promise((resolve) => server.listen(0, "localhost", resolve));
  const reach = (url) =>
    fetch(url, { mode: "no-cors" }).then(
      () => "sent",
      () => "refused",
    );
  const url = `http://localhost:${server.address().port}`;
  const [page] = context.pages();
  const tries = [await page.evaluate(reach, url), await page.workers()[0].evaluate(reach, url)];
  server.close();
  expect({ tries, reached }).toEqual({ tries: ["refused", "refused"], reached: 0 });
});

for (const honoursRanges of [true, false]) {
  test(`a large PDF goes through whole where ranges are ${honoursRanges ? "honoured" : "ignored"}`, async ({
    context,
  }) => {
    const folder = dataFolder();
    await writeHeavyPdf(path.join(folder, "large.pdf"), 22);
    const engine = engineIn(context, folder, "window");
    // This starts the worker without reading a PDF.
    await engine.call("findInk", { path: "gone.jpg" }).catch(() => {});
    const [worker] = context.pages()[0].workers();
    await worker.evaluate((honoured) => {
      self.copied = [];
      addEventListener("message", ({ data }) => data.blob && self.copied.push(data.blob.type));
      if (!honoured) XMLHttpRequest.prototype.setRequestHeader = () => {};
    }, honoursRanges);

    await engine.call("rewritePdf", { path: "large.pdf", to: "copy.pdf" });
    expect(pdfFaults(path.join(folder, "copy.pdf"))).toBe("");
    expect(pdfInfo(path.join(folder, "copy.pdf"))).toMatch(/Pages: +22/);
    expect(await worker.evaluate(() => self.copied.includes("application/pdf"))).toBe(
      !honoursRanges,
    );
  });
}

// Opens a sample in the Viewer, and touches and looks at its pages by their own points.
import { execFileSync } from "node:child_process";

import { slideFingers } from "@/bench/support/fingers";
import { A4 } from "@/constants/limits";

import { samplePath } from "./test";

export const PAPERS = samplePath("Office papers.pdf");

/** Where poppler finds a word on the first page. */
export function wordBox(word, file = PAPERS) {
  const boxes = execFileSync("pdftotext", ["-bbox", "-l", "1", file, "-"], { encoding: "utf8" });
  const line = boxes.split("\n").find((row) => row.includes(`>${word}<`));
  const [x, y, right, bottom] = line.match(/\d+\.\d+/g).map(Number);
  return { x, y, w: right - x, h: bottom - y };
}

export function viewerOf(app, page) {
  const sheet = (number = 1) => page.getByRole("img", { name: new RegExp(`^Page ${number}\\.`) });

  async function allOnScreen(points) {
    const box = await sheet().boundingBox();
    const scale = box.width / A4.width;
    return points.map(({ x, y }) => ({ x: box.x + x * scale, y: box.y + y * scale }));
  }
  const onScreen = async (point) => (await allOnScreen([point]))[0];

  return {
    sheet,
    onScreen,
    async open(name = "Office papers") {
      await page.getByText(name, { exact: true }).click();
      await page.getByTestId("zoom-frame").locator("img").first().waitFor();
    },
    zoom: async () =>
      (await sheet().boundingBox()).width / (await sheet().evaluate((it) => it.offsetWidth)),
    async tap(point) {
      const { x, y } = await onScreen(point);
      await page.touchscreen.tap(x, y);
    },
    drag: async (...points) => slideFingers(page, await allOnScreen(points)),

    /** The share of a box's pixels on screen whose [r, g, b] passes the test. */
    async share(passes, { x, y, w, h }) {
      const [from, to] = await allOnScreen([
        { x, y },
        { x: x + w, y: y + h },
      ]);
      return (await app.pixels()).share(passes, { ...from, w: to.x - from.x, h: to.y - from.y });
    },
  };
}

export const yellow = ([r, g, b]) => r > 230 && g > 225 && b < 200;

/** A handle on the library's one PDF, in the browser's own storage. */
export function storedPdf(page) {
  return page.evaluateHandle(async () => {
    const entries = [await navigator.storage.getDirectory()];
    for (const entry of entries) {
      if (entry.name.endsWith(".pdf")) return entry;
      if (entry.kind === "directory" && !["scratch", "outbox"].includes(entry.name)) {
        for await (const inner of entry.values()) entries.push(inner);
      }
    }
  });
}

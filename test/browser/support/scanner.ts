// Works the camera, Review and the Save dialog as a user does.
import { numberedPhoto } from "@/test/support/numbered";

import { expect } from "./test";

export function scannerOf(app, page) {
  const settle = () => expect(page.getByRole("progressbar")).toHaveCount(0, { timeout: 180_000 });

  /** Holds each JPEG, or each numbered page, before the camera in place of its samples. */
  async function shoot(...papers) {
    for (const paper of papers) {
      const jpeg = typeof paper === "number" ? numberedPhoto(paper) : paper;
      await expect(app.button("Take photo")).toBeEnabled();
      await page.evaluate(
        (photo) => {
          const { fetch } = window;
          window.fetch = (url, ...rest) =>
            fetch(/^\/samples.*jpg$/.test(url) ? photo : url, ...rest);
        },
        `data:image/jpeg;base64,${jpeg.toString("base64")}`,
      );
      await app.tap("Take photo");
    }
  }

  return {
    settle,
    shoot,
    async capture(...papers) {
      await app.openTab("Scan");
      await shoot(...papers);
      await app.tap("Done");
    },

    /** From Review to the Viewer. */
    async save(fillIn = async () => {}) {
      await app.tap("Save");
      await fillIn();
      await app.answer("Save");
      await page.getByRole("toolbar").waitFor({ timeout: 180_000 });
    },
    skipOcr: () => page.getByRole("switch", { name: "Run OCR now" }).click(),

    /** From the Viewer, once the text has been read. */
    async share() {
      await page.getByRole("toolbar").waitFor();
      await settle();
      await app.tap("Share");
      return app.sentBy(() => app.answer("Share"));
    },

    /** Holds one page of the grid, and drops it on another. */
    async drag(from, onto) {
      const boxOf = (name) => page.getByLabel(name, { exact: true }).boundingBox();
      const middleOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];
      await page.getByLabel(from, { exact: true }).hover();
      const [start, end] = [await boxOf(from), await boxOf(onto)];
      await page.mouse.down();
      // The page grows as it is lifted, and the other then makes room for it.
      await expect.poll(async () => (await boxOf(from)).width).toBeGreaterThan(1.02 * start.width);
      await page.mouse.move(...middleOf(end), { steps: 12 });
      await expect.poll(async () => (await boxOf(onto)).x).not.toBeCloseTo(end.x, -1);
      await page.mouse.up();
    },
  };
}

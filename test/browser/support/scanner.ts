// Works the camera, Review and the Save dialog as a user does.
import { numberedPhoto } from "@/test/support/numbered";

import { expect } from "./test";

export function scannerOf(app, page) {
  const inDialog = (name) => page.getByRole("dialog").getByRole("button", { name, exact: true });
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
    inDialog,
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
      await inDialog("Save").click();
      await page.getByRole("toolbar").waitFor({ timeout: 180_000 });
    },
    skipOcr: () => page.getByRole("switch", { name: "Run OCR now" }).click(),

    /** From the Viewer. */
    async share() {
      await page.addLocatorHandler(inDialog("Wait for the text"), (button) => button.click());
      await app.tap("Share");
      return app.sentBy(async () => {
        await inDialog("Share").click();
        await expect(page.getByRole("dialog")).toHaveCount(0, { timeout: 120_000 });
      });
    },

    /** Holds one page of the grid, and drops it on another. */
    async drag(from, onto) {
      const middleOf = async (name) => {
        const { x, y, width, height } = await page.getByLabel(name, { exact: true }).boundingBox();
        return [x + width / 2, y + height / 2];
      };
      const [start, end] = [await middleOf(from), await middleOf(onto)];
      await page.mouse.move(...start);
      await page.mouse.down();
      await page.waitForTimeout(700);
      await page.mouse.move(...end, { steps: 12 });
      await page.waitForTimeout(400);
      await page.mouse.up();
    },
  };
}

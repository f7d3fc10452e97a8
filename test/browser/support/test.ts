// Every browser test starts on a fresh install, and fails on an uncaught error or on any request
// that leaves localhost.
import fs from "node:fs";
import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";

import { connectDriver } from "@/bench/support/driver";
import { pixelsOf } from "@/test/support/pixels";

export { expect };

export const samplePath = (name) => path.resolve("dev/public/samples", name);

/** Writes a file that lasts as long as the test, and gives its path. */
export function onDisk(name, bytes) {
  const file = base.info().outputPath(name);
  fs.writeFileSync(file, bytes);
  return file;
}

function staysHere(url) {
  const { protocol, hostname } = new URL(url);
  return ["blob:", "data:", "file:"].includes(protocol) || hostname === "localhost";
}

function helpersFor(page, run, info) {
  const button = (name) => page.getByRole("button", { name, exact: true });
  const inDialog = (name) => page.getByRole("dialog").getByRole("button", { name, exact: true });
  const radio = (name) => page.getByRole("radio", { name, exact: true });
  let downloads = 0;
  return {
    button,
    tap: (name) => button(name).click(),
    inDialog,
    answer: (name) => inDialog(name).click(),
    radio,
    choose: (name) => radio(name).click(),
    pixels: async () => pixelsOf(await page.screenshot({ scale: "css" })),
    openTab: (name) => page.getByRole("tab", { name }).click(),

    /** Runs one of bench/steps/, to set up what the test is not about. */
    async step(input) {
      const result = await run(input);
      expect(result.error).toBeUndefined();
      return result;
    },

    /** Answers the open picker with files from disk. */
    async pickFiles(...files) {
      const [chooser] = await Promise.all([
        page.waitForEvent("filechooser"),
        button("From this computer").click(),
      ]);
      await chooser.setFiles(files);
    },

    /** The file that an action shares or exports. */
    async sentBy(action) {
      const [download] = await Promise.all([
        page.waitForEvent("download", { timeout: 120_000 }),
        action(),
      ]);
      const name = download.suggestedFilename();
      const file = info.outputPath(`sent-${downloads++}${path.extname(name)}`);
      await download.saveAs(file);
      return { name, file };
    },

    async expectAccessible() {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations.filter(
        ({ impact }) => impact === "serious" || impact === "critical",
      );
      expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
        [],
      );
    },
  };
}

export const test = base.extend({
  watch: [
    async ({ context }, provide) => {
      const faults = [];
      const check = (sent) => staysHere(sent.url()) || faults.push(`Request to ${sent.url()}`);
      context.on("request", check);
      context.on("page", (page) => page.on("websocket", check));
      context.on("weberror", (thrown) => faults.push(thrown.error().stack));
      await provide();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page }, provide, info) => {
    const run = await connectDriver(page);
    await page.goto(process.env.TIPAN_URL);
    await page.getByRole("tablist").waitFor();
    await provide(helpersFor(page, run, info));
  },
});

// `npm run screenshots`: uses the app on the samples, and keeps the README's pictures.
import path from "node:path";

import { withApp } from "@/bench/support/openApp";
import { serveApp } from "@/bench/support/server";

const sample = (name: string) => path.resolve("dev/public/samples", name);

/** Long enough for pictures to load and transitions to end. */
const REST_MS = 4000;

async function takeScreenshots(): Promise<void> {
  const server = await serveApp();
  await withApp(
    server.url,
    async ({ page, run }) => {
      const tap = (name: string) => page.getByRole("button", { name, exact: true }).last().click();
      const open = (name: string) => page.getByRole("link", { name }).click();
      async function keep(name: string) {
        await page.getByRole("progressbar").first().waitFor({ state: "hidden", timeout: 0 });
        await page.waitForTimeout(REST_MS);
        await page.screenshot({ path: `docs/screenshots/${name}.png` });
      }

      await run({ do: "scan", name: "प्रार्थना पत्र", photos: [sample("letter.jpg")] });
      await run({ do: "scan", name: "ग्रामसभा सूचना", photos: [sample("notice.jpg")] });
      await run({ do: "scan", name: "Stationery bill", photos: [sample("invoice.jpg")] });
      await run({ do: "import", file: sample("Office papers.pdf"), ocr: true });
      await keep("files");

      await page.getByRole("tab", { name: "Scan" }).click();
      for (let shots = 0; shots < 3; shots++) await tap("Take photo");
      await keep("capture");
      await tap("Done");
      await keep("review");
      await tap("Back");

      await page.emulateMedia({ colorScheme: "dark" });
      await page.getByRole("tab", { name: "Files" }).click();
      await open("ग्रामसभा सूचना");
      await tap("Search");
      await page.getByRole("searchbox").fill("mahila");
      await keep("search");
    },
    { deviceScaleFactor: 1.5 },
  ).finally(server.stop);
}

void takeScreenshots();

// Each folder in test/fixtures/ is a library as a released version stored it, with its backup.
import fs from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";

import { restore } from "@/services/backup";
import { saveDraft } from "@/services/draft";
import { documentIds } from "@/services/library";
import { searchLibrary } from "@/services/search";
import { getSettings } from "@/services/settings";
import { startApp, testDevice } from "@/test/support/device";
import { describeLibrary, share } from "@/test/support/library";
import { pdfText } from "@/test/support/readers";
import { saveChoices } from "@/test/support/scan";
import { nodeSql, picked } from "@/test/support/storage";

describe.each(fs.readdirSync("test/fixtures"))("%s", (format) => {
  const at = (name) => path.resolve("test/fixtures", format, name);

  async function expectWhole(ctx) {
    expect(await describeLibrary(ctx)).toMatchObject(
      JSON.parse(fs.readFileSync(at("expected.json"), "utf8")),
    );
    expect(getSettings(ctx)).toMatchObject({ theme: "dark", namePattern: "Bill dd-MM" });
    for (const query of ["receipt", "Stationery", "किंमत", "kimmat"]) {
      expect((await searchLibrary(ctx, query)).hits).not.toHaveLength(0);
    }
    for (const id of await documentIds(ctx.db)) await share(ctx, id);
    const [scan, imported] = ctx.device.sent.map(pdfText);
    expect(scan[1]).toContain("receipt");
    expect(imported[0]).toContain("प्रार्थना");
  }

  test("the library opens whole, and its unfinished scan can be saved", async () => {
    const device = testDevice();
    fs.cpSync(at("data"), device.root, { recursive: true });
    const sqlite = new Sqlite(fs.readFileSync(at("tipan.db")));
    const ctx = await startApp({ ...device, openDatabase: async () => nodeSql(sqlite) });
    await expectWhole(ctx);
    expect(await saveDraft(ctx, saveChoices({ name: "FAX 7 पावती", ocr: false }))).toMatchObject([
      { name: "FAX 7 पावती (2)", pageCount: 1 },
    ]);
  });

  test("the backup restores whole", async () => {
    const ctx = await startApp();
    await restore(ctx, picked(at("backup.zip")));
    await expectWhole(ctx);
  });
});

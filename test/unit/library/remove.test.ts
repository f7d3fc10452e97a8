import fs from "node:fs";

import Sqlite from "better-sqlite3";

import { sayError } from "@/services/language";
import { deleteAllDocuments, deleteDocuments } from "@/services/library";
import { restartApp, startApp, testDevice } from "@/test/support/device";
import { describeLibrary, fillLibrary, share } from "@/test/support/library";
import { nodeSql } from "@/test/support/storage";

/** A library whose database is a real file, so that its bytes can be searched. */
async function libraryOnDisk() {
  const device = testDevice();
  const file = `${device.root}.db`;
  const ctx = await startApp({ ...device, openDatabase: async () => nodeSql(new Sqlite(file)) });
  return { ctx, device, file, ...(await fillLibrary(ctx)) };
}

test("Delete and Delete all leave no file, shared copy, row, index entry or trace of text", async () => {
  const { ctx, file, scan, imported } = await libraryOnDisk();
  const traces = (...words) => words.filter((word) => fs.readFileSync(file).includes(word));
  const [kept] = (await describeLibrary(ctx)).documents;
  await share(ctx, scan.id);
  expect(traces("receipt", "fax 7")).toHaveLength(2);

  await deleteDocuments(ctx, [scan.id]);
  expect(traces("receipt", "fax 7", scan.id)).toEqual([]);
  expect((await ctx.files.list(".")).sort()).toEqual(
    [imported.filePath, imported.thumbPath].sort(),
  );
  expect((await describeLibrary(ctx)).documents).toEqual([kept]);

  await share(ctx, imported.id);
  await deleteAllDocuments(ctx);
  expect(traces("Stationery", "stationery", "प्रार्थना", "Bills", imported.id)).toEqual([]);
  expect(await ctx.files.list(".")).toEqual([]);
  for (const table of [
    "documents",
    "pages",
    "ocrBlocks",
    "annotations",
    "searchIndex",
    "soundIndex",
  ]) {
    expect(await ctx.db.all(`SELECT * FROM ${table}`)).toHaveLength(0);
  }
});

test("a newer or damaged database is refused with the cause, and nothing is touched", async () => {
  const { ctx, device, file } = await libraryOnDisk();
  await ctx.files.write("scratch/unfinished", new Uint8Array(1));
  const files = await ctx.files.list(".");
  const sound = fs.readFileSync(file);
  const USER_VERSION_AT = 63;

  for (const [bytes, cause] of [
    [Buffer.from(sound).fill(99, USER_VERSION_AT, USER_VERSION_AT + 1), "newer version"],
    [Buffer.from(sound).fill(7, 0, 100), "is damaged"],
    [Buffer.from(sound).fill(7, 4096), "is damaged"],
    [sound.subarray(0, 10_000), "is damaged"],
  ]) {
    fs.writeFileSync(file, bytes);
    expect(await restartApp(ctx).catch(sayError)).toContain(cause);
    expect(fs.readFileSync(file).equals(bytes)).toBe(true);
    expect(await device.files.list(".")).toEqual(files);
  }
});

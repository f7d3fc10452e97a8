import fs from "node:fs";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { Cancelled } from "@/core/jobs";
import { backUp, restore } from "@/services/backup";
import { renameDocument, saveFolder } from "@/services/catalogue";
import { importPdf } from "@/services/import";
import { sayError } from "@/services/language";
import { searchLibrary } from "@/services/search";
import { changeSettings, getSettings } from "@/services/settings";
import { sample, startApp } from "@/test/support/device";
import { describeLibrary, fillLibrary } from "@/test/support/library";
import { fc } from "@/test/support/property";

const EMPTY = { folders: [], signature: null, documents: [] };

let source, library, made, archive, untouched;

const backUpAll = (ctx, job) => backUp(ctx, ctx.device.sharing.downloads, job);
const restoreFrom = (ctx, bytes, job) => restore(ctx, ctx.device.outside("backup.zip", bytes), job);
const lastSent = (ctx) => new Uint8Array(fs.readFileSync(ctx.device.sent.at(-1)));
const repacked = (changes) => zipSync({ ...unzipSync(archive), ...changes });

function edited(name, edit) {
  const record = JSON.parse(strFromU8(unzipSync(archive)[name]));
  return repacked({ [name]: strToU8(JSON.stringify(edit(record))) });
}

beforeAll(async () => {
  [source, untouched] = [await startApp(), await startApp()];
  made = await fillLibrary(source);
  library = await describeLibrary(source);
  await backUpAll(source);
  archive = lastSent(source);
});

test("a backup is an ordinary ZIP, with the PDFs under their own names", async () => {
  const entries = unzipSync(archive);
  expect(entries["Documents/fax 7 पावती.pdf"]).toEqual(await source.files.read(made.scan.filePath));
  expect(entries).toHaveProperty(["Documents/Office papers.pdf"]);
  expect(getSettings(source).lastBackupAt).not.toBeNull();
});

test("the library comes back equal on an empty install, and a second run doubles nothing", async () => {
  const ctx = await startApp();
  expect(await restoreFrom(ctx, archive)).toEqual({ added: 2, present: 0 });
  expect(await restoreFrom(ctx, archive)).toEqual({ added: 0, present: 2 });

  expect(await describeLibrary(ctx)).toEqual(library);
  expect(getSettings(ctx)).toMatchObject({ theme: "dark", namePattern: "Bill dd-MM" });
  expect((await searchLibrary(ctx, "receipt")).hits).toMatchObject([{ place: { page: 1 } }]);
});

test("a backup that was unpacked and zipped again on a computer restores the same", async () => {
  const ctx = await startApp();
  await restoreFrom(
    ctx,
    zipSync({ "Tipan backup": { ...unzipSync(archive), ".DS_Store": strToU8("x") } }),
  );
  expect(await describeLibrary(ctx)).toEqual(library);
});

test("a restore overwrites no document, folder or setting", async () => {
  const ctx = await startApp();
  await renameDocument(
    ctx,
    (await importPdf(ctx, sample("Scanned notice.pdf"), { ocr: false })).id,
    "Office papers",
  );
  await saveFolder(ctx, "BILLS");
  await changeSettings(ctx, { theme: "light" });
  await restoreFrom(ctx, archive);

  expect((await describeLibrary(ctx)).documents).toMatchObject([
    { name: "Office papers", pageCount: 1 },
    { name: "Office papers (2)", pageCount: 3 },
    { name: "fax 7 पावती", folder: "BILLS" },
  ]);
  expect(getSettings(ctx).theme).toBe("light");
});

test.each([
  ["cut off", () => archive.subarray(0, archive.length - 40), "is cut off"],
  ["empty", () => new Uint8Array(), "isn't a Tipan backup"],
  ["a PDF", () => unzipSync(archive)["Documents/Office papers.pdf"], "isn't a Tipan backup"],
  ["another ZIP", () => zipSync({ "notes.txt": strToU8("Hello") }), "isn't a Tipan backup"],
  [
    "newer",
    () => edited("tipan/backup.json", () => ({ app: "tipan", format: 2 })),
    "newer version",
  ],
  ["reaching outside", () => repacked({ "../../tipan.db": strToU8("x") }), "outside the backup"],
  [
    "swollen",
    () => repacked({ "tipan/2/thumbnail.jpg": new Uint8Array(8e6) }),
    "larger than it should be",
  ],
  [
    "short of its last PDF",
    () => edited("tipan/2/document.json", (record) => ({ ...record, pdf: "none" })),
    "is damaged",
  ],
])(
  "an archive that is %s is refused with the cause, and changes nothing",
  async (_, make, cause) => {
    expect(await restoreFrom(untouched, make()).catch(sayError)).toContain(cause);
    expect(await describeLibrary(untouched)).toEqual(EMPTY);
    expect(await untouched.files.list(".")).toEqual([]);
  },
);

test("a changed byte anywhere gives the same library, or a named refusal and no change", async () => {
  const anywhere = fc.nat(archive.length - 1);
  const inDirectory = fc.integer({ min: archive.length - 900, max: archive.length - 1 });
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(anywhere, inDirectory),
      fc.integer({ min: 1, max: 255 }),
      async (at, flip) => {
        const ctx = await startApp();
        ctx.device.engine.start = () => Promise.reject(new Error("No WebView"));
        const refusal = await restoreFrom(ctx, archive.with(at, archive[at] ^ flip)).then(
          () => null,
          sayError,
        );
        expect(refusal).not.toBe(sayError(new Error()));
        expect(await describeLibrary(ctx)).toEqual(refusal ? EMPTY : library);
      },
    ),
    { numRuns: 60 },
  );
});

test("a cancelled backup or restore leaves nothing behind", async () => {
  const stopAtOnce = () => {
    const control = new AbortController();
    return { signal: control.signal, onProgress: () => control.abort() };
  };
  await expect(backUpAll(source, stopAtOnce())).rejects.toBeInstanceOf(Cancelled);
  expect(source.device.sent).toHaveLength(1);
  expect(await source.files.list("scratch")).toEqual([]);

  await expect(restoreFrom(untouched, archive, stopAtOnce())).rejects.toBeInstanceOf(Cancelled);
  expect(await untouched.files.list(".")).toEqual([]);
});

test("long names that are alike once cut both survive, and a document with no file is named", async () => {
  const ctx = await startApp();
  await restoreFrom(ctx, archive);
  await renameDocument(ctx, made.scan.id, `${"क".repeat(110)} 1`);
  await renameDocument(ctx, made.imported.id, `${"क".repeat(110)} 2`);
  await ctx.files.remove(
    (await importPdf(ctx, sample("Scanned notice.pdf"), { ocr: false })).filePath,
  );

  expect((await backUpAll(ctx)).leftOut).toEqual(["Scanned notice"]);
  expect(await restoreFrom(await startApp(), lastSent(ctx))).toEqual({ added: 2, present: 0 });
});

import { explain } from "@/core/jobs";
import { addPhotos, draftStore, saveDraft } from "@/services/draft";
import { getPages } from "@/services/library";
import { getSettings } from "@/services/settings";
import { numbersIn } from "@/test/support/numbered";
import { pdfFaults, pdfInfo } from "@/test/support/readers";
import { saveChoices, startScanner } from "@/test/support/scan";

test("a double tap makes one A4 document with the user's date, after waiting with progress", async () => {
  const { ctx, photo, fileOf } = await startScanner();
  await addPhotos(ctx, [1, 2].map(photo));
  const choices = saveChoices({ name: "  ", date: new Date(2024, 1, 29, 9, 5), ocr: false });
  const onProgress = jest.fn();
  const [[document], again] = await Promise.all([
    saveDraft(ctx, choices, { onProgress }),
    saveDraft(ctx, choices),
  ]);

  expect(again).toEqual([document]);
  expect(document).toMatchObject({ name: "Scan 2024-02-29 09.05", pageCount: 2 });
  expect(onProgress).toHaveBeenCalledWith({ done: 1, total: 2 });
  const info = pdfInfo(fileOf(document));
  expect(new Date(/CreationDate: +(\S+)/.exec(info)[1].replace(/[+-]\d\d$/, "$&:00"))).toEqual(
    choices.date,
  );
  expect(info).toContain("595 x 842 pts");
  expect(pdfFaults(fileOf(document))).toBe("");
  expect(getSettings(ctx).lastScanAt).not.toBeNull();
});

test("a long Devanagari name is kept whole, and a forbidden one keeps the pages", async () => {
  const { ctx, photo } = await startScanner();
  await addPhotos(ctx, [photo(1)]);
  const named = (name) => saveDraft(ctx, saveChoices({ name, ocr: false }));

  await expect(named("10:30")).rejects.toMatchObject({ key: "names.forbidden" });
  const name = "पावती".repeat(24);
  expect(await named(name)).toMatchObject([{ name }]);
});

test("a pile of bills becomes a document each, and a card's sides stay together", async () => {
  const { ctx, photo, fileOf } = await startScanner();
  await addPhotos(ctx, [1, 2].map(photo));
  await addPhotos(ctx, [3, 4].map(photo), { card: true });
  const saved = await saveDraft(ctx, saveChoices({ name: "Bill", separate: true, ocr: false }));

  expect(saved.map(({ name }) => name)).toEqual(["Bill", "Bill (2)", "Bill (3)"]);
  expect(saved.slice(0, 2).map((bill) => numbersIn(fileOf(bill)))).toEqual([[1], [2]]);
  expect(await getPages(ctx.db, saved[2].id)).toMatchObject([{ plain: true }]);
});

test("a scan is saved with a dead engine and a failing recogniser", async () => {
  const { device, scan, fileOf } = await startScanner();
  device.engine.start = () => Promise.reject(new Error("No WebView"));
  device.recogniser.read = () => Promise.reject(new Error("No model"));

  expect(numbersIn(fileOf(await scan([1, 2])))).toEqual([1, 2]);
});

test("on a full disk Save says so, and the pages stay until there is room", async () => {
  const { ctx, device, photo, fileOf } = await startScanner();
  await addPhotos(ctx, [1, 2].map(photo));
  const full = jest.spyOn(device.files, "write").mockRejectedValue(new Error("ENOSPC"));
  const choices = saveChoices({ ocr: false });

  expect(await saveDraft(ctx, choices).catch(explain)).toMatchObject({ key: "errors.noSpace" });
  expect(draftStore(ctx).getState().pages).toHaveLength(2);
  expect(await ctx.files.list("documents")).toEqual([]);
  full.mockRestore();
  const [document] = await saveDraft(ctx, choices);
  expect(numbersIn(fileOf(document))).toEqual([1, 2]);
});

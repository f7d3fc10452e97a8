import { addPhotos, changeRecipes, finishedPages, saveDraft } from "@/services/draft";
import { whenRead } from "@/services/ocr";
import { searchDocument } from "@/services/search";
import { saveChoices, startScanner } from "@/test/support/scan";

/** One page in Review, which the recogniser has begun to read and ends only at `save`. */
async function readingAhead({ fails = false } = {}) {
  const { ctx, device, photo } = await startScanner();
  const { read } = device.recogniser;
  let [begin, end] = [];
  const begun = new Promise((resolve) => (begin = resolve));
  const ended = new Promise((resolve) => (end = resolve));
  const afterSave = [];
  device.recogniser.read = async (path, script) => {
    const blocks = await read(path, script);
    if (path.startsWith("documents/")) afterSave.push(script);
    if (!path.endsWith("/page.jpg") || script !== "latin") return blocks;
    begin();
    await ended;
    if (fails) throw new Error("No memory");
    return blocks;
  };
  await addPhotos(ctx, [photo(1)]);
  const [[page]] = await Promise.all([finishedPages(ctx, null), begun]);

  async function save(choices) {
    const [{ id }] = await saveDraft(ctx, saveChoices(choices));
    end();
    await whenRead(ctx, id);
    return { hits: (await searchDocument(ctx, id, "firstpage")).hits.length, afterSave };
  }
  return { ctx, page, save };
}

test("a reading that began in Review serves the saved page", async () => {
  const { save } = await readingAhead();
  expect(await save({ languages: ["en", "mr", "hi"] })).toEqual({ hits: 1, afterSave: [] });
});

test("a word that is erased after it was read does not come back", async () => {
  const { ctx, page, save } = await readingAhead();
  const points = [20, 110].map((x) => ({ x, y: 61 }));
  await changeRecipes(ctx, { [page.id]: { strokes: [{ points, width: 60, color: "#FFFFFF" }] } });

  expect(await save()).toMatchObject({ hits: 0 });
});

test("other languages at Save have the page read again", async () => {
  const { save } = await readingAhead();
  expect(await save({ languages: ["mr"] })).toEqual({ hits: 0, afterSave: ["devanagari"] });
});

test("a reading that failed is made again", async () => {
  const { save } = await readingAhead({ fails: true });
  expect(await save()).toMatchObject({ hits: 1 });
});

test("with OCR off, no text is stored", async () => {
  const { ctx, save } = await readingAhead();
  expect(await save({ ocr: false })).toEqual({ hits: 0, afterSave: [] });
  expect(await ctx.db.all("SELECT * FROM pageTexts")).toEqual([]);
});

import { createCanvas, loadImage } from "@napi-rs/canvas";

import { wholeQuad } from "@/core/geometry/quads";
import {
  addPhotos,
  addShot,
  changeRecipes,
  discardDraft,
  draftStore,
  finishedPages,
  orderPages,
  removePage,
  rotatePage,
  saveDraft,
} from "@/services/draft";
import { restartApp } from "@/test/support/device";
import { numbersIn } from "@/test/support/numbered";
import { holdBack, saveChoices, startScanner } from "@/test/support/scan";

const idsOf = (ctx) =>
  draftStore(ctx)
    .getState()
    .pages.map(({ id }) => id);
const save = async (ctx) => (await saveDraft(ctx, saveChoices({ ocr: false })))[0];

test("five pages, the second deleted and the last moved first, read 5 1 3 4", async () => {
  const { ctx, photo, fileOf } = await startScanner();
  await addPhotos(ctx, [1, 2, 3, 4, 5].map(photo));
  const [one, two, three, four, five] = idsOf(ctx);
  await removePage(ctx, two);
  await orderPages(ctx, [five, one, three, four]);
  const undo = await removePage(ctx, three);
  await undo();

  expect(numbersIn(fileOf(await save(ctx)))).toEqual([5, 1, 3, 4]);
  expect(await ctx.files.list("draft")).toEqual([]);
});

test("an empty photo and a file that is no photo are named and skipped", async () => {
  const { ctx, device, photo, fileOf } = await startScanner();
  const [empty, words] = [device.outside("empty.jpg", ""), device.outside("notes.jpg", "words")];
  const { skipped } = await addPhotos(ctx, [photo(1), photo(2), empty, photo(3), words, photo(4)]);

  expect(skipped).toEqual(["empty.jpg", "notes.jpg"]);
  expect(numbersIn(fileOf(await save(ctx)))).toEqual([1, 2, 3, 4]);
});

test("the shutter does not wait for processing, and a restart finds every shot", async () => {
  const { ctx, photo, fileOf } = await startScanner();
  holdBack(ctx.device.images, "redraw");
  for (const number of [1, 2, 3]) await addShot(ctx, photo(number));
  await addShot(ctx, photo(4), { slot: idsOf(ctx)[1] });

  const restarted = await restartApp(ctx);
  expect(numbersIn(fileOf(await save(restarted)))).toEqual([1, 4, 3]);
});

test("a late crop or turn never undoes the user's own", async () => {
  const { ctx, device, photo } = await startScanner();
  const [found, own] = [200, 220].map((width) => wholeQuad({ width, height: 300 }));
  const { call } = ctx.engine;
  ctx.engine.call = (name, ...rest) =>
    name === "findPage" ? { corners: found, blurred: false } : call(name, ...rest);
  const [finder, reader] = [holdBack(ctx.engine, "call"), holdBack(device.recogniser, "read")];
  await addShot(ctx, photo(1));
  const [id] = idsOf(ctx);

  await finder.reached;
  await changeRecipes(ctx, { [id]: { corners: own } });
  finder.release();
  await reader.reached;
  await rotatePage(ctx, id);
  reader.release();

  expect(await finishedPages(ctx, null)).toMatchObject([
    {
      foundCorners: found,
      recipe: { corners: own, rotation: 90 },
      drawing: { recipe: { rotation: 90 } },
    },
  ]);
});

test("changes to several pages are stored together or not at all", async () => {
  const { ctx, device, photo } = await startScanner();
  holdBack(device.images, "redraw");
  await addShot(ctx, photo(1));
  const edit = { filter: "greyscale" };

  await expect(changeRecipes(ctx, { [idsOf(ctx)[0]]: edit, gone: edit })).rejects.toThrow();
  await addShot(ctx, photo(2));
  expect(draftStore(ctx).getState().pages[0].recipe.filter).toBe("enhance");
});

test("a scan that is discarded while it is worked on leaves nothing", async () => {
  const { ctx, device, photo } = await startScanner();
  const writing = holdBack(device.files, "write");
  await addShot(ctx, photo(1));
  await writing.reached;
  await discardDraft(ctx);
  const { remove } = device.files;
  const tidied = new Promise((resolve) => {
    device.files.remove = (path) => remove(path).then(resolve);
  });
  writing.release();
  await tidied;

  expect(idsOf(ctx)).toEqual([]);
  expect(await ctx.files.list("draft")).toEqual([]);
});

test("only one whole photo is decoded at a time", async () => {
  const { ctx, device, photo } = await startScanner();
  let [open, most] = [0, 0];
  const count = (owner, method, isPhoto) => {
    const real = owner[method];
    owner[method] = async (...values) => {
      if (!isPhoto(...values)) return real(...values);
      most = Math.max(most, ++open);
      return real(...values).finally(() => open--);
    };
  };
  count(device.images, "redraw", (from) => /(shot|photo)\.jpg$/.test(from));
  count(ctx.engine, "call", (name) => name === "findPage" || name === "measureLight");
  await Promise.all([
    addShot(ctx, photo(1)),
    addShot(ctx, photo(2)),
    addPhotos(ctx, [3, 4].map(photo)),
  ]);

  expect(await finishedPages(ctx, null)).toHaveLength(4);
  expect(most).toBe(1);
});

test("a photo as wide as one of 48 MP is reduced before anything draws it", async () => {
  const { ctx, device } = await startScanner();
  await addShot(ctx, device.outside("wide.jpg", createCanvas(8000, 32).encodeSync("jpeg")));

  expect(await finishedPages(ctx, null)).toMatchObject([{ photoSize: { width: 3500 } }]);
});

test("a large photo is measured at half its size, and cropped in its own pixels", async () => {
  const { ctx, device } = await startScanner();
  const half = { corners: wholeQuad({ width: 100, height: 150 }), blurred: false };
  const { call } = ctx.engine;
  ctx.engine.call = jest.fn((name, ...rest) => (name === "findPage" ? half : call(name, ...rest)));
  await addShot(ctx, device.outside("large.jpg", createCanvas(2000, 2400).encodeSync("jpeg")));

  const [{ halfPath: path, drawing }] = await finishedPages(ctx, null);
  expect(await loadImage(await ctx.files.read(path))).toMatchObject({ width: 1000 });
  expect(drawing.size).toEqual({ width: 200, height: 300 });
  expect(ctx.engine.call.mock.calls.slice(0, 2).map(([, input]) => input)).toEqual([
    { path },
    { path, corners: half.corners },
  ]);
});

test("a scan stops at 100 pages, and one of them can still be retaken", async () => {
  const { ctx, device, photo } = await startScanner();
  holdBack(device.images, "redraw");
  const shot = photo(1);
  for (let count = 0; count < 100; count++) await addShot(ctx, shot);

  await expect(addShot(ctx, shot)).rejects.toMatchObject({ key: "scan.limit" });
  await addShot(ctx, shot, { slot: idsOf(ctx)[50] });
  expect(await ctx.files.list("draft")).toHaveLength(100);
});

test("a shot that cannot be read stays in Review, and Save names its page", async () => {
  const { ctx, device, photo } = await startScanner();
  await addShot(ctx, photo(1));
  await addShot(ctx, device.outside("shot.jpg", ""));

  await expect(save(ctx)).rejects.toMatchObject({ key: "scan.badShot", values: { page: 2 } });
  await removePage(ctx, idsOf(ctx)[1]);
  expect(await save(ctx)).toMatchObject({ pageCount: 1 });
});

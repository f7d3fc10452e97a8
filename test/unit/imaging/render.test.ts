// Recipes, drawn by real Skia with the real engine's lighting.
import { Skia } from "@shopify/react-native-skia";

import { A4 } from "@/constants/limits";
import {
  closeScene,
  colourAt,
  composeCard,
  INITIAL_RECIPE,
  openPreview,
  renderPage,
} from "@/services/imaging";
import { startApp } from "@/test/support/device";
import { PAPERS, PLACES, shoot } from "@/test/support/papers";
import { black, blue, near, pixelsOf, red, white } from "@/test/support/pixels";

const FORM = shoot(PAPERS.form);
/** CanvasKit runs a shader at microseconds a pixel, so what needs no detail is drawn from this. */
const SMALL_FORM = shoot(PAPERS.form, { width: 238 });
const IN_BOX = { x: 450, y: 340, w: 80, h: 100 };
const IN_DARK = { x: 100, y: 520, w: 70, h: 50 };
const IN_LIGHT = { ...PLACES.blank, w: 150 };
const tint = near([255, 231, 161]);
const skin = near([208, 156, 122], 30);
const lamplit = near([230, 210, 164]);
const quad = (...corners) => corners.map(([x, y]) => ({ x, y }));

let ctx;
beforeAll(async () => void (ctx = await startApp()));

async function render(photo, changes = {}, app = ctx) {
  await app.files.write("photo.jpg", photo);
  await renderPage(app, {
    photoPath: "photo.jpg",
    recipe: { ...INITIAL_RECIPE, ...changes },
    to: "page.jpg",
  });
  return pixelsOf(await app.files.read("page.jpg"), changes.corners ? undefined : A4.width);
}

describe("Enhance", () => {
  test.each([
    ["yellow", "#E6D2A4"],
    ["blue", "#9CB4E0"],
  ])("under %s light, paper is white and a blue stamp still blue", async (_, lamp) => {
    const page = await render(shoot(PAPERS.form, { lamp }));
    expect(page.share(white, PLACES.blank)).toBeGreaterThan(0.99);
    expect(page.share(blue, PLACES.stamp)).toBeGreaterThan(0.08);
  });

  test("keeps a tinted box, a dark area, a face and a grey band", async () => {
    const page = await render(FORM);
    for (const box of [IN_BOX, { x: 60, y: 335, w: 80, h: 8 }])
      expect(page.share(tint, box)).toBeGreaterThan(0.95);
    expect(page.share(black, IN_DARK)).toBe(1);
    expect(page.share(skin, PLACES.cheek)).toBeGreaterThan(0.9);
    expect(page.share(near([136, 136, 136]), { x: 0, y: 0, w: 250, h: 15 })).toBeGreaterThan(0.95);
  });

  test.each([
    ["blue", [216, 230, 250]],
    ["grey", [214, 214, 214]],
  ])("keeps a pale %s logo that has no sharp edge", async (_, colour) => {
    function logo(pen) {
      Object.assign(pen, { fillStyle: `rgb(${colour})`, filter: "blur(5px)" });
      pen.fillRect(80, 80, 80, 80);
    }
    const page = await render(shoot(logo));
    expect(page.share(near(colour, 16), { x: 105, y: 105, w: 30, h: 30 })).toBeGreaterThan(0.9);
  });

  test("darkens faint pencil", async () => {
    const page = await render(shoot(PAPERS.pencil));
    const written = ([r, , b]) => r < 190 && b < 190;
    expect(page.share(written, { x: 380, y: 370, w: 90, h: 230 })).toBeGreaterThan(0.06);
  });

  test("does not take a coloured cover for paper", async () => {
    const page = await render(shoot(PAPERS.cover));
    expect(page.share(blue, PLACES.blank)).toBeGreaterThan(0.99);
    expect(page.share(([r]) => r > 180, { x: 50, y: 190, w: 400, h: 115 })).toBeGreaterThan(0.04);
  });
});

test("Original keeps the photo's colours, and Greyscale has none", async () => {
  expect((await render(SMALL_FORM, { filter: "original" })).share(lamplit, IN_LIGHT)).toBe(1);
  const grey = await render(SMALL_FORM, { filter: "greyscale" });
  expect(grey.share(([r, g, b]) => r === g && g === b)).toBe(1);
  expect(grey.share(near([230, 230, 230]), IN_BOX)).toBeGreaterThan(0.95);
});

test("Black & White follows its threshold, and a shadow does not turn black", async () => {
  async function blackShares(changes) {
    const page = await render(SMALL_FORM, { filter: "blackWhite", ...changes });
    return [PLACES.blank, IN_BOX, IN_DARK].map((box) => Math.round(100 * page.share(black, box)));
  }
  expect(await blackShares({})).toEqual([0, 0, 100]);
  expect(await blackShares({ threshold: 248 })).toEqual([0, 100, 100]);
  expect(await blackShares({ threshold: 0 })).toEqual([0, 0, 0]);
});

test.each([
  [0, 50, 25],
  [90, 75, 50],
  [180, 150, 75],
  [270, 25, 150],
])("a stroke stays on what it covers, cropped and turned by %i°", async (rotation, x, y) => {
  const page = await render(FORM, {
    filter: "original",
    corners: quad([100, 700], [300, 700], [300, 800], [100, 800]),
    rotation,
    strokes: [{ points: [{ x: 150, y: 725 }], width: 30, color: "#FF0000" }],
  });
  expect([page.width, page.height]).toEqual(rotation % 180 ? [100, 200] : [200, 100]);
  expect(page.share(red, { x: x - 9, y: y - 9, w: 18, h: 18 })).toBe(1);
  expect(page.share(red)).toBeCloseTo((Math.PI * 15 ** 2) / 20_000, 2);
});

test("paper that runs off the photo is white", async () => {
  const page = await render(FORM, {
    corners: quad([-60, 690], [500, 680], [520, 900], [-40, 880]),
  });
  expect(page.share(white)).toBeGreaterThan(0.99);
});

test.each([1, 3, 12])("a photo %i pixels wide is drawn", async (width) => {
  expect((await render(shoot(PAPERS.form, { width }))).width).toBe(width);
});

test("without the engine, a page keeps the photo's own light", async () => {
  const app = await startApp();
  app.device.engine.start = () => Promise.reject(new Error("No WebView"));
  expect((await render(SMALL_FORM, {}, app)).share(lamplit, IN_LIGHT)).toBe(1);
});

test("one photo is decoded at a time, and anew if the app left the foreground meanwhile", async () => {
  const app = await startApp();
  const { system } = app.device;
  await app.files.write("photo.jpg", SMALL_FORM);
  const decode = jest.spyOn(Skia.Image, "MakeImageFromEncoded");
  const alive = () => decode.mock.results.filter(({ value }) => !value.ref.isDeleted()).length;
  const listeners = new Set();
  const move = (inFront) => {
    system.inForeground = () => inFront;
    [...listeners].forEach((listener) => listener(inFront));
  };
  system.onForegroundChange = (listener) => {
    if (!system.inForeground()) setImmediate(() => move(true));
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  const drawings = [];
  system.offThread = async (worklet, ...values) => {
    if (values.length > 1) drawings.push([alive(), system.inForeground()]);
    if (drawings.length === 1 && system.inForeground()) move(false);
    return worklet(...values);
  };

  const recipe = { ...INITIAL_RECIPE, filter: "original" };
  await Promise.all(
    [1, 2].map((at) => renderPage(app, { photoPath: "photo.jpg", recipe, to: `pages/${at}.jpg` })),
  );
  expect(drawings).toEqual(Array(3).fill([1, true]));
  expect(decode).toHaveBeenCalledTimes(3);
  expect([alive(), (await app.files.list("pages")).length]).toEqual([0, 2]);
});

test("the preview gives the page's colours, and leaves no copy of the photo", async () => {
  await ctx.files.write("photo.jpg", FORM);
  const scene = await openPreview(ctx, { photoPath: "photo.jpg", photoSize: A4, corners: null });
  const picked = colourAt(scene, INITIAL_RECIPE, { x: 500, y: 400 });
  closeScene(scene);
  expect(tint([...Buffer.from(picked.slice(1), "hex")])).toBe(true);
  expect(await ctx.files.list("scratch")).toEqual([]);
});

test("a card's sides are laid out at 85.6 by 54 mm, with the face unharmed", async () => {
  await render(FORM, { corners: quad([215, 470], [465, 470], [465, 622], [215, 622]) });
  const { picture } = await composeCard(ctx, { sides: ["page.jpg", "page.jpg"], to: "card.jpg" });
  const millimetres = (points) => (points / 72) * 25.4;
  expect(millimetres(picture.w)).toBeCloseTo(85.6, 1);
  expect(millimetres(picture.h)).toBeCloseTo(54 + 10 + 54, 0);
  expect(picture.x + picture.w / 2).toBeCloseTo(A4.width / 2);
  const sheet = await pixelsOf(await ctx.files.read("card.jpg"), 85.6);
  for (const y of [29, 93])
    expect(sheet.share(skin, { x: 20, y, w: 3, h: 2 })).toBeGreaterThan(0.9);
});

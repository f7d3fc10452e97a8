// From a photo to what is stored and shared.
import fs from "node:fs";

import { KB } from "@/constants/limits";
import { addPhotos, changeRecipes, finishedPages, saveDraft } from "@/services/draft";
import { whenRead } from "@/services/ocr";
import { recognised, startApp } from "@/test/support/device";
import { share } from "@/test/support/exports";
import { PAPERS, shoot } from "@/test/support/papers";
import { blue, pixelsOf, red } from "@/test/support/pixels";
import { pdfPixels, pdfText } from "@/test/support/readers";
import { saveChoices } from "@/test/support/scan";

/** The page is finished before it is changed, so that there is an unedited image to leak. */
async function saveEdited(ctx, photo, changes) {
  await addPhotos(ctx, [ctx.device.outside("photo.jpg", photo)]);
  const [{ id }] = await finishedPages(ctx, null);
  await changeRecipes(ctx, { [id]: { corners: null, rotation: 0, ...changes } });
  const [document] = await saveDraft(ctx, saveChoices({ languages: ["en"] }));
  await whenRead(ctx, document.id);
  return share(ctx, document);
}

test("an erased word is in neither the pixels nor the text of what is kept or shared", async () => {
  const ctx = await startApp();
  // A blot of colour stands for each word, and the recogniser reads the blots that it is shown.
  const words = [
    { text: "Public", color: "#0000D0", isIt: blue, y: 200 },
    { text: "Secret", color: "#D00000", isIt: red, y: 500 },
  ];
  const wordsIn = (pixels) =>
    words.filter(({ isIt }) => pixels.share(isIt) > 0).map(({ text }) => text);
  const wordsOn = async (path) => wordsIn(await pixelsOf(await ctx.files.read(path)));
  ctx.device.recogniser.read = async (path) => recognised(await wordsOn(path), { left: 20 });
  const paper = (pen) =>
    words.forEach(({ color, y }) =>
      Object.assign(pen, { fillStyle: color }).fillRect(200, y, 200, 30),
    );
  const points = [95, 205].map((x) => ({ x, y: 257 }));

  const sent = await saveEdited(ctx, shoot(paper, { width: 298 }), {
    strokes: [{ points, width: 30, color: "#FFFFFF" }],
  });

  expect(wordsIn(pdfPixels(sent, 1, 36))).toEqual(["Public"]);
  expect(pdfText(sent)[0].match(/Public|Secret/g)).toEqual(["Public"]);
  expect(JSON.stringify(await ctx.db.all("SELECT * FROM pageTexts"))).not.toMatch(/secret/i);
  const pageAndThumbnail = (await ctx.files.list("")).filter((path) => path.endsWith(".jpg"));
  expect(await Promise.all(pageAndThumbnail.map(wordsOn))).toEqual([["Public"], ["Public"]]);
});

test.each(["original", "blackWhite"])(
  "on %s, no page costs more than its photo plus 20 KB",
  async (filter) => {
    const ctx = await startApp();
    await ctx.files.write("scratch/fine.jpg", shoot(PAPERS.marksheet));
    await ctx.device.images.redraw("scratch/fine.jpg", "scratch/forwarded.jpg", { quality: 0.12 });
    const photo = await ctx.files.read("scratch/forwarded.jpg");
    const sent = await saveEdited(ctx, photo, { filter, threshold: 210 });
    expect(fs.statSync(sent).size).toBeLessThanOrEqual(photo.length + 20 * KB);
  },
);

// Each step that turns a shot into a page. A step works from the page as it was, and commits to
// the page as it is now, so a late result never undoes what the user did meanwhile.
import { addTurn } from "@/core/geometry/turns";
import { Cancelled } from "@/core/jobs";
import type { DraftPage, Step } from "@/types/draft";

import type { Context } from "../context";
import type { Queries } from "../database";
import { bitmapTurns, encodeScan, findPage, halvePhoto, renderPage } from "../imaging";
import { findUprightTurn } from "../ocr";
import { writeThenCommit } from "../storage";
import { normalisePhoto, turnPicture } from "./photo";
import { folderOfPage, revisePage } from "./store";

export const STEPS: Step[] = ["normalise", "crop", "draw", "turn", "encode"];

/** Sharp in a grid cell on a phone of three pixels to the point. */
const PREVIEW = { maxSide: 640, quality: 0.8 };

const ON_SCREEN = { priority: "screen" } as const;

/** A page left on Original stays one JPEG, since ink cannot be told from uneven paper. */
export function isPlain({ recipe, cleaned }: DraftPage): boolean {
  return recipe.filter === "original" && !cleaned;
}

/** A drawing's folder also holds its preview and its encoding, and they all go together. */
function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf("/"));
}

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** `source` names what the result was made from. If that has changed, the step is done again. */
function finish(
  tx: Queries,
  was: DraftPage,
  source: keyof DraftPage,
  result: (now: DraftPage) => Partial<DraftPage>,
): Promise<void> {
  return revisePage(tx, was.id, (now) => {
    if (!isSame(now[source], was[source]) || now.steps[0] !== was.steps[0]) throw new Cancelled();
    return { steps: now.steps.slice(1), ...result(now) };
  });
}

function normalise(ctx: Context, page: DraftPage) {
  const photoPath = `${folderOfPage(page.id)}/photo.jpg`;
  return writeThenCommit(ctx, photoPath, async () => {
    const photoSize = await bitmapTurns(ctx)(() => normalisePhoto(ctx, page.photoPath, photoPath));
    return (tx, drop) => {
      drop(page.photoPath);
      return finish(tx, page, "photoPath", () => ({ photoPath, photoSize }));
    };
  });
}

function crop(ctx: Context, page: DraftPage) {
  const { photoPath, photoSize } = page;
  const to = `${folderOfPage(page.id)}/half.jpg`;
  return writeThenCommit(ctx, to, async () => {
    const halfPath = photoSize && (await halvePhoto(ctx, photoPath, photoSize, to));
    const { corners, blurred } = await findPage(ctx, { photoPath, halfPath }, ON_SCREEN);
    return (tx) =>
      finish(tx, page, "photoPath", ({ recipe, chosen }) => ({
        halfPath,
        foundCorners: corners,
        blurred,
        recipe: chosen.includes("corners") ? recipe : { ...recipe, corners },
      }));
  });
}

function writePage(ctx: Context, { photoPath, halfPath, recipe, drawing }: DraftPage, to: string) {
  // Turning the last drawing takes a fraction of the time, and none of the JS thread's.
  return drawing && isSame({ ...drawing.recipe, rotation: recipe.rotation }, recipe)
    ? turnPicture(ctx, drawing.path, to, addTurn(recipe.rotation, -drawing.recipe.rotation))
    : renderPage(ctx, { photoPath, halfPath, recipe, to }, ON_SCREEN);
}

function draw(ctx: Context, page: DraftPage) {
  const folder = `${folderOfPage(page.id)}/${ctx.device.system.newId()}`;
  const [path, previewPath] = [`${folder}/page.jpg`, `${folder}/preview.jpg`];
  return writeThenCommit(ctx, folder, async () => {
    const size = await writePage(ctx, page, path);
    await ctx.device.images.redraw(path, previewPath, PREVIEW);
    return (tx, drop) =>
      finish(tx, page, "recipe", ({ drawing: old }) => {
        if (old) drop(folderOf(old.path));
        return { drawing: { path, previewPath, size, recipe: page.recipe }, encoded: null };
      });
  });
}

async function turn(ctx: Context, page: DraftPage) {
  const wanted = !page.chosen.includes("rotation") && page.drawing;
  const degrees = wanted ? await findUprightTurn(ctx, wanted.path, ON_SCREEN) : 0;
  await ctx.db.transaction((tx) =>
    finish(tx, page, "drawing", ({ recipe, chosen, steps }) =>
      degrees === 0 || chosen.includes("rotation")
        ? {}
        : {
            recipe: { ...recipe, rotation: addTurn(recipe.rotation, degrees) },
            steps: ["draw", ...steps.slice(1)],
          },
    ),
  );
}

function encode(ctx: Context, page: DraftPage) {
  const { drawing, photoBytes } = page;
  // A card's sides are encoded only once they lie on one sheet.
  if (!drawing || page.kind === "card") {
    return ctx.db.transaction((tx) => finish(tx, page, "drawing", () => ({})));
  }
  const folder = `${folderOf(drawing.path)}/layers`;
  return writeThenCommit(ctx, folder, async () => {
    const { path, size } = drawing;
    const to = `${folder}/page`;
    const encoded = await encodeScan(ctx, { path, size, to, plain: isPlain(page), photoBytes });
    return (tx) => finish(tx, page, "drawing", () => ({ encoded }));
  });
}

export function doNextStep(ctx: Context, page: DraftPage): Promise<void> {
  return { normalise, crop, draw, turn, encode }[page.steps[0]](ctx, page);
}

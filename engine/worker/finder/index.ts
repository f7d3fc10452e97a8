// The engine's calls that measure a photo.
import { mapQuad } from "@/core/geometry/quads";
import { carryRect, wholeOf } from "@/core/geometry/rects";
import type { FinderCalls } from "@/types/calls/finder";

import { readPixels, withBitmap } from "../pixels";
import type { Handlers } from "../task";
import { examinePhoto } from "./page";
import { inkiestPatch } from "./patch";
import { lightOf } from "./plane";
import { WRITING_CELL } from "./strokes";
import { findWriting } from "./writing";

/** Every picture is seen at this many pixels, where a stroke of print is one or two wide. */
const WORKING_PIXELS = 1200 * 900;

function workingPixels(bitmap: ImageBitmap): ImageData {
  const scale = Math.sqrt(WORKING_PIXELS / (bitmap.width * bitmap.height));
  const inWholeCells = (length: number) =>
    WRITING_CELL * Math.max(1, Math.round((length * scale) / WRITING_CELL));
  return readPixels(bitmap, {
    width: inWholeCells(bitmap.width),
    height: inWholeCells(bitmap.height),
  });
}

export const finderHandlers: Handlers<FinderCalls> = {
  findPage: async ({ path }, task) =>
    withBitmap(await task.open(path), (bitmap) => {
      const pixels = workingPixels(bitmap);
      const [across, down] = [bitmap.width / pixels.width, bitmap.height / pixels.height];
      const { corners, blurred } = examinePhoto(pixels);
      return {
        size: { width: bitmap.width, height: bitmap.height },
        corners: corners && mapQuad(corners, ({ x, y }) => ({ x: x * across, y: y * down })),
        blurred,
      };
    }),

  findInk: async ({ path }, task) =>
    withBitmap(await task.open(path), (bitmap) => {
      const { cells } = findWriting(lightOf(workingPixels(bitmap)));
      const patch = inkiestPatch(cells);
      return patch && carryRect(patch, wholeOf(cells), wholeOf(bitmap));
    }),
};

// The engine's calls that measure a photo.
import { carryRect, wholeOf } from "@/core/geometry/rects";
import type { FinderCalls } from "@/types/calls/finder";

import { readPixels, withBitmap } from "../pixels";
import type { Handlers } from "../task";
import { inkiestPatch } from "./ink";
import { lightOf, sizeWithin } from "./plane";

/** The strokes of ordinary print are one or two pixels wide on a page of this length. */
const PAGE_SIDE = 1000;

export const finderHandlers: Handlers<FinderCalls> = {
  findPage: async ({ path }, task) =>
    withBitmap(await task.open(path), ({ width, height }) => ({
      size: { width, height },
      corners: null,
      blurred: false,
    })),

  findInk: async ({ path }, task) =>
    withBitmap(await task.open(path), (bitmap) => {
      const page = lightOf(readPixels(bitmap, sizeWithin(bitmap, PAGE_SIDE)));
      const patch = inkiestPatch(page);
      return patch && carryRect(patch, wholeOf(page), wholeOf(bitmap));
    }),
};

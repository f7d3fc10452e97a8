// The calls that work on a page's pixels.
import { fromByteArray } from "base64-js";

import { ENCODINGS, SMALLEST_LEVEL } from "@/constants/encodings";
import { trueSize, wholeQuad } from "@/core/geometry/quads";
import { scaleTo, shrinkTo } from "@/core/geometry/sizes";
import type { ImagingCalls } from "@/types/calls/imaging";

import { encodeJpeg, readPixels, withBitmap } from "../pixels";
import type { Handlers } from "../task";
import { flatten } from "./flatten";
import { close, interleave } from "./planes";

export const imagingHandlers: Handlers<ImagingCalls> = {
  measureLight: async ({ path, corners }, task) =>
    withBitmap(await task.open(path), (photo) => {
      const page = corners ?? wholeQuad(photo);
      const size = scaleTo(trueSize(page, photo), 256);
      const cells = interleave(
        flatten(photo, page, size).channels.map((plane) => close(plane, size, 12)),
      );
      return { ...size, cells: fromByteArray(new Uint8Array(cells.buffer)), ink: 0.15 };
    }),

  encodePage: async ({ path, to, level = 0, maxBytes = Infinity }, task) =>
    withBitmap(await task.open(path), async (page) => {
      for (let rung = level; ; rung++) {
        const size = shrinkTo(page, ENCODINGS[rung].detailSide);
        const jpeg = await encodeJpeg(readPixels(page, size), ENCODINGS[rung].quality);
        if (jpeg.length > maxBytes && rung < SMALLEST_LEVEL) continue;
        const ground = { ...size, path: `${to}.jpg` };
        task.write(ground.path, jpeg);
        return {
          size: { width: page.width, height: page.height },
          ground,
          inks: [],
          bytes: jpeg.length,
        };
      }
    }),
};

// The calls that work on a page's pixels.
import { encodingAt, LAST_RESORT } from "@/constants/encodings";
import { wholeQuad } from "@/core/geometry/quads";
import type { EncodedPage, EncodeInput, ImagingCalls } from "@/types/calls/imaging";

import { type Drawable, withBitmap } from "../pixels";
import type { Handlers, Task } from "../task";
import { encodeLayers, encodePlain, type Layers } from "./encode";
import { measureLight } from "./light";

const bytesOf = ({ ground, inks }: Layers) =>
  inks.reduce((sum, ink) => sum + ink.bytes.length, ground?.bytes.length ?? 0);

export async function encodePage(
  page: Drawable,
  input: Omit<EncodeInput, "path">,
  task: Task,
): Promise<EncodedPage> {
  const { to, plain, level = 0, maxBytes = Infinity } = input;
  const layers = await (plain ? encodePlain : encodeLayers)(page, encodingAt(level));
  if (bytesOf(layers) > maxBytes && level < LAST_RESORT) {
    return encodePage(page, { ...input, level: level + 1 }, task);
  }

  function store<Layer extends { bytes: Uint8Array }>({ bytes, ...layer }: Layer, ending: string) {
    task.write(to + ending, bytes);
    return { ...layer, path: to + ending };
  }
  return {
    size: { width: page.width, height: page.height },
    ground: layers.ground && store(layers.ground, ".jpg"),
    inks: layers.inks.map((ink, index) => store(ink, `-${index}.g4`)),
    bytes: bytesOf(layers),
  };
}

export const imagingHandlers: Handlers<ImagingCalls> = {
  measureLight: async ({ path, corners }, task) =>
    withBitmap(await task.open(path), (photo) => measureLight(photo, corners ?? wholeQuad(photo))),

  encodePage: async (input, task) =>
    withBitmap(await task.open(input.path), (page) => encodePage(page, input, task)),
};

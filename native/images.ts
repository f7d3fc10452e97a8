// Crops, shrinks and turns pictures off the JS thread, with expo-image-manipulator.
import { File } from "expo-file-system";
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";

import { clamp, wholeOf } from "@/core/geometry/rects";
import type { ImageTools, Redraw } from "@/types/files";
import type { Size } from "@/types/geometry";

import { moveIn } from "./files";
import { readRange } from "./handles";
import { takePictureTurn } from "./leftovers";
import { onWhite } from "./onWhite";
import { uriOf } from "./places";
import { writing } from "./space";

function plan(context: ImageManipulatorContext, size: Size, { crop, maxSide, turn }: Redraw) {
  // Android refuses a crop that passes the picture's edge.
  const { x, y, w, h } = crop ?? wholeOf(size);
  const originX = clamp(Math.round(x), 0, size.width - 1);
  const originY = clamp(Math.round(y), 0, size.height - 1);
  const width = clamp(Math.round(w), 1, size.width - originX);
  const height = clamp(Math.round(h), 1, size.height - originY);
  if (crop) context.crop({ originX, originY, width, height });

  // Android blends only four pixels into one, so shrinking by more than half would break thin ink.
  const wanted = (maxSide ?? Infinity) / Math.max(width, height);
  for (let scale = 1; scale > wanted;) {
    scale = Math.max(wanted, scale / 2);
    const [across, down] = [width, height].map((side) => Math.max(1, Math.round(side * scale)));
    context.resize({ width: across, height: down });
  }
  if (turn) context.rotate(turn);
}

async function redraw(from: string, to: string, how: Redraw): Promise<Size> {
  const flattened = Platform.OS === "android" ? await onWhite(from) : null;
  const context = ImageManipulator.manipulate(flattened ?? uriOf(from));
  // Each holds a whole bitmap, which the garbage collector would be slow to free.
  const held: { release(): void }[] = [context];
  try {
    const upright = await context.renderAsync();
    held.push(upright);
    plan(context, upright, how);
    const drawn = await context.renderAsync();
    held.push(drawn);
    const { uri, width, height } = await writing(() =>
      drawn.saveAsync({ format: SaveFormat.JPEG, compress: how.quality }),
    );
    await moveIn(await writing(() => wholeJpeg(new File(uri))), to);
    return { width, height };
  } finally {
    held.forEach((object) => object.release());
  }
}

/** Android reports success for a JPEG that a full disk cut short of its end marker, FF D9. */
function wholeJpeg(file: File): File {
  const [first, second] = readRange(file, { offset: Math.max(0, file.size - 2), length: 2 });
  if (first !== 0xff || second !== 0xd9) throw new Error("The JPEG was cut short");
  return file;
}

export const images: ImageTools = {
  redraw: (from, to, how) => takePictureTurn(() => redraw(from, to, how)),
};

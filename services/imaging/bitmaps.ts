// Skia's large objects. The garbage collector cannot see their size, so each is freed by hand.
import { Skia, type SkImage } from "@shopify/react-native-skia";

import { createTurns, Refusal } from "@/core/jobs";
import type { Size } from "@/types/geometry";

import { type Context, perApp } from "../context";

/** Whatever decodes a whole photo waits its turn here, so that only one is alive at a time. */
export const bitmapTurns = perApp(createTurns);

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

/** It is decoded only once it is drawn. The caller disposes of it. */
export async function loadImage({ files }: Context, path: string): Promise<SkImage> {
  const data = Skia.Data.fromBytes(await files.read(path));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Refusal("errors.unreadablePicture");
  return image;
}

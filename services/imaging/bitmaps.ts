// Skia's large objects. The garbage collector cannot see their size, so each is freed by hand.
import {
  ClipOp,
  ImageFormat,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkSurface,
} from "@shopify/react-native-skia";

import { createTurns, Refusal } from "@/core/jobs";
import type { Size } from "@/types/geometry";

import { type Context, perApp } from "../context";
import { PAGE_SIDE } from "./layout";

/** The finished page is read by the recogniser and the encoder, and neither gains from more. */
const PAGE_QUALITY = 80;

let surface: SkSurface | null = null;

/** Whatever holds a full bitmap waits its turn here, so that only one is alive at a time. */
export const bitmapTurns = perApp(createTurns);

export const sizeOf = (image: SkImage): Size => ({ width: image.width(), height: image.height() });

/** The caller disposes of the image. */
export async function loadImage({ files }: Context, path: string): Promise<SkImage> {
  const data = Skia.Data.fromBytes(await files.read(path));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new Refusal("errors.unreadablePicture");
  return image;
}

/** iOS drops GPU work from the background, and the surface would give the last page back. */
export async function untilForeground({ device: { system } }: Context): Promise<void> {
  while (!system.inForeground()) {
    await new Promise<void>((resume) => {
      const stop = system.onForegroundChange(() => resume(stop()));
    });
  }
}

/** Gives what `draw` drew as a bitmap in ordinary memory. The caller disposes of it. */
export function drawOffscreen(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  // One surface serves all: making one is slow, and in a browser each takes a context for good.
  surface ??=
    Skia.Surface.MakeOffscreen(PAGE_SIDE, PAGE_SIDE) ?? Skia.Surface.Make(PAGE_SIDE, PAGE_SIDE);
  if (!surface) throw new Error("No memory for a page");
  const bounds = Skia.XYWHRect(0, 0, size.width, size.height);
  const canvas = surface.getCanvas();
  const depth = canvas.save();
  try {
    canvas.clipRect(bounds, ClipOp.Intersect, false);
    canvas.drawColor(Skia.Color("white"));
    draw(canvas);
  } finally {
    canvas.restoreToCount(depth);
  }
  surface.flush();
  const snapshot = surface.makeImageSnapshot(bounds);
  try {
    const drawn = snapshot.makeNonTextureImage();
    if (!drawn) throw new Error("The page could not be read back");
    return drawn;
  } finally {
    snapshot.dispose();
  }
}

/** Writes a drawn page as a JPEG, and disposes of it. */
export async function storeImage({ files }: Context, image: SkImage, to: string): Promise<void> {
  try {
    // Drawing and encoding each hold the thread, so touches are answered between the two.
    await new Promise((resume) => setTimeout(resume, 0));
    await files.write(to, image.encodeToBytes(ImageFormat.JPEG, PAGE_QUALITY));
  } finally {
    image.dispose();
  }
}

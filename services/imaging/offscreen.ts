// Makes a JPEG of a drawing. The JS thread only records it: decoding the photo, drawing and
// encoding each take too long for the thread that answers the shutter.
import {
  ClipOp,
  ImageFormat,
  type SkCanvas,
  Skia,
  type SkImage,
  type SkPicture,
  type SkSurface,
} from "@shopify/react-native-skia";

import type { Size } from "@/types/geometry";

import type { Context } from "../context";
import { PAGE_SIDE } from "./layout";

/** The finished page is read by the recogniser and the encoder, and neither gains from more. */
const PAGE_QUALITY = 80;

function rasterise(picture: SkPicture, width: number, height: number): SkImage {
  "worklet";
  // One surface serves all: making one is slow, and in a browser each takes a context for good.
  const thread = globalThis as { pageSurface?: SkSurface | null };
  const surface = (thread.pageSurface ??=
    Skia.Surface.MakeOffscreen(PAGE_SIDE, PAGE_SIDE) ?? Skia.Surface.Make(PAGE_SIDE, PAGE_SIDE));
  if (!surface) throw new Error("No memory for a page");
  const bounds = Skia.XYWHRect(0, 0, width, height);
  const canvas = surface.getCanvas();
  canvas.save();
  canvas.clipRect(bounds, ClipOp.Intersect, false);
  canvas.drawColor(Skia.Color("white"));
  canvas.drawPicture(picture);
  canvas.restore();
  surface.flush();
  const snapshot = surface.makeImageSnapshot(bounds);
  const drawn = snapshot.makeNonTextureImage();
  snapshot.dispose();
  if (!drawn) throw new Error("The page could not be read back");
  return drawn;
}

function encode(image: SkImage): Uint8Array {
  "worklet";
  return image.encodeToBytes(ImageFormat.JPEG, PAGE_QUALITY);
}

export async function writeDrawing(
  { device: { system }, files }: Context,
  { to, size }: { to: string; size: Size },
  draw: (canvas: SkCanvas) => void,
): Promise<void> {
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(Skia.XYWHRect(0, 0, size.width, size.height)));
  const picture = recorder.finishRecordingAsPicture();
  const drawn = await system
    .offThread(rasterise, picture, size.width, size.height)
    .finally(() => picture.dispose());
  await files.write(to, await system.offThread(encode, drawn).finally(() => drawn.dispose()));
}

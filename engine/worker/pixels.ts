// Pictures in and out of the worker, through the browser's own codecs.
import { Refusal } from "@/core/jobs";
import type { Size } from "@/types/geometry";

export type Drawable = ImageBitmap | OffscreenCanvas;

/** Decodes a picture, upright by its EXIF tag, and frees it once `work` is done. */
export async function withBitmap<Result>(
  file: Blob,
  work: (bitmap: ImageBitmap) => Result | Promise<Result>,
): Promise<Result> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new Refusal("errors.unreadablePicture");
  });
  try {
    return await work(bitmap);
  } finally {
    bitmap.close();
  }
}

function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`No canvas of ${width}×${height}`);
  return context;
}

/** The bitmap's pixels, resampled to the given size. */
export function readPixels(bitmap: Drawable, { width, height }: Size = bitmap): ImageData {
  const context = createContext({ width, height });
  context.imageSmoothingQuality = "high";
  context.drawImage(bitmap, 0, 0, width, height);
  return context.getImageData(0, 0, width, height);
}

export function canvasOf(pixels: ImageData): OffscreenCanvas {
  const context = createContext(pixels);
  context.putImageData(pixels, 0, 0);
  return context.canvas;
}

/** `quality` runs from 0 to 1. */
export async function encodeJpeg(pixels: ImageData, quality: number): Promise<Uint8Array> {
  const blob = await canvasOf(pixels).convertToBlob({ type: "image/jpeg", quality });
  return new Uint8Array(await blob.arrayBuffer());
}

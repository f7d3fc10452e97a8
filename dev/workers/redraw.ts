// Crops, shrinks and turns a picture on a canvas, as the phone's image manipulator does.
import { wholeOf } from "@/core/geometry/rects";
import { turnSize } from "@/core/geometry/turns";
import type { Redraw } from "@/types/files";
import type { Size } from "@/types/geometry";

export function redrawOn<Canvas extends OffscreenCanvas>(
  createCanvas: (size: Size) => Canvas,
  picture: ImageBitmap,
  { crop = wholeOf(picture), maxSide = Infinity, turn = 0 }: Redraw,
): Canvas {
  const scale = Math.min(1, maxSide / Math.max(crop.w, crop.h));
  const [width, height] = [crop.w, crop.h].map((side) => Math.max(1, Math.round(side * scale)));
  const canvas = createCanvas(turnSize({ width, height }, turn));
  const pen = canvas.getContext("2d", { willReadFrequently: true });
  if (!pen) throw new Error("The picture is too large");
  pen.fillStyle = "white";
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = scale < 0.5 ? "medium" : "low";
  pen.translate(canvas.width / 2, canvas.height / 2);
  pen.rotate((turn * Math.PI) / 180);
  pen.drawImage(picture, crop.x, crop.y, crop.w, crop.h, -width / 2, -height / 2, width, height);
  return canvas;
}

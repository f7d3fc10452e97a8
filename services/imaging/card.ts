// An ID card's sides, one above the other, to be printed at the card's true size.
import {
  FilterMode,
  MipmapMode,
  PaintStyle,
  type SkCanvas,
  Skia,
  type SkImage,
} from "@shopify/react-native-skia";

import { A4 } from "@/constants/limits";
import { scaleTo } from "@/core/geometry/sizes";
import type { Rect, Size } from "@/types/geometry";

import type { Context } from "../context";
import { withScratch } from "../storage";
import { bitmapTurns, loadImage, sizeOf } from "./bitmaps";
import { drawInForeground } from "./foreground";
import { writeDrawing } from "./offscreen";

const DPI = 400;
const pixels = (millimetres: number) => Math.round((millimetres / 25.4) * DPI);
const points = (length: number) => (length / DPI) * 72;

/** ISO/IEC 7810 ID-1: Aadhaar, PAN, voter and bank cards, and driving licences. */
const CARD = { long: pixels(85.6), short: pixels(53.98) };
const GAP = pixels(10);
const TOP = pixels(30);

/** A crop this close to the card's proportions is the card, and is given them exactly. */
const SHAPE_TOLERANCE = 0.08;

/** A white card would have no edge on white paper. */
const OUTLINE = "#B0B0B0";

function printedSize(side: Size): Size {
  const { width, height } = scaleTo(side, CARD.long);
  const snap = (length: number) =>
    Math.abs(length / CARD.short - 1) < SHAPE_TOLERANCE ? CARD.short : length;
  return { width: snap(width), height: snap(height) };
}

function drawSides(canvas: SkCanvas, sides: SkImage[], sheet: Size) {
  const outline = Skia.Paint();
  outline.setStyle(PaintStyle.Stroke);
  outline.setStrokeWidth(2);
  outline.setColor(Skia.Color(OUTLINE));
  let top = 0;
  for (const side of sides) {
    const { width, height } = printedSize(sizeOf(side));
    const left = Math.round((sheet.width - width) / 2);
    const whole = Skia.XYWHRect(0, 0, side.width(), side.height());
    canvas.drawImageRectOptions(
      side,
      whole,
      Skia.XYWHRect(left, top, width, height),
      FilterMode.Linear,
      MipmapMode.None,
    );
    canvas.drawRect(Skia.XYWHRect(left + 1, top + 1, width - 2, height - 2), outline);
    top += height + GAP;
  }
  outline.dispose();
}

/** `sides` are finished pages. `picture` is where the result goes on an A4 page, in points. */
export function composeCard(
  ctx: Context,
  { sides, to }: { sides: string[]; to: string },
): Promise<{ size: Size; picture: Rect }> {
  const images: SkImage[] = [];

  async function compose(folder: string) {
    for (const side of sides) {
      const reduced = `${folder}/${images.length}.jpg`;
      await ctx.device.images.redraw(side, reduced, { maxSide: CARD.long, quality: 0.95 });
      images.push(await loadImage(ctx, reduced));
    }
    const printed = images.map((image) => printedSize(sizeOf(image)));
    const size = {
      width: Math.max(...printed.map(({ width }) => width)),
      height: printed.reduce((sum, { height }) => sum + GAP + height, -GAP),
    };
    await writeDrawing(ctx, { to, size }, (canvas) => drawSides(canvas, images, size));
    const [w, h] = [points(size.width), points(size.height)];
    return { size, picture: { x: (A4.width - w) / 2, y: points(TOP), w, h } };
  }

  const attempt = () =>
    withScratch(ctx, compose).finally(() => images.splice(0).forEach((image) => image.dispose()));
  return bitmapTurns(ctx)(() => drawInForeground(ctx.device.system, attempt));
}

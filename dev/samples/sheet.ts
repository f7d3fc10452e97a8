// Sets a sample's words on paper, in points.

import { A4 } from "@/constants/limits";
import type { Size } from "@/types/geometry";
import { createCanvas, GlobalFonts, type SKRSContext2D } from "@napi-rs/canvas";

export interface Sheet {
  heading: string;
  lines: string[];
  /** A word in a round blue stamp. */
  stamp?: string;
  size?: Size;
}

const FACE = "node_modules/@expo-google-fonts/noto-sans-devanagari";
GlobalFonts.registerFromPath(`${FACE}/400Regular/NotoSansDevanagari_400Regular.ttf`, "Body");
GlobalFonts.registerFromPath(`${FACE}/600SemiBold/NotoSansDevanagari_600SemiBold.ttf`, "Heading");

export function printSheet(pen: SKRSContext2D, { heading, lines, stamp, size = A4 }: Sheet): void {
  const margin = size.width / 10;
  const type = size === A4 ? 16 : 12;
  pen.fillStyle = "#16161D";
  pen.font = `${type * 1.6}px Heading`;
  pen.fillText(heading, margin, margin * 1.8);
  pen.fillRect(margin, margin * 1.8 + type, size.width - 2 * margin, 1);
  pen.font = `${type}px Body`;
  lines.forEach((line, row) => {
    const y = margin * 1.8 + type * (3.4 + 1.9 * row);
    line.split("\t").forEach((cell, column) => pen.fillText(cell, margin + column * 195, y));
  });
  if (!stamp) return;
  const [x, y] = [size.width * 0.74, size.height * 0.82];
  pen.strokeStyle = pen.fillStyle = "#2447C5";
  pen.lineWidth = 3;
  pen.beginPath();
  pen.arc(x, y, 48, 0, 2 * Math.PI);
  pen.stroke();
  pen.font = "24px Heading";
  pen.fillText(stamp, x - pen.measureText(stamp).width / 2, y + 8);
}

/** The sheet as a flatbed would scan it. */
export function flatSheet(sheet: Sheet, pixelsWide: number) {
  const { width, height } = sheet.size ?? A4;
  const canvas = createCanvas(pixelsWide, Math.round((pixelsWide * height) / width));
  const pen = canvas.getContext("2d");
  pen.fillStyle = "white";
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.scale(pixelsWide / width, pixelsWide / width);
  printSheet(pen, sheet);
  return canvas;
}

// `npm run icons`: draws the app's icons. The mark is टि, the first syllable of its name, on a page.
import { writeFileSync } from "node:fs";

import { GRADIENTS } from "@/constants/theme";
import { createCanvas, GlobalFonts, Path2D, type SKRSContext2D } from "@napi-rs/canvas";

GlobalFonts.registerFromPath(
  "node_modules/@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf",
  "Mark",
);

/** All is drawn in a square of 100 units. */
const PAGE = "M33 22H60L73 35V72Q73 78 67 78H33Q27 78 27 72V28Q27 22 33 22Z";
const FRAME =
  "M16 28V21Q16 12 25 12H31M69 12H75Q84 12 84 21V28M84 72V79Q84 88 75 88H69M31 88H25Q16 88 16 79V72";

function unitSquare(pixels: number): SKRSContext2D {
  const pen = createCanvas(pixels, pixels).getContext("2d");
  pen.scale(pixels / 100, pixels / 100);
  return pen;
}

function drawMark(pen: SKRSContext2D, scale: number): void {
  pen.save();
  pen.transform(scale, 0, 0, scale, 50 - 50 * scale, 50 - 50 * scale);
  Object.assign(pen, {
    fillStyle: "white",
    strokeStyle: "white",
    lineWidth: 4.5,
    lineCap: "round",
  });
  pen.stroke(new Path2D(FRAME));
  pen.fill(new Path2D(PAGE));
  Object.assign(pen, { globalCompositeOperation: "destination-out", font: "38px Mark" });
  pen.fillText("टि", 50 - pen.measureText("टि").width / 2, 68);
  pen.restore();
}

function drawGround(pen: SKRSContext2D, radius: number): void {
  const gradient = pen.createLinearGradient(0, 0, 100, 100);
  GRADIENTS.header.forEach((color, at) => gradient.addColorStop([0, 0.6, 1][at], color));
  Object.assign(pen, { globalCompositeOperation: "destination-over", fillStyle: gradient });
  pen.roundRect(0, 0, 100, 100, radius);
  pen.fill();
}

const ICONS: Record<string, { pixels: number; mark?: number; groundRadius?: number }> = {
  "assets/images/icon.png": { pixels: 1024, mark: 0.84, groundRadius: 0 },
  // Android shows only a circle 61% wide of an adaptive icon for certain.
  "assets/images/adaptive-foreground.png": { pixels: 1024, mark: 0.58 },
  "assets/images/adaptive-background.png": { pixels: 432, groundRadius: 0 },
  "assets/images/monochrome.png": { pixels: 432, mark: 0.58 },
  "assets/images/splash.png": { pixels: 600, mark: 0.74, groundRadius: 50 },
  "assets/images/notification.png": { pixels: 96, mark: 1.15 },
  "assets/images/logo.png": { pixels: 216, mark: 0.84, groundRadius: 24 },
  "dev/public/favicon.png": { pixels: 64, mark: 0.95, groundRadius: 24 },
};

for (const [file, { pixels, mark, groundRadius }] of Object.entries(ICONS)) {
  const pen = unitSquare(pixels);
  if (mark !== undefined) drawMark(pen, mark);
  if (groundRadius !== undefined) drawGround(pen, groundRadius);
  writeFileSync(file, pen.canvas.encodeSync("png"));
}

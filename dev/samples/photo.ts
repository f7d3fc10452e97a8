// Photographs a flat page: on a table, at a slant, under a warm lamp and a hand's shadow.

import { turnSize } from "@/core/geometry/turns";
import type { Rotation } from "@/types/geometry";
import { type Canvas, createCanvas, type SKRSContext2D } from "@napi-rs/canvas";

export interface Shot {
  /** The shorter side, in pixels. */
  side?: number;
  /** How the page lies in the photo. */
  turn?: Rotation;
  /** In degrees. */
  tilt?: number;
  /** How dark the shadow is, from 0 to 1. */
  shadow?: number;
}

/** How much further from the lens the top of the page is than its foot. */
const LEAN = 0.1;

function drawTable(pen: SKRSContext2D, { width, height }: Canvas): void {
  for (let y = 0; y < height; y += 2) {
    const grain = 4 * Math.sin((y * 90) / height) + 2 * Math.sin((y * 530) / height);
    pen.fillStyle = `rgb(${112 + grain}, ${80 + grain}, ${56 + grain})`;
    pen.fillRect(0, y, width, 2);
  }
}

/** Leaning back keeps rows as rows, so the perspective is drawn a row at a time. */
function leanBack(page: Canvas): Canvas {
  const { width } = page;
  const leaning = createCanvas(width, Math.round(page.height / (1 + LEAN / 2)));
  const flat = page.getContext("2d").getImageData(0, 0, width, page.height).data;
  const pixels = leaning.getContext("2d").createImageData(width, leaning.height);
  const [from, to] = [new Uint32Array(flat.buffer), new Uint32Array(pixels.data.buffer)];
  for (let y = 0; y < leaning.height; y++) {
    const down = y / leaning.height;
    const distance = (1 + LEAN) / (1 + LEAN * down);
    const row = Math.floor(page.height * down * distance);
    for (let x = 0; x < width; x++) {
      const column = Math.floor(width / 2 + (x - width / 2) * distance);
      if (column >= 0 && column < width) to[y * width + x] = from[row * width + column];
    }
  }
  leaning.getContext("2d").putImageData(pixels, 0, 0);
  return leaning;
}

function drawLight(pen: SKRSContext2D, { width, height }: Canvas, shadow: number): void {
  const hand = pen.createRadialGradient(
    width,
    height * 0.7,
    width * 0.3,
    width,
    height * 0.7,
    width * 0.62,
  );
  hand.addColorStop(0, `rgba(0, 0, 0, ${shadow})`);
  hand.addColorStop(1, "rgba(0, 0, 0, 0)");
  pen.globalCompositeOperation = "multiply";
  for (const light of ["#EBE0C8", hand]) {
    pen.fillStyle = light;
    pen.fillRect(0, 0, width, height);
  }
}

/** Gives a JPEG. */
export function photograph(
  page: Canvas,
  { side = 1800, turn = 0, tilt = 3, shadow = 0.25 }: Shot = {},
) {
  const { width, height } = turnSize({ width: side, height: Math.round((side * 4) / 3) }, turn);
  const photo = createCanvas(width, height);
  const pen = photo.getContext("2d");
  const paper = leanBack(page);
  const scale = (side * 0.8) / paper.width;
  drawTable(pen, photo);
  pen.translate(width / 2, height / 2);
  pen.rotate(((turn + tilt) * Math.PI) / 180);
  pen.scale(scale, scale);
  pen.drawImage(paper, -paper.width / 2, -paper.height / 2);
  pen.resetTransform();
  drawLight(pen, photo, shadow);
  return photo.encodeSync("jpeg", 85);
}

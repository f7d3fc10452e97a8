// Tiny numbered pages that are quick to scan, and a recogniser that really looks at them. A page
// has one word, half red and half blue, which shows how it lies, and a row of squares to count.
import { createCanvas, loadImage } from "@napi-rs/canvas";

import { boundsOf, unionOf } from "@/core/geometry/rects";

import { pdfInfo, pdfPixels } from "./readers";

const WORDS = ["blank", "first", "second", "third", "fourth", "fifth", "sixth"];

const [WIDTH, HEIGHT] = [240, 340];

export function numberedPage(number) {
  const canvas = createCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext("2d");
  pen.fillStyle = "white";
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  pen.lineWidth = 2;
  for (let letter = 0; letter < 8; letter++) {
    pen.strokeStyle = letter < 4 ? "#D00000" : "#0000D0";
    for (const top of [50, 59, 68]) pen.strokeRect(30 + 9 * letter, top, 5, 5);
  }
  pen.fillStyle = "black";
  for (let square = 0; square < number; square++) {
    pen.fillRect(40 + 28 * square, HEIGHT / 2 - 10, 12, 20);
  }
  return canvas;
}

export const numberedPhoto = (number) => numberedPage(number).encodeSync("jpeg", 95);

function boundsWhere({ width, height, at }, passes) {
  const points = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      if (passes(at(x, y), x / width, y / height)) points.push({ x, y });
  }
  return points.length > 0 ? boundsOf(points) : null;
}

function countSquares({ width, height, at }) {
  const row = Array.from({ length: width }, (_, x) => Math.max(...at(x, height / 2)) < 100);
  return row.filter((dark, x) => dark && !row[x - 1]).length;
}

const scaled = ({ x, y, w, h }, by) => ({ x: x * by, y: y * by, w: w * by, h: h * by });

/** What each page of a PDF shows: its number, its word's box in points, and how it is turned. */
export function lookAtPdf(file) {
  const length = Number(/Pages: +(\d+)/.exec(pdfInfo(file))[1]);
  const offCentre = (share) => share < 0.45 || share > 0.55;
  return Array.from({ length }, (_, index) => {
    const pixels = pdfPixels(file, index + 1, 36);
    const word = boundsWhere(pixels, (rgb, x, y) => rgb[1] < 160 && offCentre(x) && offCentre(y));
    const number = countSquares(pixels);
    if (!word) return { number, box: null };
    const [right, low] = [word.x > pixels.width / 2, word.y > pixels.height / 2];
    return { number, box: scaled(word, 2), angle: low ? (right ? 180 : 270) : right ? 90 : 0 };
  });
}

export const numbersIn = (file) => lookAtPdf(file).map(({ number }) => number);

/** Android reads turned text as surely as upright text; iOS gives scraps, and no confidence. */
const PLATFORMS = {
  android: (text, angle) => ({ text, confidence: 0.95, angle }),
  ios: (text, angle) => ({ text: angle === 0 ? text : "¡s", confidence: null, angle: null }),
};

export function watchfulRecogniser({ files }, platform = "android") {
  return {
    read: jest.fn(async (path, script) => {
      if (script !== "latin") return [];
      const picture = await loadImage(Buffer.from(await files.read(path)));
      const scale = Math.min(1, HEIGHT / Math.max(picture.width, picture.height));
      const [width, height] = [picture.width, picture.height].map((n) => Math.round(n * scale));
      const pen = createCanvas(width, height).getContext("2d");
      pen.drawImage(picture, 0, 0, width, height);
      const { data } = pen.getImageData(0, 0, width, height);
      const at = (x, y, i = 4 * (y * width + x)) => [data[i], data[i + 1], data[i + 2]];
      const pixels = { width, height, at };
      const red = boundsWhere(pixels, (rgb) => rgb[0] - rgb[2] > 30);
      const blue = boundsWhere(pixels, (rgb) => rgb[2] - rgb[0] > 30);
      if (!red || !blue) return [];
      const angle = 90 * Math.round((2 * Math.atan2(blue.y - red.y, blue.x - red.x)) / Math.PI);
      const { text, ...line } = PLATFORMS[platform](`${WORDS[countSquares(pixels)]}page`, angle);
      const box = scaled(unionOf([red, blue]), 1 / scale);
      return [{ lines: [{ ...line, words: [{ text, box }] }] }];
    }),
  };
}

// Boxes and matrices, and how a page's own space lies under the page as shown.
import type { PDFDict } from "pdf-lib";

import { nearestIn } from "@/core/geometry/boxes";
import { boundsOf } from "@/core/geometry/rects";
import { addTurn } from "@/core/geometry/turns";
import type { Rect, Rotation } from "@/types/geometry";

import type { Reader } from "./reader";
import type { Stored } from "./source";
import { itemsOf, numberOf } from "./values";

/** What readers assume where the media box is missing or empty. */
const LETTER = { x: 0, y: 0, w: 612, h: 792 };

function cornersOf({ x, y, w, h }: Rect) {
  return [x, x + w].flatMap((across) => [y, y + h].map((up) => ({ x: across, y: up })));
}

/** The bounds of a box under a matrix; an empty one is the identity. */
export function transformed(box: Rect, [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[]) {
  return boundsOf(
    cornersOf(box).map(({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f })),
  );
}

/** It has no area where the two do not meet. */
export function clipped(box: Rect, by: Rect): Rect {
  return boundsOf(cornersOf(box).map((corner) => nearestIn(by, corner)));
}

export async function readNumbers(pdf: Reader, holder: Stored | undefined, ...keys: string[]) {
  const numbers: number[] = [];
  for (const item of itemsOf(await pdf.get(holder, ...keys)))
    numbers.push(numberOf(await pdf.resolve(item)));
  return numbers;
}

/** 7.9.5: a rectangle may be given by any two opposite corners. */
export async function readBox(
  pdf: Reader,
  holder: Stored | undefined,
  key: string,
): Promise<Rect | undefined> {
  const sides = await readNumbers(pdf, holder, key);
  const box = boundsOf([0, 2].map((at) => ({ x: sides[at], y: sides[at + 1] })));
  return sides.length === 4 && box.w > 0 && box.h > 0 ? box : undefined;
}

/** 14.11.2: only the part of the crop box that lies on the media box is shown. */
export async function shownBox(pdf: Reader, page: PDFDict): Promise<Rect> {
  const media = (await readBox(pdf, page, "MediaBox")) ?? LETTER;
  return clipped((await readBox(pdf, page, "CropBox")) ?? media, media);
}

/** Table 30 asks for a multiple of 90, which may be negative. PDFium rounds others toward 0. */
export async function rotationOf(pdf: Reader, page: PDFDict): Promise<Rotation> {
  return addTurn(0, 90 * (Math.trunc(numberOf(await pdf.get(page, "Rotate")) / 90) || 0));
}

/** The matrix from points on the page as shown, counted from its top left, to PDF space. */
export async function shownToPdf(pdf: Reader, page: PDFDict): Promise<number[]> {
  const { x: left, y: bottom, w, h } = await shownBox(pdf, page);
  const [right, top] = [left + w, bottom + h];
  return {
    0: [1, 0, 0, -1, left, top],
    90: [0, 1, 1, 0, left, bottom],
    180: [-1, 0, 0, 1, right, bottom],
    270: [0, -1, -1, 0, right, top],
  }[await rotationOf(pdf, page)];
}

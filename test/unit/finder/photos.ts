// Photos of pages whose true corners are known, and the engine's answers about them.
import { createCanvas } from "@napi-rs/canvas";

import { distance, wholeQuad } from "@/core/geometry/quads";
import { flatSheet } from "@/dev/samples/sheet";
import { INVOICE } from "@/dev/samples/texts";
import { startApp } from "@/test/support/device";

export function picture(width, height, colour, draw = () => {}) {
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext("2d");
  pen.fillStyle = colour;
  pen.fillRect(0, 0, width, height);
  draw(pen);
  return canvas;
}

/** An invoice of 840 by 1188. `under` draws first, and `skew` turns the print, in degrees. */
export function invoice({ under = () => {}, skew = 0, sheet = INVOICE } = {}) {
  return picture(840, 1188, "white", (pen) => {
    under(pen);
    pen.globalCompositeOperation = "multiply";
    pen.translate(420, 594);
    pen.rotate((skew * Math.PI) / 180);
    pen.drawImage(flatSheet(sheet, 840), -420, -594);
  });
}

export function filtered(canvas, filter) {
  return picture(canvas.width, canvas.height, "grey", (pen) => {
    pen.filter = filter;
    pen.drawImage(canvas, 0, 0);
  });
}

export const box =
  (colour, ...rect) =>
  (pen) => {
    pen.fillStyle = colour;
    pen.fillRect(...rect);
  };

/** `under` and `over` draw from the page's top left, in its pixels. */
export function onTable(page, how = {}) {
  const { table = "#6B4F38", tilt = 4, scale = 0.75, at = [450, 600], under, over } = how;
  let corners;
  const photo = picture(900, 1200, table, (pen) => {
    pen.translate(...at);
    pen.rotate((tilt * Math.PI) / 180);
    pen.scale(scale, scale);
    pen.translate(-page.width / 2, -page.height / 2);
    under?.(pen);
    pen.drawImage(page, 0, 0);
    over?.(pen);
    const { a, b, c, d, e, f } = pen.getTransform();
    corners = wholeQuad(page).map(({ x, y }) => ({ x: a * x + c * y + e, y: b * x + d * y + f }));
    pen.resetTransform();
    pen.globalCompositeOperation = "multiply";
    box("#E6DECE", 0, 0, 900, 1200)(pen);
  });
  return { photo, corners };
}

/** How far the worst of the true corners is from any that was found, in pixels. */
export function worstMiss(found, corners) {
  const miss = (corner) => Math.min(...(found ?? []).map((other) => distance(corner, other)));
  return Math.max(...corners.map(miss));
}

let app;

export async function ask(call, photo) {
  const { files, engine } = await (app ??= startApp());
  await files.write("photo.jpg", photo.encodeSync?.("jpeg", 85) ?? photo);
  return engine.call(call, { path: "photo.jpg" });
}

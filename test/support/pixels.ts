// Looks at a picture's pixels, by boxes in units of the caller's choosing.
import { createCanvas, loadImage } from "@napi-rs/canvas";

export const white = (pixel) => pixel.every((value) => value >= 245);
export const black = (pixel) => pixel.every((value) => value < 90);
export const red = ([r, g, b]) => r - Math.max(g, b) > 60;
export const blue = ([r, g, b]) => b - Math.max(r, g) > 50;
export const near =
  (colour, tolerance = 20) =>
  (pixel) =>
    pixel.every((value, at) => Math.abs(value - colour[at]) <= tolerance);

/** `across` is the picture's width in those units; its pixels by default. */
export async function pixelsOf(bytes, across) {
  const picture = await loadImage(Buffer.from(bytes));
  const pen = createCanvas(picture.width, picture.height).getContext("2d");
  pen.drawImage(picture, 0, 0);
  const scale = picture.width / (across ?? picture.width);
  const whole = { x: 0, y: 0, w: picture.width / scale, h: picture.height / scale };

  /** The share of a box's pixels whose [r, g, b] passes the test. */
  function share(passes, { x, y, w, h } = whole) {
    const { data } = pen.getImageData(...[x, y, w, h].map((length) => Math.round(length * scale)));
    let found = 0;
    for (let at = 0; at < data.length; at += 4)
      found += passes([data[at], data[at + 1], data[at + 2]]) ? 1 : 0;
    return (4 * found) / data.length;
  }

  /** The places of the pixels that pass the test. */
  function where(passes) {
    const { data, width } = pen.getImageData(0, 0, picture.width, picture.height);
    const places = [];
    for (let at = 0; at < data.length / 4; at++) {
      if (passes(data.subarray(4 * at, 4 * at + 3)))
        places.push({ x: (at % width) / scale, y: Math.floor(at / width) / scale });
    }
    return places;
  }
  return { width: picture.width, height: picture.height, share, where };
}

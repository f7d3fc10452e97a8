// The native halves of expo-image-manipulator and of ML Kit's wrapper.
import fs from "node:fs";

import { createCanvas, loadImage } from "@napi-rs/canvas";

import { android, cached, disk, pathOf } from "./handset";

/** The native objects that have not been released. */
export const unreleased = new Set();

function shared(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

function drawn(width, height, draw) {
  const canvas = createCanvas(width, height);
  draw(canvas.getContext("2d"));
  return canvas;
}

async function save(picture, { compress }) {
  const { width, height } = picture;
  const jpeg = await drawn(width, height, (pen) => {
    pen.fillStyle = android ? "black" : "white";
    pen.fillRect(0, 0, width, height);
    pen.drawImage(picture, 0, 0);
  }).encode("jpeg", Math.round(compress * 100));
  // Android does not look at what Bitmap.compress returns.
  return {
    uri: cached("ImageManipulator", android ? jpeg.subarray(0, disk.free) : jpeg),
    width,
    height,
  };
}

const STEPS = {
  crop(picture, { originX, originY, width, height }) {
    const inside =
      Math.min(
        originX,
        originY,
        picture.width - originX - width,
        picture.height - originY - height,
      ) >= 0;
    if (!inside) throw new Error("Invalid crop options");
    return drawn(width, height, (pen) => pen.drawImage(picture, -originX, -originY));
  },
  resize: (picture, { width, height }) =>
    drawn(width, height, (pen) => pen.drawImage(picture, 0, 0, width, height)),
  rotate(picture, degrees) {
    const sides = [picture.width, picture.height];
    const [width, height] = degrees % 180 ? sides.reverse() : sides;
    return drawn(width, height, (pen) => {
      pen.translate(width / 2, height / 2);
      pen.rotate((degrees * Math.PI) / 180);
      pen.drawImage(picture, -picture.width / 2, -picture.height / 2);
    });
  },
};

export const imageManipulator = {
  manipulate(uri) {
    let task = (async () =>
      loadImage(uri.startsWith("data:") ? uri : fs.readFileSync(pathOf(uri))))();
    const context = shared({
      async renderAsync() {
        const picture = await task;
        const { width, height } = picture;
        return shared({ width, height, saveAsync: (options) => save(picture, options) });
      },
    });
    for (const [name, step] of Object.entries(STEPS)) {
      context[name] = (options) => void (task = task.then((picture) => step(picture, options)));
    }
    return context;
  },
};

const READINGS = {
  Latin: ["Tax invoice"],
  Devanagari: ["Tax invoice", "क्षेत्र किंमत"],
};

function lineOf(text, row) {
  const frameOf = (from, { length }) => ({
    left: 100 + 20 * from,
    top: 100 + 40 * row,
    width: 20 * length,
    height: 30,
  });
  const patched = android ? { confidence: 0.8 } : {};
  const elements = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    frame: frameOf(index, word),
    ...patched,
  }));
  return { text, frame: frameOf(0, text), elements, ...patched, ...(android && { angle: 0.4 }) };
}

/** The Devanagari model also reads Latin. */
export const mlKit = {
  recognize: jest.fn(async (uri, script) => {
    fs.accessSync(pathOf(uri));
    return { blocks: READINGS[script].map((text, row) => ({ lines: [lineOf(text, row)] })) };
  }),
};

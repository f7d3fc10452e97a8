// Tesseract stands in for ML Kit. A page is read in strips, side by side on the computer's cores.
import { clamp } from "@/core/geometry/rects";
import { longerSide } from "@/core/geometry/sizes";
import { languageOf } from "@/core/text/languages";
import { boxOf, spell, wordsOf } from "@/core/text/lines";
import type { RecognisedBlock, RecognisedLine, Recogniser } from "@/types/recogniser";
import { expose } from "comlink";
import type { Bbox } from "tesseract.js";

import { fileAt } from "./opfs";
import { cutOut } from "./tesseract/cutting";
import { type Grey, type Rows, toGrey } from "./tesseract/grey";
import { CORES, type Model, readLines } from "./tesseract/pool";
import { cutStrips, type Strip } from "./tesseract/strips";

/** Pixels. A picture this small is a patch for auto-rotate, which either model reads well enough. */
const PATCH_SIDE = 1000;

async function readRows(model: Model, grey: Grey, wanted: Rows): Promise<RecognisedLine[]> {
  const cutting = cutOut(grey, wanted);
  if (!cutting) return [];
  const { file, left, rows } = cutting;
  const rowAt = (y: number) => rows[clamp(y, 0, rows.length - 1)];
  const place = ({ x0, y0, x1, y1 }: Bbox) => ({
    x: left + x0,
    y: rowAt(y0),
    w: x1 - x0,
    h: rowAt(y1 - 1) + 1 - rowAt(y0),
  });
  return (await readLines(model, file)).map(({ words, confidence, baseline }) => ({
    words: words.map(({ text, bbox, confidence }) => ({
      // The Devanagari models give a bar for many a danda.
      text: model === "eng" ? text : text.replaceAll("|", "।"),
      box: place(bbox),
      confidence: confidence / 100,
    })),
    confidence: confidence / 100,
    angle: (Math.atan2(baseline.y1 - baseline.y0, baseline.x1 - baseline.x0) * 180) / Math.PI,
  }));
}

async function readStrip(model: Model, grey: Grey, strip: Strip): Promise<RecognisedBlock> {
  const lines = (await readRows(model, grey, strip)).filter(({ words }) => {
    const { y, h } = boxOf(words);
    return y + h / 2 >= strip.top && y + h / 2 < strip.bottom;
  });
  return { lines };
}

const readStrips = (model: Model, grey: Grey, strips: Strip[]) =>
  Promise.all(strips.map((strip) => readStrip(model, grey, strip)));

/** ML Kit has one model for Devanagari and Tesseract has two. Marathi's reads until it meets Hindi. */
async function readEither(grey: Grey, strips: Strip[]): Promise<RecognisedBlock[]> {
  const blocks: RecognisedBlock[] = [];
  for (const some of [strips.slice(0, 1), strips.slice(1)]) {
    blocks.push(...(await readStrips("mar", grey, some)));
    const text = spell(blocks.flatMap(({ lines }) => wordsOf(lines)));
    if (languageOf(text, ["hi", "mr"]) === "hi") return readStrips("hin", grey, strips);
  }
  return blocks;
}

const decoding = new Map<string, Promise<Grey>>();

/** Both scripts' models ask for a picture at once, and it is decoded for the first. */
function greyAt(path: string): Promise<Grey> {
  const grey = decoding.get(path) ?? fileAt(path).then(toGrey);
  decoding.set(path, grey);
  return grey.finally(() => decoding.delete(path));
}

expose({
  async read(path, script, languages) {
    const grey = await greyAt(path);
    const strips = cutStrips(grey, CORES);
    if (script === "latin") return readStrips("eng", grey, strips);
    if (!languages.includes("mr")) return readStrips("hin", grey, strips);
    const isPatch = longerSide(grey) <= PATCH_SIDE;
    if (!languages.includes("hi") || isPatch) return readStrips("mar", grey, strips);
    return readEither(grey, strips);
  },
} satisfies Recogniser);

// Tesseract stands in for ML Kit. A page is read in strips, side by side on the computer's cores.

import { languageOf } from "@/core/text/languages";
import type { Language } from "@/types/library";
import type { RecognisedBlock, RecognisedLine, Recogniser } from "@/types/recogniser";
import { expose } from "comlink";
import type { Bbox, Line } from "tesseract.js";

import { fileAt } from "./opfs";
import { type Grey, rowsOf, toGrey } from "./tesseract/grey";
import { CORES, type Model, readLines } from "./tesseract/pool";
import { cutStrips, sampleRows, type Strip } from "./tesseract/strips";

/** Pixels. A picture this small is a patch for auto-rotate, which either model reads well enough. */
const PATCH_SIDE = 1000;

/** ML Kit has one model for Devanagari and Tesseract has two, so a few lines choose between them. */
async function devanagariModel(grey: Grey, languages: Language[]): Promise<Model> {
  if (!languages.includes("mr")) return "hin";
  if (!languages.includes("hi") || Math.max(grey.width, grey.height) <= PATCH_SIDE) return "mar";
  const sample = await readLines("mar", rowsOf(grey, sampleRows(grey)));
  return languageOf(sample.map(({ text }) => text).join(""), languages) === "hi" ? "hin" : "mar";
}

function lineOf({ words, confidence, baseline }: Line, model: Model, top: number): RecognisedLine {
  const boxOf = ({ x0, y0, x1, y1 }: Bbox) => ({ x: x0, y: top + y0, w: x1 - x0, h: y1 - y0 });
  return {
    words: words.map(({ text, bbox, confidence }) => ({
      // The Devanagari models give a bar for many a danda.
      text: model === "eng" ? text : text.replaceAll("|", "।"),
      box: boxOf(bbox),
      confidence: confidence / 100,
    })),
    confidence: confidence / 100,
    angle: (Math.atan2(baseline.y1 - baseline.y0, baseline.x1 - baseline.x0) * 180) / Math.PI,
  };
}

async function readStrip(model: Model, grey: Grey, strip: Strip): Promise<RecognisedBlock> {
  const own = (await readLines(model, rowsOf(grey, strip))).filter(({ bbox }) => {
    const middle = strip.from + (bbox.y0 + bbox.y1) / 2;
    return middle >= strip.top && middle < strip.bottom;
  });
  return { lines: own.map((line) => lineOf(line, model, strip.from)) };
}

expose({
  async read(path, script, languages) {
    const grey = await toGrey(await fileAt(path));
    const model = script === "latin" ? "eng" : await devanagariModel(grey, languages);
    return Promise.all(cutStrips(grey, CORES).map((strip) => readStrip(model, grey, strip)));
  },
} satisfies Recogniser);

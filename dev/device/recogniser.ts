// Tesseract stands in for ML Kit, with a worker for each script's model.

import type { Language } from "@/types/library";
import type { Recogniser, Script } from "@/types/recogniser";
import { type Bbox, createWorker, OEM, PSM, type Worker } from "tesseract.js";

import { fileAt } from "../workers/opfs";

const workers = new Map<string, Promise<Worker>>();

function modelFor(script: Script, languages: Language[]): string {
  if (script === "latin") return "eng";
  if (!languages.includes("mr")) return "hin";
  return languages.includes("hi") ? "hin+mar" : "mar";
}

async function startWorker(model: string): Promise<Worker> {
  const worker = await createWorker(model, OEM.LSTM_ONLY, {
    workerPath: "/vendor/worker.min.js",
    corePath: "/vendor",
    langPath: "/vendor",
    cacheMethod: "none",
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: "/dev/null" });
  return worker;
}

const boxOf = ({ x0, y0, x1, y1 }: Bbox) => ({ x: x0, y: y0, w: x1 - x0, h: y1 - y0 });

export const recogniser: Recogniser = {
  async read(path, script, languages) {
    const model = modelFor(script, languages);
    const worker = workers.get(model) ?? startWorker(model);
    workers.set(model, worker);
    const { data } = await (
      await worker
    ).recognize(await fileAt(path), {}, { text: false, blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .map(({ lines }) => ({
        lines: lines.map((line) => ({
          words: line.words.map(({ text, bbox }) => ({ text, box: boxOf(bbox) })),
          confidence: line.confidence / 100,
          angle:
            (Math.atan2(line.baseline.y1 - line.baseline.y0, line.baseline.x1 - line.baseline.x0) *
              180) /
            Math.PI,
        })),
      }));
  },
};

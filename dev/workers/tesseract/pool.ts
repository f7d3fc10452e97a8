// Tesseract's workers: started when needed, kept for their model, and never more at work than
// the computer has cores.
import { createWorker, type Line, OEM, PSM, type Worker } from "tesseract.js";

/** More would each get too little of a page to make up for their memory. */
export const CORES = Math.min(navigator.hardwareConcurrency, 4);

export type Model = "eng" | "hin" | "mar";

const VENDOR = `${location.origin}/vendor`;

const idle: Record<Model, Worker[]> = { eng: [], hin: [], mar: [] };
const atWork = new Set<Promise<unknown>>();

async function startWorker(model: Model): Promise<Worker> {
  const worker = await createWorker(model, OEM.LSTM_ONLY, {
    workerPath: `${VENDOR}/worker.min.js`,
    corePath: VENDOR,
    langPath: VENDOR,
    cacheMethod: "none",
    // The job's promise reports it; by default it would also be thrown at the page.
    errorHandler: () => {},
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    // Otherwise each line in the other script is read a second time, as white on black.
    tessedit_do_invert: "0",
    // Sauvola's local threshold. With one for the whole picture, a tinted box turns black.
    thresholding_method: "2",
    user_defined_dpi: "240",
    debug_file: "/dev/null",
  });
  return worker;
}

async function readNow(model: Model, picture: Blob): Promise<Line[]> {
  const worker = idle[model].pop() ?? (await startWorker(model));
  try {
    const { data } = await worker.recognize(picture, {}, { text: false, blocks: true });
    idle[model].push(worker);
    return (data.blocks ?? []).flatMap((block) => block.paragraphs).flatMap(({ lines }) => lines);
  } catch (error) {
    await worker.terminate();
    throw error;
  }
}

export async function readLines(model: Model, picture: Blob): Promise<Line[]> {
  while (atWork.size >= CORES) await Promise.race(atWork);
  const reading = readNow(model, picture);
  const ended: Promise<unknown> = Promise.allSettled([reading]).then(() => atWork.delete(ended));
  atWork.add(ended);
  return reading;
}

// Puts a page's own content between two streams of ours. Hidden text goes before it, where the
// graphics state is still clean, so that only a page with marks has to be read.
import type { PDFDict, PDFObject } from "pdf-lib";

import type { Line } from "@/types/text";

import { drawHiddenLine, type Kit } from "../draw/hiddenText";
import { drawMark, type ReadyMark } from "../draw/marks";
import { numbers } from "../draw/operands";
import { shownToPdf } from "../read/boxes";
import { contentsOf, skim } from "../read/content";
import { ifSound } from "../read/parser";
import type { Reader } from "../read/reader";
import { deflate } from "../write/deflate";
import type { Writer } from "../write/writer";

export interface Additions {
  marks: ReadyMark[];
  hidden: Line[];
}

/** Gives the page's new Contents. */
export async function surround(
  pdf: Reader,
  writer: Writer,
  page: PDFDict,
  { hidden, underMarks, marks }: Additions & { underMarks: string[] },
  kit: Kit,
): Promise<PDFObject[]> {
  const contents = await contentsOf(pdf, page);
  const enter = `q ${numbers(...(await shownToPdf(pdf, page)))} cm`;
  const isMarked = marks.length > 0;
  // 8.4.2 wants q and Q balanced, but many writers leave some open, and with them a matrix or a clip.
  const { depth = 0, lowest = 0 } = (await ifSound(skim(pdf, isMarked ? contents : []))) ?? {};
  const saves = isMarked ? 1 - lowest : 0;

  function* before() {
    yield enter;
    for (const line of hidden) yield drawHiddenLine(line, kit);
    yield `Q${" q".repeat(saves)}`;
  }

  function* after() {
    yield "\nQ".repeat(saves + depth);
    yield* underMarks;
    yield enter;
    for (const mark of marks) yield drawMark(mark, kit);
    yield "Q";
  }

  const put = async (steps: Iterable<string>) =>
    writer.putStream(...(await deflate(steps, pdf.pace)));
  return [await put(before()), ...contents, ...(isMarked ? [await put(after())] : [])];
}

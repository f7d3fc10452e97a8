// The forms that annotations show (12.5.5).
import { PDFDict, PDFName, type PDFObject } from "pdf-lib";

import type { Rect } from "@/types/geometry";

import { readBox, readNumbers, transformed } from "../read/boxes";
import type { Reader } from "../read/reader";
import { entry } from "../read/values";
import { make } from "../write/objects";
import type { Writer } from "../write/writer";

/** Undefined for a stream that `Do` could not draw. */
async function boundsOfForm(pdf: Reader, form?: PDFObject): Promise<Rect | undefined> {
  const box = (await pdf.get(form, "Subtype")) && (await readBox(pdf, form, "BBox"));
  return box && transformed(box, await readNumbers(pdf, form, "Matrix"));
}

/** The form that an annotation shows now, and the matrix that fits it to its rectangle. */
export async function appearanceOf(pdf: Reader, annotation: PDFDict, rect: Rect) {
  const normal = entry(await pdf.get(annotation, "AP"), "N");
  const [states, state] = [await pdf.resolve(normal), await pdf.get(annotation, "AS")];
  const form = states instanceof PDFDict && state instanceof PDFName ? states.get(state) : normal;
  const from = await boundsOfForm(pdf, form);
  if (!from) return null;
  const [across, up] = [rect.w / from.w, rect.h / from.h];
  const matrix = [across, 0, 0, up, rect.x - from.x * across, rect.y - from.y * up];
  return matrix.every(Number.isFinite) ? { form, matrix } : null;
}

/** Wraps a form, or each one in a dictionary of them, so that it is drawn in a blend mode (11.3.5). */
export async function blended(
  pdf: Reader,
  writer: Writer,
  given: PDFObject,
  BM: string,
): Promise<PDFObject> {
  const forms = await pdf.resolve(given);
  if (!(forms instanceof PDFDict)) return blendedForm(pdf, writer, given, BM);
  const wrapped = make.obj({});
  for (const [state, form] of forms.entries()) {
    wrapped.set(state, await blendedForm(pdf, writer, form, BM));
  }
  return wrapped;
}

async function blendedForm(pdf: Reader, writer: Writer, Own: PDFObject, BM: string) {
  const box = await boundsOfForm(pdf, Own);
  if (!box) return Own;
  // 12.7.3.3: a reader that fills a field replaces what lies between these two marks.
  const wrapper = make.stream("/Tx BMC q /Blend gs /Own Do Q EMC", {
    Subtype: "Form",
    BBox: [box.x, box.y, box.x + box.w, box.y + box.h],
    Resources: { XObject: { Own }, ExtGState: { Blend: { BM } } },
  });
  return writer.put(wrapper);
}

// Small PDFs, each made to show one thing.
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import path from "node:path";

import { PDFDocument, PDFName, StandardFonts } from "pdf-lib";

/** Each page is its content stream, in which /F is Helvetica, and any entries of its dictionary. */
export async function pdfOf(pages, finish = () => {}) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const { content = "", ...entries } of pages) {
    const { node } = pdf.addPage([300, 400]);
    node.setFontDictionary(PDFName.of("F"), font.ref);
    node.addContentStream(pdf.context.register(pdf.context.stream(content)));
    for (const [key, value] of Object.entries(entries)) {
      node.set(PDFName.of(key), pdf.context.obj(value));
    }
  }
  finish(pdf);
  return pdf.save({
    addDefaultPage: false,
    useObjectStreams: false,
    updateFieldAppearances: false,
  });
}

export const saying = (words, x = 60, y = 300) => ({
  content: `BT /F 20 Tf ${x} ${y} Td (${words}) Tj ET\n`,
});

export const onDisk = (ctx, stored) => path.join(ctx.device.root, stored);

export async function store(ctx, bytes) {
  const stored = `documents/${randomUUID()}.pdf`;
  await ctx.files.write(stored, await bytes);
  return stored;
}

export const withOwnerPassword = (file) =>
  execFileSync("qpdf", ["--encrypt", "", "owner", "256", "--modify=none", "--", file, "-"]);

// `npm run samples`: draws the sample files again. The protected PDF needs qpdf.
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";

import { A4 } from "@/constants/limits";
import { PDFDocument as PrintedPdf, type SKRSContext2D } from "@napi-rs/canvas";
import { PDFDocument } from "pdf-lib";

import { photograph, type Shot } from "./photo";
import { flatSheet, printSheet, type Sheet } from "./sheet";
import { CARD_BACK, CARD_FRONT, INVOICE, LETTER, NOTICE } from "./texts";

const at = (name: string) => `dev/public/samples/${name}`;

function writePhoto(name: string, sheet: Sheet, shot: Shot): void {
  writeFileSync(at(name), photograph(flatSheet(sheet, 1600), shot));
}

function writePrinted(name: string, sheets: Sheet[]): void {
  const pdf = new PrintedPdf();
  for (const sheet of sheets) {
    printSheet(pdf.beginPage(A4.width, A4.height) as SKRSContext2D, sheet);
    pdf.endPage();
  }
  writeFileSync(at(name), pdf.close());
}

async function writeScanned(name: string, sheet: Sheet): Promise<void> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const picture = await pdf.embedJpg(new Uint8Array(flatSheet(sheet, 1654).encodeSync("jpeg", 70)));
  pdf.addPage([A4.width, A4.height]).drawImage(picture, A4);
  writeFileSync(at(name), await pdf.save());
}

writePhoto("invoice.jpg", INVOICE, { tilt: -5 });
writePhoto("notice.jpg", NOTICE, { shadow: 0.5 });
writePhoto("letter.jpg", LETTER, { turn: 180, tilt: 2 });
writePhoto("card-front.jpg", CARD_FRONT, { tilt: -4 });
writePhoto("card-back.jpg", CARD_BACK, {});
writePrinted("Office papers.pdf", [INVOICE, NOTICE, LETTER]);
execFileSync("qpdf", [
  "--encrypt",
  "tipan",
  "tipan",
  "256",
  "--",
  at("Office papers.pdf"),
  at("Protected.pdf"),
]);
void writeScanned("Scanned notice.pdf", NOTICE);

// The app's line at the foot of a scanned page: a form and a link that both carry one name, by
// which a copy can leave them off, whatever file the page has been merged into since.
import { type PDFDict, type PDFRef, PDFString, StandardFontEmbedder } from "pdf-lib";

import { A4 } from "@/constants/limits";

import { make } from "./objects";
import type { Writer } from "./writer";
import { numbers } from "../draw/operands";

export const FOOTER_NAME = "TipanFooter";

/** The foot of the page that a picture leaves free, in points. */
export const FOOTER_HEIGHT = 24;

const FONT_SIZE = 7;
const BASELINE = 12;
/** The lightest grey that keeps a contrast of 4.5 on white. */
const GREY = 0.45;

export interface Footer {
  form: PDFRef;
  /** 12.5.2: pages may not share an annotation, so each writes its own copy. */
  link: PDFDict;
}

type FontName = Parameters<typeof StandardFontEmbedder.for>[0];

export async function putFooter(writer: Writer, address: string): Promise<Footer> {
  // 9.6.2.2: every reader has Helvetica, so it costs no bytes.
  const font = StandardFontEmbedder.for("Helvetica" as FontName);
  const line = `Scanned with Tipan · ${address.replace(/^https:\/\//, "")}`;
  // Letter by letter, since pdf-lib would count kerning that is not drawn.
  const width = [...line].reduce((sum, one) => sum + font.widthOfTextAtSize(one, FONT_SIZE), 0);
  const left = (A4.width - width) / 2;
  const F = { Type: "Font", Subtype: "Type1", BaseFont: "Helvetica", Encoding: "WinAnsiEncoding" };
  const form = make.flateStream(
    `${GREY} g BT /F ${FONT_SIZE} Tf ${numbers(left, BASELINE)} Td ${font.encodeText(line)} Tj ET`,
    { Subtype: "Form", BBox: [0, 0, A4.width, FOOTER_HEIGHT], Resources: { Font: { F } } },
  );
  const link = make.obj({
    Type: "Annot",
    Subtype: "Link",
    NM: PDFString.of(FOOTER_NAME),
    Rect: [left, BASELINE - FONT_SIZE / 2, left + width, BASELINE + FONT_SIZE].map(Math.round),
    Border: [0, 0, 0],
    A: { S: "URI", URI: PDFString.of(address) },
  });
  return { form: await writer.put(form), link };
}

// A page that shows one picture: a JPEG ground, with each ink as a stencil over it.
import { JpegEmbedder, type PDFDict, type PDFRef } from "pdf-lib";

import type { EncodedPage, InkLayer, PictureLayer } from "@/types/calls/imaging";
import type { FileStore } from "@/types/files";
import type { Rect, Size } from "@/types/geometry";

import { type Footer, FOOTER_NAME } from "./footer";
import { make } from "./objects";
import type { Writer } from "./writer";
import { numbers, rgb } from "../draw/operands";

interface PicturePage {
  sheet: Size;
  encoded: EncodedPage;
  picture: Rect;
  footer?: Footer;
}

async function putGround(writer: Writer, files: FileStore, { path }: PictureLayer) {
  const data = await files.read(path);
  const jpeg = await JpegEmbedder.for(data);
  const dict = make.obj({
    Subtype: "Image",
    Width: jpeg.width,
    Height: jpeg.height,
    ColorSpace: jpeg.colorSpace,
    BitsPerComponent: jpeg.bitsPerComponent,
    Filter: "DCTDecode",
  });
  return writer.putStream(dict, data);
}

/** 8.9.6.2: a stencil paints its zeros, which is what the fax filter gives for black. */
async function putInk(writer: Writer, files: FileStore, { path, width, height }: InkLayer) {
  const dict = make.obj({
    Subtype: "Image",
    Width: width,
    Height: height,
    ImageMask: true,
    BitsPerComponent: 1,
    Filter: "CCITTFaxDecode",
    DecodeParms: { K: -1, Columns: width, Rows: height },
  });
  return writer.putStream(dict, await files.read(path));
}

/** Writes all that the page points at, and gives the page itself. */
export async function picturePage(
  writer: Writer,
  files: FileStore,
  { sheet, encoded, picture, footer }: PicturePage,
): Promise<PDFDict> {
  const { x, y, w, h } = picture;
  const XObject: Record<string, PDFRef> = {};
  const steps = [`q ${numbers(w, 0, 0, h, x, sheet.height - y - h)} cm`];
  const paint = (name: string, ref: PDFRef) => {
    XObject[name] = ref;
    steps.push(`/${name} Do`);
  };

  if (encoded.ground) paint("Ground", await putGround(writer, files, encoded.ground));
  for (const [index, ink] of encoded.inks.entries()) {
    steps.push(`${rgb(ink.color)} rg`);
    paint(`Ink${index}`, await putInk(writer, files, ink));
  }
  steps.push("Q");
  if (footer) paint(FOOTER_NAME, footer.form);

  return make.obj({
    Type: "Page",
    MediaBox: [0, 0, sheet.width, sheet.height],
    Resources: { XObject },
    Contents: await writer.put(make.stream(steps.join("\n"))),
    Annots: footer && [await writer.put(footer.link)],
  });
}

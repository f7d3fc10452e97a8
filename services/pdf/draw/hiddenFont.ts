// The font of invisible text. Its codes say nothing about shapes, so text stays in the order in
// which it is typed, which a shaped Devanagari font cannot offer.
import { PDFHexString, type PDFRef, PDFString } from "pdf-lib";

import { ADVANCE, blankFont, EM } from "./blankFont";
import { make } from "../write/objects";
import type { Writer } from "../write/writer";

const NAME = "TipanHidden";
/** Table 123: fixed pitch and symbolic. */
const FLAGS = 5;
/** The most that one block of a CMap may hold. */
const BLOCK = 100;
/** pdf.js drops a joiner that has a code to itself, so it shares that of the sign before it. */
const CHARACTER = /[^][\u200C\u200D]?/gu;

/** Gives each character a code of four hex digits when it is first used. */
export type Codes = Map<string, string>;

export function encode(text: string, codes: Codes): string[] {
  return (text.match(CHARACTER) ?? []).map((character) => {
    const code = codes.get(character) ?? (codes.size + 1).toString(16).padStart(4, "0");
    codes.set(character, code);
    return code;
  });
}

/** 9.10.3. */
function toUnicode(codes: Codes): string {
  const utf16 = (text: string) => PDFHexString.fromText(text).asString().replace(/^FEFF/, "");
  const pairs = [...codes].map(([text, code]) => `<${code}> <${utf16(text)}>`);
  const blocks = [];
  while (pairs.length > 0) {
    const block = pairs.splice(0, BLOCK);
    blocks.push(`${block.length} beginbfchar`, ...block, "endbfchar");
  }
  return [
    "/CIDInit /ProcSet findresource begin 12 dict begin begincmap",
    "/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def",
    "/CMapName /Adobe-Identity-UCS def /CMapType 2 def",
    "1 begincodespacerange <0000> <ffff> endcodespacerange",
    ...blocks,
    "endcmap CMapName currentdict /CMap defineresource pop end end",
  ].join("\n");
}

/** Written last, once all the codes are known. */
export async function putHiddenFont(writer: Writer, ref: PDFRef, codes: Codes): Promise<void> {
  const program = blankFont();
  const descriptor = make.obj({
    Type: "FontDescriptor",
    FontName: NAME,
    Flags: FLAGS,
    FontBBox: [0, 0, ADVANCE, EM],
    ItalicAngle: 0,
    Ascent: EM,
    // Readers take 0 for unknown, and put in a guess of their own.
    Descent: -1,
    CapHeight: EM,
    StemV: 0,
    FontFile2: await writer.put(make.flateStream(program, { Length1: program.length })),
  });
  const allToGlyphOne = Uint8Array.from({ length: 2 * (codes.size + 1) }, (_, at) => at % 2);
  const glyphs = make.obj({
    Type: "Font",
    Subtype: "CIDFontType2",
    BaseFont: NAME,
    CIDSystemInfo: {
      Registry: PDFString.of("Adobe"),
      Ordering: PDFString.of("Identity"),
      Supplement: 0,
    },
    FontDescriptor: await writer.put(descriptor),
    DW: ADVANCE,
    CIDToGIDMap: await writer.put(make.flateStream(allToGlyphOne)),
  });
  const font = make.obj({
    Type: "Font",
    Subtype: "Type0",
    BaseFont: NAME,
    Encoding: "Identity-H",
    DescendantFonts: [await writer.put(glyphs)],
    ToUnicode: await writer.put(make.flateStream(toUnicode(codes))),
  });
  await writer.put(font, ref);
}

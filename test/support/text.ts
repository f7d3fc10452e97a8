// Documents made straight from their words, for tests that are about text and not about files.
import { A4 } from "@/constants/limits";
import { NO_TEXT } from "@/core/text/readings";
import type { Context } from "@/services/context";
import { addDocument, getPages, type NewPage } from "@/services/library";
import { writePageText } from "@/services/text";
import type { PageTextRecord } from "@/types/text";

/** Lines set 20 pt apart, in letters 6 pt wide and 12 pt tall. */
export const typeset = (text: string, { left = 50, top = 100 } = {}) =>
  text
    .split("\n")
    .map((line, row) => ({
      words: [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
        text: word,
        box: { x: left + 6 * index, y: top + 20 * row, w: 6 * word.length, h: 12 },
      })),
    }))
    .filter(({ words }) => words.length > 0);

export const withLayer = (text: string) => ({ ...NO_TEXT, layer: typeset(text), sound: true });

export const withOcr = (text: string, layer = ""): PageTextRecord => ({
  ...NO_TEXT,
  layer: typeset(layer),
  recognised: [{ lang: "mr", confidence: 0.9, lines: typeset(text) }],
});

/** A page for each text; a string is a sound text layer. Gives the document with its pages. */
export async function addTexts(
  ctx: Context,
  name: string,
  ...texts: (string | PageTextRecord | null)[]
) {
  const pages = texts.map((): NewPage => ({
    id: ctx.device.system.newId(),
    ...A4,
    rotation: 0,
    edited: false,
    footer: false,
    imagePath: null,
    picture: null,
  }));
  const facts = { name, docDate: new Date().toISOString(), source: "import" } as const;
  const document = await addDocument(ctx, facts, async (folder) => ({
    filePath: `${folder}/document.pdf`,
    thumbPath: `${folder}/thumbnail.jpg`,
    pages,
    async alongside(tx) {
      for (const [at, text] of texts.entries())
        await writePageText(tx, pages[at].id, typeof text === "string" ? withLayer(text) : text);
    },
  }));
  return { ...document, pages: await getPages(ctx.db, document.id) };
}

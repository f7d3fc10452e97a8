// Documents made straight from their words, for tests that are about text and not about files.
import { NO_TEXT } from "@/core/text/readings";
import { addDocument, getPages } from "@/services/library";
import { writePageText } from "@/services/text";

/** Lines set 20 pt apart, in letters 6 pt wide and 12 pt tall. */
export const typeset = (text, { left = 50, top = 100 } = {}) =>
  text
    .split("\n")
    .map((line, row) => ({
      words: [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
        text: word,
        box: { x: left + 6 * index, y: top + 20 * row, w: 6 * word.length, h: 12 },
      })),
    }))
    .filter(({ words }) => words.length > 0);

export const withLayer = (text) => ({ ...NO_TEXT, layer: typeset(text), sound: true });

export const withOcr = (text, layer = "") => ({
  ...NO_TEXT,
  layer: typeset(layer),
  recognised: [{ lang: "mr", confidence: 0.9, lines: typeset(text) }],
});

/** A page for each text; a string is a sound text layer. Gives the document with its pages. */
export async function addTexts(ctx, name, ...texts) {
  const pages = texts.map(() => ({
    id: ctx.device.system.newId(),
    ...{ width: 595, height: 842, rotation: 0, edited: false, footer: false },
  }));
  const facts = { name, docDate: new Date().toISOString(), source: "import" };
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

import { importPdf } from "@/services/import";
import { getPages } from "@/services/library";
import { whenRead } from "@/services/ocr";
import { shownLines } from "@/services/text";
import { recognised, sample, startApp } from "@/test/support/device";

const TEXT = ["सर्व नागरिकांना कळविण्यात येते की पुढील सोमवारी सकाळी ग्रामसभा होईल"];

/** Imports a scan that reads as scraps unless it is given this turn, and gives its first line. */
async function firstLine(ctx, upright) {
  const redraw = jest.spyOn(ctx.device.images, "redraw");
  ctx.device.recogniser.read = async (path, script) => {
    const turn = redraw.mock.calls.find(([, to]) => to === path)?.[2].turn ?? 0;
    return script === "latin" ? [] : recognised(TEXT, { confidence: turn === upright ? 1 : 0.2 });
  };
  const { id } = await importPdf(ctx, sample("Scanned notice.pdf"), { ocr: true });
  await whenRead(ctx, id);
  const [page] = await getPages(ctx.db, id);
  return (await shownLines(ctx.db, page.id))[0];
}

test("words are stored in points on the page as shown, even if it was read turned", async () => {
  const ctx = await startApp();
  const { x, y, w, h } = (await firstLine(ctx, 0)).words[0].box;
  expect(x).toBeCloseTo((100 * 842) / 2800, 0);
  expect(await ctx.db.all("SELECT * FROM ocrBlocks")).toMatchObject([
    { id: expect.stringMatching(/^[\da-f-]{36}$/), text: TEXT[0], lang: "mr", confidence: 1 },
  ]);

  const turned = await firstLine(ctx, 180);
  expect(turned.turn).toBe(180);
  expect(turned.words[0].box.x).toBeCloseTo(595 - x - w, 0);
  expect(turned.words[0].box.y).toBeCloseTo(842 - y - h, 0);
});

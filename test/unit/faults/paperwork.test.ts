import { backUp, restore } from "@/services/backup";
import { addShot, finishedPages, saveDraft } from "@/services/draft";
import { importPdf } from "@/services/import";
import { deleteDocuments, getPages } from "@/services/library";
import { extractPages, mergeDocuments, rearrangeDocument } from "@/services/pages";
import { sample } from "@/test/support/device";
import { testUnderFaults } from "@/test/support/faults/sweep";
import { annotate, share, smallPhoto } from "@/test/support/library";
import { saveChoices, scanDocument } from "@/test/support/scan";
import { picked } from "@/test/support/storage";

async function prepare(ctx) {
  const photo = smallPhoto(ctx.device);
  const lost = await scanDocument(ctx, [photo], { name: "Lost" });
  await backUp(ctx, ctx.device.sharing.downloads);
  await deleteDocuments(ctx, [lost.id]);

  const scan = await scanDocument(ctx, [photo, photo], { name: "Bill" });
  const imported = await importPdf(ctx, sample("Scanned notice.pdf"), { ocr: false });
  await annotate(ctx, scan.id);
  for (const card of [false, true]) await addShot(ctx, photo, { card });
  await finishedPages(ctx, null);
  const swapped = (await getPages(ctx.db, scan.id))
    .map(({ id }, at) => ({ id, turn: at * 90 }))
    .reverse();
  return { scan: scan.id, imported: imported.id, swapped, archive: picked(ctx.device.sent[0]) };
}

testUnderFaults(prepare, {
  "saving a bill and an ID card as a pile": {
    stepwise: true,
    usesEngine: true,
    run: (ctx) => saveDraft(ctx, saveChoices({ name: "Pile", separate: true, ocr: false })),
  },
  rearranging: {
    usesEngine: true,
    run: (ctx, { scan, swapped }) => rearrangeDocument(ctx, scan, swapped),
  },
  extracting: {
    usesEngine: true,
    run: (ctx, { scan, swapped }) => extractPages(ctx, scan, swapped.slice(1)),
  },
  merging: {
    usesEngine: true,
    run: (ctx, { scan, imported }) => mergeDocuments(ctx, [scan, imported]),
  },
  "fitting a size": {
    usesEngine: true,
    changesNothing: true,
    run: (ctx, { imported }) => share(ctx, imported, { maxBytes: 100_000 }),
  },
  "backing up": {
    usesEngine: true,
    changesNothing: true,
    run: (ctx) => backUp(ctx, ctx.device.sharing.downloads),
  },
  restoring: { run: (ctx, { archive }) => restore(ctx, archive) },
});

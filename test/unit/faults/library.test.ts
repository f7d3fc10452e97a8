import { duplicateDocument, renameDocument } from "@/services/catalogue";
import { addShot, finishedPages, saveDraft } from "@/services/draft";
import { importPdf } from "@/services/import";
import { deleteAllDocuments, deleteDocuments } from "@/services/library";
import { continueReading } from "@/services/ocr";
import { sample } from "@/test/support/device";
import { testUnderFaults } from "@/test/support/faults/sweep";
import { annotate, share, smallPhoto } from "@/test/support/library";
import { saveChoices, scanDocument } from "@/test/support/scan";

async function prepare(ctx) {
  const photo = smallPhoto(ctx.device);
  const bill = await scanDocument(ctx, [photo], { name: "Bill" });
  const unread = await scanDocument(ctx, [photo, photo], { name: "Unread", ocr: false });
  await annotate(ctx, bill.id);
  await addShot(ctx, photo);
  await finishedPages(ctx, null);
  return { photo, bill: bill.id, unread: unread.id };
}

testUnderFaults(prepare, {
  shoot: { usesEngine: true, run: (ctx, { photo }) => addShot(ctx, photo) },
  save: { run: (ctx) => saveDraft(ctx, saveChoices({ name: "New" })) },
  import: {
    usesEngine: true,
    run: (ctx) => importPdf(ctx, sample("Scanned notice.pdf"), { ocr: true }),
  },
  OCR: { run: (ctx, { unread }) => continueReading(ctx, unread) },
  annotate: { run: (ctx, { unread }) => annotate(ctx, unread) },
  export: { usesEngine: true, changesNothing: true, run: (ctx, { bill }) => share(ctx, bill) },
  rename: { run: (ctx, { bill }) => renameDocument(ctx, bill, "पावती") },
  duplicate: { run: (ctx, { bill }) => duplicateDocument(ctx, bill) },
  delete: { run: (ctx, { bill }) => deleteDocuments(ctx, [bill]) },
  "delete all": { run: deleteAllDocuments },
});

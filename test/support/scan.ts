// Scans photos into a document, as Capture and the Save dialog do.
import { addPhotos, saveDraft } from "@/services/draft";
import { whenRead } from "@/services/ocr";

export const saveChoices = (choices = {}) => ({
  name: "",
  date: new Date(),
  languages: ["hi", "mr", "en"],
  ocr: true,
  ...choices,
});

/** Returns once the document has been read. */
export async function scanDocument(ctx, files, choices) {
  await addPhotos(ctx, files);
  const [document] = await saveDraft(ctx, saveChoices(choices));
  await whenRead(ctx, document.id);
  return document;
}

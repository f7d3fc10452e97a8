// Scans photos into a document, as Capture and the Save dialog do.
import path from "node:path";

import { addPhotos, saveDraft } from "@/services/draft";
import { whenRead } from "@/services/ocr";

import { startApp, testDevice } from "./device";
import { numberedPhoto, watchfulRecogniser } from "./numbered";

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

/** An app whose recogniser reads the numbered pages, with short ways to what tests ask of it. */
export async function startScanner(platform) {
  const device = testDevice();
  device.recogniser = watchfulRecogniser(device, platform);
  const ctx = await startApp(device);
  const photo = (number) => device.outside(`${number}.jpg`, numberedPhoto(number));
  return {
    ctx,
    device,
    photo,
    scan: (numbers, choices) => scanDocument(ctx, numbers.map(photo), choices),
    fileOf: ({ filePath }) => path.join(device.root, filePath),
  };
}

/** Holds back every call of a method until `release`. `reached` settles at the first one. */
export function holdBack(owner, method) {
  const real = owner[method];
  let [reach, release] = [];
  const reached = new Promise((resolve) => (reach = resolve));
  const released = new Promise((resolve) => (release = resolve));
  owner[method] = async (...values) => {
    reach();
    await released;
    return real(...values);
  };
  return { reached, release };
}

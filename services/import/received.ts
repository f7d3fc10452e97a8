// Parts what other apps send into photos and PDFs. Chat apps often give no type, or a vague one.
import { MIME } from "@/constants/files";
import { MB } from "@/constants/limits";
import type { OutsideFile } from "@/types/files";

import type { Context } from "../context";
import { hasPdfHeader } from "./checks";

const LINK = /^\s*(https?|ftp):/i;
const PHOTO_ENDING = /\.(jpe?g|png|webp|hei[cf])$/i;
const ANY_ENDING = /\.[a-z]{2,4}$/i;

/** No photo is larger, and so much is copied before a progress bar would be missed. */
const MAX_PHOTO_BYTES = 50 * MB;

/** Whatever is no photo counts as a PDF, since the import says what is wrong with it. */
function toldKind({ mimeType, name, size }: OutsideFile) {
  if (mimeType === MIME.pdf) return "pdfs";
  if (mimeType?.startsWith("image/") || PHOTO_ENDING.test(name)) return "photos";
  return ANY_ENDING.test(name) || !size || size > MAX_PHOTO_BYTES ? "pdfs" : null;
}

/**
 * A file that does not tell its kind is brought into `scratch` and looked at. Links are dropped:
 * opening one needs the network.
 */
export async function sortReceived({ files }: Context, received: OutsideFile[], scratch: string) {
  const sorted: Record<"photos" | "pdfs", OutsideFile[]> = { photos: [], pdfs: [] };
  for (const [at, file] of received.filter(({ uri }) => !LINK.test(uri)).entries()) {
    const kind = toldKind(file);
    if (kind) {
      sorted[kind].push(file);
    } else {
      const path = `${scratch}/${at}`;
      await files.bringIn(file, path);
      const isPdf = await hasPdfHeader(files, path);
      sorted[isPdf ? "pdfs" : "photos"].push({ ...file, uri: files.uri(path) });
    }
  }
  return sorted;
}

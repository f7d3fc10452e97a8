// The name under which a document leaves the app.
import { cutName } from "./rules";

/** What Android's and iOS's file systems allow. A Devanagari letter takes three. */
const MAX_FILE_NAME_BYTES = 255;

/** `ending` is kept whole, as in ".pdf" or " (2).pdf". */
export function fileNameFor(name: string, ending: string): string {
  const encoder = new TextEncoder();
  // A leading dot would hide the file from the user.
  const shown = name.replace(/^\./, "_.");
  const fits = (start: string) => encoder.encode(start + ending).length <= MAX_FILE_NAME_BYTES;
  return cutName(shown, fits) + ending;
}

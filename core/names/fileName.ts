// The name under which a document leaves the app.
import { cutName, nameKey } from "./rules";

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

/** Names files that go out together. Two long names can be cut to the same 255 bytes. */
export function createFileNamer(): typeof fileNameFor {
  const taken = new Set<string>();
  return (name, ending) => {
    let fileName = fileNameFor(name, ending);
    for (let count = 2; taken.has(nameKey(fileName)); count++) {
      fileName = fileNameFor(name, ` (${count})${ending}`);
    }
    taken.add(nameKey(fileName));
    return fileName;
  };
}

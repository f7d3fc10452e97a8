// Reads parts of a file without waiting, as PDFium demands. A WebView makes a Blob by copying the
// whole file, so a large one is read in place wherever the WebView honours ranges.
import { FOLDERS } from "@/constants/files";
import { MB } from "@/constants/limits";

import type { Ranges } from "./task";
import { addressIn } from "../host/address";

declare const FileReaderSync: new () => { readAsArrayBuffer(blob: Blob): ArrayBuffer };

/** Up to here a copy takes a few frames, and each read from it is quicker than a request. */
const COPIED_UP_TO = 8 * MB;

/** The phone's host page names its worker so. Other hosts hand over Blobs that copy nothing. */
const dataFolder: string | undefined = self.name;

let honoursRanges: boolean | undefined;

function request(address: string, waits: boolean): XMLHttpRequest {
  const opened = new XMLHttpRequest();
  opened.open("GET", address, !waits);
  opened.responseType = "arraybuffer";
  return opened;
}

function readRange(address: string, from: number, to: number): Uint8Array {
  if (to <= from) return new Uint8Array();
  const reading = request(address, true);
  reading.setRequestHeader("Range", `bytes=${from}-${to - 1}`);
  reading.send();
  return new Uint8Array(reading.response);
}

/** Chromium does. WebKit promises nothing, so it is tried on a file of our own. */
function tryRange(folder: string): boolean {
  try {
    return readRange(addressIn(folder, `${FOLDERS.engine}/host.html`), 1, 2).length === 1;
  } catch {
    return false;
  }
}

/** A file's answer has no length header, but its first progress event gives the total. */
function sizeAt(address: string): Promise<number> {
  return new Promise((resolve) => {
    const reading = request(address, false);
    reading.onprogress = reading.onloadend = ({ total }) => {
      resolve(total);
      reading.abort();
    };
    reading.send();
  });
}

/** Null for a file that is better read from a Blob. */
export async function rangesInPlace(path: string): Promise<Ranges | null> {
  if (!dataFolder || !(honoursRanges ??= tryRange(dataFolder))) return null;
  const address = addressIn(dataFolder, path);
  const size = await sizeAt(address);
  if (size <= COPIED_UP_TO) return null;
  return {
    size,
    read: (offset, length) => readRange(address, offset, Math.min(size, offset + length)),
  };
}

export function rangesOf(blob: Blob): Ranges {
  const reader = new FileReaderSync();
  return {
    size: blob.size,
    read: (offset, length) =>
      new Uint8Array(reader.readAsArrayBuffer(blob.slice(offset, offset + length))),
  };
}

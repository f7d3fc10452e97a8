// The checks that need no PDF reader, and so come at once.
import { MAX_PDF_BYTES } from "@/constants/limits";
import { formatBytes } from "@/core/format/bytes";
import { Refusal } from "@/core/jobs";
import type { FileStore } from "@/types/files";

const HEADER = "%PDF";

/** Readers let this many stray bytes come before the header, and mail gateways do add some. */
const HEADER_SLACK = 1024;

export function checkSize(bytes: number): void {
  if (bytes === 0) throw new Refusal("import.empty");
  if (bytes > MAX_PDF_BYTES) {
    const [size, limit] = [bytes, MAX_PDF_BYTES].map(formatBytes);
    throw new Refusal("import.tooLarge", { size, limit });
  }
}

export async function hasPdfHeader(files: FileStore, path: string): Promise<boolean> {
  const start = await files.read(path, { offset: 0, length: HEADER_SLACK + HEADER.length });
  return String.fromCharCode(...start).includes(HEADER);
}

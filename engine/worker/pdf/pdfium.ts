// Starts PDFium, and lends out pieces of its memory.
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";

import { FOLDERS } from "@/constants/files";

import type { Task } from "../task";

export interface Pdfium extends WrappedPdfiumModule {
  /** Room for a call's out-parameters. A page makes thousands of such calls, so it is reused. */
  answer: number;
}

/** The largest answer is a matrix. */
const MATRIX = [0, 0, 0, 0, 0, 0];

export async function startPdfium(task: Task): Promise<Pdfium> {
  const wasm = await task.open(`${FOLDERS.engine}/pdfium.wasm`);
  // Without `locateFile`, the loader works out an address even though it is handed the bytes.
  const lib = await init({ wasmBinary: await wasm.arrayBuffer(), locateFile: (name) => name });
  lib.PDFiumExt_Init();
  return { ...lib, answer: place(lib, MATRIX) };
}

/** Copies a C struct or array of 32-bit members into PDFium's memory. The caller frees it. */
export function place({ pdfium }: WrappedPdfiumModule, members: number[]): number {
  const address = pdfium.wasmExports.malloc(4 * members.length);
  pdfium.HEAPU32.set(members, address / 4);
  return address;
}

export function withPlaced<Result>(
  lib: Pdfium,
  members: number[],
  work: (address: number) => Result,
): Result {
  const address = place(lib, members);
  try {
    return work(address);
  } finally {
    lib.pdfium.wasmExports.free(address);
  }
}

/** The floats that a call writes through its out-parameter; zeros where it writes none. */
export function readFloats(
  lib: Pdfium,
  count: number,
  call: (address: number) => void,
): Float32Array {
  const start = lib.answer / 4;
  lib.pdfium.HEAPF32.fill(0, start, start + count);
  call(lib.answer);
  return lib.pdfium.HEAPF32.slice(start, start + count);
}

/** The indexes of what PDFium has counted. A failed count is -1, and gives none. */
export function upTo(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

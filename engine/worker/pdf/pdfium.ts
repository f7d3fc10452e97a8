// Starts PDFium, and lends out pieces of its memory.
import { init, type WrappedPdfiumModule } from "@embedpdf/pdfium";

import { FOLDERS } from "@/constants/files";

import type { Task } from "../task";

export type Pdfium = WrappedPdfiumModule;

export async function startPdfium(task: Task): Promise<Pdfium> {
  const wasm = await task.open(`${FOLDERS.engine}/pdfium.wasm`);
  // Without `locateFile`, the loader works out an address even though it is handed the bytes.
  const lib = await init({ wasmBinary: await wasm.arrayBuffer(), locateFile: (name) => name });
  lib.PDFiumExt_Init();
  return lib;
}

/** Copies a C struct or array of 32-bit members into PDFium's memory. The caller frees it. */
export function place({ pdfium }: Pdfium, members: number[]): number {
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
export function readFloats(lib: Pdfium, count: number, call: (address: number) => void): number[] {
  const zeros = new Array<number>(count).fill(0);
  return withPlaced(lib, zeros, (address) => {
    call(address);
    return zeros.map((_, at) => lib.pdfium.HEAPF32[address / 4 + at]);
  });
}

/** The indexes of what PDFium has counted. A failed count is -1, and gives none. */
export function upTo(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

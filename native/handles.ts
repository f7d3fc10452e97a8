// Reads and writes through a file's handle, which is never left open.
import { type File, type FileHandle, FileMode } from "expo-file-system";

function withHandle<Result>(file: File, mode: FileMode, work: (handle: FileHandle) => Result) {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export function readRange(file: File, { offset, length }: { offset: number; length: number }) {
  return withHandle(file, FileMode.ReadOnly, (handle) => {
    handle.offset = offset;
    return handle.readBytes(length);
  });
}

/** On a full disk, File.write stops short in silence on Android and crashes on iOS. */
export function writeBytes(file: File, bytes: Uint8Array, mode: FileMode): void {
  if (!file.exists) file.create();
  withHandle(file, mode, (handle) => handle.writeBytes(bytes));
}

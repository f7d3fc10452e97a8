// The app's data folder, and the files that come into it and go out of it.
import type { Rect, Rotation, Size } from "./geometry";

/** A file that is not ours yet: a shot, a picked file, or one sent by another app. */
export interface OutsideFile {
  uri: string;
  name: string;
  /** Null where the sender does not say. */
  size: number | null;
  mimeType: string | null;
}

/** Paths are relative to the data folder. Whatever writes also makes the folders above it. */
export interface FileStore {
  /** Null when there is no such file. */
  size(path: string): Promise<number | null>;
  /** A range that passes the end of the file is cut short. */
  read(path: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Makes the file if it is missing. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
  /** The paths of all files below a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  bringIn(file: OutsideFile, to: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** An address from which image views and the reader can load the file. */
  uri(path: string): string;
  /** Removes what the camera, the pickers and other apps left outside the data folder. */
  clearLeftovers(): Promise<void>;
}

/** Applied in this order, after the EXIF orientation. */
export interface Redraw {
  crop?: Rect;
  /** The picture is shrunk to this many pixels on its longer side, and never enlarged. */
  maxSide?: number;
  turn?: Rotation;
  /** From 0 to 1. */
  quality: number;
}

export interface ImageTools {
  /** Writes a JPEG with no orientation tag, off the JS thread. Rejects on an unreadable picture. */
  redraw(from: string, to: string, how: Redraw): Promise<Size>;
}

/** A place outside the app where the user keeps files. */
export interface Destination {
  /** The folder's name, to tell the user where a file went. */
  label: string;
  /** Copies a file out under its own name, or a free variant of it, and gives the name used. */
  save(path: string, mimeType: string): Promise<string>;
}

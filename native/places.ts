// Where the app's files lie. iOS moves these folders at each update, so no address is ever stored.
import { Directory, File, Paths } from "expo-file-system";

export const dataFolder = new Directory(Paths.document, "data");

/** Files from other apps wait here until they are brought in. */
export const receivedFolder = new Directory(Paths.cache, "Received");

/** Encoded here, since the library leaves "[" and "]" bare and Android's URI class refuses them. */
export function uriIn(folder: Directory, path: string): string {
  return folder.uri + path.split("/").map(encodeURIComponent).join("/");
}

export const uriOf = (path: string) => uriIn(dataFolder, path);

export const fileAt = (path: string) => new File(uriOf(path));

/** For the libraries that take a path and not a URI. */
export const plainPath = ({ uri }: File | Directory) =>
  decodeURIComponent(uri.replace("file://", ""));

export function made(folder: Directory): Directory {
  folder.create({ intermediates: true, idempotent: true });
  return folder;
}

/** A file that is about to be written, with the folders above it made. */
export function placeFor(path: string): File {
  made(new Directory(uriOf(path.replace(/[^/]*$/, ""))));
  return fileAt(path);
}

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

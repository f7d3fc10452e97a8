// Where the host page and its worker find a file of the data folder.

export function addressIn(dataFolder: string, path: string): string {
  const { href } = new URL(path.split("/").map(encodeURIComponent).join("/"), dataFolder);
  // Android, unlike iOS, cannot keep a WebView to one folder.
  if (!href.startsWith(dataFolder)) throw new Error("The path leaves the data folder");
  return href;
}

// The data folder, inside the browser's private file system.

export async function folderAt(names: string[], create = false) {
  let folder = await navigator.storage.getDirectory();
  for (const name of ["data", ...names]) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

export async function placeOf(path: string, create = false) {
  const names = path.split("/");
  return { folder: await folderAt(names.slice(0, -1), create), name: names[names.length - 1] };
}

export async function handleAt(path: string, create = false) {
  const { folder, name } = await placeOf(path, create);
  return folder.getFileHandle(name, { create });
}

export async function fileAt(path: string): Promise<File> {
  return (await handleAt(path)).getFile();
}

export function ifMissing<Fallback>(fallback: Fallback) {
  return (error: Error) => {
    if (error.name !== "NotFoundError") throw error;
    return fallback;
  };
}

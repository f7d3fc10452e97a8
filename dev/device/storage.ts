// The database, the data folder and the image tools, each behind a worker.

import type { Device } from "@/types/device";
import type { Sql } from "@/types/sql";

import { connect } from "./connect";
import type { FileWorker } from "../workers/files";

async function serveStoredFiles(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register("/storedFiles.js");
  const { active } = await serviceWorker.ready;
  if (serviceWorker.controller) return;
  active?.postMessage("claim");
  await new Promise((resolve) => (serviceWorker.oncontrollerchange = resolve));
}

export async function createStorage(): Promise<Pick<Device, "openDatabase" | "files" | "images">> {
  const database = connect<Sql>("database", ["exec", "run", "all"]);
  const { redraw, ...files } = connect<FileWorker>("files", [
    "size",
    "read",
    "write",
    "append",
    "copy",
    "move",
    "remove",
    "list",
    "bringIn",
    "freeBytes",
    "clearLeftovers",
    "redraw",
  ]);
  await serveStoredFiles();
  return {
    openDatabase: async () => database,
    files: { ...files, uri: (path) => `/stored/${encodeURIComponent(path)}` },
    images: { redraw },
  };
}

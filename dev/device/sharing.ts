// Sharing is a download, and a file dropped on the window arrives as if from another app.
import type { Sharing } from "@/types/device";

import { listen } from "./listen";
import { download, outsideFiles } from "./outside";
import { downloads } from "./pickers";

listen("dragover", (event) => event.preventDefault());

export const sharing: Sharing = {
  send: async (path) => void (await download(path)),
  downloads,
  onReceive: (listener) =>
    listen("drop", (event) => {
      event.preventDefault();
      listener(outsideFiles(event.dataTransfer?.files));
    }),
};

// The page itself hosts the engine's worker.
import { FOLDERS } from "@/constants/files";
import { relay } from "@/engine/host/relay";
import type { EngineHost } from "@/types/engine";

import { fileAt } from "../workers/opfs";

async function openFile(path: string): Promise<Blob> {
  return path.startsWith(`${FOLDERS.engine}/`)
    ? (await fetch(`/vendor/${path}`)).blob()
    : fileAt(path);
}

export const engine: EngineHost = {
  async start(events) {
    const script = new Blob([await openFile(`${FOLDERS.engine}/worker.script`)], {
      type: "text/javascript",
    });
    return relay(new Worker(URL.createObjectURL(script)), openFile, events);
  },
};

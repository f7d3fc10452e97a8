// Has the engine draw a page or a part of it. The picture is dropped with the view that shows it.
import { explain, Refusal } from "@/core/jobs";
import { EngineDown } from "@/engine/client";
import { useStored } from "@/hooks/useStored";
import type { PageView } from "@/types/calls/pdf";
import type { MessageKey } from "@/types/messages";

import type { Visit } from "../store/visit";

const BROKEN: Partial<Record<MessageKey, MessageKey>> = {
  "errors.missingFile": "viewer.broken.missing",
  "import.damaged": "viewer.broken.damaged",
  "import.protected": "viewer.broken.damaged",
};

/** One bad page, or an engine that is down, is no reason to call the whole file broken. */
async function checkFile({ ctx, document, state }: Visit): Promise<void> {
  try {
    await ctx.engine.call("inspectPdf", { path: document.filePath });
  } catch (error) {
    const broken = BROKEN[explain(error).key];
    if (broken) state.setState({ broken });
  }
}

async function draw(visit: Visit, view: Omit<PageView, "path">, signal: AbortSignal) {
  const input = { ...view, path: visit.document.filePath };
  const call = () => visit.ctx.engine.call("showPage", input, { priority: "screen", signal });
  try {
    return await call();
  } catch (error) {
    // A phone may end the engine at any time, and the next call starts another.
    if (error instanceof EngineDown) return call();
    if (error instanceof Refusal) await checkFile(visit);
    throw error;
  }
}

/** Gives the view back with its picture, since the last one stays until the next is ready. */
export function usePagePicture<View extends Omit<PageView, "path">>(visit: Visit, view: View) {
  return useStored({
    key: ["pagePicture", visit.document.filePath, view],
    tables: [],
    keepPrevious: true,
    read: async (_, signal) => ({ ...view, uri: await draw(visit, view, signal) }),
  });
}

// PDFium copies all that a page's resources list, and many files give every page one list. So
// pages are taken from an excerpt of an import, or those that are left out would come along unseen.
import type { CallInput } from "@/types/engine";
import type { Job } from "@/types/jobs";

import type { Context } from "../context";
import { writeExcerpt } from "../export";
import type { Source } from "./sources";

type Stored = CallInput<"gatherPages">["pages"];

export async function fromExcerpts(
  ctx: Context,
  stored: Stored,
  { sources, scratch }: { sources: Source[]; scratch: string },
  { signal }: Job,
): Promise<Stored> {
  for (const { id, source, filePath, pageCount } of new Set(sources.map((one) => one.document))) {
    const own = stored.filter(({ path }) => path === filePath);
    const pages = [...new Set(own.map(({ index }) => index))].sort((a, b) => a - b);
    if (source === "scan" || pages.length === 0 || pages.length === pageCount) continue;
    const path = await writeExcerpt(ctx, { id, pages, folder: `${scratch}/${id}` }, { signal });
    stored = stored.map((page) =>
      page.path === filePath ? { ...page, path, index: pages.indexOf(page.index) } : page,
    );
  }
  return stored;
}

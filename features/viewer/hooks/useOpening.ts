// Opens a document for the Viewer, and again whenever its pages are rebuilt.
import { explain, Refusal } from "@/core/jobs";
import { useStored } from "@/hooks/useStored";
import { annotationsOfDocument } from "@/services/annotations";
import type { Context } from "@/services/context";
import { getDocument, getPages } from "@/services/library";
import type { MessageKey } from "@/types/messages";

import type { Opened } from "../store/visit";

type Opening =
  | { status: "loading" }
  | { status: "failed"; reason: MessageKey }
  | { status: "open"; opened: Opened };

async function open({ db, files }: Context, id: string): Promise<Opened> {
  const document = await getDocument(db, id);
  if ((await files.size(document.filePath)) === null) throw new Refusal("viewer.broken.missing");
  return {
    document,
    pages: await getPages(db, id),
    annotations: await annotationsOfDocument(db, id),
  };
}

export function useOpening(id: string): Opening {
  const { data, error } = useStored({
    key: ["viewer", id],
    tables: ["pages"],
    read: (ctx) => open(ctx, id),
  });
  if (error) return { status: "failed", reason: explain(error).key };
  return data ? { status: "open", opened: data } : { status: "loading" };
}

// The one way in which a PDF enters the library: its files fill a new folder, then one
// transaction points the rows at it. A stored file is never written again.
import { FOLDERS } from "@/constants/files";
import type { Document, Page } from "@/types/library";

import type { Context } from "../context";
import { type Commit, writeThenCommit } from "../storage";
import { settleName } from "./naming";
import { getDocument } from "./records";
import { documents, pages } from "./tables";

export type NewPage = Omit<Page, "documentId" | "index" | "plain"> & Partial<Pick<Page, "plain">>;

/** What a job wrote into the folder that it was given. */
export interface Edition extends Pick<Document, "filePath" | "thumbPath"> {
  pages: NewPage[];
  signed?: boolean;
  /** Further writes that must land together with the document, such as its pages' text. */
  alongside?: Commit<void>;
}

type Known = Omit<Document, "filePath" | "thumbPath" | "signed" | "pageCount" | "sizeBytes">;

export type NewDocument = Pick<Known, "name" | "docDate" | "source"> & Partial<Known>;

type Build = (folder: string) => Promise<Edition>;

export function folderOf({ filePath }: Pick<Document, "filePath">): string {
  return filePath.split("/", 2).join("/");
}

async function sizeOfFolder({ files }: Context, folder: string): Promise<number> {
  let total = 0;
  for (const path of await files.list(folder)) total += (await files.size(path)) ?? 0;
  return total;
}

function storeEdition(ctx: Context, build: Build, describe: Commit<Known>): Promise<Document> {
  const folder = `${FOLDERS.documents}/${ctx.device.system.newId()}`;
  return writeThenCommit(ctx, folder, async () => {
    const { filePath, thumbPath, signed = false, pages: built, alongside } = await build(folder);
    const sizeBytes = await sizeOfFolder(ctx, folder);
    return async (tx, drop) => {
      const known = await describe(tx, drop);
      const name = await settleName(ctx, tx, known);
      const stored = {
        ...known,
        ...name,
        filePath,
        thumbPath,
        signed,
        sizeBytes,
        pageCount: built.length,
      };
      await documents.insert(tx, [stored], "id");
      await tx.run(
        "DELETE FROM pages WHERE documentId = ? AND id NOT IN (SELECT value FROM json_each(?))",
        [known.id, JSON.stringify(built.map((page) => page.id))],
      );
      const rows = built.map((page, index) => ({
        plain: false,
        ...page,
        documentId: known.id,
        index,
      }));
      await pages.insert(tx, rows, "id");
      await alongside?.(tx, drop);
      return getDocument(tx, known.id);
    };
  });
}

/** An empty name becomes the automatic one, and a taken one gets a number. */
export function addDocument(ctx: Context, facts: NewDocument, build: Build): Promise<Document> {
  return storeEdition(ctx, build, async () => {
    const now = new Date().toISOString();
    return {
      id: ctx.device.system.newId(),
      createdAt: now,
      updatedAt: now,
      ocrState: "none",
      ocrLanguages: [],
      folderId: null,
      favourite: false,
      lastPage: 0,
      ...facts,
    };
  });
}

/** Gives a document new files. A page that keeps its id keeps its text and its annotations. */
export function rebuildDocument(ctx: Context, id: string, build: Build): Promise<Document> {
  return storeEdition(ctx, build, async (tx, drop) => {
    const old = await getDocument(tx, id);
    drop(folderOf(old));
    return { ...old, updatedAt: new Date().toISOString(), lastPage: 0 };
  });
}

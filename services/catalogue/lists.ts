// What Files shows of the library, a page of rows at a time.
import type { Document } from "@/types/library";
import type { Settings } from "@/types/settings";
import type { SqlValue } from "@/types/sql";

import type { Queries } from "../database";
import type { Folder } from "./folders";

/** A part of the library. */
export type Shelf = "all" | "favourites" | Folder;

/** As much of a document as its row shows. */
export type Entry = Pick<
  Document,
  "id" | "name" | "docDate" | "pageCount" | "ocrState" | "thumbPath" | "favourite"
>;

interface Listing {
  shelf: Shelf;
  sortBy: Settings["sortBy"];
  /** All of them by default. */
  limit?: number;
}

/** Each follows an index, so the first rows cost the same in a library of any size. */
const ORDERS = { date: "docDate DESC, createdAt DESC, rowid DESC", name: "nameKey" };

const NO_LIMIT = -1;

function filterFor(shelf: Shelf): [clause: string, ...values: SqlValue[]] {
  if (shelf === "all") return [""];
  return shelf === "favourites" ? ["WHERE favourite"] : ["WHERE folderId = ?", shelf.id];
}

export async function listDocuments(
  db: Queries,
  { shelf, sortBy, limit = NO_LIMIT }: Listing,
): Promise<Entry[]> {
  const [filter, ...values] = filterFor(shelf);
  const rows = await db.all<Omit<Entry, "favourite"> & { favourite: number }>(
    `SELECT id, name, docDate, pageCount, ocrState, thumbPath, favourite
     FROM documents ${filter} ORDER BY ${ORDERS[sortBy]} LIMIT ?`,
    [...values, limit],
  );
  return rows.map((row) => ({ ...row, favourite: row.favourite === 1 }));
}

export async function countDocuments(db: Queries, shelf: Shelf): Promise<number> {
  const [filter, ...values] = filterFor(shelf);
  const [{ count }] = await db.all<{ count: number }>(
    `SELECT count(*) AS count FROM documents ${filter}`,
    values,
  );
  return count;
}

export async function anySigned(db: Queries, ids: string[]): Promise<boolean> {
  const signed = await db.all(
    "SELECT 1 FROM documents WHERE signed AND id IN (SELECT value FROM json_each(?)) LIMIT 1",
    [JSON.stringify(ids)],
  );
  return signed.length > 0;
}

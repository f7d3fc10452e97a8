// What a library holds beside its documents. A restore fills gaps in these, and overwrites none.
import * as v from "valibot";

import { nameKey } from "@/core/names";

import { keepSignature, keptSignature } from "../annotations";
import { listFolders } from "../catalogue";
import type { Context } from "../context";
import { changeSettings, chosenSettings } from "../settings";
import { type Manifest, preferencesSchema } from "./format";

type Surroundings = Pick<Manifest, "folders" | "preferences" | "signature">;

export async function readSurroundings({ db }: Context): Promise<Surroundings> {
  return {
    folders: await listFolders(db),
    preferences: v.parse(preferencesSchema, await chosenSettings(db)),
    signature: await keptSignature(db),
  };
}

/** Gives, for each of the backup's folder ids, the folder here: the same one, or its namesake. */
export async function restoreSurroundings(
  ctx: Context,
  { folders, preferences, signature }: Surroundings,
) {
  const folderIds = new Map<string | null, string>();
  await ctx.db.transaction(async (tx) => {
    if (signature && !(await keptSignature(tx))) await keepSignature(tx, signature);
    for (const { id, name } of folders) {
      await tx.run("INSERT OR IGNORE INTO folders VALUES (?, ?, ?)", [id, name, nameKey(name)]);
      const [here] = await tx.all<{ id: string }>(
        "SELECT id FROM folders WHERE id = ? OR nameKey = ? ORDER BY id = ? DESC",
        [id, nameKey(name), id],
      );
      folderIds.set(id, here.id);
    }
  });
  await changeSettings(ctx, { ...preferences, ...(await chosenSettings(ctx.db)) });
  return folderIds;
}

// What a library holds beside its documents. A restore fills gaps in these, and overwrites none.
import { nameKey } from "@/core/names";

import type { Context } from "../context";
import { changeSettings, chosenSettings } from "../settings";
import { type Manifest, preferencesSchema } from "./format";

type Surroundings = Pick<Manifest, "folders" | "preferences">;

export async function readSurroundings({ db }: Context): Promise<Surroundings> {
  return {
    folders: await db.all("SELECT id, name FROM folders"),
    preferences: preferencesSchema.parse(await chosenSettings(db)),
  };
}

/** Gives, for each of the backup's folder ids, the folder here: the same one, or its namesake. */
export async function restoreSurroundings(ctx: Context, { folders, preferences }: Surroundings) {
  const folderIds = new Map<string | null, string>();
  await ctx.db.transaction(async (tx) => {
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

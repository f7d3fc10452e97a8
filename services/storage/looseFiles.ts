// The journal that keeps files and rows in step. A path is listed while no row points at it:
// from before it is written until its commit, and from its replacement until it is removed.
import { createPacer } from "@/core/jobs";
import type { Sql } from "@/types/sql";

import type { Context } from "../context";
import type { Queries } from "../database";

const IN_LIST = "IN (SELECT value FROM json_each(?))";

function list(db: Queries, paths: string[]) {
  return db.run("INSERT OR IGNORE INTO looseFiles SELECT value FROM json_each(?)", [
    JSON.stringify(paths),
  ]);
}

function unlist(db: Queries, paths: string[]) {
  return db.run(`DELETE FROM looseFiles WHERE path ${IN_LIST}`, [JSON.stringify(paths)]);
}

async function sweep({ db, files }: Context, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  try {
    const pace = createPacer();
    for (const path of paths) await files.remove(path).then(pace);
    await unlist(db, paths);
  } catch {
    // They stay listed, and the next start-up removes them.
  }
}

/** `drop` names the files and folders that the transaction leaves no row pointing at. */
export type Commit<Result> = (tx: Sql, drop: (...paths: string[]) => void) => Promise<Result>;

/** Runs one transaction, and only then removes the files that it dropped. */
export async function commitAndDrop<Result>(ctx: Context, commit: Commit<Result>): Promise<Result> {
  const dropped: string[] = [];
  const result = await ctx.db.transaction(async (tx) => {
    const result = await commit(tx, (...paths) => dropped.push(...paths));
    if (dropped.length > 0) await list(tx, dropped);
    return result;
  });
  await sweep(ctx, dropped);
  return result;
}

/**
 * `write` fills a new file or folder, and gives the transaction that points rows at it.
 * If either fails or is cut short, the path goes again.
 */
export async function writeThenCommit<Result>(
  ctx: Context,
  path: string,
  write: () => Promise<Commit<Result>>,
): Promise<Result> {
  await list(ctx.db, [path]);
  try {
    const commit = await write();
    return await commitAndDrop(ctx, async (tx, drop) => {
      await unlist(tx, [path]);
      return commit(tx, drop);
    });
  } catch (error) {
    await sweep(ctx, [path]);
    throw error;
  }
}

/** For start-up alone, before any job has listed a path of its own. */
export async function sweepLooseFiles(ctx: Context): Promise<void> {
  const rows = await ctx.db.all<{ path: string }>("SELECT path FROM looseFiles");
  await sweep(
    ctx,
    rows.map(({ path }) => path),
  );
}

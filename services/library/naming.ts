// Turns the name that a document asks for into the one that it gets.
import { Refusal } from "@/core/jobs";
import { autoName, nameKey, nameProblem, numberedName, tidyName } from "@/core/names";
import type { Document } from "@/types/library";

import type { Context } from "../context";
import type { Queries } from "../database";
import { getSettings } from "../settings";

export async function settleName(
  ctx: Context,
  tx: Queries,
  { id, name: typed, docDate }: Pick<Document, "id" | "name" | "docDate">,
): Promise<{ name: string; nameKey: string }> {
  const problem = nameProblem(typed);
  if (problem) throw new Refusal(problem.key, problem.values);
  const wanted = tidyName(typed) || autoName(getSettings(ctx).namePattern, new Date(docDate));
  for (let count = 1; ; count++) {
    const name = numberedName(wanted, count);
    const key = nameKey(name);
    const rivals = await tx.all("SELECT 1 FROM documents WHERE nameKey = ? AND id != ?", [key, id]);
    if (rivals.length === 0) return { name, nameKey: key };
  }
}

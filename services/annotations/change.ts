// Stores what the user did to a document's marks, whole or not at all.
import type { Annotation, Mark } from "@/types/annotations";

import type { Context } from "../context";
import { updateDocument } from "../library";
import { putAnnotations, removeAnnotations } from "./records";

/** An annotation that is in both lists was edited. Swapping the lists undoes the change. */
export interface Change {
  before: Annotation[];
  after: Annotation[];
}

export function newAnnotation<Made extends Mark>({ device }: Context, pageId: string, mark: Made) {
  return { ...mark, id: device.system.newId(), pageId, createdAt: new Date().toISOString() };
}

export function storeChange(ctx: Context, documentId: string, change: Change): Promise<void> {
  const kept = new Set(change.after.map(({ id }) => id));
  const gone = change.before.map(({ id }) => id).filter((id) => !kept.has(id));
  return ctx.db.transaction(async (tx) => {
    await removeAnnotations(tx, gone);
    await putAnnotations(tx, change.after);
    await updateDocument(tx, documentId, { updatedAt: new Date().toISOString() });
  });
}

/** Keeps the order in which the marks were made, as the database does. */
export function applyChange(annotations: Annotation[], { before, after }: Change): Annotation[] {
  const changed = new Set([...before, ...after].map(({ id }) => id));
  return [...annotations.filter(({ id }) => !changed.has(id)), ...after].sort(
    (a, b) => Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt),
  );
}

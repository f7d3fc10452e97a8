// Works through the reading queue in the background, a step at a time.
import { createTurns, explain, Refusal, throwIfCancelled } from "@/core/jobs";
import type { Document } from "@/types/library";

import { type Context, perApp } from "../context";
import type { Queries } from "../database";
import { getDocument } from "../library";
import { deskOf, failAll, failureStore, publishProgress, readingStore } from "./progress";
import { nextTickets, sendToBack, settleStates, stopTickets, type Ticket } from "./queue";
import { type Errand, indexLayers, recognisePage } from "./steps";
import { pages } from "../library/tables";

/** Text layers are taken out this many at a time: about 100 ms of the engine's time. */
const LAYERS_AT_ONCE = 8;

/** A page that the app died on this often would bring it down at every start. */
const MAX_TRIES = 3;

/** One transaction, so that the tickets, the pages and the file belong to one edition. */
function nextWork(ctx: Context) {
  const { focus, halted } = deskOf(ctx);
  return ctx.db.transaction(async (tx) => {
    const next = await nextTickets(tx, focus, [...halted], LAYERS_AT_ONCE);
    if (next.length === 0) return null;
    const [first] = next;
    const alike = (other: Ticket) => other.lacksLayer && other.documentId === first.documentId;
    const taken: Errand["pages"] = [];
    for (const { pageId, ticket, ocr } of first.lacksLayer ? next.filter(alike) : [first]) {
      const [page] = await pages.select(tx, "WHERE id = ?", [pageId]);
      taken.push({ ...page, ticket, ocr });
    }
    return { first, pages: taken, document: await getDocument(tx, first.documentId) };
  });
}

/** False once the document is deleted, or rebuilt so that its pages may lie otherwise. */
async function isCurrent(db: Queries, { id, filePath }: Document): Promise<boolean> {
  const rows = await db.all("SELECT 1 FROM documents WHERE id = ? AND filePath = ?", [
    id,
    filePath,
  ]);
  return rows.length > 0;
}

async function takeStep(ctx: Context, first: Ticket, errand: Errand): Promise<void> {
  const setTries = (db: Queries, tries: number) =>
    db.run("UPDATE readingQueue SET tries = ? WHERE ticket = ?", [tries, first.ticket]);
  if (first.tries >= MAX_TRIES) throw new Refusal("errors.engineDown");
  await setTries(ctx.db, first.tries + 1);
  const write = await (first.lacksLayer ? indexLayers : recognisePage)(ctx, errand);
  await ctx.db.transaction(async (tx) => {
    throwIfCancelled(errand.turn.signal);
    await setTries(tx, 0);
    if (await isCurrent(tx, errand.document)) await write(tx);
    await settleStates(tx);
  });
}

/** Sets "failed" and keeps the finished pages. The run stays stopped until the user continues it. */
export async function stopReading(ctx: Context, documentId: string): Promise<void> {
  const { inHand, halted } = deskOf(ctx);
  halted.add(documentId);
  if (inHand?.documentId === documentId) inHand.stop.abort();
  try {
    await ctx.db.transaction((tx) => stopTickets(tx, documentId));
    halted.delete(documentId);
  } finally {
    await publishProgress(ctx);
  }
}

/** Tells whether there was anything to do. */
async function readNext(ctx: Context): Promise<boolean> {
  const work = await nextWork(ctx);
  if (!work) return false;
  const { first, document } = work;
  const stop = new AbortController();
  const turn = { priority: first.asked ? "user" : "background", signal: stop.signal } as const;
  deskOf(ctx).inHand = { documentId: document.id, index: first.index, stop };
  try {
    await takeStep(ctx, first, { ...work, turn });
  } catch (error) {
    if (!stop.signal.aborted && (await isCurrent(ctx.db, document))) {
      failureStore(ctx).setState({ [document.id]: explain(error) });
      await Promise.allSettled([stopReading(ctx, document.id), sendToBack(ctx.db, first.ticket)]);
    }
  } finally {
    deskOf(ctx).inHand = null;
  }
  return true;
}

async function readAll(ctx: Context): Promise<void> {
  // Both are writes, which a full disk refuses. Each later round tries them again.
  const overdue = [...deskOf(ctx).halted].map((documentId) => stopReading(ctx, documentId));
  await Promise.allSettled([...overdue, settleStates(ctx.db)]);
  await publishProgress(ctx);
  if (Object.keys(readingStore(ctx).getState()).length === 0) return;
  const letSleep = ctx.device.system.keepAwake();
  try {
    while (await readNext(ctx));
  } finally {
    letSleep();
  }
}

/** Asks for a round through the queue. However many ask during one round, one more follows. */
const wakerOf = perApp((ctx) => {
  const takeTurn = createTurns();
  let due = false;
  return () => {
    if (due) return;
    due = true;
    const round = takeTurn(() => {
      due = false;
      return readAll(ctx);
    });
    round.catch((error) => failAll(ctx, error));
  };
});

/** Goes on with what the last run left, and from now on with whatever is queued. */
export async function resumeReading(ctx: Context): Promise<void> {
  const wake = wakerOf(ctx);
  ctx.db.onChange((tables) => {
    if (!tables.has("readingQueue") && !tables.has("documents")) return;
    // The round that follows publishes again.
    publishProgress(ctx).catch(() => {});
    wake();
  });
  wake();
}

// Runs an operation again and again from one saved library, with a fault at each point in turn.
import path from "node:path";

import Sqlite from "better-sqlite3";

import { draftStore } from "@/services/draft";
import { sayError } from "@/services/language";
import { continueReading } from "@/services/ocr";

import { startApp, testDevice } from "../device";
import { describeLibrary } from "../library";
import { nodeSql } from "../storage";
import { FAULTS, faultyRun } from "./device";
import { createReplay, replayImages } from "./replay";
import { snapshotOf } from "./snapshot";

/** What must be the same however an operation came about. Dates and encodings may differ. */
async function outline(ctx) {
  const { documents } = await describeLibrary(ctx);
  return {
    shots: draftStore(ctx).getState().pages.length,
    documents: documents.map(({ name, pages }) => ({
      name,
      pages: pages.map(({ width, text, annotations }) => ({
        width,
        words: JSON.stringify(text)
          .match(/"text":".*?"/g)
          ?.join(),
        marks: annotations.length,
      })),
    })),
  };
}

/** Each row's files are there and add up, and each file belongs to a row. */
async function expectWhole(ctx) {
  const { db, files } = ctx;
  const unclaimed = new Set(await files.list("."));
  for (const { filePath, sizeBytes, ocrState } of await db.all("SELECT * FROM documents")) {
    let size = 0;
    for (const file of await files.list(path.dirname(filePath)))
      size += unclaimed.delete(file) && (await files.size(file));
    expect(size).toBe(sizeBytes);
    expect(
      Buffer.from(await files.read(filePath))
        .toString("latin1")
        .trimEnd()
        .slice(-5),
    ).toBe("%%EOF");
    expect(ocrState).not.toBe("running");
  }
  const drafted = JSON.stringify(draftStore(ctx).getState().pages).match(/draft\/[^"]+/g);
  for (const file of new Set(drafted)) expect(unclaimed.delete(file) || file).toBe(true);
  expect([...unclaimed]).toEqual([]);
  expect(await db.all("SELECT * FROM pragma_foreign_key_check")).toHaveLength(0);
}

async function prepareTrials(prepare) {
  const base = testDevice();
  const replay = createReplay(base);
  let sqlite = new Sqlite(":memory:");
  const device = { ...base, images: replayImages(base), openDatabase: async () => nodeSql(sqlite) };

  async function live(work, fault, nth) {
    const run = faultyRun(device, replay, fault, nth);
    const ctx = await startApp(run.device);
    await run.settle();
    run.arm();
    try {
      const result = await Promise.race([work(ctx, run), run.killed]);
      await run.settle();
      return { result, struck: run.wasStruck() };
    } finally {
      await run.end();
      if (sqlite.inTransaction) sqlite.exec("ROLLBACK");
    }
  }

  const { result: prepared } = await live(prepare);
  const [rows, putFilesBack] = [sqlite.serialize(), snapshotOf(base.root)];

  /** Starts from the saved library, operates, starts again, and tells what is there. */
  async function trial(operate, fault, nth) {
    sqlite.close();
    sqlite = new Sqlite(rows);
    putFilesBack();
    const attempt = (ctx) => operate(ctx, prepared).then(() => "done", sayError);
    const { result: told, struck } = await live(attempt, fault, nth);
    const { result: found } = await live(async (ctx, run) => {
      await expectWhole(ctx);
      // Reading that failed says so, and the user's Continue finishes it.
      for (const { id } of await ctx.db.all("SELECT id FROM documents WHERE ocrState = 'failed'"))
        await continueReading(ctx, id);
      await run.settle();
      return outline(ctx);
    });
    return { told, struck, found };
  }

  return trial;
}

function expectBetween(before, found, after) {
  expect(after.documents).toEqual(expect.arrayContaining(found.documents));
  expect(found.documents).toEqual(expect.arrayContaining(before.documents));
  expect(found.documents.length - before.documents.length).toBeGreaterThanOrEqual(
    before.shots - found.shots,
  );
}

async function runUnharmed(trial, { run, changesNothing = false }) {
  const { found: before } = await trial(async () => {});
  const { found: after, told } = await trial(run);
  expect(told).toBe("done");
  expect(JSON.stringify(after) === JSON.stringify(before)).toBe(changesNothing);
  return { before, after };
}

async function sweep(trial, fault, { run, stepwise }, { before, after }) {
  for (let nth = 1; ; nth++) {
    const { told, struck, found } = await trial(run, fault, nth).catch((cause) => {
      throw new Error(`After ${fault} at point ${nth}`, { cause });
    });
    if (!struck) return expect(nth).toBeGreaterThan(1);
    if (told === "done") expect({ nth, ...found }).toEqual({ nth, ...after });
    else if (stepwise) expectBetween(before, found, after);
    else if (fault === "a kill") expect([before, after]).toContainEqual(found);
    else expect({ nth, ...found }).toEqual({ nth, ...before });
    if (fault === "a full disk") expect(["done", "Not enough space"]).toContain(told);
  }
}

/**
 * `prepare` fills the library once, and what it gives is passed to each operation's `run`.
 * In a `stepwise` operation each document is a step, which may be done without the rest.
 */
export function testUnderFaults(prepare, operations) {
  let trial;
  beforeAll(async () => void (trial = await prepareTrials(prepare)));
  describe.each(Object.entries(operations))("%s is done or not done", (_, operation) => {
    const faults = FAULTS.filter((fault) => fault !== "a dying engine" || operation.usesEngine);
    let unharmed;
    beforeAll(async () => void (unharmed = await runUnharmed(trial, operation)));
    test.each(faults)("with %s at each point in turn", (fault) =>
      sweep(trial, fault, operation, unharmed),
    );
  });
}

import * as v from "valibot";

import { inkFrom, textFrame } from "@/core/annotations";
import { overlapShare, wholeOf } from "@/core/geometry/rects";
import { ROTATIONS } from "@/core/geometry/turns";
import {
  annotationSchema,
  annotationsOfDocument,
  createMarkHistory,
  forgetSignature,
  keepSignature,
  keptSignature,
  layOutNote,
  newAnnotation,
} from "@/services/annotations";
import { importPdf } from "@/services/import";
import { getPages } from "@/services/library";
import { whenRead } from "@/services/ocr";
import { sample, startApp } from "@/test/support/device";
import { fc } from "@/test/support/property";

const rects = [{ x: 10, y: 20, w: 30, h: 40 }];
const NOTE = {
  kind: "text",
  color: "#000000",
  rects,
  text: "'); DROP TABLE pages; --",
  fontSize: 12,
};
const SIGNATURE = { kind: "signature", color: "#000000", ...inkFrom([[{ x: 5, y: 5 }]], 2) };
const MARKS = [{ kind: "underline", color: "#FFD600", rects, turn: 90 }, NOTE, SIGNATURE];

let ctx, id, page;
const stored = () => annotationsOfDocument(ctx.db, id);
const byId = (annotations) => Object.fromEntries(annotations.map((mark) => [mark.id, mark]));
const adding = (mark) => ({ before: [], after: [newAnnotation(ctx, page.id, mark)] });

beforeAll(async () => {
  ctx = await startApp();
  ({ id } = await importPdf(ctx, sample("Office papers.pdf"), { ocr: false }));
  [page] = await getPages(ctx.db, id);
  await whenRead(ctx, id);
});

test("after any run of marking, erasing, undo and redo, the database holds what the screen shows", async () => {
  const step = fc.tuple(fc.constantFrom("add", "edit", "erase", "undo", "redo"), fc.nat());
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: "max" }), async (steps) => {
      await ctx.db.run("DELETE FROM annotations");
      const marks = createMarkHistory(ctx, id, []);
      for (const [action, pick] of steps) {
        const { annotations } = marks.store.getState();
        const before = annotations.filter((_, at) => at === pick % annotations.length);
        const after =
          action === "edit" ? before.map((mark) => ({ ...mark, color: "#123456" })) : [];
        if (action === "add") await marks.make(adding(MARKS[pick % MARKS.length]));
        else await (marks[action] ?? marks.make)({ before, after });
        expect(byId(await stored())).toEqual(byId(marks.store.getState().annotations));
      }
      for (const mark of await stored()) expect(v.parse(annotationSchema, mark)).toEqual(mark);
      while (marks.store.getState().done.length > 0) await marks.undo();
      expect(await stored()).toEqual([]);
    }),
    { numRuns: 30 },
  );
});

test("a change that cannot be stored is reported and taken back", async () => {
  const marks = createMarkHistory(ctx, id, []);
  await marks.make(adding(NOTE));
  const earlier = marks.store.getState();
  jest.spyOn(ctx.device.sql, "run").mockRejectedValueOnce(new Error("database or disk is full"));

  await expect(marks.undo()).rejects.toThrow("disk is full");
  expect(marks.store.getState()).toEqual(earlier);
  expect(await stored()).toEqual(earlier.annotations);
});

test("wherever a note starts, it lies on the page and its stored box wraps it as it was typed", async () => {
  const words = fc.array(fc.constantFrom("प्रार्थना", "क्षेत्र", "Approved", "₹1,250", "\nSeen"), {
    minLength: 1,
    maxLength: 7,
  });
  const start = fc.record({ x: fc.nat(595), y: fc.nat(842), w: fc.constant(0), h: fc.constant(0) });
  await fc.assert(
    fc.asyncProperty(
      words,
      start,
      fc.integer({ min: 8, max: 48 }),
      fc.constantFrom(...ROTATIONS),
      async (typed, at, fontSize, turn) => {
        const note = await layOutNote(
          ctx,
          { ...NOTE, text: typed.join(" "), fontSize, turn, rects: [at] },
          page,
        );
        const [box] = note.rects;
        const again = await ctx.engine.call("shapeText", { ...note, width: textFrame(note).width });
        expect(again.height).toBeCloseTo(turn % 180 ? box.w : box.h);
        expect(overlapShare(box, wholeOf(page))).toBeCloseTo(1, 6);
      },
    ),
    { numRuns: 40 },
  );
});

test.each([
  ["Paid 🙂", { key: "viewer.note.missing", values: { characters: "🙂" } }],
  ["line\n".repeat(60), { key: "viewer.note.tooLarge" }],
  ["x".repeat(2001), { key: "viewer.note.tooLong" }],
])(
  "a note that the export could not show whole is refused with the cause (%#)",
  async (text, refusal) => {
    await expect(layOutNote(ctx, { ...NOTE, text }, page)).rejects.toMatchObject(refusal);
  },
);

test("one signature is kept, until it is forgotten", async () => {
  await keepSignature(ctx.db, { ...SIGNATURE, color: "#FFFFFF" });
  await keepSignature(ctx.db, SIGNATURE);
  expect(await keptSignature(ctx.db)).toEqual(SIGNATURE);
  await forgetSignature(ctx.db);
  expect(await keptSignature(ctx.db)).toBeNull();
});

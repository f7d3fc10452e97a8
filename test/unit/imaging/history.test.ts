// Undo and redo in Smart Edit.
import { createHistory } from "@/features/scan/store/edit/history";

test("30 steps can be undone and redone, and older ones stay done", () => {
  const now = createHistory("a").getState;
  for (let threshold = 1; threshold <= 35; threshold++) now().change({ threshold });
  for (let step = 0; step < 40; step++) now().undo();
  expect(now().edits).toEqual({ a: { threshold: 5 } });
  for (let step = 0; step < 40; step++) now().redo();
  expect(now().edits).toEqual({ a: { threshold: 35 } });
});

test("a filter for all pages is one step, and undo turns to the page where a step was made", () => {
  const now = createHistory("a").getState;
  now().change({ strokes: [] });
  now().turnTo("b");
  now().change({ filter: "greyscale" }, ["a", "b"]);
  expect(now().edits).toEqual({
    a: { strokes: [], filter: "greyscale" },
    b: { filter: "greyscale" },
  });
  now().undo();
  expect([now().pageId, now().edits]).toEqual(["b", { a: { strokes: [] } }]);
  now().undo();
  expect([now().pageId, now().edits]).toEqual(["a", {}]);
});

test("a held slider makes no step, and a new step ends redo", () => {
  const now = createHistory("a").getState;
  now().change({ threshold: 1 });
  now().undo();
  now().tryOut({ threshold: 2 });
  expect([now().past.length, now().future.length]).toEqual([0, 1]);
  now().change({ threshold: 3 });
  expect([now().past.length, now().future.length, now().trial]).toEqual([1, 0, {}]);
});

import { draggedBox, snapToWords, underlineBar } from "@/core/annotations";
import { middleOf } from "@/core/geometry/boxes";
import { overlapShare } from "@/core/geometry/rects";
import { ROTATIONS, turnPoint, turnRect } from "@/core/geometry/turns";
import { moveLines, spell, wordsOf } from "@/core/text/lines";
import { recognised } from "@/test/support/device";
import { fc } from "@/test/support/property";

const set = (lines, place) => recognised(lines, place)[0].lines;
const PROSE = set(["one two three four", "five six seven", "eight nine ten"]);
const PAGE = { width: 600, height: 800 };

const on = (lines, text) => middleOf(wordsOf(lines).find((word) => word.text === text).box);
const covered = (lines, { rects }) =>
  spell(wordsOf(lines).filter(({ box }) => rects.some((rect) => overlapShare(rect, box) > 0.5)));
const drag = (lines, from, to) =>
  covered(lines, snapToWords(lines, on(lines, from), on(lines, to), 4));

const point = fc.record({
  x: fc.integer({ min: 50, max: 500 }),
  y: fc.integer({ min: 60, max: 250 }),
});

test("a drag takes whole words, with one box for each line", () => {
  expect(snapToWords(PROSE, on(PROSE, "three"), on(PROSE, "eight"), 4).rects).toEqual([
    { x: 260, y: 100, w: 200, h: 30 },
    { x: 100, y: 140, w: 280, h: 30 },
    { x: 100, y: 180, w: 100, h: 30 },
  ]);
});

test("between any two words of a paragraph, either way, it takes just the words that are read between", () => {
  const paragraph = fc.array(fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(paragraph, fc.nat(), fc.nat(), (lengths, a, b) => {
      let count = 0;
      const lines = set(
        lengths.map((row) => row.map((length) => "x".repeat(length) + count++).join(" ")),
      );
      const words = wordsOf(lines);
      const [from, to] = [a % count, b % count];
      const between = words.slice(Math.min(from, to), Math.max(from, to) + 1);
      expect(drag(lines, words[from].text, words[to].text)).toBe(spell(between));
    }),
  );
});

test("a drag from margin to margin takes its line, though the finger strays towards the next", () => {
  const snapped = snapToWords(PROSE, { x: 20, y: 143 }, { x: 580, y: 168 }, 15);
  expect(covered(PROSE, snapped)).toBe("five six seven");
});

test("a drag down one column leaves the other alone", () => {
  const lines = [...set(["a b", "c d", "e f"]), ...set(["u v", "w x", "y z"], { left: 400 })];
  expect(drag(lines, "b", "e")).toBe("b c d e");
  expect(drag(lines, "v", "w")).toBe("v w");
});

test("a drag along a table's row takes that row, though the table is read by columns", () => {
  const lines = [100, 250, 400].flatMap((left, at) =>
    set([`a${at}`, `b${at}`, `c${at}`], { left }),
  );
  expect(drag(lines, "b0", "b2")).toBe("b0 b1 b2");
});

test("turning the page and the drag together turns the boxes", () => {
  fc.assert(
    fc.property(point, point, fc.constantFrom(...ROTATIONS), (from, to, turn) => {
      const turned = moveLines(PROSE, (box) => turnRect(box, PAGE, turn), turn);
      const upright = snapToWords(PROSE, from, to, 4);
      const snapped = snapToWords(
        turned,
        turnPoint(from, PAGE, turn),
        turnPoint(to, PAGE, turn),
        4,
      );
      expect(snapped).toEqual(
        upright && { turn, rects: upright.rects.map((rect) => turnRect(rect, PAGE, turn)) },
      );
    }),
  );
});

test("however words lie, a drag that snaps gives at least one real box", () => {
  const size = fc.integer({ min: 0, max: 120 });
  const word = fc.record({
    text: fc.constant("x"),
    box: fc.record({ x: size, y: size, w: size, h: size }),
  });
  const line = fc.record({
    words: fc.array(word, { maxLength: 4 }),
    turn: fc.constantFrom(...ROTATIONS),
  });
  fc.assert(
    fc.property(fc.array(line), point, point, (lines, from, to) => {
      const { rects } = snapToWords(lines, from, to, 4) ?? draggedBox(from, to);
      expect(rects.length).toBeGreaterThan(0);
      expect(rects.flatMap(Object.values).every(Number.isFinite)).toBe(true);
    }),
    { numRuns: 500 },
  );
});

test("where there is no text it is the dragged box, and a level drag is a band", () => {
  const [from, to] = [
    { x: 300, y: 500 },
    { x: 100, y: 400 },
  ];
  expect(snapToWords(PROSE, from, to, 4)).toBeNull();
  expect(draggedBox(from, to).rects).toEqual([{ x: 100, y: 400, w: 200, h: 100 }]);
  expect(draggedBox(from, { x: 100, y: 500 }).rects).toEqual([{ x: 100, y: 494, w: 200, h: 12 }]);
});

test("an underline lies along the foot of its line, whichever way that runs", () => {
  const box = { x: 10, y: 10, w: 20, h: 20 };
  expect(ROTATIONS.map((turn) => underlineBar(box, turn))).toEqual([
    { x: 10, y: 28, w: 20, h: 2 },
    { x: 10, y: 10, w: 2, h: 20 },
    { x: 10, y: 10, w: 20, h: 2 },
    { x: 28, y: 10, w: 2, h: 20 },
  ]);
});

import {
  inkFrom,
  inkPath,
  markAt,
  marksAlong,
  moveMark,
  placeSignature,
  resizeMark,
  shiftMark,
  textFrame,
} from "@/core/annotations";
import { overlapShare, wholeOf } from "@/core/geometry/rects";
import { turnRect } from "@/core/geometry/turns";
import { fc } from "@/test/support/property";

const PAGE = { width: 600, height: 800 };
const points = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const pen = (...pairs) => ({ kind: "pen", color: "#000000", ...inkFrom([points(...pairs)], 2) });
const signature = { ...pen([10, 40], [100, 10], [300, 90]), kind: "signature" };
const note = {
  kind: "text",
  text: "Seen",
  fontSize: 12,
  rects: [{ x: 100, y: 50, w: 120, h: 18 }],
};
const highlight = { kind: "highlight", rects: [{ x: 180, y: 190, w: 40, h: 20 }] };

test("notes and signatures keep their shape and stay on the page, however they are dragged", () => {
  const far = fc.integer({ min: -2000, max: 2000 });
  const drags = fc.array(
    fc.tuple(fc.record({ x: far, y: far }), fc.double({ min: -3, max: 30, noNaN: true })),
  );
  fc.assert(
    fc.property(fc.constantFrom(note, signature), drags, (first, steps) => {
      const last = steps.reduce(
        (mark, [by, factor]) => resizeMark(shiftMark(mark, by, PAGE), factor, PAGE),
        first,
      );
      const [[was], [box]] = [first.rects, last.rects];
      expect(overlapShare(box, wholeOf(PAGE))).toBeCloseTo(1, 6);
      expect(box.w / box.h).toBeCloseTo(was.w / was.h);
      if (last.kind !== "text") return;
      expect(box.w / last.fontSize).toBeCloseTo(10);
      expect(Number.isInteger(last.fontSize) && last.fontSize >= 8 && last.fontSize <= 48).toBe(
        true,
      );
    }),
  );
});

test("a signature placed in a corner is whole, and about 5 cm wide", () => {
  const [box] = placeSignature(signature, { x: 600, y: 800 }, PAGE).rects;
  expect([box.w, box.x + box.w, box.y + box.h]).toEqual(
    [150, 600, 800].map((n) => expect.closeTo(n)),
  );
});

test("ink and notes turn with their page", () => {
  const turned = (mark) => moveMark(mark, (rect) => turnRect(rect, PAGE, 90), 90);
  expect(inkPath(pen([101, 51], [199, 99]))).toBe("M101 51L199 99");
  expect(inkPath(turned(pen([101, 51], [199, 99])))).toBe("M749 101L701 199");
  expect(textFrame(turned(note))).toEqual({ width: 120, matrix: [0, 1, -1, 0, 750, 100] });
});

test("the eraser takes a ring by its line, not by what it surrounds", () => {
  const ring = pen([100, 100], [300, 100], [300, 300], [100, 300], [100, 100]);
  const at = (x, y) => markAt([highlight, ring], { x, y }, 5);
  expect([at(200, 200), at(203, 298), at(150, 150)]).toEqual([highlight, ring, undefined]);
  expect(marksAlong([highlight, ring, note], ...points([0, 200], [500, 200]), 5)).toEqual([
    highlight,
    ring,
  ]);
});

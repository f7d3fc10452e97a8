import { confine, contentPoint, nextStop, poseWith, viewOf } from "@/components/zoom/pose";
import { middleOf } from "@/core/geometry/boxes";
import {
  leadingPage,
  PAGE_GAP,
  pageAt,
  pagesIn,
  partInView,
  pointOnPage,
  rectInColumn,
  stackPages,
} from "@/core/geometry/column";
import { fc } from "@/test/support/property";

const side = fc.integer({ min: 72, max: 3000 });
const pages = fc.array(fc.record({ width: side, height: side }), {
  minLength: 1,
  maxLength: 500,
  size: "max",
});
const zoom = fc.double({ min: 1, max: 5, noNaN: true });
const frame = { width: 360, height: 660 };

test("pages of any sizes fill the width, keep their shape and are found again", () => {
  fc.assert(
    fc.property(pages, fc.nat(), (sizes, pick) => {
      const slots = stackPages(sizes, 360);
      const index = pick % sizes.length;
      const [slot, above] = [slots[index], slots[index - 1] ?? { y: 0, h: 0 }];
      expect(slot.w).toBe(360 - 2 * PAGE_GAP);
      expect(slot.h / slot.w).toBeCloseTo(sizes[index].height / sizes[index].width);
      expect(slot.y - above.y - above.h).toBeCloseTo(PAGE_GAP);
      expect(pageAt(slots, middleOf(slot).y)).toBe(index);
      const back = pointOnPage(slot, rectInColumn(slot, { x: 30, y: 50, w: 1, h: 1 }));
      expect(back).toEqual({ x: expect.closeTo(30), y: expect.closeTo(50) });
    }),
  );
});

test("going to any page, at any zoom, makes it the one that the user is on", () => {
  fc.assert(
    fc.property(pages, fc.nat(), zoom, (sizes, pick, scale) => {
      const slots = stackPages(sizes, frame.width);
      const index = pick % sizes.length;
      const content = { width: frame.width, height: slots.at(-1).y + slots.at(-1).h };
      const pose = confine(
        { x: 0, y: (PAGE_GAP - slots[index].y) * scale, scale },
        { frame, content },
      );
      expect(leadingPage(slots, viewOf(pose, frame), index)).toBe(index);
    }),
  );
});

test("scrolling short pages runs from the first to the last", () => {
  const slots = stackPages(Array(10).fill({ width: 344, height: 192 }), 360);
  const at = (y) => ({ x: 0, y, w: 360, h: 660 });
  expect([0, 450, 1400].map((y) => leadingPage(slots, at(y), 0))).toEqual([0, 3, 9]);
  expect(pagesIn(slots, at(450))).toEqual([2, 3, 4, 5]);
  expect(partInView(slots[2], at(450))).toEqual({ x: 0, y: 42, w: 344, h: 150 });
  expect(partInView(slots[8], at(450)).h).toBe(0);
});

test("a zoom keeps the point under the fingers, and stays between 1× and 5×", () => {
  const finger = { x: 100, y: 200 };
  const pose = poseWith({ x: 50, y: 250_000 }, finger, 9);
  expect(contentPoint(pose, finger)).toEqual({ x: 50, y: 250_000 });
  expect([pose.scale, poseWith(finger, finger, 0.2).scale]).toEqual([5, 1]);
  expect([1, 2.5, 5].map(nextStop)).toEqual([2.5, 5, 1]);
});

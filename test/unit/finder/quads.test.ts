import { distance, homography, project, trueSize, wholeQuad } from "@/core/geometry/quads";
import { ROTATIONS } from "@/core/geometry/turns";
import { layBoard } from "@/features/scan/components/crop/board";
import { moveGrip } from "@/features/scan/components/crop/grips";
import { fc } from "@/test/support/property";

const PHOTO = { width: 3000, height: 4000 };
const ROOM = { x: 0, y: 0, w: 300, h: 400 };

const between = (min, max) => fc.integer({ min, max });
const quadOf = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const gap = (a, b) => Math.max(...a.map((corner, at) => distance(corner, b[at])));

/** An A4 sheet through a pinhole camera. Angles are in degrees, and `focus` is in pixels. */
function seenFrom(pitch, yaw, focus) {
  const [p, q] = [pitch, yaw].map((degrees) => (degrees * Math.PI) / 180);
  return wholeQuad({ width: 210, height: 297 }).map((corner) => {
    const [x, y] = [corner.x - 105, corner.y - 148.5];
    const depth = focus / 8 + y * Math.sin(p) * Math.cos(q) - x * Math.sin(q);
    const across = x * Math.cos(q) + y * Math.sin(p) * Math.sin(q);
    return { x: 1500 + (focus * across) / depth, y: 2000 + (focus * y * Math.cos(p)) / depth };
  });
}

function proportionError(corners) {
  const { width, height } = trueSize(corners, PHOTO);
  return Math.abs(width / height / (210 / 297) - 1);
}

const tilt = between(-40, 40);

test("a homography takes each corner to its match", () => {
  fc.assert(
    fc.property(tilt, tilt, tilt, tilt, (a, b, c, d) => {
      const [from, to] = [seenFrom(a, b, 3000), seenFrom(c, d, 3000)];
      const carried = from.map((corner) => project(homography(from, to), corner));
      expect(gap(carried, to)).toBeLessThan(1e-6);
    }),
  );
});

test("a leaning sheet has its true proportions through any phone's main lens", () => {
  fc.assert(
    fc.property(tilt, tilt, between(2800, 3250), (pitch, yaw, focus) => {
      expect(proportionError(seenFrom(pitch, yaw, focus))).toBeLessThan(0.04);
    }),
  );
});

test("a zoom lens is recognised when the sheet leans both ways", () => {
  expect(proportionError(seenFrom(35, 15, 6000))).toBeLessThan(0.04);
});

test("the whole photo keeps its size", () => {
  expect(trueSize(wholeQuad(PHOTO), PHOTO)).toEqual(PHOTO);
});

test("no run of drags crosses or hollows the crop, or takes it out of its room", () => {
  const drag = fc.record({ grip: between(0, 7), x: between(-500, 500), y: between(-500, 500) });
  fc.assert(
    fc.property(fc.array(drag, { minLength: 20 }), (drags) => {
      const quad = drags.reduce(
        (last, { grip, ...by }) => moveGrip(last, grip, by, ROOM),
        wholeQuad({ width: ROOM.w, height: ROOM.h }),
      );
      quad.forEach((a, at) => {
        const [b, c] = [quad[(at + 1) % 4], quad[(at + 2) % 4]];
        expect((b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x)).toBeGreaterThan(0);
        expect(Math.min(a.x, a.y, ROOM.w - a.x, ROOM.h - a.y)).toBeGreaterThanOrEqual(0);
      });
    }),
  );
});

test("a dragged side slides along its neighbours", () => {
  const leaning = quadOf([100, 100], [200, 100], [250, 300], [50, 300]);
  const moved = moveGrip(leaning, 1, { x: 17, y: 40 }, ROOM);
  expect(gap(moved, quadOf([90, 140], [210, 140], [250, 300], [50, 300]))).toBeLessThan(1e-6);
});

test.each(ROTATIONS)("turned by %i, the board reaches a corner off the photo", (rotation) => {
  const found = quadOf([-300, 200], [2800, 100], [2900, 3800], [200, 3900]);
  const { toScreen, toPhoto } = layBoard({ width: 360, height: 500 }, PHOTO, rotation, found);
  const shown = toScreen(found);
  expect(Math.min(...shown.flatMap(({ x, y }) => [x, y, 360 - x, 500 - y]))).toBeGreaterThan(31);
  expect(shown[0].x < 180 && shown[0].y < 250).toBe(true);
  expect(gap(toPhoto(shown), found)).toBeLessThan(1e-6);
});

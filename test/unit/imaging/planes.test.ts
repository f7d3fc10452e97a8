import { dilate } from "@/engine/worker/planes";
import { fc } from "@/test/support/property";

const planes = fc
  .record({ width: fc.integer({ min: 1, max: 13 }), height: fc.integer({ min: 1, max: 13 }) })
  .chain((size) => {
    const length = size.width * size.height;
    return fc.tuple(fc.uint8Array({ minLength: length, maxLength: length }), fc.constant(size));
  });

test("dilating gives each place the largest value within the radius", () => {
  const property = fc.property(planes, fc.nat(12), ([plane, size], radius) => {
    const placeOf = (at) => [at % size.width, Math.floor(at / size.width)];
    const areNear = (a, b) =>
      placeOf(a).every((at, axis) => Math.abs(at - placeOf(b)[axis]) <= radius);
    const largest = plane.map((_, a) => Math.max(...plane.filter((_, b) => areNear(a, b))));
    expect(dilate(plane, size, radius)).toEqual(largest);
  });
  fc.assert(property);
});

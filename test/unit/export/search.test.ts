import { climbDown } from "@/services/export/fit/ladder";
import { createPlanner } from "@/services/export/fit/plan";
import { searchFit } from "@/services/export/fit/search";
import { fc } from "@/test/support/property";

const RUNGS = 7;
const TEXT_BYTES = 3000;

/** Each page is its stored weight, then its size on each rung. */
async function fit(pages, limit) {
  const planner = createPlanner(pages.map(([bytes]) => [{ bytes }]));
  const encoded = [];
  const pictureOf = (at, rung) => ({
    rung,
    bytes: encoded.includes(`${at} ${rung}`) ? pages[at][1 + rung] : 0,
  });
  const encode = async (at, rung) => encoded.push(`${at} ${rung}`) && pictureOf(at, rung);
  const write = async (plan) => ({
    plan,
    path: "try.pdf",
    bytes: planner.weigh(plan) + TEXT_BYTES * pages.length,
  });
  const tries = { planner, rungs: RUNGS, usualRung: 0, pictureOf, encode, write };
  return { ...(await searchFit(tries, limit)), encoded };
}

const scannerPages = (length) =>
  Array.from({ length }, (_, at) => {
    const top = 30_000 + 1000 * ((at * 17) % 41);
    const sizes = Array.from({ length: RUNGS }, (_, rung) => Math.round(top * 0.86 ** rung));
    return [500_000 + 7 * top + 9000 * (at % 7), ...sizes];
  });

const leastFor = (pages) =>
  pages.reduce((sum, page) => sum + Math.min(page[0], page.at(-1)) + TEXT_BYTES, 0);

test("whatever the pages weigh, they fit if they can, and else their least size is named", async () => {
  const page = fc.array(fc.integer({ min: 5000, max: 300_000 }), {
    minLength: 1 + RUNGS,
    maxLength: 1 + RUNGS,
  });
  const pages = fc.array(page, { minLength: 1, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(pages, fc.nat(200_000), async (pages, spare) => {
      const { bytes, plan, encoded } = await fit(pages, leastFor(pages) + spare);
      expect(bytes).toBeLessThanOrEqual(leastFor(pages) + spare);
      expect(plan.filter((picture) => picture?.bytes === 0)).toEqual([]);
      expect(new Set(encoded).size).toBe(encoded.length);
      expect((await fit(pages, 1000)).bytes).toBe(leastFor(pages));
    }),
  );
});

test.each([1.1, 1.5, 2])(
  "a long scan fills %d times its least size evenly, with most pages encoded once",
  async (share) => {
    const pages = scannerPages(60);
    const limit = share * leastFor(pages);
    const { bytes, plan, encoded } = await fit(pages, limit);
    expect(bytes / limit).toBeGreaterThan(0.95);
    expect(new Set(plan.map(({ rung }) => rung)).size).toBeLessThanOrEqual(2);
    expect(encoded.length).toBeLessThan(1.25 * pages.length);
  },
);

test("a long scan that is far too large is refused early, with a size that will do", async () => {
  const pages = scannerPages(100);
  const { path, bytes, encoded } = await fit(pages, 200_000);
  expect([path, encoded.length]).toEqual(["", 12]);
  expect(bytes / leastFor(pages)).toBeCloseTo(1.05, 1);
});

test("a book of light pages that is just too large is refused early, with its exact size", async () => {
  const pages = scannerPages(100).map(([, ...sizes]) => [6000, ...sizes]);
  const { bytes, encoded } = await fit(pages, leastFor(pages) - 1);
  expect(bytes).toBe(leastFor(pages));
  expect(encoded.length).toBeLessThan(16);
});

test("a heavy font is shed by making pictures of all the pages that share it, and of no other", () => {
  const [font, picture] = [{ bytes: 90_000 }, { bytes: 30_000 }];
  const planner = createPlanner([
    [font, { bytes: 2000 }],
    [font, { bytes: 2000 }],
    [{ bytes: 9000 }],
  ]);
  expect(planner.plansWith([picture, { ...picture }, { ...picture }])).toEqual([
    [null, null, null],
    [picture, picture, null],
  ]);
});

test("a JPEG gets the highest rung that fits, however wrong its first guess", async () => {
  const size = fc.integer({ min: 1, max: 1000 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(size, { minLength: 1 }),
      size,
      size,
      async (sizes, limit, topBytes) => {
        sizes.sort((a, b) => b - a);
        const tryRung = jest.fn(async (rung) => ({ bytes: sizes[rung] }));
        const { bytes } = await climbDown({ rungs: sizes.length, limit, topBytes, tryRung });
        expect(bytes).toBe(sizes.find((one) => one <= limit) ?? sizes.at(-1));
        expect(new Set(tryRung.mock.calls.flat()).size).toBe(tryRung.mock.calls.length);
      },
    ),
  );
});

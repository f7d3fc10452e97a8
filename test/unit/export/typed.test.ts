import { formatBytes } from "@/core/format/bytes";
import { readLimit, readPages } from "@/core/typed";
import { fc } from "@/test/support/property";

test.each([
  [
    200_000,
    ["200", " 200kb ", "200 K.B.", "200k", "２００ KB", "२०० केबी", "200 KiB", "0.2 MB", ".2mb"],
  ],
  [
    200_000,
    ["Max. 200 KB", "< 200KB", "upto 200\u00A0kb", "200 KB तक", "2,00,000 bytes", "0,200 MB"],
  ],
  [1_500_000, ["1.5 MB", "1,5 mb", "1,500 KB", "1500", "१.५ एमबी"]],
])("limits that mean %d bytes", (value, spellings) => {
  for (const typed of spellings) expect([typed, readLimit(typed)]).toEqual([typed, { value }]);
});

test.each([
  ["export.needsUnit", ["2", "1.5", "200000"]],
  [
    "export.badLimit",
    ["", "KB", "0 KB", "-5 KB", "20-50 KB", "1.2.3 MB", "200 px", "1e3", "9".repeat(30)],
  ],
])("limits that get %s", (key, spellings) => {
  for (const typed of spellings)
    expect([typed, readLimit(typed)]).toEqual([typed, { problem: { key } }]);
});

test("a size that the app names can be typed back, and is then enough", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 900_000_000 }), (bytes) => {
      expect(readLimit(formatBytes(bytes)).value).toBeGreaterThanOrEqual(bytes);
    }),
  );
});

test.each([
  "2-4, 7",
  "2 – 4 7",
  "7;4-2;3",
  "pages 2 to 4 and 7.",
  "२ ते ४, ७",
  "2 से 4 तक और 7",
  "2,3,4,7-,",
])("pages typed as %s", (typed) => {
  expect(readPages(typed, 7)).toEqual({ value: [1, 2, 3, 6] });
});

test.each([
  ["0", "export.noSuchPage"],
  ["3-8", "export.noSuchPage"],
  ["9-", "export.noSuchPage"],
  ["1.3", "export.badPages"],
  ["1-2-3", "export.badPages"],
  [",", "export.badPages"],
])("pages typed as %s get %s", (typed, key) => {
  expect(readPages(typed, 7).problem.key).toBe(key);
});

test("whatever is typed gives a problem, or some of the document's pages in order", () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0129३ ,-.to") }), (typed) => {
      const { value = [0] } = readPages(typed, 20);
      expect(value.length).toBeGreaterThan(0);
      expect(value).toEqual([...Array(20).keys()].filter((index) => value.includes(index)));
    }),
  );
});
